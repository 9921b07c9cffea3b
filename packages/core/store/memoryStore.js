import pLimit from 'p-limit';

const pick = (table, ids) =>
  new Map(ids.filter((id) => table.has(id)).map((id) => [id, table.get(id)]));
const rows = (table, keep) => [...table.values()].filter(keep);

export function newConnection({ id, source, label, region = null }) {
  return {
    id,
    source,
    label,
    region,
    status: 'untested',
    lastCheckedAt: null,
    lastSyncedAt: null,
    problem: null,
    retryAt: null,
    unreadableCount: 0,
    sync: null,
  };
}

/** A store that keeps nothing. `onCommit` is told of each change set once it is applied. */
export function createMemoryStore({ onCommit } = {}) {
  const tables = {
    connections: new Map(),
    alerts: new Map(),
    ledger: new Map(),
    timelines: new Map(),
    hosts: new Map(),
    actions: new Map(),
  };
  const { connections, alerts, ledger, timelines, hosts, actions } = tables;
  const inTurn = pLimit(1);

  const view = {
    getConnection: async (id) => connections.get(id) ?? null,
    getAlerts: async (ids) => pick(alerts, ids),
    getLedger: async (ids) => pick(ledger, ids),
    listWatchedLedger: async (connectionId) =>
      rows(
        ledger,
        (entry) => entry.connectionId === connectionId && (entry.open || !entry.fingerprint),
      ),
    getTimeline: async (alertId) => [...(timelines.get(alertId)?.values() ?? [])],
    getHost: async (id) => hosts.get(id) ?? null,
    listTrackedHosts: async (connectionId) =>
      rows(hosts, ({ host, tracking }) => tracking && host.connectionId === connectionId),
    getAction: async (id) => actions.get(id) ?? null,
    listPendingActions: async (connectionId) =>
      rows(
        actions,
        ({ result, detail }) => result === 'pending' && detail?.connectionId === connectionId,
      ),
  };

  function removeConnection(connectionId) {
    connections.delete(connectionId);
    for (const [id, { alert }] of alerts)
      if (alert.connectionId === connectionId) alerts.delete(id);
    for (const [id, { host }] of hosts) if (host.connectionId === connectionId) hosts.delete(id);
    for (const entry of rows(ledger, (seen) => seen.connectionId === connectionId)) {
      ledger.set(entry.id, { ...entry, connectionId: null, fingerprint: null });
    }
  }

  function apply(changes) {
    for (const stored of changes.alerts ?? []) alerts.set(stored.alert.id, stored);
    for (const entry of changes.ledger ?? []) ledger.set(entry.id, entry);
    for (const stored of changes.hosts ?? []) hosts.set(stored.host.id, stored);
    for (const record of changes.actions ?? []) actions.set(record.id, record);
    for (const entry of changes.timeline ?? []) {
      const timeline = timelines.get(entry.alertId) ?? new Map();
      if (!timeline.has(entry.id)) timelines.set(entry.alertId, timeline.set(entry.id, entry));
    }
    for (const patch of changes.connections ?? []) {
      const connection = connections.get(patch.id);
      if (connection) connections.set(patch.id, { ...connection, ...patch });
    }
    if (changes.removeConnection) removeConnection(changes.removeConnection);
  }

  return {
    tables,
    addConnection: (fields) => void connections.set(fields.id, newConnection(fields)),
    read: async (work) => work(view),
    update: (work) =>
      inTurn(async () => {
        const changes = await work(view);
        if (!changes) return;
        apply(changes);
        await onCommit?.(changes);
      }),
  };
}
