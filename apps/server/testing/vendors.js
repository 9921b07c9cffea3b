import assert from 'node:assert/strict';
import { eventually } from '#core/testing/eventually.js';
import { generateRecords } from '#simulator/generate.js';
import { startSimulator } from '#simulator/index.js';
import { cleanUp } from './cleanUp.js';
import { addOrganisation } from './people.js';
import { startTestServer } from './startTestServer.js';

/** The simulator, with `raise(source, count)` to add new alerts to it. */
export async function startVendors(t, clock) {
  const simulator = await startSimulator({ clock });
  cleanUp(t, simulator.close);
  let first = 0;

  function raise(source, count, options) {
    const records = generateRecords(source, count, { seed: 1, first, now: Date.now(), ...options });
    first += count;
    simulator.control.putAlerts(source, records);
    return records;
  }

  /** Connects a source through an admin's `api`, and waits for its silent first import. */
  async function connect(api, source) {
    const credentials = simulator.credentials[source];
    const { status, body } = await api.post('/connections', { source, credentials });
    assert.equal(status, 201);
    await eventually(async () => (await api.get(`/connections/${body.id}`)).body.status === 'ok');
    return body;
  }

  return { ...simulator, raise, connect };
}

/** A simulator, a server that calls it, and an organisation. */
export async function startWithVendors(t, options) {
  const vendors = await startVendors(t, options?.clock);
  const server = await startTestServer(t, { ...options, simulatorUrl: vendors.url });
  const org = await addOrganisation(server);
  return { vendors, server, org, api: org.admin.api };
}

/** Every item of a paged list. `path` must already have a query. */
export async function readAll(api, path) {
  const items = [];
  let cursor = '';
  do {
    const { status, body } = await api.get(`${path}&cursor=${cursor}`);
    assert.equal(status, 200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

export const waitForOpenAlerts = (api, count) =>
  eventually(async () => (await api.get('/alerts/counts')).body.total === count);
