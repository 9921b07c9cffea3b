import { createHash, randomBytes } from 'node:crypto';

export const newToken = (prefix) => `${prefix}_${randomBytes(32).toString('base64url')}`;

// Tokens are random, so a fast hash is enough.
export const hashToken = (token) => createHash('sha256').update(token).digest('hex');
