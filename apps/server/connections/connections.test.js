import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { onEachEngine, startWithVendors, waitForOpenAlerts } from '../testing/index.js';

onEachEngine('Connections', (engine) => {
  test('a secret is in no reply, row or log line, and opens only on its own row', async (t) => {
    const { vendors, server, api } = await startWithVendors(t, { engine });
    const { id } = await vendors.connect(api, 'E1');
    const other = await vendors.connect(api, 'E2');
    const renamed = await api.patch(`/connections/${id}`, {
      label: 'EU',
      credentials: { clientSecret: '' },
    });
    assert.deepEqual([renamed.body.label, renamed.body.status], ['EU', 'ok']);

    const { db } = server.ctx;
    const rows = await db.selectFrom('connections').selectAll().orderBy('id').execute();
    const replies = [renamed, await api.get('/connections'), await api.get('/audit')];
    const everything = JSON.stringify([rows, replies, server.logs]);
    assert.ok(!everything.includes(vendors.credentials.E1.clientSecret));

    await db
      .updateTable('connections')
      .set({ credentials: rows[0].credentials })
      .where('id', '=', other.id)
      .execute();
    const { problem } = await eventually(async () => {
      const { body } = await api.get(`/connections/${other.id}`);
      return body.status === 'auth_failed' && body;
    });
    assert.match(problem.message, /cannot be read/);
  });

  test('refused keys stop polling until they are replaced, and removal takes the alerts', async (t) => {
    const { vendors, api } = await startWithVendors(t, { engine });
    const { clientSecret } = vendors.credentials.E1;
    const wrong = {
      source: 'E1',
      credentials: { ...vendors.credentials.E1, clientSecret: 'wrong' },
    };
    assert.equal((await api.post('/connections/test', wrong)).body.status, 'auth_failed');
    assert.deepEqual((await api.get('/connections')).body.items, []);

    vendors.raise('E1', 2);
    const path = `/connections/${(await api.post('/connections', wrong)).body.id}`;
    await eventually(async () => (await api.get(path)).body.status === 'auth_failed');
    assert.equal((await api.post(`${path}/test`)).body.ok, false);
    assert.equal((await api.post(`${path}/test`, { credentials: { clientSecret } })).body.ok, true);
    await api.patch(path, { credentials: { clientSecret } });
    await waitForOpenAlerts(api, 2);

    assert.equal((await api.delete(path)).status, 204);
    assert.deepEqual((await api.get('/alerts?status=all')).body.items, []);
    const { items } = (await api.get('/audit?actor=Test+admin')).body;
    assert.deepEqual(
      items.map(({ action }) => action),
      ['disconnect', 'connection_update', 'connect'],
    );
  });

  test('names each credential field that is missing or unknown', async (t) => {
    const { api } = await startWithVendors(t, { engine });
    const credentials = { clientId: 'abc', secret: 'def' };
    const { status, body } = await api.post('/connections', { source: 'E1', credentials });
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, ['clientSecret', 'secret']]);
  });
});
