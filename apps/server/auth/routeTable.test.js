// Walks every route that the server has. A new route is held to admin until it is listed here, and
// one with an id fails until the walk knows an id for it.
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { eventually } from '#core/testing/eventually.js';
import { hasRole, ROLES } from '#core/triage/permissions.js';
import { generateRecords } from '#simulator/generate.js';
import {
  addPhone,
  firstGroup,
  putOnCall,
  raise,
  startWithFalcon,
} from '../paging/testing/pagers.js';
import {
  addOrganisation,
  addPerson,
  cleanUp,
  connectSocket,
  onEachEngine,
} from '../testing/index.js';
import { startReceiver } from '../webhooks/receiver.js';
import { codeFor, ok, outcome, PASSWORD, startOrganisation } from './testing/signIn.js';

const OPEN_TO = {
  public: [
    /^GET \/(healthz|readyz|openapi\.json|\.well-known\/[\w.-]+|(app|portal)(\/\*)?)?$/,
    /^POST \/auth\/(start|passkey|password|otp|sso\/(start|callback))$/,
    /^GET \/auth\/sso\/return$/,
    /^POST \/(setup|invitations\/(open|password|otp|passkey|passkey\/options|sso))$/,
  ],
  viewer: [
    /^GET \/alerts(\/(counts|changes|:id|:id\/detail))?$/,
    /^GET \/(hosts\/:id|connections|oncall|assignees|me|me\/methods|sessions|devices|pages)$/,
    /^POST \/(auth\/sign-out|devices|pages\/(confirm|test))$/,
    /^POST \/me\/(password|otp|passkey|passkey\/options|sso)$/,
    /^DELETE \/(me\/methods|sessions|devices)\/:id$/,
  ],
  member: [/^POST \/(alerts|alerts\/:id|hosts\/:id)\/actions$/],
};

const leastRoleFor = (line) =>
  Object.keys(OPEN_TO).find((role) => OPEN_TO[role].some((rule) => rule.test(line))) ?? 'admin';

const tableOf = (server) =>
  server.routes
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
    .filter(({ method }) => method !== 'HEAD')
    .map((route) => ({ ...route, line: `${route.method} ${route.url}` }));

const call = (api, { method, url }, id, body) =>
  api[method.toLowerCase()](url.replace(/:id|\*/, encodeURIComponent(id)), body);

/** One of everything, by the path that its id follows, in an order that they can be deleted in. */
async function furnish(t, team) {
  const { server, admin, member, simulator, connection } = team;
  const make = async (path, body) => (await ok(admin.api.post(path, body))).id;
  const first = (path) => eventually(async () => (await ok(admin.api.get(path))).items[0]);

  const receiver = await startReceiver({ port: 0 });
  cleanUp(t, () => receiver.close());
  const webhook = await ok(admin.api.post('/webhooks', { url: receiver.url }));
  receiver.trust(webhook.secret);
  const phone = await addPhone(server, member);
  simulator.control.putAlerts('E1', generateRecords('E1', 1, { now: Date.now() }));
  const alert = await first('/alerts');
  for (const host of alert.hosts) {
    simulator.control.putHosts('E1', [{ device_id: host.id.slice(3), hostname: host.hostname }]);
  }
  const { ticket, secret } = await ok(admin.api.post('/me/password', { password: PASSWORD }));
  await ok(admin.api.post('/me/otp', { ticket, code: codeFor(server, secret) }));
  const { id: groupId } = await firstGroup(admin);
  const handovers = [{ weekday: 1, time: '09:00', memberIds: [member.id] }];
  const rota = { groupId, timeZone: 'UTC', startsOn: '2100-01-01', handovers };

  return {
    '/alerts': alert.id,
    '/hosts': alert.hostId,
    '/webhooks/deliveries': (await first('/webhooks/deliveries?state=delivered')).id,
    '/webhooks': webhook.id,
    '/connections': connection.id,
    '/oncall/blocks': (await putOnCall(team, groupId, member)).id,
    '/oncall/rotas': await make('/oncall/rotas', rota),
    '/groups': groupId,
    '/api-keys': await make('/api-keys', { name: 'SIEM', role: 'viewer' }),
    '/invitations': await make('/invitations', { email: 'ada@example.com', role: 'member' }),
    '/me/methods': (await first('/me/methods')).id,
    '/devices': phone.id,
    '/sessions': member.sessionId,
    '/members': member.id,
  };
}

