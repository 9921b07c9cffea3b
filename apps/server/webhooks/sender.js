import { buildConnector, Pool } from 'undici';
import { RefusedAddress } from './addressGuard.js';
import { sign, signingKey } from './signature.js';

const MAX_RESPONSE_BYTES = 64 * 1024;
const EXCERPT_BYTES = 1024;
const SHORTEST_TOKEN = 6;

const NETWORK_PROBLEMS = {
  ECONNREFUSED: 'The connection was refused',
  ECONNRESET: 'The connection was reset',
  EPIPE: 'The connection was reset',
  UND_ERR_SOCKET: 'The connection closed before a whole answer came',
  UND_ERR_CONNECT_TIMEOUT: 'Connecting timed out',
  ENOTFOUND: 'The host name does not resolve',
  EAI_AGAIN: 'The host name could not be looked up',
};

/** The headers of one attempt, apart from the signature and the endpoint's own. */
export function eventHeaders({ eventId, eventType, sequence }, at) {
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'secops-alerts',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(at / 1000)),
    'webhook-event-type': eventType,
  };
  if (sequence != null) headers['webhook-sequence'] = String(sequence);
  return headers;
}

/**
 * Signs and posts to one endpoint over connections that it keeps open. `send` never rejects: it
 * gives `{at, status, error, response, retryAfter, connected, durationMs}`; success has no error.
 */
export function createSender({ target, guard, timeoutMs }) {
  const url = new URL(target.url);
  const path = url.pathname + url.search;
  const keys = target.secrets.map(({ secret, until }) => ({ key: signingKey(secret), until }));
  const conceal = concealer(url, target.headers);
  const pool = new Pool(url.origin, {
    connect: guardedConnector(guard, url, timeoutMs),
    headersTimeout: 0,
    bodyTimeout: 0,
  });

  function send(delivery, at) {
    const body = Buffer.from(delivery.body);
    const headers = Object.assign(eventHeaders(delivery, at), target.headers);
    headers['webhook-signature'] = sign(
      keys.filter(({ until }) => until === null || at < until).map(({ key }) => key),
      delivery.eventId,
      headers['webhook-timestamp'],
      body,
    );
    return new Promise((resolve) => {
      const exchange = new Exchange({ resolve, at, timeoutMs, conceal });
      pool.dispatch({ method: 'POST', path, headers, body }, exchange);
    });
  }

  return { send, close: () => pool.close(), destroy: () => pool.destroy() };
}

function guardedConnector(guard, url, timeout) {
  const connect = buildConnector({
    timeout,
    allowH2: false,
    autoSelectFamily: true,
    lookup: (name, _options, done) =>
      guard.addressesOf(name, url.protocol).then((addresses) => done(null, addresses), done),
  });
  return (options, done) => {
    // Node skips `lookup` for an IP literal, so those are judged here.
    const refusal = guard.refusalOfHost(url);
    if (refusal) queueMicrotask(() => done(new RefusedAddress(refusal), null));
    else connect(options, done);
  };
}

/** Error pages like to repeat the request ("Cannot POST /hook/TOKEN"), and we store them. */
function concealer(url, headers) {
  const parts = [url.pathname, url.search, ...url.searchParams.values(), ...Object.values(headers)];
  const tokens = parts
    .flatMap((part) => [part, ...part.split(/[/?&= ]/)])
    .filter((token) => token.length >= SHORTEST_TOKEN)
    .sort((a, b) => b.length - a.length);
  return (text) => tokens.reduce((rest, token) => rest.replaceAll(token, '[hidden]'), text);
}

// Only codes are used, because the message of a network error can quote the URL.
function describeFailure(error) {
  if (error instanceof RefusedAddress) return error.message;
  const code = error.code ?? error.name;
  if (/CERT|SSL|TLS|UNABLE_TO/.test(code)) return `The TLS handshake failed (${code})`;
  return NETWORK_PROBLEMS[code] ?? `The request failed (${code})`;
}

function describeStatus(status) {
  if (status >= 200 && status < 300) return null;
  const redirect = status >= 300 && status < 400 ? '; redirects are not followed' : '';
  return `The receiver answered ${status}${redirect}`;
}

/** An undici dispatch handler, which spares each delivery the cost of a response stream. */
class Exchange {
  controller = null;
  status = null;
  retryAfter = null;
  chunks = [];
  bytes = 0;
  settled = false;
  startedAt = performance.now();

  constructor(options) {
    this.options = options;
    const { timeoutMs } = options;
    this.timer = setTimeout(() => this.cut(`Timed out after ${timeoutMs / 1000} s`), timeoutMs);
  }

  onRequestStart(controller) {
    this.controller = controller;
    if (this.settled) controller.abort(new Error('Connected too late'));
  }

  onResponseStart(_controller, status, headers) {
    this.status = status;
    this.retryAfter = headers['retry-after']?.toString() ?? null;
  }

  onResponseData(_controller, chunk) {
    this.chunks.push(chunk);
    this.bytes += chunk.length;
    if (this.bytes > MAX_RESPONSE_BYTES) this.cut(describeStatus(this.status));
  }

  onResponseEnd() {
    this.settle(describeStatus(this.status));
  }

  onResponseError(_controller, error) {
    this.settle(describeFailure(error));
  }

  cut(error) {
    this.settle(error);
    this.controller?.abort(new Error('Cut short'));
  }

  excerpt() {
    // Concealed before it is cut, so that the cut cannot leave half a token behind.
    const text = this.options.conceal(Buffer.concat(this.chunks).toString());
    return Buffer.from(text.replaceAll('\0', '')).toString('utf8', 0, EXCERPT_BYTES);
  }

  settle(error) {
    if (this.settled) return;
    this.settled = true;
    clearTimeout(this.timer);
    this.options.resolve({
      at: this.options.at,
      status: this.status,
      error,
      response: this.bytes > 0 ? this.excerpt() : null,
      retryAfter: this.retryAfter,
      connected: this.controller !== null,
      durationMs: Math.round(performance.now() - this.startedAt),
    });
  }
}
