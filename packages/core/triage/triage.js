import pLimit from 'p-limit';
import { splitId } from '../alerts/ids.js';
import { mergeTimeline } from '../alerts/timeline.js';
import { SOURCES } from '../sources/registry.js';
import { ActionError } from './ActionError.js';
import { createAlertActions, requireAlert } from './alertActions.js';
import { createContainment } from './containment.js';
import { requireMember } from './records.js';
import { BULK_ACTIONS, CONTAINMENT_ACTIONS, readRequest } from './requests.js';

const BULK_CONCURRENCY = 8;
const BULK_THROTTLE_PATIENCE_MS = 65_000;

/** Everything an analyst can do, in every mode. */
export function createTriage(parts) {
  const { store, clock } = parts;
  const alertActions = createAlertActions(parts);
  const containment = createContainment(parts);

  async function act(actor, alertId, asked) {
    requireMember(actor);
    const request = readRequest(asked);
    if (!CONTAINMENT_ACTIONS.includes(request.action))
      return alertActions.act(actor, alertId, request);

    const { alert } = await store.read((view) => requireAlert(view, alertId));
    if (alert.hosts.length === 0) {
      throw new ActionError('invalid', 'This alert has no host that can be isolated or released.');
    }
    const host = alert.hosts.find(({ id }) => id === request.hostId);
    if (!host)
      throw new ActionError('conflict', 'That host is not on this alert. Nothing was sent.');

    const target = {
      connectionId: alert.connectionId,
      hostId: host.id,
      hostname: host.hostname,
      alertId,
    };
    return { ...(await containment.request(actor, target, request)), alert };
  }

  async function actOnHost(actor, hostId, asked) {
    requireMember(actor);
    const request = readRequest({ hostId, ...asked });
    if (!CONTAINMENT_ACTIONS.includes(request.action)) {
      throw new ActionError('invalid', 'A host can only be isolated or released.');
    }
    if (request.hostId !== hostId) {
      throw new ActionError(
        'conflict',
        'That is not the host that was confirmed. Nothing was sent.',
      );
    }
    const stored = await store.read((view) => view.getHost(hostId));
    if (!stored) throw new ActionError('not_found', 'Open the host before acting on it.');
    const { connectionId, hostname } = stored.host;
    return containment.request(actor, { connectionId, hostId, hostname }, request);
  }

  async function actOnMany(actor, alertIds, asked) {
    requireMember(actor);
    const request = readRequest(asked);
    if (!BULK_ACTIONS.includes(request.action)) {
      throw new ActionError('invalid', `Only ${BULK_ACTIONS.join(' and ')} work on many alerts.`);
    }

    const deadline = clock.now() + BULK_THROTTLE_PATIENCE_MS;
    const results = await pLimit(BULK_CONCURRENCY).map(new Set(alertIds), async (alertId) => {
      const requestId = request.requestId && `${request.requestId}:${alertId}`;
      const own = { ...inSourceTerms(request, alertId), requestId };
      try {
        const patienceMs = deadline - clock.now();
        const { record } = await alertActions.act(actor, alertId, own, { patienceMs });
        return { alertId, ok: record.result === 'ok', error: record.error };
      } catch (error) {
        if (!(error instanceof ActionError)) throw error;
        return { alertId, ok: false, error: error.message };
      }
    });
    return { results };
  }

  function alertDetail(alertId) {
    return store.read(async (view) => {
      const alert = (await view.getAlerts([alertId])).get(alertId)?.alert;
      if (!alert) return null;
      const hosts = [];
      for (const { id } of alert.hosts) hosts.push((await view.getHost(id))?.host);
      const timeline = mergeTimeline(alert, await view.getTimeline(alertId));
      return { alert, timeline, hosts: hosts.filter(Boolean) };
    });
  }

  async function track(connectionId) {
    await containment.checkTracked(connectionId);
    const pending = await store.read((view) => view.listPendingActions(connectionId));
    for (const record of pending) await alertActions.recover(record);
  }

  return { act, actOnHost, actOnMany, alertDetail, readHost: containment.readHost, track };
}

// A mixed selection is acknowledged whole, though one source has that only as a status.
function inSourceTerms(request, alertId) {
  const source = SOURCES[splitId(alertId).source];
  const viaStatus =
    request.action === 'ack' &&
    !source?.actions.includes('ack') &&
    source?.statuses.includes('acknowledged');
  return viaStatus
    ? { ...request, action: 'status', status: 'acknowledged', onlyIfOpen: true }
    : request;
}
