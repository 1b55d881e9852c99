import fc from 'fast-check';

// Seeded, so that a failure repeats.
const SEED = 20250518;

export const holds = (property, numRuns = 200) =>
  fc.assert(property, {seed: SEED, numRuns});
