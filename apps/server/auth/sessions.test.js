import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { addPhone } from '../paging/testing/pagers.js';
import { apiClient, connectSocket, onEachEngine } from '../testing/index.js';
import {
  invite,
  joinWithPassword,
  ok,
  outcome,
  PASSWORD,
  startOrganisation,
} from './testing/signIn.js';

const DAY_MS = 86_400_000;
const isSignedIn = async ({ api }) => (await api.get('/me')).status === 200;

onEachEngine('sessions and API keys', (engine) => {
  it('ends a portal session in 12 hours, an idle app in 30 days and any in 180', async (t) => {
    const { server, admin, member } = await startOrganisation(t, { engine });
    const portal = await joinWithPassword(server, await invite(admin, 'ada@example.com'));
    const whoIsIn = () => Promise.all([portal, admin, member].map(isSignedIn));
    server.clock.advance(DAY_MS / 2);
    assert.deepEqual(await whoIsIn(), [false, true, true]);

    for (let month = 1; month <= 6; month++) {
      server.clock.advance(29 * DAY_MS);
      assert.ok(await isSignedIn(member));
    }
    assert.deepEqual(await whoIsIn(), [false, false, true]);
    const socket = await connectSocket(t, server.url, member.token);
    server.clock.advance(6 * DAY_MS);
    assert.equal(await isSignedIn(member), false);
    await eventually(() => {
      server.clock.advance(60_000);
      return socket.disconnected;
    });
    assert.equal(socket.received('signedOut').length, 1);
  });

  it('signs out one session with its device and socket, and leaves the others', async (t) => {
    const { server, member } = await startOrganisation(t, { engine });
    const phone = await addPhone(server, member);
    const socket = await phone.connect(t);
    await ok(phone.api.post('/auth/sign-out'));
    await eventually(() => socket.disconnected);
    assert.deepEqual([await isSignedIn(phone), await isSignedIn(member)], [false, true]);
    assert.deepEqual((await ok(member.api.get('/devices'))).items, []);
  });

  it("lets only an admin see or end another member's sessions and devices", async (t) => {
    const { server, admin, member, viewer } = await startOrganisation(t, { engine });
    const phone = await addPhone(server, member);
    const paths = [`/sessions/${member.sessionId}`, `/devices/${phone.id}`];
    const { items } = await ok(viewer.api.get('/sessions'));
    assert.deepEqual([items.length, items[0].current], [1, true]);
    assert.deepEqual((await ok(viewer.api.get('/devices'))).items, []);

    for (const path of paths) assert.equal(await outcome(viewer.api.delete(path)), '404 not_found');
    for (const path of paths) await ok(admin.api.delete(path));
    assert.deepEqual([await isSignedIn(member), await isSignedIn(phone)], [false, false]);
  });

  it("holds a key to its own role, away from its maker's account, until revoked", async (t) => {
    const { server, admin } = await startOrganisation(t, { engine });
    const { id, key } = await ok(admin.api.post('/api-keys', { name: 'Board', role: 'viewer' }));
    const api = apiClient(server.url, key);
    const socket = await connectSocket(t, server.url, key);
    await ok(api.get('/alerts'));
    assert.equal(await outcome(api.get('/members')), '403 not_allowed');
    const personal = [
      api.post('/me/password', { password: PASSWORD }),
      api.post('/devices', { token: 'x'.repeat(16), platform: 'web' }),
      api.get('/sessions'),
      api.delete(`/sessions/${admin.sessionId}`),
      api.get('/devices'),
      api.delete('/devices/any'),
    ];
    for (const call of personal) assert.equal(await outcome(call), '403 session_required');

    await ok(admin.api.delete(`/api-keys/${id}`));
    assert.equal(await isSignedIn({ api }), false);
    await eventually(() => socket.disconnected);
  });
});

test('no token, password or code secret is in the database or the log', async (t) => {
  const { server, admin } = await startOrganisation(t);
  const { post } = server.anonymous;
  const used = await invite(admin, 'ada@example.com');
  const ada = await joinWithPassword(server, used);
  const token = await invite(admin, 'bo@example.com');
  const pending = await ok(
    post('/invitations/password', { token, displayName: 'Bo', password: PASSWORD }),
  );
  const { key } = await ok(admin.api.post('/api-keys', { name: 'SIEM', role: 'member' }));
  const { deviceToken } = await addPhone(server, admin);

  const { db } = server.ctx;
  const kept = [server.logs];
  for (const { name } of await db.introspection.getTables()) {
    kept.push(await db.selectFrom(name).selectAll().execute());
  }
  const text = JSON.stringify(kept);
  assert.ok(text.includes('bo@example.com'));
  const secrets = [used, token, ada.token, ada.secret, pending.ticket, pending.secret, key];
  for (const secret of [...secrets, deviceToken, PASSWORD]) assert.ok(!text.includes(secret));
});
