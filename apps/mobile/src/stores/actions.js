import { ActionError } from '@secops/core/triage/ActionError.js';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { onSession } from '~/backend/lifecycle';
import { refuseIfOffline } from '~/backend/offline';

// After this long the same request is a new decision, and the old answer must not stand for it.
const RETRY_WINDOW_MS = 5 * 60_000;

/**
 * By target (an alert id or a host id): the action on its way, and the last one that failed as
 * `{action, message, inDoubt}`. Both outlive the screen that asked.
 */
export const useActions = create(() => ({ running: {}, failures: {} }));

/** The last request on each target that got no answer. A retry carries its id, and so acts once. */
const unanswered = new Map();

function note(slice, target, value) {
  useActions.setState((state) => ({ [slice]: { ...state[slice], [target]: value } }));
}

export const dismissFailure = (target) => note('failures', target, null);

export function recordFailure(target, action, message, inDoubt = false) {
  note('failures', target, { action, message, inDoubt });
  return { error: message };
}

// Anything but a refusal may have gone through.
const leavesDoubt = (error) => !(error instanceof ActionError);

function attemptFor(target, request) {
  const text = JSON.stringify(request);
  const last = unanswered.get(target);
  const isRetry = last?.text === text && Math.abs(Date.now() - last.at) < RETRY_WINDOW_MS;
  return isRetry ? last : { text, at: Date.now(), requestId: randomUUID() };
}

async function callOnce(target, request, call) {
  refuseIfOffline();
  const attempt = attemptFor(target, request);
  unanswered.delete(target);
  try {
    return await call({ ...request, requestId: attempt.requestId });
  } catch (error) {
    if (leavesDoubt(error)) unanswered.set(target, attempt);
    throw error;
  }
}

/** Resolves to `call`'s reply, to `{error}`, or to null while the target has an action running. */
export async function sendAction(target, request, call) {
  if (useActions.getState().running[target]) return null;
  note('running', target, request.action);
  dismissFailure(target);
  try {
    const reply = await callOnce(target, request, call);
    const failed = reply.record?.result === 'failed';
    return failed ? recordFailure(target, request.action, reply.record.error) : reply;
  } catch (error) {
    return recordFailure(target, request.action, error.message, leavesDoubt(error));
  } finally {
    note('running', target, null);
  }
}

onSession({
  stop() {
    unanswered.clear();
    useActions.setState({ running: {}, failures: {} });
  },
});
