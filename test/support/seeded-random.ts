import type { RandomSource } from "@/lib/random";

/** The Park–Miller generator. */
export function createSeededRandom(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = (seed + 1) * 7919;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
