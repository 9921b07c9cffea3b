import { summarise } from '@secops/core/alerts/summary.js';
import { makeAlert } from '@secops/core/testing/alerts.js';
import { eventually } from '@secops/core/testing/eventually.js';

import { backend } from '~/backend/current';
import { KEYS } from '~/storage/keys';
import { secrets } from '~/storage/secrets';
import { diskContents, resetDevice } from '~/storage/testing/device';
import { deviceItems } from '~/storage/testing/keychains';

import { useAlerts } from './alerts';
import { useSession } from './session';

jest.mock('~/backend/org/liveSocket', () => ({
  createLiveSocket: () => ({ socket: { on() {}, connect() {}, disconnect() {} }, revive() {} }),
}));

const SERVER = 'https://alerts.example.com';
const REPLIES = {
  '/me': { id: 'ana', email: 'ana@example.com', role: 'member' },
  '/connections': { items: [] },
  '/alerts': { items: [summarise(makeAlert({ title: 'Private' }))], changeNumber: 1 },
  '/alerts/changes': { items: [], removed: [], changeNumber: 1 },
};

const session = () => useSession.getState();
const isCached = async () => JSON.stringify(await diskContents()).includes('Private');

let asked;
let status;

beforeEach(async () => {
  await resetDevice();
  [asked, status] = [[], 200];
  globalThis.fetch = async ({ url }) => {
    const { pathname } = new URL(url);
    asked.push(pathname);
    return new Response(JSON.stringify(REPLIES[pathname] ?? {}), { status });
  };
  await session().chooseMode('org');
  await session().signIn(SERVER, 'first-token');
  await eventually(isCached);
});

afterEach(() => session().switchMode());

test('signing out clears the token and the cache, even if the server fails to hear of it', async () => {
  expect(JSON.stringify(await diskContents())).not.toContain('first-token');
  status = 503;
  await session().signOut();

  expect(asked).toContain('/auth/sign-out');
  expect(session()).toMatchObject({ mode: 'org', profile: null, serverUrl: SERVER });
  expect([deviceItems.size, useAlerts.getState().all(), await isCached()]).toEqual([0, [], false]);
});

test('after a 401 the token is gone, and the same user carries on from the cache', async () => {
  status = 401;
  await backend().refresh();
  await eventually(async () => (await secrets.get(KEYS.sessionToken)) === null);
  expect(session()).toMatchObject({ profile: null, expiredFor: 'ana@example.com' });

  [asked, status] = [[], 200];
  await session().signIn(SERVER, 'second-token');
  await backend().refresh();
  expect(useAlerts.getState().all()).toHaveLength(1);
  expect(asked).not.toContain('/alerts');
});
