import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addOrganisation, onEachEngine, readAll, startTestServer } from '../testing/index.js';

onEachEngine('The audit trail', (engine) => {
  async function start(t) {
    const server = await startTestServer(t, { engine });
    const { id, admin } = await addOrganisation(server);
    const { db, audit } = server.ctx;
    return { db, api: admin.api, append: (records) => audit(db, id, records) };
  }

  test('lets a pending row be settled once, and nothing else change', async (t) => {
    const { db, api, append } = await start(t);
    for (const result of ['pending', 'failed', 'ok'])
      await append({ id: 'a', action: 'ack', result });
    await assert.rejects(db.updateTable('audit').set({ actor: 'Else' }).execute(), /append-only/);
    await assert.rejects(db.deleteFrom('audit').execute(), /append-only/);
    assert.deepEqual(
      (await api.get('/audit')).body.items.map(({ result }) => result),
      ['failed'],
    );
  });

  test('filters, pages and exports every row, with cells that stay text', async (t) => {
    const { api, append } = await start(t);
    await append(Array.from({ length: 1200 }, (_, index) => ({ action: 'ack', at: index % 3 })));
    await append({ action: 'comment', actor: ' =1+1', targetName: '@a "b"\u202e', targetId: 'x' });
    const count = async (query) => (await readAll(api, `/audit?limit=500&${query}`)).length;
    assert.equal(await count('action=ack,comment'), 1201);
    assert.equal(await count('from=1970-01-01T00:00:00.001Z&to=1970-01-01T00:00:00.002Z'), 400);
    assert.equal(await count('targetId=x'), 1);
    assert.equal(await count('actor=System'), 1200);

    const lines = (await api.get('/audit.csv')).body.trim().split('\r\n');
    assert.equal(lines.length, 1202);
    assert.match(lines[1], /,"' =1\+1",.*,"'@a ""b""[^\u202e]+",/);
    assert.equal((await api.get('/audit.csv?from=soon')).status, 400);
  });
});
