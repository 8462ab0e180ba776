import { decodeClip, type PackedClip } from "@/lib/audio/pack-format";
import { readPatchedPack } from "./pack-store";
import type { ClipJob, PackPlan } from "./plan";
import { findTimingProblem } from "./timing-rules";

function findClipProblem(job: ClipJob, clip: PackedClip | undefined): string | null {
  if (!clip) return "missing or damaged";
  if (clip.sourceHash !== job.sourceHash) return "stale";
  return findTimingProblem(decodeClip(clip.record), job.script.words.length);
}

/** Returns one message for each planned clip that the packs in `directory` do not hold correctly. */
export async function checkPacks(directory: string, plans: PackPlan[]): Promise<string[]> {
  const problems: string[] = [];
  for (const { packName, jobs } of plans) {
    const clips = await readPatchedPack(directory, packName);
    for (const job of jobs) {
      const problem = findClipProblem(job, clips.get(job.key));
      if (problem !== null) problems.push(`${packName}: "${job.key}": ${problem}`);
    }
  }
  return problems;
}
