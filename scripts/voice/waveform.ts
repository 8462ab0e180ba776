import { createRange, sumValues } from "@/lib/collections";
import { SAMPLES_PER_MS } from "./voice";

export const FRAME_MS = 10;

const FRAME_LENGTH = FRAME_MS * SAMPLES_PER_MS;
/** Relative to the loudest frame. A higher threshold cuts off a final f, t or p. */
const SILENCE_THRESHOLD_DB = -50;
/** The limit to which background noise in a recording can raise that threshold. */
const MAX_SILENCE_THRESHOLD_DB = -30;
const NOISE_HEADROOM_DB = 8;
/** Loudness is measured on the frames within this range of the loudest one. */
const ACTIVE_THRESHOLD_DB = -20;
const TARGET_POWER_DB = -20;
const MAX_PEAK = 0.89;
const FADE_LENGTH = 12 * SAMPLES_PER_MS;

function toPowerRatio(decibels: number): number {
  return 10 ** (decibels / 10);
}

/** Returns the mean square of each 10 ms frame. */
export function measureFramePowers(samples: Float32Array): number[] {
  return createRange(Math.floor(samples.length / FRAME_LENGTH)).map((frameIndex) => {
    const frame = samples.subarray(frameIndex * FRAME_LENGTH, (frameIndex + 1) * FRAME_LENGTH);
    return frame.reduce((total, sample) => total + sample * sample, 0) / FRAME_LENGTH;
  });
}

/** Returns the sample indexes at which the sound starts and ends. */
export function findSpeechRange(samples: Float32Array): [start: number, end: number] {
  const powers = measureFramePowers(samples);
  const maxPower = Math.max(0, ...powers);
  if (maxPower === 0) throw new Error("The audio is silent");
  const noiseThreshold = Math.min(
    Math.min(...powers) * toPowerRatio(NOISE_HEADROOM_DB),
    maxPower * toPowerRatio(MAX_SILENCE_THRESHOLD_DB),
  );
  const threshold = Math.max(maxPower * toPowerRatio(SILENCE_THRESHOLD_DB), noiseThreshold);
  const isAudible = powers.map((power) => power > threshold);
  return [isAudible.indexOf(true) * FRAME_LENGTH, (isAudible.lastIndexOf(true) + 1) * FRAME_LENGTH];
}

export function normalizeLoudness(samples: Float32Array): Float32Array {
  const powers = measureFramePowers(samples);
  const threshold = Math.max(...powers) * toPowerRatio(ACTIVE_THRESHOLD_DB);
  const activePowers = powers.filter((power) => power > threshold);
  const meanPower = sumValues(activePowers) / activePowers.length;
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(Math.sqrt(toPowerRatio(TARGET_POWER_DB) / meanPower), MAX_PEAK / peak);
  return samples.map((sample) => sample * gain);
}

export function addSilence(samples: Float32Array, marginMs: number): Float32Array {
  const padded = new Float32Array(samples.length + 2 * marginMs * SAMPLES_PER_MS);
  padded.set(samples, marginMs * SAMPLES_PER_MS);
  return padded;
}

/** Shortens the audio to whole packets, so that no padding follows it, and fades the cut. */
export function cutToWholePackets(samples: Float32Array, packetDurationMs: number): Float32Array {
  const length = samples.length - (samples.length % (packetDurationMs * SAMPLES_PER_MS));
  return samples
    .subarray(0, length)
    .map((sample, index) => sample * Math.min(1, (length - index) / FADE_LENGTH));
}
