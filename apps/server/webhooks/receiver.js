import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { signingKey, verify } from './signature.js';

const MAX_BODY_BYTES = 16 * 1024 * 1024;

/**
 * A webhook receiver on loopback that checks signatures and keeps the last `keep` deliveries.
 * `verified` is null until it trusts a secret; from then on a bad signature is answered with 401.
 * `respond(delivery, response)` may return a status, or end the response itself.
 */
export async function startReceiver(options = {}) {
  const { port = 0, secrets = [], keep = 1000, tls, now = Date.now } = options;
  const { onDelivery = () => {}, respond = () => 204 } = options;
  const trusted = new Set(secrets);
  const deliveries = [];

  async function receive(request, body, response) {
    const { headers } = request;
    const delivery = {
      id: headers['webhook-id'] ?? null,
      type: headers['webhook-event-type'] ?? null,
      verified:
        trusted.size > 0 ? verify([...trusted].map(signingKey), headers, body, now()) : null,
      receivedAt: new Date(now()).toISOString(),
      path: request.url,
      headers,
      body: body.toString(),
    };
    if (deliveries.push(delivery) > keep) deliveries.shift();
    await onDelivery(delivery);
    const status = delivery.verified === false ? 401 : await respond(delivery, response);
    if (typeof status === 'number') response.writeHead(status).end();
  }

  function listener(request, response) {
    if (request.method !== 'POST') return response.writeHead(405, { allow: 'POST' }).end();
    const chunks = [];
    let bytes = 0;
    request.on('data', (chunk) => {
      bytes += chunk.length;
      if (bytes <= MAX_BODY_BYTES) chunks.push(chunk);
    });
    request.on('end', () => {
      if (bytes > MAX_BODY_BYTES) return response.writeHead(413).end();
      // A delivery that could not be recorded must be sent again.
      receive(request, Buffer.concat(chunks), response).catch(() => response.writeHead(500).end());
    });
  }

  const server = tls ? createTlsServer(tls, listener) : createServer(listener);
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}/`,
    deliveries,
    trust: (secret) => void trusted.add(secret),
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
