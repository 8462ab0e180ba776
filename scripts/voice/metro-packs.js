const { execSync } = require("node:child_process");
const path = require("node:path");
const { env } = require("node:process");

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const EXTENDED_PACKS = /assets[\\/]audio[\\/]extended[\\/]/;

/**
 * Makes a release bundle every audio pack, and throws if a clip is missing or stale. Any other
 * build gets only the committed packs, even on a machine that has rendered the rest.
 */
exports.selectAudioPacks = function selectAudioPacks(config) {
  if (env.APP_VARIANT === "production") {
    execSync("npm run -s check:audio -- --release", { cwd: PROJECT_ROOT, stdio: "pipe" });
  } else {
    config.resolver.blockList = [config.resolver.blockList, EXTENDED_PACKS].flat();
  }
};
