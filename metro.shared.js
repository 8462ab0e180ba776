const { getDefaultConfig } = require("expo/metro-config");
const { selectAudioPacks } = require("./scripts/voice/metro-packs");

/** The bundler configuration of both the release project and the one in `dev/`. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push("pack");
  selectAudioPacks(config);
  // A module is evaluated on first use, which keeps other screens' code out of startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
