import { rmSync } from "node:fs";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { Worker } from "jest-worker";
import { getPatchName } from "@/lib/audio/pack-names";
import { runScript } from "./run-script";
import { AUDIO_DIRECTORY } from "./voice/config";
import { getPackPath, listStoredPacks } from "./voice/pack-store";
import { type PackPlan, planPacks } from "./voice/plan";
import { type RenderOptions, renderPacks } from "./voice/render-packs";
import { createProgressReporter, formatProblems } from "./voice/report";

function deleteUnplannedPacks(plans: PackPlan[]): void {
  const plannedNames = plans.flatMap(({ packName }) => [packName, getPatchName(packName)]);
  for (const packName of listStoredPacks(AUDIO_DIRECTORY)) {
    if (!plannedNames.includes(packName)) rmSync(getPackPath(AUDIO_DIRECTORY, packName));
  }
}

runScript(async () => {
  const { values } = parseArgs({
    options: { core: { type: "boolean" }, repack: { type: "boolean" } },
  });
  const plans = planPacks(values.core ? "core" : "all");
  if (!values.core) deleteUnplannedPacks(plans);

  const pool = new Worker(require.resolve("./voice/render-clip"), {
    numWorkers: availableParallelism(),
    exposedMethods: ["renderClip"],
    forkOptions: { serialization: "advanced" },
  }) as Worker & Pick<RenderOptions, "renderClip">;
  pool.getStderr().pipe(process.stderr);
  const { renderedCount, failures } = await renderPacks(plans, {
    directory: AUDIO_DIRECTORY,
    shouldRepack: values.repack ?? false,
    renderClip: pool.renderClip,
    onProgress: createProgressReporter(),
  }).finally(() => pool.end());

  console.log(`Rendered ${renderedCount} clips`);
  if (failures.length > 0)
    throw new Error(`${failures.length} clips failed:\n${formatProblems(failures)}`);
});
