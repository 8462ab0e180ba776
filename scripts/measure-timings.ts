import { decodeClip } from "@/lib/audio/pack-format";
import { createRange } from "@/lib/collections";
import { runScript } from "./run-script";
import { AUDIO_DIRECTORY } from "./voice/config";
import { readPatchedPack } from "./voice/pack-store";
import { planPacks } from "./voice/plan";
import { probeWordStarts } from "./voice/volume-probe";

const SENTENCE_COUNT = 100;
const MIN_WORD_COUNT = 5;
const TOLERANCE_MS = 80;
const REQUIRED_SHARE = 0.9;

runScript(async () => {
  const sentences = planPacks("core").flatMap(({ packName, jobs }) =>
    jobs
      .filter((job) => job.script.words.length >= MIN_WORD_COUNT && !job.recordingPath)
      .map((job) => ({ packName, job })),
  );
  const errorsMs: number[] = [];
  let unmeasuredCount = 0;
  for (const sampleIndex of createRange(SENTENCE_COUNT)) {
    const { packName, job } =
      sentences[Math.floor((sampleIndex * sentences.length) / SENTENCE_COUNT)];
    const clip = (await readPatchedPack(AUDIO_DIRECTORY, packName)).get(job.key);
    if (clip?.sourceHash !== job.sourceHash)
      throw new Error(`"${job.key}" is stale. Run: npm run voice -- --core`);
    const { wordTimings } = decodeClip(clip.record);
    for (const [index, startMs] of (await probeWordStarts(job.script)).entries()) {
      if (startMs === null) unmeasuredCount++;
      else
        errorsMs.push(Math.abs(startMs + job.encoding.marginMs - wordTimings[index + 1].startMs));
    }
  }

  errorsMs.sort((a, b) => a - b);
  const share = errorsMs.filter((errorMs) => errorMs <= TOLERANCE_MS).length / errorsMs.length;
  const getPercentile = (fraction: number): string =>
    errorsMs[Math.floor(fraction * (errorsMs.length - 1))].toFixed(0);
  console.log(
    `${errorsMs.length} word starts in ${SENTENCE_COUNT} sentences, ${unmeasuredCount} more not measurable`,
  );
  console.log(`Within ${TOLERANCE_MS} ms: ${(share * 100).toFixed(1)}%`);
  console.log(
    `Median ${getPercentile(0.5)} ms, 90th percentile ${getPercentile(0.9)} ms, maximum ${getPercentile(1)} ms`,
  );
  if (share < REQUIRED_SHARE) throw new Error(`Expected at least ${REQUIRED_SHARE * 100}%`);
});
