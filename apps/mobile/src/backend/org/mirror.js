import { isoTime } from '@secops/core/clock.js';
import pLimit from 'p-limit';
import { describeFailure } from '~/network/serverApi';
import { useAlerts } from '~/stores/alerts';
import { showConnections } from '~/stores/connections';
import { useLink } from '~/stores/link';
import { reportFailure } from '../lifecycle';
import { showHead, showRows, storageProblem } from '../showCache';

const PAGE_SIZE = 500;
const SAVE_AFTER_MS = 500;

// A truncated list is fetched again once this little of the cache is in use.
const ROOM_TO_RELOAD = 0.75;

/**
 * Keeps the cache and the list equal to the server. Rows come only from the numbered change feed,
 * one step at a time, so an older reply can never overwrite a newer one.
 */
export function createMirror({ api, cache, head, onProfile, onAlertsChanged }) {
  const inTurn = pLimit(1);
  let stopped = false;
  let waitingSync = null;
  let saveTimer = null;
  let saving = null;
  let syncProblem = null;
  let saveFailed = false;

  const showProblem = () =>
    useLink.setState({ problem: syncProblem ?? (saveFailed ? storageProblem() : null) });

  async function get(path, searchParams) {
    const reply = await api.get(path, { searchParams }).json();
    if (stopped) throw new Error('The session has ended.');
    return reply;
  }

  async function save() {
    clearTimeout(saveTimer);
    saveTimer = null;
    saving = cache.save().then(
      () => false,
      () => true,
    );
    saveFailed = await saving;
    if (!stopped) showProblem();
  }

  function saveSoon() {
    if (!stopped) saveTimer ??= setTimeout(save, SAVE_AFTER_MS);
  }

  function applyChanges({ items, removed, changeNumber }) {
    showRows(cache.apply({ items, removed }));
    cache.setState({ changeNumber, lastSyncedAt: isoTime(Date.now()) });
    const { truncated, lastSyncedAt } = cache.state();
    useLink.setState({ truncated, lastSyncedAt });
    onAlertsChanged([...items.map(({ id }) => id), ...removed]);
    saveSoon();
  }

  async function reloadAll() {
    const query = { view: 'summary', limit: PAGE_SIZE };
    const open = [];
    let changeNumber;
    let cursor;
    do {
      const page = await get('alerts', { ...query, status: 'open', order: 'severity', cursor });
      if (!cursor && !useLink.getState().loaded) showRows(cache.apply({ items: page.items }));
      // Whatever changes while the other pages are read comes after the first page's number.
      changeNumber ??= page.changeNumber;
      open.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && open.length < cache.limits.rows);

    const closed = await get('alerts', { ...query, status: 'closed' });
    cache.setState({ changeNumber, truncated: Boolean(cursor) });
    const latest = new Map([...open, ...closed.items].map((summary) => [summary.id, summary]));
    showRows(cache.replace([...latest.values()]));
    onAlertsChanged();
  }

  async function catchUp() {
    const { changeNumber, truncated } = cache.state();
    let reloaded = changeNumber === null || (truncated && !cache.isFull(ROOM_TO_RELOAD));
    if (reloaded) await reloadAll();
    for (;;) {
      const after = cache.state().changeNumber;
      const changes = await get('alerts/changes', { after, limit: PAGE_SIZE });
      if (!changes.reset) {
        applyChanges(changes);
        if (!changes.more) return;
      } else if (reloaded) {
        throw new Error('The server refuses its own change number.');
      } else {
        await reloadAll();
        reloaded = true;
      }
    }
  }

  function setConnections(connections) {
    cache.setState({ connections });
    showConnections(connections);
    saveSoon();
  }

  async function syncNow() {
    waitingSync = null;
    if (stopped) return;
    // All three settle before the next step starts, even when one of them fails early.
    const outcomes = await Promise.allSettled([
      catchUp(),
      get('connections').then(({ items }) => setConnections(items)),
      get('me').then(onProfile),
    ]);
    if (stopped) return;
    const failure = outcomes.find(({ status }) => status === 'rejected');
    const recovered = !failure && syncProblem !== null;
    syncProblem = failure ? describeFailure(failure.reason) : null;
    useLink.setState({ stale: Boolean(failure), loaded: true });
    showProblem();
    if (recovered) onAlertsChanged();
  }

  const step = (work) => inTurn(() => stopped || work()).catch(reportFailure);

  /** Never rejects: a failure shows in `useLink`. Callers share a sync that has yet to start. */
  const sync = () => (waitingSync ??= step(syncNow));

  const loaded = step(async () => {
    await showHead(head, cache.state().connections);
    await cache.load();
    if (stopped) return;
    const summaries = cache.summaries();
    const { changeNumber, connections, lastSyncedAt, truncated } = cache.state();
    showConnections(connections);
    useAlerts.getState().replace(summaries);
    useLink.setState({ loaded: changeNumber !== null, openCounts: null, lastSyncedAt, truncated });
  });

  return {
    loaded,
    sync,
    saveSoon,
    isFailing: () => syncProblem !== null,

    receiveConnections: (connections) => step(() => setConnections(connections)),

    /** A socket's `alerts` event. After a gap, or without its rows, the feed is asked instead. */
    receiveAlerts: (message) =>
      step(() => {
        const { changeNumber } = cache.state();
        if (message.items && message.after === changeNumber) applyChanges(message);
        else if (message.changeNumber !== changeNumber) sync();
      }),

    async stop() {
      stopped = true;
      await loaded;
      // A save still running after this could write alerts back over a wipe.
      await (saveTimer ? save() : saving);
    },
  };
}
