import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import ipaddr from 'ipaddr.js';
import { isLoopbackHost } from '#core/accounts/serverAddress.js';
import { OperatorError } from '../OperatorError.js';

const isLoopbackAddress = (address) =>
  ipaddr.isValid(address) && ipaddr.process(address).range() === 'loopback';

function readPem(variable, file) {
  try {
    return readFileSync(file);
  } catch (error) {
    throw new OperatorError(`Cannot read ${variable}: ${error.message}`);
  }
}

function readCertificate({ tlsCert, tlsKey }) {
  if (!tlsCert && !tlsKey) return null;
  if (!tlsCert || !tlsKey) throw new OperatorError('Set both SECOPS_TLS_CERT and SECOPS_TLS_KEY.');
  const pair = {
    cert: readPem('SECOPS_TLS_CERT', tlsCert),
    key: readPem('SECOPS_TLS_KEY', tlsKey),
  };
  try {
    createSecureContext(pair);
  } catch (error) {
    throw new OperatorError(
      `SECOPS_TLS_CERT and SECOPS_TLS_KEY are not a PEM certificate and its key: ${error.message}`,
    );
  }
  return pair;
}

/** The certificate to serve, or null where plain http is safe. Refuses settings where it is not. */
export function secureTransport(settings) {
  const { host, publicUrl, trustedProxies } = settings;
  const certificate = readCertificate(settings);
  if (!certificate && trustedProxies.length === 0 && !isLoopbackAddress(host)) {
    throw new OperatorError(
      `Refusing plain http on ${host}. Set SECOPS_TLS_CERT and SECOPS_TLS_KEY, or SECOPS_TRUSTED_PROXY.`,
    );
  }
  if (publicUrl?.startsWith('http:') && !isLoopbackHost(new URL(publicUrl).hostname)) {
    throw new OperatorError('SECOPS_PUBLIC_URL must start with https:// unless it is on loopback.');
  }
  if (!publicUrl && !isLoopbackAddress(host)) {
    throw new OperatorError('Set SECOPS_PUBLIC_URL to the https address that people will use.');
  }
  return certificate;
}

function isLocalUrl(text) {
  const url = URL.parse(text);
  return url !== null && isLoopbackHost(url.hostname);
}

/** A function that says why a raw request or upgrade is turned away, or null if it is not. */
export function doorPolicy({ sandbox, tlsCert, trustedProxies }) {
  const proxies = trustedProxies.map((range) => ipaddr.parseCIDR(range));

  function isProxy(address) {
    const peer = ipaddr.process(address);
    return proxies.some((range) => range[0].kind() === peer.kind() && peer.match(range));
  }

  return ({ headers, socket, url }) => {
    // Anyone may sign in to a sandbox, so no other site's page may reach it through the browser.
    if (sandbox) {
      const local = isLocalUrl(`http://${headers.host}`);
      const ownOrigin = !headers.origin || URL.parse(headers.origin)?.host === headers.host;
      return local && ownOrigin ? null : 'The sandbox answers only its own pages, on loopback.';
    }
    if (tlsCert || proxies.length === 0 || ['/healthz', '/readyz'].includes(url)) return null;
    const peer = socket.remoteAddress;
    const scheme = headers['x-forwarded-proto']?.split(',').at(-1).trim();
    if (!scheme && isLoopbackAddress(peer)) return null;
    const secure = peer && isProxy(peer) && ['https', 'wss'].includes(scheme);
    return secure ? null : 'Use https. A trusted proxy must send X-Forwarded-Proto: https.';
  };
}
