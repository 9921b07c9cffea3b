import { isoTime } from '../clock.js';
import { sourceOf } from '../sources/registry.js';
import { SourceError } from '../sources/SourceError.js';
import { ActionError } from './ActionError.js';
import { isVisibleIn, planWrite, settleChanges, vendorChange } from './alertWrite.js';
import { pendingRecord, recordIdFor, requireSameRequest } from './records.js';

// An action still pending after this long was cut off by a crash.
const ABANDONED_AFTER_MS = 2 * 60_000;
const TURN_WAIT_MS = 30_000;
const TURN_CHECK_MS = 50;
const READ_BACK_DELAYS_MS = [0, 250, 750];

export async function requireAlert(view, alertId) {
  const stored = (await view.getAlerts([alertId])).get(alertId);
  if (!stored) throw new ActionError('not_found', 'There is no such alert.');
  return stored;
}

/** Status, assignee and comment writes: claim the alert, write, read back, settle. */
export function createAlertActions({ store, adapterFor, clock, newId }) {
  const isAbandoned = (at) => Math.abs(clock.now() - Date.parse(at)) > ABANDONED_AFTER_MS;

  // The claim lives in the store, so analysts on different servers take turns too.
  async function tryClaim(actor, alertId, request, id) {
    let turn = null;
    await store.update(async (view) => {
      const { alert, memo } = await requireAlert(view, alertId);
      const earlier = await view.getAction(id);
      if (earlier) {
        requireSameRequest(earlier, request.action, alertId);
        if (earlier.result !== 'pending') turn = { record: earlier, alert };
        return null;
      }
      const plan = planWrite(alert, request, actor);
      if (memo.write && !isAbandoned(memo.write.at)) return null;

      const now = clock.now();
      const write = { ...plan, actor: actor.name, at: isoTime(now) };
      const { connectionId, title: targetName } = alert;
      const detail = { connectionId, write };
      const { action } = request;
      const record = pendingRecord({
        id,
        actor,
        action,
        targetId: alertId,
        targetName,
        now,
        detail,
      });
      turn = { record, alert };
      return {
        actions: [record],
        alerts: [{ alert, memo: { ...memo, write: { ...write, recordId: id } } }],
      };
    });
    return turn;
  }

  async function claim(actor, alertId, request) {
    const id = recordIdFor(actor, request, newId);
    for (let waited = 0; waited < TURN_WAIT_MS; waited += TURN_CHECK_MS) {
      const turn = await tryClaim(actor, alertId, request, id);
      if (turn) return turn;
      await clock.sleep(TURN_CHECK_MS);
    }
    throw new ActionError(
      'conflict',
      'Another action on this alert is still running. Try again shortly.',
    );
  }

  /** Resolves to the vendor's failure, or null. A throttled write was not applied, so it may wait. */
  async function send(adapter, alert, write, patienceMs) {
    const deadline = clock.now() + patienceMs;
    for (let pause = 500; ; pause *= 2) {
      try {
        await adapter.act(alert, vendorChange(write));
        return null;
      } catch (error) {
        if (!(error instanceof SourceError)) throw error;
        const wait = error.retryAfterMs ?? pause;
        if (error.kind !== 'throttled' || clock.now() + Math.max(wait, pause) > deadline)
          return error;
        await clock.sleep(wait);
      }
    }
  }

  async function readBack(adapter, alert, write) {
    let seen = { incoming: null, readAt: clock.now() };
    for (const delay of READ_BACK_DELAYS_MS) {
      if (delay) await clock.sleep(delay);
      const readAt = clock.now();
      try {
        seen = { incoming: (await adapter.getAlerts([alert]))[0] ?? null, readAt };
      } catch (error) {
        if (!(error instanceof SourceError)) throw error;
        break;
      }
      if (isVisibleIn(seen.incoming, write)) break;
    }
    return seen;
  }

  async function learnOutcome(adapter, alert, write, failure) {
    if (failure && !failure.mayHaveApplied) return { error: failure.message, readAt: 0 };

    const seen = await readBack(adapter, alert, write);
    const { name } = sourceOf(alert.source);
    if (isVisibleIn(seen.incoming, write)) return seen;
    if (failure) {
      const verdict = seen.incoming
        ? `${name} does not show the change.`
        : `Whether ${name} made the change is not known yet.`;
      return { ...seen, error: `${failure.message} ${verdict}` };
    }
    if (adapter.writesShowAtOnce && seen.incoming) {
      const state = seen.incoming.vendorStatus ?? seen.incoming.status;
      return { ...seen, error: `${name} accepted the change but still shows ${state}.` };
    }
    return seen;
  }

  async function settle(record, outcome) {
    let result;
    await store.update(async (view) => {
      const stored = (await view.getAlerts([record.targetId])).get(record.targetId);
      const current = await view.getAction(record.id);
      const changes =
        current?.result === 'pending' ? settleChanges(stored, record, outcome, clock.now()) : null;
      result = {
        record: changes?.actions[0] ?? current ?? record,
        alert: (changes?.alerts[0] ?? stored)?.alert ?? null,
        host: null,
      };
      return changes;
    });
    return result;
  }

  async function complete(record, alert, attempt) {
    const { write, connectionId } = record.detail;
    let outcome;
    try {
      const connection = await store.read((view) => view.getConnection(connectionId));
      if (!connection || !alert) throw new SourceError('not_found', 'The alert was removed.');
      const adapter = await adapterFor(connection);
      outcome = await learnOutcome(adapter, alert, write, await attempt(adapter, write));
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      outcome = { error: error.message, readAt: 0 };
    }
    return settle(record, outcome);
  }

  async function act(actor, alertId, request, { patienceMs = 0 } = {}) {
    const { record, alert } = await claim(actor, alertId, request);
    if (record.result !== 'pending') return { record, alert, host: null };
    return complete(record, alert, (adapter, write) => send(adapter, alert, write, patienceMs));
  }

  /** Ends an action that a crash cut off, by what the vendor shows. It is never sent again. */
  async function recover(record) {
    if (!record.detail.write || !isAbandoned(record.at)) return;
    const stored = await store.read((view) => view.getAlerts([record.targetId]));
    const interruption = { mayHaveApplied: true, message: 'The action was interrupted.' };
    await complete(record, stored.get(record.targetId)?.alert, () => interruption);
  }

  return { act, recover };
}