function bodyFor({ line, schema }, ids) {
  const bodies = {
    'POST /alerts/:id/actions': { action: 'ack' },
    'POST /hosts/:id/actions': { action: 'isolate', hostId: ids['/hosts'] },
    'PATCH /connections/:id': { label: 'Renamed' },
  };
  return bodies[line] ?? (schema?.body && {});
}

onEachEngine('the route table', (engine) => {
  it('lets anonymous callers, viewers, members and admins reach only what they should', async (t) => {
    const { server, org } = await startOrganisation(t, { engine });
    const table = tableOf(server);
    assert.ok(table.length > 80);

    for (const route of table) {
      const least = leastRoleFor(route.line);
      assert.equal(route.access, least, route.line);
      for (const role of ['anonymous', ...ROLES]) {
        // Someone new each time, since one of the routes signs its caller out.
        const { api } =
          role === 'anonymous' ? { api: server.anonymous } : await addPerson(server, org.id, role);
        const { status } = await call(api, route, 'E1:none');
        const allowed = least === 'public' || hasRole(role, least);
        const refusal = role === 'anonymous' ? 401 : 403;
        const seen = [401, 403].includes(status) || status >= 500 ? status : 'let in';
        assert.equal(seen, allowed ? 'let in' : refusal, `${route.line} as ${role}`);
      }
    }
  });

  it("shows another organisation's admin nothing, and lets them change nothing", async (t) => {
    const team = await startWithFalcon(t, { engine });
    const { server, org, admin } = team;
    const ids = await furnish(t, team);
    const outsider = (await addOrganisation(server, 'Other Corp')).admin;
    const guarded = tableOf(server).filter((route) => route.access !== 'public');
    const byId = guarded.filter(({ url }) => url.includes(':'));
    const ownerOf = ({ url }) => url.split('/:id')[0];
    const callById = (api, route) => call(api, route, ids[ownerOf(route)], bodyFor(route, ids));

    const lists = guarded.filter((route) => route.method === 'GET' && !byId.includes(route));
    for (const route of lists) {
      const path = route.url === '/alerts/changes' ? `${route.url}?after=0` : route.url;
      const { status, body } = await outsider.api.get(path);
      assert.ok([200, 409].includes(status), `${route.line} gave ${status}`);
      for (const known of [org.id, admin.id, admin.email, ...Object.values(ids)]) {
        assert.ok(!JSON.stringify(body).includes(known), `${route.line} shows ${known}`);
      }
    }

    for (const route of byId) {
      assert.ok(ids[ownerOf(route)], `The walk needs an id for ${route.line}`);
      const { status, body } = await callById(outsider.api, route);
      assert.ok(status === 404 || body.items?.length === 0, `${route.line} gave ${status}`);
    }
    const bulk = { action: 'ack', ids: [ids['/alerts']] };
    assert.equal((await ok(outsider.api.post('/alerts/actions', bulk))).results[0].ok, false);
    const hostPath = `/hosts/${encodeURIComponent(ids['/hosts'])}`;
    const borrowed = outsider.api.get(`${hostPath}?connectionId=${ids['/connections']}`);
    assert.equal(await outcome(borrowed), '404 not_found');

    // The same calls find their targets for the owner, so the refusals above were the boundary's.
    const order = Object.keys(ids);
    const turnOf = (route) => (route.method === 'DELETE' ? order.indexOf(ownerOf(route)) : -1);
    for (const route of byId.toSorted((a, b) => turnOf(a) - turnOf(b))) {
      const result = await outcome(callById(admin.api, route));
      assert.match(result, /^(20\d|409 last_sign_in_method)$/, route.line);
    }
  });

  it("sends a socket only its own organisation's events", async (t) => {
    const team = await startOrganisation(t, { engine });
    const { server } = team;
    const other = await addOrganisation(server, 'Other Corp');
    const socket = await (await addPhone(server, other.admin)).connect(t);
    await raise(team, { nativeId: 'theirs' });
    await raise({ server, org: other }, { nativeId: 'ours' });

    await eventually(() => socket.received('alerts')[0] && socket.received('page')[0]);
    const heard = JSON.stringify([socket.received('alerts'), socket.received('page')]);
    assert.deepEqual([heard.includes('E1:ours'), heard.includes('theirs')], [true, false]);
    await assert.rejects(connectSocket(t, server.url, undefined), /unauthenticated/);
  });
});
