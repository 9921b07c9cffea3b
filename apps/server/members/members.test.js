import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { it, test } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { audited, invite, ok, outcome, startOrganisation } from '../auth/testing/signIn.js';
import { addPhone, firstGroup, putOnCall } from '../paging/testing/pagers.js';
import {
  addPerson,
  apiClient,
  connectSocket,
  needsPostgres,
  onEachEngine,
  startTestServer,
} from '../testing/index.js';

async function withSecondAdmin(t, engine) {
  const team = await startOrganisation(t, { engine });
  const { server, org } = team;
  const second = await addPerson(server, org.id, 'admin');
  const { key } = await ok(second.api.post('/api-keys', { name: 'SIEM', role: 'admin' }));
  const link = await invite(second, 'friend@example.com', 'admin');
  const openLink = () => outcome(server.anonymous.post('/invitations/open', { token: link }));
  return { ...team, second, key, keyApi: apiClient(server.url, key), openLink };
}

onEachEngine('members', (engine) => {
  it('removal ends their sessions, sockets, devices, keys, links and shifts', async (t) => {
    const team = await withSecondAdmin(t, engine);
    const { server, admin, second, key, keyApi } = team;
    const phone = await addPhone(server, second);
    await putOnCall(team, (await firstGroup(admin)).id, second);
    const sockets = [await phone.connect(t), await connectSocket(t, server.url, key)];

    await ok(admin.api.delete(`/members/${second.id}`));
    for (const api of [second.api, phone.api, keyApi]) {
      assert.equal(await outcome(api.get('/me')), '401 unauthenticated');
    }
    for (const socket of sockets) {
      await eventually(() => socket.disconnected && socket.received('signedOut').length > 0);
    }
    await assert.rejects(phone.connect(t), /unauthenticated/);
    for (const path of ['/devices', '/api-keys', '/oncall/blocks']) {
      assert.deepEqual((await ok(admin.api.get(path))).items, [], path);
    }
    assert.equal(await team.openLink(), '400 invalid_link');
    assert.equal((await audited(admin, 'member_remove'))[0].targetId, second.id);
    await invite(admin, second.email);
  });

  it('demotion reaches their session, socket, keys and links', async (t) => {
    const { server, admin, second, keyApi, openLink } = await withSecondAdmin(t, engine);
    const socket = await connectSocket(t, server.url, second.token);
    await ok(keyApi.get('/members'));

    await ok(admin.api.patch(`/members/${second.id}`, { role: 'viewer' }));
    for (const api of [second.api, keyApi]) {
      assert.equal(await outcome(api.get('/members')), '403 not_allowed');
    }
    assert.equal((await eventually(() => socket.received('profile')[0])).role, 'viewer');
    assert.equal((await ok(admin.api.get('/api-keys'))).items[0].role, 'viewer');
    assert.equal(await openLink(), '400 invalid_link');
  });

  it('keeps the last admin', async (t) => {
    const { admin } = await startOrganisation(t, { engine });
    const path = `/members/${admin.id}`;
    assert.equal(await outcome(admin.api.delete(path)), '409 last_admin');
    assert.equal(await outcome(admin.api.patch(path, { role: 'member' })), '409 last_admin');
    assert.equal((await ok(admin.api.patch(path, { displayName: ' Root ' }))).displayName, 'Root');
  });

  it('keeps one admin when all of them step down at once', async (t) => {
    const { server, org, admin } = await startOrganisation(t, { engine });
    const admins = [admin];
    while (admins.length < 8) admins.push(await addPerson(server, org.id, 'admin'));
    const calls = admins.map(({ id, api }, index) =>
      index % 2 ? api.delete(`/members/${id}`) : api.patch(`/members/${id}`, { role: 'member' }),
    );
    const outcomes = await Promise.all(calls.map(outcome));
    assert.deepEqual(
      outcomes.filter((each) => !each.startsWith('20')),
      ['409 last_admin'],
    );
  });
});

test('removal closes a socket on another server', needsPostgres, async (t) => {
  const { server, admin, member } = await startOrganisation(t, { engine: 'postgres' });
  const other = await startTestServer(t, { storage: server.storage });
  const socket = await connectSocket(t, other.url, member.token);
  await ok(admin.api.delete(`/members/${member.id}`));
  await eventually(() => socket.disconnected);
});

test('a request held open past a demotion cannot undo it', async (t) => {
  const { server, admin, second } = await withSecondAdmin(t);
  const held = request(`${server.url}/members/${second.id}`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${second.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(held, 'continue');
  await ok(admin.api.patch(`/members/${second.id}`, { role: 'viewer' }));
  const [response] = await once(held.end('{"role":"admin"}'), 'response');
  assert.match((await json(response)).error.message, /just changed/);
  assert.equal((await ok(second.api.get('/me'))).role, 'viewer');
});
