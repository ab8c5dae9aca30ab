/** fast-check options. The fixed seed makes a failure reproducible. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
