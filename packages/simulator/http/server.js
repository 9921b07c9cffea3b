import http from 'node:http';
import { readBody } from './body.js';
import { json, Refusal } from './reply.js';

const MEGABYTE = 1024 * 1024;
const CONTROL_LIMIT_MB = 256;
const VENDOR_LIMIT_MB = 4;
const LOOPBACK = /^(127\.0\.0\.1|localhost|\[::1\])(:\d+)?$/i;
const EXPOSED_HEADERS = [
  'Date',
  'Retry-After',
  'X-Cs-Region',
  'X-Cs-Traceid',
  'X-Ratelimit-Limit',
  'X-Ratelimit-Remaining',
  'X-Ratelimit-Retryafter',
  'x-amzn-ErrorType',
  'x-amzn-RequestId',
].join(', ');

export const problem = (status, code, message) => json(status, { error: { code, message } });

const isLoopbackOrigin = (origin) => LOOPBACK.test(origin.match(/^https?:\/\/(.*)$/)?.[1] ?? '');

/**
 * Listens on loopback and hands each request to `answer`, with the first path segment split off as
 * `host`. An answer of null drops the connection.
 */
export async function listen({ port, clock, answer }) {
  async function replyTo(incoming, outgoing) {
    const { method, headers } = incoming;
    if (
      !LOOPBACK.test(headers.host ?? '') ||
      (headers.origin && !isLoopbackOrigin(headers.origin))
    ) {
      return problem(403, 'not_loopback', 'The simulator answers only loopback hosts and origins.');
    }
    if (headers.origin) {
      outgoing.setHeader('Access-Control-Allow-Origin', headers.origin);
      outgoing.setHeader('Access-Control-Expose-Headers', EXPOSED_HEADERS);
    }
    if (method === 'OPTIONS') return preflight(headers);

    const [, host = '', path = '', search = ''] =
      incoming.url.match(/^\/([^/?]*)([^?]*)\??(.*)$/) ?? [];
    if (!isWellEncoded(path)) return problem(400, 'bad_request', 'The path is badly encoded.');
    const limit = host === '_control' ? CONTROL_LIMIT_MB : VENDOR_LIMIT_MB;
    const body = await readBody(incoming, limit * MEGABYTE);
    if (!body) return problem(413, 'too_large', `The body is over the limit of ${limit} MB.`);

    const closed = new AbortController();
    outgoing.once('close', () => closed.abort());
    const query = new URLSearchParams(search);
    return answer({ method, headers, host, path, search, query, body, signal: closed.signal });
  }

  const server = http.createServer({ keepAliveTimeout: 120_000 }, async (incoming, outgoing) => {
    const reply = await replyTo(incoming, outgoing).catch((error) =>
      error instanceof Refusal ? error.reply : problem(500, 'simulator_error', error.message),
    );
    if (!reply) return outgoing.destroy();
    outgoing.writeHead(reply.status, {
      Date: new Date(clock.now()).toUTCString(),
      'Cache-Control': 'no-store',
      ...reply.headers,
    });
    outgoing.end(reply.body);
  });

  await new Promise((resolve, reject) => {
    server.once('error', (cause) =>
      reject(new Error(`The simulator cannot listen on port ${port}: ${cause.message}`, { cause })),
    );
    server.listen(port, '127.0.0.1', resolve);
  });

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
}

const preflight = (headers) => ({
  status: 204,
  headers: {
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
    'Access-Control-Allow-Headers': headers['access-control-request-headers'] ?? '',
    'Access-Control-Max-Age': '600',
  },
});

function isWellEncoded(path) {
  try {
    decodeURIComponent(path);
    return true;
  } catch {
    return false;
  }
}
