import fc from 'fast-check';

// FUZZ_SCALE=100 runs a hundred times as many cases.
fc.configureGlobal({ seed: 2027, numRuns: 200 * Number(process.env.FUZZ_SCALE ?? 1) });
