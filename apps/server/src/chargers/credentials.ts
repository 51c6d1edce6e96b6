import { randomBytes, randomInt } from 'node:crypto';
import { digest } from '../secrets';

/** Crockford's base 32: no letter that can be taken for a digit. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const OCPP_ID = /^[0-9A-Z]{5}(-[0-9A-Z]{5}){3}$/;

const group = () => Array.from({ length: 5 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** The ID holds 100 random bits, so it is a secret by itself. */
export const newCredentials = () => ({
  ocppId: Array.from({ length: 4 }, group).join('-'),
  password: randomBytes(16).toString('hex'),
  passwordRequired: false,
});

/** Chargers send any user name, and the key as hex text or as the bytes that it spells. */
export function carriesPassword(authorization: string | undefined, password: string): boolean {
  const credentials = Buffer.from(/^Basic +(\S+)/i.exec(authorization ?? '')?.[1] ?? '', 'base64');
  const given = credentials.subarray(credentials.indexOf(':') + 1);
  // Comparing digests keeps the time taken from telling how much was right.
  return [given.toString().toLowerCase(), given.toString('hex')].some(
    (form) => digest(form) === digest(password),
  );
}
