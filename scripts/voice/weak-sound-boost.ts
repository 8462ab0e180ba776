import { SAMPLES_PER_MS } from "./voice";
import { FRAME_MS, measureFramePowers } from "./waveform";

/** Relative to the loudest frame. */
const THRESHOLD_DB = -18;
const COMPRESSION_RATIO = 2;
const MAX_BOOST_DB = 12;

/** An upward compressor: raises the frames below `THRESHOLD_DB` and leaves louder ones unchanged. */
export function boostWeakSounds(samples: Float32Array): Float32Array {
  const powers = measureFramePowers(samples);
  const maxPower = Math.max(...powers);
  const gains = powers.map((_, frameIndex) => {
    // The neighbours count too, so that the gain has fallen before a vowel begins.
    const power = Math.max(...powers.slice(Math.max(0, frameIndex - 1), frameIndex + 2));
    const deficitDb = Math.max(0, THRESHOLD_DB - 10 * Math.log10(power / maxPower));
    return 10 ** (Math.min(MAX_BOOST_DB, deficitDb * (1 - 1 / COMPRESSION_RATIO)) / 20);
  });
  return samples.map((sample, index) => {
    const position = Math.min(index / (FRAME_MS * SAMPLES_PER_MS), gains.length - 1);
    const startGain = gains[Math.floor(position)];
    return sample * (startGain + (gains[Math.ceil(position)] - startGain) * (position % 1));
  });
}
