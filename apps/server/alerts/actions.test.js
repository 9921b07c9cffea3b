import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import {
  addOrganisation,
  connectSocket,
  onEachEngine,
  startWithVendors,
} from '../testing/index.js';

const actionsOf = (alert) => `/alerts/${encodeURIComponent(alert.id)}/actions`;

onEachEngine('Acting through the API', (engine) => {
  async function withAlerts(t, count) {
    const world = await startWithVendors(t, { engine, settings: { containmentPollMs: 50 } });
    world.vendors.raise('E1', count);
    await world.vendors.connect(world.api, 'E1');
    const trail = async (query) => (await world.api.get(`/audit?${query}`)).body.items;
    return { ...world, trail, alerts: (await world.api.get('/alerts')).body.items };
  }

  test('reaches the vendor once for each request id, and audits failures and refusals', async (t) => {
    const { vendors, org, alerts, trail } = await withAlerts(t, 3);
    const [first, ...others] = alerts;
    const ack = { action: 'ack', requestId: 'request-0001' };
    const replies = await Promise.all([1, 2].map(() => org.member.api.post(actionsOf(first), ack)));
    assert.deepEqual(
      replies.map(({ body }) => body.alert.status),
      ['acknowledged', 'acknowledged'],
    );
    assert.equal(vendors.control.getAlert('E1', first.nativeId).status, 'in_progress');
    assert.equal(vendors.control.requests({ route: 'write' }).length, 1);

    assert.equal((await org.viewer.api.post(actionsOf(first), { action: 'ack' })).status, 403);
    assert.equal((await org.member.api.post(actionsOf(first), { action: 'archive' })).status, 400);
    vendors.control.addFault({ type: 'status', status: 403, route: 'write' });
    const failed = await org.member.api.post(actionsOf(first), { action: 'comment', body: 'Hi' });
    assert.deepEqual([failed.status, failed.body.record.result], [502, 'failed']);
    const failures = (await trail('result=failed')).map(
      ({ action, actor }) => `${actor} ${action}`,
    );
    assert.deepEqual(failures, ['Test member comment', 'Test member archive', 'Test viewer ack']);

    const ids = [...others.map(({ id }) => id), 'E1:absent'];
    const bulk = await org.member.api.post('/alerts/actions', { action: 'ack', ids });
    assert.deepEqual(
      bulk.body.results.map(({ ok }) => ok),
      [true, true, false],
    );
    assert.equal((await trail('action=ack&result=ok')).length, 3);
  });

  test('isolates and releases a host, which another organisation cannot reach', async (t) => {
    const { vendors, server, org, api, alerts, trail } = await withAlerts(t, 1);
    const [{ hostId, connectionId }] = alerts;
    const host = `/hosts/${encodeURIComponent(hostId)}`;
    vendors.control.configure('E1', { containmentDelayMs: 0 });
    const socket = await connectSocket(t, server.url, org.viewer.token);

    const { body } = await api.post(actionsOf(alerts[0]), { action: 'isolate', hostId });
    await eventually(() => socket.received('host').at(-1)?.containment === 'contained');
    assert.equal((await trail('action=isolate&result=ok'))[0].id, body.record.id);

    const stranger = (await addOrganisation(server)).admin.api;
    assert.equal((await stranger.get(`${host}?connectionId=${connectionId}`)).status, 404);
    assert.equal((await stranger.post(`${host}/actions`, { action: 'release' })).status, 404);

    assert.equal((await api.post(`${host}/actions`, { action: 'release' })).status, 200);
    await eventually(async () => (await api.get(host)).body.host.containment === 'normal');
  });
});
