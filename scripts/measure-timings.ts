import { decodeClip } from "@/lib/audio/pack-format";
import { createRange } from "@/lib/collections";
import { runScript } from "./run-script";
import { AUDIO_DIRECTORY } from "./voice/config";
import { readPatchedPack } from "./voice/pack-store";
import { formatPicoWords } from "./voice/pico-markup";
import { runPico } from "./voice/pico-voice";
import { type ClipJob, planPacks } from "./voice/plan";
import { SAMPLES_PER_MS } from "./voice/voice";
import { findSpeechRange } from "./voice/waveform";

const SENTENCE_COUNT = 100;
const MIN_WORD_COUNT = 5;
const TOLERANCE_MS = 80;
const REQUIRED_SHARE = 0.9;

/**
 * Finds word starts without the aligner. Pico says the sentence again with a lower volume from one
 * word on, and that word starts at the first sample that differs. The first word is not measured,
 * and the result is null for a word before which the markup changes the sentence's length.
 */
async function measureWordStarts({ script, encoding }: ClipJob): Promise<(number | null)[]> {
  const words = formatPicoWords(script);
  const reference = await runPico(words.join(""));
  const [speechStart] = findSpeechRange(reference);
  return Promise.all(
    createRange(words.length)
      .slice(1)
      .map(async (wordIndex) => {
        const markup = `${words.slice(0, wordIndex).join("")}<volume level="20">${words.slice(wordIndex).join("")}`;
        const attenuated = await runPico(markup);
        const firstDifference = reference.findIndex(
          (sample, index) => sample !== attenuated[index],
        );
        if (attenuated.length !== reference.length || firstDifference === -1) return null;
        return (firstDifference - speechStart) / SAMPLES_PER_MS + encoding.marginMs;
      }),
  );
}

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
    for (const [index, startMs] of (await measureWordStarts(job)).entries()) {
      if (startMs === null) unmeasuredCount++;
      else errorsMs.push(Math.abs(startMs - wordTimings[index + 1].startMs));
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
