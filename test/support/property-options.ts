/** A fixed seed makes property tests reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };
