import { isoTime } from '@secops/core/clock.js';
import { AppState } from 'react-native';
import { watchConnectivity } from '~/network/connectivity';
import { openPersonalStore } from '~/storage/cache/personalStore';
import { useAlerts } from '~/stores/alerts';
import { showConnections } from '~/stores/connections';
import { useLink } from '~/stores/link';
import { reportFailure } from '../lifecycle';
import { isOnline } from '../offline';
import { showHead, storageProblem } from '../showCache';
import { createAnnouncer } from './announcer';
import { createLocalBackend, doneRecord, withoutSyncState } from './localBackend';
import { createPersonalConnections } from './personalConnections';
import { createVendorKeys } from './vendorKeys';

const POLL_MS = 2 * 60_000;
const IMPORT_DAYS = 7;

const lastSyncOf = (connections) =>
  [...connections.values()]
    .map(({ lastSyncedAt }) => lastSyncedAt)
    .filter(Boolean)
    .sort()
    .at(-1) ?? null;

/** The phone polls the vendors itself. `isNew` is true when the user has just chosen this mode. */
export async function startPersonalBackend({ actor, isNew }) {
  let stopped = false;
  let paused = false;
  let inForeground = AppState.currentState !== 'background';
  let watchingSince = null;
  const isStopped = () => stopped;

  const store = await openPersonalStore({ onCommit, onSaved });
  const { connections } = store.tables;
  const ready = load(await store.readHead());
  const vendorKeys = createVendorKeys({ isStopped });
  const announcer = createAnnouncer({ store, ready, isStopped });
  const local = createLocalBackend({
    store,
    ready,
    actor,
    adapterFor: vendorKeys.adapterFor,
    isStale: (connection) => useLink.getState().stale || Boolean(connection?.problem),
    pollMs: POLL_MS,
    importDays: IMPORT_DAYS,
  });
  const { engine } = local;
  const managed = createPersonalConnections({
    store,
    engine,
    vendorKeys,
    actor,
    isStopped,
    repoll,
  });

  async function load(head) {
    await showHead(
      head && { ...head, lastSyncedAt: lastSyncOf(connections) },
      withoutSyncState(connections),
    );
    await store.load();
    if (stopped) return;
    showConnections(withoutSyncState(connections));
    useAlerts.getState().replace(store.summaries());
    useLink.setState({ loaded: true, openCounts: null });
    showFreshness();
  }

  function showFreshness() {
    const all = [...connections.values()];
    // A connection that is new or failing says so itself; the others must have been asked.
    const isUnconfirmed = ({ lastCheckedAt, problem }) =>
      lastCheckedAt && !problem && lastCheckedAt < watchingSince;
    const stale = watchingSince === null || all.some(isUnconfirmed);
    const staleChanged = stale !== useLink.getState().stale;
    useLink.setState({
      stale,
      live: watchingSince !== null,
      lastSyncedAt: lastSyncOf(connections),
      truncated: store.isTruncated(),
    });
    if (staleChanged) local.recheckDetails();
  }

  function onCommit(changes, rows) {
    if (stopped) return;
    local.publish(changes, rows);
    showFreshness();
    if (changes.events?.some(({ notify }) => notify) || changes.connections) announcer.announce();
  }

  function onSaved(error) {
    if (stopped || Boolean(error) === Boolean(useLink.getState().problem)) return;
    useLink.setState({ problem: error && storageProblem() });
  }

  const mayPoll = () => !stopped && !paused && isOnline();
  const followKeychain = () => managed.followKeychain().catch(unlessStopped);
  const unlessStopped = (error) => stopped || reportFailure(error);

  async function repoll(id) {
    await engine.unwatch(id);
    if (watchingSince && !stopped) engine.watch(id);
  }

  async function pollAll(options) {
    await started;
    if (!mayPoll()) return;
    await followKeychain();
    await local.forEachConnection((id) =>
      Promise.all([engine.poll(id, options), engine.track(id)]).catch(unlessStopped),
    );
    await announcer.announce();
  }

  function adjustWatching() {
    const wanted = mayPoll() && inForeground;
    if (stopped || wanted === (watchingSince !== null)) return;
    watchingSince = wanted ? isoTime(Date.now()) : null;
    for (const id of connections.keys()) engine[wanted ? 'watch' : 'unwatch'](id);
    showFreshness();
  }

  const started = ready.then(async () => {
    if (isNew && !stopped) {
      const target = { targetId: 'personal', targetName: null };
      await store.update(() => ({
        actions: [doneRecord(actor, { action: 'mode_switch', ...target })],
      }));
    }
    await followKeychain();
    adjustWatching();
  });
  started.then(() => store.isTruncated() && inForeground && pollAll({ sweep: true }));

  const stopWatchingNetwork = watchConnectivity((online) => {
    useLink.setState({ online });
    started.then(adjustWatching);
  });
  // "inactive" is only a passing cover, such as the Face ID prompt.
  const appState = AppState.addEventListener('change', (state) => {
    inForeground = state !== 'background';
    started.then(adjustWatching).then(() => state === 'active' && followKeychain());
  });

  return {
    ...local.api,
    refresh: () => pollAll({ sweep: true }),
    onNotify: announcer.onNotify,
    saveConnection: local.writing(managed.saveConnection),
    testConnection: local.writing(managed.testConnection),
    deleteConnection: local.writing(managed.deleteConnection),
    readConnectionKeys: managed.readConnectionKeys,
    listHosts: local.reading(() => [...store.tables.hosts.values()].map(({ host }) => host)),

    /** One round for the background task. It resolves once all that it found is announced. */
    pollOnce: () => pollAll({}),

    setPaused(value) {
      paused = value;
      started.then(adjustWatching);
    },

    async stop() {
      stopped = true;
      stopWatchingNetwork();
      appState.remove();
      await started;
      await Promise.all([managed.idle(), announcer.idle()]);
      await engine.stop();
    },
  };
}
