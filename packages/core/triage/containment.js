import { splitId } from '../alerts/ids.js';
import { signComment } from '../alerts/timeline.js';
import { sourceOf } from '../sources/registry.js';
import { SourceError } from '../sources/SourceError.js';
import { ActionError } from './ActionError.js';
import {
  failureChanges,
  hasReached,
  hostChanges,
  inState,
  isPending,
  PATHS,
  progressChanges,
  requestChanges,
} from './containmentRules.js';
import { pendingRecord, recordIdFor, requireSameRequest, settleRecord } from './records.js';

// A sleeping laptop can stay pending for days, and Defender allows 1,500 calls an hour.
const OVERDUE_CHECK_MS = 60_000;

// One vendor call gives the short name and another the full one.
const shortName = (name) => name.trim().toLowerCase().split('.')[0];

const conflict = (message) => new ActionError('conflict', message);

export function createContainment({ store, adapterFor, clock, newId }) {
  const overdueCheckedAt = new Map();
  const loadHost = (hostId) => store.read((view) => view.getHost(hostId));

  async function connect(connectionId, hostId) {
    const connection = await store.read((view) => view.getConnection(connectionId));
    const { source } = splitId(hostId);
    if (connection?.source !== source || !sourceOf(source).actions.includes('isolate')) {
      throw new ActionError('not_found', 'This connection has no such host.');
    }
    const adapter = await adapterFor(connection);
    return { adapter, getHost: async () => ({ ...(await adapter.getHost(hostId)), connectionId }) };
  }

  /** Stores what the vendor said, unless the host moved on while it was being asked. */
  function absorb(hostId, earlier, seen) {
    return store.update(async (view) => {
      const stored = await view.getHost(hostId);
      if (JSON.stringify(stored) !== JSON.stringify(earlier)) return null;
      if (stored?.tracking) return progressChanges(stored, seen, clock.now());
      if (JSON.stringify(stored?.host) === JSON.stringify(seen.host)) return null;
      return (
        (await view.getConnection(seen.host.connectionId)) &&
        hostChanges(stored?.host, seen.host, null)
      );
    });
  }

  async function readHost(connectionId, hostId) {
    const earlier = await loadHost(hostId);
    try {
      const host = await (await connect(connectionId, hostId)).getHost();
      await absorb(hostId, earlier, { host });
      return { host: (await loadHost(hostId))?.host ?? host, stale: false };
    } catch (error) {
      if (!(error instanceof SourceError) || !earlier) throw error;
      return { host: earlier.host, stale: true };
    }
  }

  /** Decides, under the store's lock, whether this request is the one that gets sent. */
  function decide({ stored, fresh, record, queuesRequests }) {
    const { action } = record;
    const running = stored?.tracking?.overdue ? null : stored?.tracking;
    if (running?.record.action === action) return { record: running.record };

    const isUnderWay = fresh.containment === PATHS[action].pending;
    // Queued requests can finish out of order, and leave the host cut off.
    if (running || (queuesRequests && isPending(fresh) && !isUnderWay)) {
      throw conflict(`The opposite request on ${fresh.hostname} has not finished yet.`);
    }
    const before = stored?.host ?? fresh;
    if (hasReached(fresh, action)) {
      const done = settleRecord(record);
      return { record: done, changes: requestChanges(before, fresh, null, done, clock.now()) };
    }
    const host = inState(fresh, PATHS[action].pending);
    const tracking = { record, ref: null, overdue: false };
    return {
      record,
      mustSend: !isUnderWay,
      changes: requestChanges(before, host, tracking, record, clock.now()),
    };
  }

  async function send(adapter, record) {
    const hostId = record.targetId;
    const reason = signComment(
      record.actor,
      record.detail.reason ?? `${record.action} ${record.targetName}`,
    );
    let ref = null;
    let refusal = null;
    try {
      ({ ref } = await adapter[record.action](hostId, { reason }));
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      // With no answer, only the host's own state can tell what happened.
      if (!error.mayHaveApplied) refusal = error.message;
    }
    await store.update(async (view) => {
      const stored = await view.getHost(hostId);
      if (stored?.tracking?.record.id !== record.id) return null;
      if (refusal) return failureChanges(stored, record, refusal, clock.now());
      return ref ? { hosts: [{ ...stored, tracking: { ...stored.tracking, ref } }] } : null;
    });
  }

  async function begin(draft, { hostname }) {
    const { adapter, getHost } = await connect(draft.detail.connectionId, draft.targetId);
    const fresh = await getHost();
    if (hostname && shortName(hostname) !== shortName(fresh.hostname)) {
      throw conflict(`That host is now named ${fresh.hostname}. Nothing was sent.`);
    }

    let decision;
    await store.update(async (view) => {
      const record = { ...draft, targetName: fresh.hostname };
      const queuesRequests = Boolean(adapter.checkContainment);
      decision = (await view.getAction(draft.id))
        ? { record }
        : decide({ stored: await view.getHost(draft.targetId), fresh, record, queuesRequests });
      return decision.changes ?? null;
    });
    if (decision.mustSend) await send(adapter, decision.record);
    return decision.record.id;
  }

  /** target: `{ connectionId, hostId, hostname, alertId }` */
  async function request(actor, target, asked) {
    const { connectionId, hostId, alertId = null } = target;
    const draft = pendingRecord({
      id: recordIdFor(actor, asked, newId),
      actor,
      action: asked.action,
      targetId: hostId,
      targetName: target.hostname,
      now: clock.now(),
      detail: { connectionId, alertId, reason: asked.reason },
    });

    let recordId = draft.id;
    const earlier = await store.read((view) => view.getAction(recordId));
    if (earlier) requireSameRequest(earlier, asked.action, hostId);
    try {
      if (!earlier) recordId = await begin(draft, asked);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      const failed = settleRecord(
        draft,
        `The host could not be read, so nothing was sent. ${error.message}`,
      );
      await store.update(async (view) =>
        (await view.getAction(draft.id)) ? null : { actions: [failed] },
      );
    }
    return store.read(async (view) => ({
      record: await view.getAction(recordId),
      host: (await view.getHost(hostId))?.host ?? null,
    }));
  }

  async function observe({ host, tracking }) {
    const seen = {};
    try {
      const { adapter, getHost } = await connect(host.connectionId, host.id);
      if (tracking.ref) {
        const { state, message } = await adapter.checkContainment(tracking.ref);
        if (state === 'open') return seen;
        if (state === 'failed')
          seen.failure = message ?? 'The vendor reports that the request failed.';
      }
      seen.host = await getHost();
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
    }
    return seen;
  }

  async function checkTracked(connectionId) {
    for (const stored of await store.read((view) => view.listTrackedHosts(connectionId))) {
      const { id } = stored.host;
      if (stored.tracking.overdue) {
        if (Math.abs(clock.now() - (overdueCheckedAt.get(id) ?? 0)) < OVERDUE_CHECK_MS) continue;
        overdueCheckedAt.set(id, clock.now());
      }
      await absorb(id, stored, await observe(stored));
    }
  }

  return { readHost, request, checkTracked };
}
