import { type Clip, getClipDurationMs } from "@/lib/audio/clip";

/** Returns what is wrong with the word timings of a clip, or null if nothing is. */
export function findTimingProblem(clip: Clip, wordCount: number): string | null {
  const { wordTimings } = clip;
  if (wordTimings.length !== wordCount)
    return `${wordTimings.length} timings for ${wordCount} words`;
  let previousEndMs = 0;
  for (const [index, { startMs, endMs }] of wordTimings.entries()) {
    if (startMs < previousEndMs || endMs <= startMs) return `timing ${index} is out of order`;
    previousEndMs = endMs;
  }
  return previousEndMs > getClipDurationMs(clip) ? "the last timing ends after the clip" : null;
}
