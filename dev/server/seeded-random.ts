import { hash } from 'node:crypto';

/** Maps `keys` to a pseudo-random number in [0, 1). Equal keys give equal numbers. */
export const hashToFraction = (...keys: (string | number)[]) =>
  hash('sha256', keys.join(), 'buffer').readUInt32BE() / 2 ** 32;
