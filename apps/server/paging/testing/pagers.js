import { randomUUID } from 'node:crypto';
import { ingestChanges } from '#core/sync/ingest.js';
import { makeAlert } from '#core/testing/alerts.js';
import { eventually } from '#core/testing/eventually.js';
import { startSimulator } from '#simulator/index.js';
import { createSession } from '../../auth/sessions.js';
import { ok, startOrganisation } from '../../auth/testing/signIn.js';
import { apiClient, cleanUp, connectSocket } from '../../testing/index.js';

/** A new session of `person` with a registered device. */
export async function addPhone({ ctx, url }, person, deviceToken = randomUUID()) {
  const { token } = await createSession(ctx.db, ctx, person);
  const api = apiClient(url, token);
  const { id } = await ok(api.post('/devices', { token: deviceToken, platform: 'android' }));
  return {
    id,
    api,
    token,
    deviceToken,
    waiting: async () => (await ok(api.get('/pages'))).items,
    confirm: (pages) => ok(api.post('/pages/confirm', { ids: pages.map((page) => page.id) })),
    connect: (t, to = url) => connectSocket(t, to, token),
  };
}

/** Takes alerts through the real ingest, as a poll does. Each is the options of makeAlert. */
export function raise({ server: { ctx, clock }, org }, ...given) {
  const now = clock.now();
  const read = { connectionId: 'con_1', now, readAt: now, isBacklog: () => false };
  const alerts = given.map(makeAlert);
  return ctx.orgs.storeFor(org.id).update((view) => ingestChanges(view, alerts, read));
}

/** An organisation whose Falcon `connection` to the `simulator` has finished its first import. */
export async function startWithFalcon(t, options) {
  const simulator = await startSimulator();
  cleanUp(t, () => simulator.close());
  const team = await startOrganisation(t, { ...options, simulatorUrl: simulator.url });
  const { api } = team.admin;
  const credentials = simulator.credentials.E1;
  const connection = await ok(api.post('/connections', { source: 'E1', label: 'EU', credentials }));
  await eventually(async () => (await ok(api.get(`/connections/${connection.id}`))).lastSyncedAt);
  return { ...team, simulator, connection };
}

export function putOnCall(
  { server, admin },
  groupId,
  person,
  { inMs = 0, forMs = 3_600_000 } = {},
) {
  const start = server.clock.now() + inMs;
  const [startsAt, endsAt] = [start, start + forMs].map((ms) => new Date(ms).toISOString());
  return ok(admin.api.post('/oncall/blocks', { groupId, userId: person.id, startsAt, endsAt }));
}

export const firstGroup = async (admin) => (await ok(admin.api.get('/groups'))).items[0];
