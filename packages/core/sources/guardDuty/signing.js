import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { SignatureV4 } from '@smithy/signature-v4';

const bytesOf = (data) => (typeof data === 'string' ? utf8ToBytes(data) : data);

/** The hash in the form that the signer wants, without `crypto`, which Hermes lacks. */
class Sha256 {
  constructor(key) {
    this.hash = key ? hmac.create(sha256, bytesOf(key)) : sha256.create();
  }

  update(data) {
    this.hash.update(bytesOf(data));
  }

  async digest() {
    return this.hash.digest();
  }
}

/** Returns a function that gives the Signature Version 4 headers for a JSON POST. */
export function createSigner({ accessKeyId, secretAccessKey, sessionToken, region }) {
  const signer = new SignatureV4({
    service: 'guardduty',
    region,
    credentials: { accessKeyId, secretAccessKey, sessionToken: sessionToken || undefined },
    sha256: Sha256,
    applyChecksum: false,
  });
  return async function sign({ host, path, body, time }) {
    const headers = { 'content-type': 'application/json', host };
    const request = { method: 'POST', protocol: 'https:', hostname: host, path, headers, body };
    const signed = await signer.sign(request, { signingDate: new Date(time) });
    // `host` is signed, but it is the HTTP layer that sends it.
    const { host: signedHost, ...toSend } = signed.headers;
    return toSend;
  };
}
