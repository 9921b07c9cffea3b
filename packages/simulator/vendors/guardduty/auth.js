import { ACCOUNTS } from '#core/demo/accounts.js';
import { CREDENTIALS } from '../../credentials.js';
import { denied } from './errors.js';
import { parseAuthorization, signatureOf } from './sigv4.js';

const MAX_SKEW_MS = 5 * 60_000;
const AMZ_DATE = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;
const HOST = /^guardduty(?:-fips)?\.([a-z]{2,4}(?:-[a-z]+)+-\d+)\.amazonaws\.(?:com|com\.cn|eu)$/;
const OTHER_PARTITION = /^(us-gov|cn|eusc)-/;

export const regionOf = (host) => HOST.exec(host)?.[1] ?? null;

function checkKey({ host, headers, settings }, { accessKeyId, signedHeaders }) {
  const sessionToken = headers['x-amz-security-token'] ?? null;
  const known =
    accessKeyId === CREDENTIALS.C2.accessKeyId &&
    sessionToken === settings.sessionToken &&
    (sessionToken === null || signedHeaders.includes('x-amz-security-token')) &&
    !OTHER_PARTITION.test(regionOf(host));
  if (!known) {
    throw denied(
      'UnrecognizedClientException',
      'The security token included in the request is invalid.',
    );
  }
  if (settings.secretExpired) {
    throw denied('ExpiredTokenException', 'The security token included in the request is expired');
  }
}

function checkSignature(request, authorization, now) {
  const { host, path, headers, settings } = request;
  const invalid = (message) => denied('InvalidSignatureException', message);
  const stamp = headers['x-amz-date'] ?? '';
  const signedAt = AMZ_DATE.test(stamp)
    ? Date.parse(stamp.replace(AMZ_DATE, '$1-$2-$3T$4:$5:$6Z'))
    : NaN;
  if (Number.isNaN(signedAt) || !authorization.signedHeaders.includes('host')) {
    throw denied(
      'IncompleteSignatureException',
      'X-Amz-Date and a signed Host header are required.',
    );
  }
  const scope = `${stamp.slice(0, 8)}/${regionOf(host)}/guardduty/aws4_request`;
  if (authorization.scope !== scope) throw invalid(`Credential should be scoped to ${scope}.`);
  if (signedAt < now - MAX_SKEW_MS)
    throw invalid(`Signature expired: ${stamp} is over 5 min. old.`);
  if (signedAt > now + MAX_SKEW_MS) {
    throw invalid(`Signature not yet current: ${stamp} is over 5 min. ahead.`);
  }

  // A client behind the gateway signs the vendor's address. An AWS SDK whose endpoint is the
  // simulator signs the address that it really calls.
  const asVendor = { ...request, headers: { ...headers, host } };
  const asCalled = { ...request, path: `/${host}${path}` };
  const fits = (signed) =>
    signatureOf(signed, authorization, settings.secret) === authorization.signature;
  if (!fits(asVendor) && !fits(asCalled)) {
    throw invalid('The request signature we calculated does not match the signature you provided.');
  }
}

export const needing = (action, handle) => (request, world) => {
  const authorization = parseAuthorization(request.headers.authorization);
  if (!authorization)
    throw denied('MissingAuthenticationTokenException', 'Missing Authentication Token');
  checkKey(request, authorization);
  checkSignature(request, authorization, world.now('C2'));
  if (!request.settings.permissions.includes(action)) {
    const caller = `arn:aws:iam::${ACCOUNTS.awsAccountId}:user/secops-alerts`;
    throw denied(
      'AccessDeniedException',
      `User: ${caller} is not authorized to perform: guardduty:${action}`,
    );
  }
  return handle(request, world);
};
