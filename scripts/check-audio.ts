import { statSync } from "node:fs";
import { parseArgs } from "node:util";
import { isCorePack } from "@/lib/audio/pack-names";
import { sumValues } from "@/lib/collections";
import { runScript } from "./run-script";
import { checkPacks } from "./voice/check-packs";
import { AUDIO_DIRECTORY } from "./voice/config";
import { getPackPath, listStoredPacks } from "./voice/pack-store";
import { planPacks } from "./voice/plan";
import { formatProblems } from "./voice/report";

const SCOPES = {
  core: { maxMegabytes: 60, renderCommand: "npm run voice -- --core" },
  all: { maxMegabytes: 330, renderCommand: "npm run voice" },
};

runScript(async () => {
  const { values } = parseArgs({ options: { release: { type: "boolean" } } });
  const scope = values.release ? "all" : "core";
  const { maxMegabytes, renderCommand } = SCOPES[scope];
  const plans = planPacks(scope);
  const clipCount = sumValues(plans.map(({ jobs }) => jobs.length));
  const problems = await checkPacks(AUDIO_DIRECTORY, plans);
  if (problems.length > 0) {
    throw new Error(
      `${formatProblems(problems)}\n${problems.length} of ${clipCount} clips need rendering. Run: ${renderCommand}`,
    );
  }

  const packNames = listStoredPacks(AUDIO_DIRECTORY).filter(
    (name) => scope === "all" || isCorePack(name),
  );
  const megabytes =
    sumValues(packNames.map((name) => statSync(getPackPath(AUDIO_DIRECTORY, name)).size)) / 1e6;
  const summary = `${clipCount} clips in ${packNames.length} packs, ${megabytes.toFixed(1)} MB`;
  if (megabytes > maxMegabytes) throw new Error(`${summary}: over the limit of ${maxMegabytes} MB`);
  console.log(`Audio is complete: ${summary}`);
});
