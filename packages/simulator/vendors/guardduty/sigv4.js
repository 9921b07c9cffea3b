import { createHash, createHmac } from 'node:crypto';

const AUTHORIZATION =
  /^AWS4-HMAC-SHA256 Credential=([^/]+)\/(\d{8}\/[^/]+\/[^/]+\/aws4_request), ?SignedHeaders=([a-z\d;-]+), ?Signature=([\da-f]{64})$/;

const sha256 = (data) => createHash('sha256').update(data).digest('hex');
const hmac = (key, data) => createHmac('sha256', key).update(data).digest();
const escape = (text) =>
  encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );

export function parseAuthorization(header) {
  const [, accessKeyId, scope, names, signature] = AUTHORIZATION.exec(header ?? '') ?? [];
  return accessKeyId ? { accessKeyId, scope, signedHeaders: names.split(';'), signature } : null;
}

/** The Signature Version 4 of a request whose `path` is as it was sent. */
export function signatureOf(
  { method, path, query, headers, body },
  { scope, signedHeaders },
  secret,
) {
  const names = signedHeaders.toSorted();
  const canonicalRequest = [
    method,
    path.split('/').map(escape).join('/'),
    [...query]
      // The space sorts below every escaped character, which orders by name and then by value.
      .map(([name, value]) => `${escape(name)} ${escape(value)}`)
      .sort()
      .map((pair) => pair.replace(' ', '='))
      .join('&'),
    ...names.map(
      (name) =>
        `${name}:${String(headers[name] ?? '')
          .trim()
          .replace(/\s+/g, ' ')}`,
    ),
    '',
    names.join(';'),
    sha256(body),
  ].join('\n');
  const stringToSign = ['AWS4-HMAC-SHA256', headers['x-amz-date'], scope, sha256(canonicalRequest)];
  const key = scope.split('/').reduce(hmac, `AWS4${secret}`);
  return hmac(key, stringToSign.join('\n')).toString('hex');
}
