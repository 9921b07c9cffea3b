import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { present: 0x01, verified: 0x04, attested: 0x40 };

const sha256 = (data) => createHash('sha256').update(data).digest();
const encoded = (parts) =>
  Object.fromEntries(
    Object.entries(parts).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64url')]),
  );

/** A WebAuthn authenticator that holds one ES256 passkey. Each call can override how it behaves. */
export function createAuthenticator(defaultOrigin) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const id = rawId.toString('base64url');
  const credential = (parts) => ({ id, rawId: id, type: 'public-key', response: encoded(parts) });

  const clientData = (type, { challenge }, { origin = defaultOrigin }) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));

  function header(rpId, { verified = true, count = 0 }, moreFlags = 0) {
    const flags = FLAGS.present | (verified ? FLAGS.verified : 0) | moreFlags;
    return Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, count])]);
  }

  function coseKey() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    const bytes = (text) => new Uint8Array(Buffer.from(text, 'base64url'));
    return new Map().set(1, 2).set(3, -7).set(-1, 1).set(-2, bytes(x)).set(-3, bytes(y));
  }

  return {
    id,
    create(options, how = {}) {
      const authData = Buffer.concat([
        header(options.rp.id, how, FLAGS.attested),
        Buffer.alloc(16),
        Buffer.from([0, rawId.length]),
        rawId,
        isoCBOR.encode(coseKey()),
      ]);
      const parts = { fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) };
      return credential({
        clientDataJSON: clientData('webauthn.create', options, how),
        attestationObject: isoCBOR.encode(new Map(Object.entries(parts))),
      });
    },
    get(options, how = {}) {
      const clientDataJSON = clientData('webauthn.get', options, how);
      const authenticatorData = header(options.rpId, how);
      const signed = Buffer.concat([authenticatorData, sha256(clientDataJSON)]);
      const signature = sign('sha256', signed, privateKey);
      return credential({ clientDataJSON, authenticatorData, signature });
    },
  };
}
