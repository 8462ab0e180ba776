import { rmSync } from "node:fs";
import type { PackedClip } from "@/lib/audio/pack-format";
import { getPatchName, isCorePack } from "@/lib/audio/pack-names";
import { type ClipsByKey, getPackPath, readPackFile, writePackFile } from "./pack-store";
import type { ClipJob, PackPlan } from "./plan";

export const CLIPS_PER_CHECKPOINT = 100;
/** A patch that would hold more than this share of a pack's clips is merged into the pack. */
const MAX_PATCH_SHARE = 0.25;

export type RenderOptions = {
  directory: string;
  /** Rewrites core packs instead of patching them. */
  shouldRepack: boolean;
  renderClip: (job: ClipJob) => Promise<Uint8Array>;
  onProgress: (doneCount: number, totalCount: number) => void;
};

export type RenderSummary = { renderedCount: number; failures: string[] };

function getCheckpointPath(directory: string, packName: string): string {
  return `${getPackPath(directory, packName)}.checkpoint`;
}

/** The packs are the cache: there is no file per clip. */
async function readCurrentClips(
  directory: string,
  { packName, jobs }: PackPlan,
): Promise<ClipsByKey> {
  const files = await Promise.all(
    [
      getPackPath(directory, packName),
      getPackPath(directory, getPatchName(packName)),
      getCheckpointPath(directory, packName),
    ].map(readPackFile),
  );
  const clips: ClipsByKey = new Map();
  for (const { key, sourceHash } of jobs) {
    const clip = files
      .map((file) => file.get(key))
      .find((stored) => stored?.sourceHash === sourceHash);
    if (clip) clips.set(key, clip);
  }
  return clips;
}

/** Git keeps every version of a core pack, so a small change goes into a patch beside it. */
async function savePack(
  packName: string,
  clips: PackedClip[],
  options: RenderOptions,
): Promise<void> {
  const packPath = getPackPath(options.directory, packName);
  const storedClips = await readPackFile(packPath);
  const changedClips = clips.filter(
    ({ key, sourceHash }) => storedClips.get(key)?.sourceHash !== sourceHash,
  );
  const shouldPatch =
    isCorePack(packName) &&
    !options.shouldRepack &&
    changedClips.length <= clips.length * MAX_PATCH_SHARE;
  if (!shouldPatch) writePackFile(packPath, clips);
  writePackFile(
    getPackPath(options.directory, getPatchName(packName)),
    shouldPatch ? changedClips : [],
  );
}

/** Renders the clips that are missing, stale or damaged. One that fails does not stop the others. */
export async function renderPacks(
  plans: PackPlan[],
  options: RenderOptions,
): Promise<RenderSummary> {
  const { directory, renderClip, onProgress } = options;
  const summary: RenderSummary = { renderedCount: 0, failures: [] };
  let totalCount = 0;
  for (const plan of plans)
    totalCount += plan.jobs.length - (await readCurrentClips(directory, plan)).size;

  for (const plan of plans) {
    const clips = await readCurrentClips(directory, plan);
    const checkpointPath = getCheckpointPath(directory, plan.packName);

    async function runJob(job: ClipJob): Promise<void> {
      const { key, sourceHash } = job;
      try {
        clips.set(key, { key, sourceHash, record: await renderClip(job) });
        if (++summary.renderedCount % CLIPS_PER_CHECKPOINT === 0)
          writePackFile(checkpointPath, [...clips.values()]);
      } catch (error) {
        summary.failures.push(`${plan.packName}: "${key}": ${(error as Error).message}`);
      }
      onProgress(summary.renderedCount + summary.failures.length, totalCount);
    }

    await Promise.all(plan.jobs.filter(({ key }) => !clips.has(key)).map(runJob));
    // Saving after a systematic failure, such as a missing synthesizer, would only drop old clips.
    if (summary.renderedCount === 0 && summary.failures.length >= CLIPS_PER_CHECKPOINT) break;
    await savePack(
      plan.packName,
      plan.jobs.flatMap(({ key }) => clips.get(key) ?? []),
      options,
    );
    rmSync(checkpointPath, { force: true });
  }
  return summary;
}
