import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const TAG = { authTagLength: 16 };

/**
 * Seals text as `keyId.iv.tag.ciphertext`. `boundTo` names the row that owns the secret, so a value
 * copied to another row does not open.
 */
export function createVault(key) {
  const keyId = createHmac('sha256', key).update('key id').digest('hex').slice(0, 16);

  function seal(text, boundTo) {
    const iv = randomBytes(12);
    const cipher = createCipheriv(CIPHER, key, iv, TAG).setAAD(Buffer.from(boundTo));
    const body = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
    const parts = [iv, cipher.getAuthTag(), body].map((part) => part.toString('base64url'));
    return [keyId, ...parts].join('.');
  }

  function open(sealed, boundTo) {
    const [sealedWith, ...parts] = sealed.split('.');
    if (sealedWith !== keyId) throw new Error(`A secret was sealed with key ${sealedWith}`);
    const [iv, tag, body] = parts.map((part) => Buffer.from(part, 'base64url'));
    const decipher = createDecipheriv(CIPHER, key, iv, TAG).setAAD(Buffer.from(boundTo));
    return Buffer.concat([decipher.setAuthTag(tag).update(body), decipher.final()]).toString();
  }

  return { keyId, seal, open };
}
