// Usage: node apps/server/db/testing/writeFormatFixture.js NUMBER
// Records today's database format as format-NUMBER.{sql,json}. Never rewrite a released one.
import { writeFileSync } from 'node:fs';
import { createScope, startWithVendors, waitForOpenAlerts } from '../../testing/index.js';
import { startReceiver } from '../../webhooks/receiver.js';

const env = { SECOPS_MASTER_KEY: '0f'.repeat(32) };

function dump(sqlite) {
  const objects = sqlite.prepare('select * from sqlite_schema where sql is not null').all();
  const inserts = objects
    .filter(({ type }) => type === 'table')
    .flatMap(({ name }) => {
      const values = sqlite.pragma(`table_info("${name}")`).map((each) => `quote("${each.name}")`);
      const rows = sqlite.prepare(`select ${values} from "${name}"`).raw().all();
      return rows.map((row) => `insert into "${name}" values (${row})`);
    });
  return [...objects.map(({ sql }) => sql), ...inserts].map((line) => `${line};\n`).join('');
}

const scope = createScope();
const { vendors, server, org, api } = await startWithVendors(scope, { env });
const receiver = await startReceiver();
const { body: endpoint } = await api.post('/webhooks', { url: receiver.url });
await api.patch(`/webhooks/${endpoint.id}`, { state: 'paused' });
await api.post('/api-keys', { label: 'Automation', role: 'viewer' });
for (const source of ['E1', 'C2']) {
  await vendors.connect(api, source);
  vendors.raise(source, 1, { severity: 'high' });
}
await waitForOpenAlerts(api, 2);

const [{ id, hostId }] = (await api.get('/alerts?source=E1')).body.items;
const alertPath = `/alerts/${encodeURIComponent(id)}`;
vendors.control.setHostOnline('E1', hostId.slice('E1:'.length), false);
for (const action of [
  { action: 'ack' },
  { action: 'comment', body: 'Seen' },
  { action: 'isolate', hostId },
]) {
  await api.post(`${alertPath}/actions`, action);
}

const replies = {};
for (const path of [
  '/me',
  '/members',
  '/groups',
  '/alerts',
  `${alertPath}/detail`,
  '/audit?action=connect,ack,isolate',
]) {
  replies[path] = (await api.get(path)).body;
}
const fileOf = (extension) =>
  new URL(`./format-${Number(process.argv[2])}.${extension}`, import.meta.url);
writeFileSync(fileOf('sql'), dump(server.ctx.database.sqlite));
writeFileSync(
  fileOf('json'),
  JSON.stringify({ madeAt: Date.now(), env, token: org.admin.token, replies }),
);
await scope.close();
await receiver.close();
