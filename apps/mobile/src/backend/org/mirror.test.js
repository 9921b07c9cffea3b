import { summarise } from '@secops/core/alerts/summary.js';
import { makeAlert } from '@secops/core/testing/alerts.js';
import { eventually } from '@secops/core/testing/eventually.js';

import { ORG_LIMITS } from '~/storage/cache/limits';
import { openOrgCache } from '~/storage/cache/orgCache';
import { disk } from '~/storage/disk';
import { damageShard, resetDevice, watchWrites } from '~/storage/testing/device';
import { useAlerts } from '~/stores/alerts';
import { useLink } from '~/stores/link';

import { forgetMemory } from '../testing/phone';
import { createMirror } from './mirror';

const PAGE = 2;

/** The routes that the mirror reads, two rows a page. The browser tests use the real server. */
function createFeed() {
  const feed = { rows: new Map(), number: 0, oldest: 0, asked: [], down: false, afterPage: null };
  feed.put = (nativeId, fields) => {
    const summary = summarise(makeAlert({ nativeId, ...fields }));
    feed.rows.set(summary.id, { summary, number: ++feed.number });
    return { items: [summary], removed: [], after: feed.number - 1, changeNumber: feed.number };
  };
  const routes = {
    me: () => ({}),
    connections: () => ({ items: [] }),
    alerts({ status, cursor = 0 }) {
      const all = [...feed.rows.values()]
        .map(({ summary }) => summary)
        .filter((summary) => (summary.status === 'new') === (status === 'open'))
        .sort((a, b) => b.severityScore - a.severityScore);
      const next = cursor + PAGE;
      const page = { items: all.slice(cursor, next), changeNumber: feed.number };
      feed.afterPage?.();
      return { ...page, nextCursor: next < all.length ? next : null };
    },
    'alerts/changes'({ after }) {
      const later = [...feed.rows.values()].filter(({ number }) => number > after);
      const page = later.sort((a, b) => a.number - b.number).slice(0, PAGE);
      return {
        items: page.map(({ summary }) => summary),
        removed: [],
        changeNumber: page.at(-1)?.number ?? after,
        more: later.length > PAGE,
        reset: after < feed.oldest,
      };
    },
  };
  feed.get = (path, { searchParams }) => ({
    async json() {
      feed.asked.push(path);
      if (feed.down) throw new TypeError('fetch failed');
      return routes[path](searchParams);
    },
  });
  return feed;
}

let feed;
let mirror;

const listed = () =>
  useAlerts
    .getState()
    .all()
    .map(({ id, status }) => `${id.slice(3)} ${status}`)
    .sort();

async function launch(limits) {
  await mirror?.stop();
  forgetMemory();
  feed.asked.length = 0;
  const cache = await openOrgCache({ ...ORG_LIMITS, ...limits });
  const [head, ignore] = [await cache.readHead(), () => {}];
  mirror = createMirror({ api: feed, cache, head, onProfile: ignore, onAlertsChanged: ignore });
  await mirror.sync();
}

beforeEach(async () => {
  await resetDevice();
  feed = createFeed();
  for (const nativeId of ['a', 'b', 'c']) feed.put(nativeId);
});

afterEach(async () => {
  await mirror.stop();
  mirror = null;
});

test('an alert that closes while the first pages are read ends up closed', async () => {
  feed.afterPage = () => {
    feed.afterPage = null;
    feed.put('late', { score: 99 });
    feed.put('a', { status: 'resolved' });
  };
  await launch();
  expect(listed()).toEqual(['a resolved', 'b new', 'c new', 'late new']);
});

test('a later launch catches up by change number, without listing again', async () => {
  await launch();
  for (const nativeId of ['d', 'e', 'f']) feed.put(nativeId);
  await launch();
  expect(listed()).toHaveLength(6);
  expect(feed.asked).not.toContain('alerts');
});

test('a push is applied as it is, and one that follows a gap is caught up', async () => {
  await launch();
  feed.asked.length = 0;
  await mirror.receiveAlerts(feed.put('d'));
  expect([listed().length, feed.asked]).toEqual([4, []]);

  feed.put('missed');
  await mirror.receiveAlerts(feed.put('e'));
  await mirror.receiveConnections([]);
  expect(listed()).toContain('missed new');
});

test('a push that was overtaken does not put an older row back', async () => {
  await launch();
  const overtaken = feed.put('a', { assignee: 'ana@example.com' });
  feed.put('a', { status: 'resolved' });
  await mirror.sync();
  await mirror.receiveAlerts(overtaken);
  expect(listed()).toContain('a resolved');
});

test.each([
  [
    'the server no longer knows the change number',
    async () => (feed.oldest = feed.put('d').changeNumber),
  ],
  ['a shard is damaged', () => damageShard('rows', 'E1:b').then(() => feed.put('d'))],
])('everything is listed again when %s', async (_, spoil) => {
  await launch();
  await mirror.stop();
  feed.rows.delete('E1:a');
  await spoil();
  await launch();
  expect(listed()).toEqual(['b new', 'c new', 'd new']);
});

test('with the server down the cached list is shown, stale and with the reason', async () => {
  await launch();
  feed.down = true;
  await launch();
  expect(listed()).toHaveLength(3);
  expect(useLink.getState()).toMatchObject({ stale: true, problem: { kind: 'unreachable' } });

  feed.down = false;
  await mirror.sync();
  expect(useLink.getState()).toMatchObject({ stale: false, problem: null });
});

test('when open alerts do not fit the worst are kept, and the rest return when they do', async () => {
  for (const nativeId of ['w', 'x', 'y', 'z']) feed.put(nativeId, { score: 95 });
  await launch({ rows: 4, closedRows: 0 });
  expect([listed(), useLink.getState().truncated]).toEqual([
    ['w new', 'x new', 'y new', 'z new'],
    true,
  ]);

  for (const nativeId of ['w', 'x', 'y', 'z']) feed.put(nativeId, { status: 'resolved' });
  await mirror.sync();
  await mirror.sync();
  expect([listed(), useLink.getState().truncated]).toEqual([['a new', 'b new', 'c new'], false]);
});

test('a sync with nothing changed writes no row and redraws none', async () => {
  await launch();
  await launch();
  const { revision } = useAlerts.getState();
  const writes = watchWrites();
  await mirror.sync();
  await mirror.stop();
  expect(writes.names).toEqual(['secops.cache.state.0']);
  expect(useAlerts.getState().revision).toBe(revision);
});

test('a stop waits for the save that is running, so that a wipe comes after it', async () => {
  const order = [];
  const write = jest.spyOn(disk, 'write').mockImplementation(async () => {
    await new Promise((resume) => setTimeout(resume, 100));
    order.push('written');
  });
  await launch();
  await eventually(() => write.mock.calls.length > 0);
  await mirror.stop();
  order.push('stopped');
  await eventually(() => write.mock.calls.flat(3).includes('secops.cache.format'));
  expect(order.at(-1)).toBe('stopped');
  expect(order).toHaveLength(write.mock.calls.length + 1);
});
