import { WaveFile } from "wavefile";
import { SAMPLE_RATE } from "./voice";

export const INT16_SCALE = 32_767;

/** Decodes the first channel of a WAV file of any rate and bit depth to `SAMPLE_RATE`. */
export function decodeWav(bytes: Uint8Array): Float32Array {
  const wav = new WaveFile(bytes);
  const { sampleRate, numChannels } = wav.fmt as { sampleRate: number; numChannels: number };
  if (wav.bitDepth !== "16") wav.toBitDepth("16");
  if (sampleRate !== SAMPLE_RATE) wav.toSampleRate(SAMPLE_RATE);
  // `getSamples` converts one sample at a time, which takes a tenth of a clip's render time.
  const interleaved = new Int16Array(
    new Uint8Array((wav.data as { samples: Uint8Array }).samples).buffer,
  );
  return new Float32Array(Math.floor(interleaved.length / numChannels)).map(
    (_, index) => interleaved[index * numChannels] / INT16_SCALE,
  );
}
