import { SAMPLES_PER_MS } from "./voice";
import { findSpeechRange, normalizeLoudness } from "./waveform";

const SECTION_LENGTH = 100 * SAMPLES_PER_MS;

/** Builds 100 ms of a square wave for each amplitude. */
function buildWaveform(...amplitudes: number[]) {
  return new Float32Array(amplitudes.length * SECTION_LENGTH).map(
    (_, index) => amplitudes[Math.floor(index / SECTION_LENGTH)] * (-1) ** index,
  );
}

test("a final consonant 40 dB below the vowel is kept", () => {
  expect(findSpeechRange(buildWaveform(0, 0.5, 0, 0.005, 0))).toEqual([
    SECTION_LENGTH,
    4 * SECTION_LENGTH,
  ]);
});

test("the background noise of a recording is trimmed", () => {
  expect(findSpeechRange(buildWaveform(0.005, 0.5, 0.005))).toEqual([
    SECTION_LENGTH,
    2 * SECTION_LENGTH,
  ]);
});

test("silent audio is an error", () => {
  expect(() => findSpeechRange(buildWaveform(0))).toThrow("silent");
});

test.each([[[0.01]], [[0.9]], [[0.3, 0, 0, 0.3]]])(
  "amplitudes %j are normalized to -20 dBFS, whatever the pauses",
  (amplitudes) => {
    expect(normalizeLoudness(buildWaveform(...amplitudes))[0]).toBeCloseTo(0.1);
  },
);
