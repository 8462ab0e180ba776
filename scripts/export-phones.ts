import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { buildLicensesJson, LICENSES_PATH } from "./bundles/licenses";
import { exportPhoneBundles } from "./bundles/phone-export";
import { runScript } from "./run-script";

const UNSHIPPED_SOURCE = /^\/(?:dev|test|scripts|server)\//;

runScript(async () => {
  const { values } = parseArgs({ options: { "update-licenses": { type: "boolean" } } });
  const sources = await exportPhoneBundles();
  if (!sources.includes("/index.tsx"))
    throw new Error("The source maps do not list the entry /index.tsx");

  const unexpectedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unexpectedSources.length > 0)
    throw new Error(`The phone bundles include ${unexpectedSources.join(", ")}`);

  const licensesJson = await buildLicensesJson(sources);
  if (values["update-licenses"]) writeFileSync(LICENSES_PATH, licensesJson);
  if (readFileSync(LICENSES_PATH, "utf8") !== licensesJson) {
    throw new Error(
      'assets/licenses.json is stale; run "npm run export:phones -- --update-licenses"',
    );
  }
  console.log(`The Android and iOS bundles hold ${sources.length} modules, none from dev/`);
});
