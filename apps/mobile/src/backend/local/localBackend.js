import { createEngine } from '@secops/core/engine.js';
import { ActionError } from '@secops/core/triage/ActionError.js';
import { pendingRecord, settleRecord } from '@secops/core/triage/records.js';
import { randomUUID } from 'expo-crypto';
import { i18n } from '~/i18n';
import { showConnections } from '~/stores/connections';
import { reportFailure } from '../lifecycle';
import { createAlertListeners, createListeners } from '../listeners';
import { isOnline, refuseIfOffline } from '../offline';
import { showRows } from '../showCache';
import { findAlerts, listAudit } from './localQueries';

const BULK_CHUNK = 24;

export const withoutSyncState = (connections) =>
  [...connections.values()].map(({ sync, ...connection }) => connection);

/** A finished audit record for something done on the device itself. */
export const doneRecord = (actor, fields) =>
  settleRecord(
    pendingRecord({ id: randomUUID(), actor, now: Date.now(), detail: null, ...fields }),
  );

/**
 * What Personal and Demo share: core's engine, run on the phone. `store` must call `publish` with
 * each change, and `ready` resolves once it can be used.
 */
export function createLocalBackend({ store, ready, actor, isStale, ...engineOptions }) {
  const { connections, actions, hosts } = store.tables;
  const engine = createEngine({
    store,
    newId: randomUUID,
    onError: reportFailure,
    ...engineOptions,
  });
  const alertListeners = createAlertListeners();
  const hostListeners = createListeners();

  function publish(changes, rows) {
    showRows(rows);
    showConnections(withoutSyncState(connections));
    for (const { host } of changes.hosts ?? []) hostListeners.tell(host);
    const touched = [
      ...(changes.alerts ?? []).map(({ alert }) => alert.id),
      ...(changes.timeline ?? []).map(({ alertId }) => alertId),
      ...rows.removed,
    ];
    if (touched.length > 0) alertListeners.tell(touched);
  }

  const reading =
    (work) =>
    async (...given) => {
      await ready;
      return work(...given);
    };

  const writing =
    (work) =>
    async (...given) => {
      refuseIfOffline();
      return reading(work)(...given);
    };

  async function getAlertDetail(id) {
    const detail = await engine.alertDetail(id);
    if (!detail) throw new ActionError('not_found', i18n.t('link:notOnDevice'));
    return { ...detail, stale: isStale(connections.get(detail.alert.connectionId)) };
  }

  function readHost(connectionId, hostId) {
    if (isOnline()) return engine.readHost(connectionId, hostId);
    if (!hosts.has(hostId)) throw new ActionError('offline', i18n.t('link:offlineRead'));
    return { host: hosts.get(hostId).host, stale: true };
  }

  async function actOnMany(ids, request, { onProgress } = {}) {
    const results = [];
    for (let start = 0; start < ids.length; start += BULK_CHUNK) {
      const chunk = ids.slice(start, start + BULK_CHUNK);
      results.push(...(await engine.actOnMany(actor, chunk, request)).results);
      onProgress?.({ done: start + chunk.length, total: ids.length });
    }
    return { results };
  }

  const forEachConnection = (work) =>
    Promise.all([...connections.keys()].map(async (id) => work(id).catch(reportFailure)));

  return {
    engine,
    publish,
    writing,
    reading,
    forEachConnection,
    recheckDetails: () => alertListeners.tell(),
    api: {
      getAlertDetail: reading(getAlertDetail),
      readHost: reading(readHost),
      findAlerts: reading(findAlerts),
      listAudit: reading((query) => listAudit(actions, query)),
      listAssignees: async () => null,
      act: writing((alertId, request) => engine.act(actor, alertId, request)),
      actOnHost: writing((hostId, request) => engine.actOnHost(actor, hostId, request)),
      actOnMany: writing(actOnMany),
      onAlertChange: alertListeners.add,
      onHostChange: hostListeners.add,
    },
  };
}
