import { boostWeakSounds } from "./weak-sound-boost";

const SECTION_LENGTH = 1600;

test.each([
  [-10, -10],
  [-38, -28],
  [-60, -48],
])("a sound at %i dB from the loudest one is output at %i dB", (inputDb, expectedDb) => {
  const samples = new Float32Array(2 * SECTION_LENGTH)
    .fill(1)
    .fill(10 ** (inputDb / 20), SECTION_LENGTH);
  expect(20 * Math.log10(boostWeakSounds(samples).at(-1)!)).toBeCloseTo(expectedDb);
});
