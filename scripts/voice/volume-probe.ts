import { createRange } from "@/lib/collections";
import { formatPicoWords } from "./pico-markup";
import { runPico } from "./pico-voice";
import { SAMPLES_PER_MS, type Script } from "./voice";
import { findSpeechRange, FRAME_MS, measureFramePowers } from "./waveform";

const VOLUME_TAG = '<volume level="20">';
/** Between the power ratio of an unchanged frame, 1, and that of an attenuated one, 0.04. */
const ATTENUATED_RATIO = 0.2;
const MIN_AUDIBLE_POWER = 1e-7;

/** Returns the time that best divides the audible frames into unchanged and attenuated ones. */
function findAttenuationStartMs(reference: Float32Array, probe: Float32Array): number {
  const probePowers = measureFramePowers(probe);
  let score = 0;
  let best = { score: -Infinity, frameIndex: 0 };
  for (const [frameIndex, power] of measureFramePowers(reference).entries()) {
    if (power < MIN_AUDIBLE_POWER) continue;
    if (score > best.score) best = { score, frameIndex };
    score += probePowers[frameIndex] / power > ATTENUATED_RATIO ? 1 : -1;
  }
  return best.frameIndex * FRAME_MS;
}

/**
 * Finds the start of each word but the first without the aligner, in ms from the start of the
 * speech: Pico says the sentence again, with a lower volume from that word on. The result is null
 * for a word at which Pico ignores the markup or changes the length of the sentence.
 */
export async function probeWordStarts(script: Script): Promise<(number | null)[]> {
  const words = formatPicoWords(script);
  const reference = await runPico(words.join(""));
  const speechStartMs = findSpeechRange(reference)[0] / SAMPLES_PER_MS;

  async function probeWord(wordIndex: number): Promise<number | null> {
    const probe = await runPico(
      [...words.slice(0, wordIndex), VOLUME_TAG, ...words.slice(wordIndex)].join(""),
    );
    const isComparable =
      probe.length === reference.length &&
      probe.some((sample, index) => sample !== reference[index]);
    return isComparable ? findAttenuationStartMs(reference, probe) - speechStartMs : null;
  }

  return Promise.all(createRange(words.length).slice(1).map(probeWord));
}
