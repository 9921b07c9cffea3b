import assert from 'node:assert/strict';
import { mock } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { makeAlert } from '#core/testing/alerts.js';
import { eventually } from '#core/testing/eventually.js';
import { addOrganisation, cleanUp, startTestServer } from '../../testing/index.js';
import { startReceiver } from '../receiver.js';

export const created = (fields) => ({ type: 'alert.created', alert: makeAlert(fields) });
export const updated = (fields) => ({ type: 'alert.updated', alert: makeAlert(fields) });
export const manyCreated = (count, prefix = 'a') =>
  Array.from({ length: count }, (_, index) => created({ nativeId: `${prefix}${index}` }));

/** Commits events with their alerts, as an ingest does. */
export function commitEvents(ctx, orgId, events) {
  const alerts = new Map(events.filter((one) => one.alert).map(({ alert }) => [alert.id, alert]));
  const stored = [...alerts.values()].map((alert) => ({ alert, memo: null }));
  return ctx.orgs.storeFor(orgId).update(async () => ({ alerts: stored, events }));
}

/** Whether the reference library accepts a delivery, going by the time at which it arrived. */
export function referenceAccepts(secret, { body, headers, receivedAt }) {
  const now = mock.method(Date, 'now', () => Date.parse(receivedAt));
  try {
    return Boolean(new Webhook(secret).verify(body, headers));
  } catch {
    return false;
  } finally {
    now.mock.restore();
  }
}

/** A real server and organisation. Every delivery is checked with the reference library. */
export async function startRig(t, options) {
  const server = await startTestServer(t, options);
  const org = await addOrganisation(server);
  const { api } = org.admin;

  /** An endpoint with a receiver of its own. Assign to `respond` to change how that answers. */
  async function addEndpoint({ respond = () => 204, path = '', tls, ...fields } = {}) {
    const endpoint = { respond };
    const deliveries = [];
    const listen = (port) =>
      startReceiver({
        port,
        tls,
        now: server.clock.now,
        onDelivery: (delivery) => deliveries.push(delivery),
        respond: (delivery, response) => endpoint.respond(JSON.parse(delivery.body), response),
      });
    let receiver = await listen(0);
    cleanUp(t, () => receiver.close());
    const url = receiver.url + path;
    const { status, body } = await api.post('/webhooks', { url, ...fields });
    assert.equal(status, 201, JSON.stringify(body));
    const secrets = [body.secret];
    t.after(() => {
      const unsigned = deliveries.filter(
        (one) => !secrets.some((key) => referenceAccepts(key, one)),
      );
      assert.deepEqual(unsigned, []);
    });

    const route = `/webhooks/${body.id}`;
    const read = async () => (await api.get(route)).body;
    return Object.assign(endpoint, {
      id: body.id,
      route,
      secrets,
      url,
      deliveries,
      read,
      stopListening: () => receiver.close(),
      listenAgain: async () => (receiver = await listen(Number(new URL(url).port))),
      bodies: () => deliveries.map((delivery) => JSON.parse(delivery.body)),
      log: async (query = '') =>
        (await api.get(`/webhooks/deliveries?endpointId=${body.id}&limit=500&${query}`)).body.items,
      /** Waits until the API shows these fields. */
      shows: (expected) =>
        eventually(async () => {
          const shown = await read();
          assert.partialDeepStrictEqual(shown, expected);
          return shown;
        }),
    });
  }

  return {
    ...server,
    org,
    api,
    addEndpoint,
    emit: (...events) => commitEvents(server.ctx, org.id, events.flat()),
    audit: async (action) => (await api.get(`/audit?action=${action}&limit=500`)).body.items,
  };
}
