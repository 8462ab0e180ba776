import { SAMPLE_RATE } from "./voice";

/** A biquad low-shelf filter of slope 1, which changes the level below `frequencyHz` by `gainDb`. */
export function applyLowShelf(
  samples: Float32Array,
  frequencyHz: number,
  gainDb: number,
): Float32Array {
  const amplitude = 10 ** (gainDb / 40);
  const angle = (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
  const cosine = Math.cos(angle);
  const slopeTerm = Math.sqrt(2 * amplitude) * Math.sin(angle);
  const b0 = amplitude * (amplitude + 1 - (amplitude - 1) * cosine + slopeTerm);
  const b1 = 2 * amplitude * (amplitude - 1 - (amplitude + 1) * cosine);
  const b2 = amplitude * (amplitude + 1 - (amplitude - 1) * cosine - slopeTerm);
  const a0 = amplitude + 1 + (amplitude - 1) * cosine + slopeTerm;
  const a1 = -2 * (amplitude - 1 + (amplitude + 1) * cosine);
  const a2 = amplitude + 1 + (amplitude - 1) * cosine - slopeTerm;

  let state1 = 0;
  let state2 = 0;
  return samples.map((input) => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  });
}
