import { randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { Secret, TOTP } from 'otpauth';
import { ApiError } from '../http/ApiError.js';

// The library's algorithm is Argon2id. These costs are OWASP's recommended minimum.
const COSTS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password) => hash(password.normalize('NFKC'), COSTS);

let decoy;

/** Takes as long for an account with no password as for one that has. */
export async function isRightPassword(passwordHash, password) {
  const fallback = await (decoy ??= hash(randomBytes(32), COSTS));
  return verify(passwordHash ?? fallback, password.normalize('NFKC'));
}

export const invalidCode = () =>
  new ApiError(400, 'invalid_code', 'That code is wrong or was already used. Try the next one.');

export function newCodeSecret(email) {
  const totp = new TOTP({ issuer: 'SecOps Alerts', label: email, secret: new Secret() });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** The 30-second step that a code is for, if it is now or one step off. Otherwise null. */
export function stepOfCode(secret, code, timestamp) {
  const totp = new TOTP({ secret });
  const drift = totp.validate({ token: code.replace(/\s/g, ''), timestamp, window: 1 });
  return drift === null ? null : totp.counter({ timestamp }) + drift;
}
