import { systemClock } from '@secops/core/clock.js';
import { randomUUID } from 'expo-crypto';
import { isHTTPError } from 'ky';
import { i18n } from '~/i18n';
import { explainFailure } from '~/network/serverApi';
import { refuseIfOffline } from '../offline';

// The server may wait for a slow vendor, and then read the alert back.
const ACTION_TIMEOUT_MS = 60_000;
const RETRY_DELAYS_MS = [1_000, 3_000];
const BULK_CHUNK = 25;

const isAnswer = (error) => isHTTPError(error) && error.response.status < 500;

/** Actions through the server, which acts once on each request id however often it is sent. */
export function createRemoteActions({ api, afterAction, isStopped, clock = systemClock }) {
  async function post(path, json) {
    for (let attempt = 0; ; attempt += 1) {
      try {
        return await api.post(path, { json, timeout: ACTION_TIMEOUT_MS }).json();
      } catch (error) {
        if (error.data?.record) return { record: error.data.record, alert: null, host: null };
        if (isAnswer(error) && attempt === 0) throw explainFailure(error);
        if (attempt < RETRY_DELAYS_MS.length) await clock.sleep(RETRY_DELAYS_MS[attempt]);
        if (attempt === RETRY_DELAYS_MS.length || isAnswer(error) || isStopped()) {
          throw new Error(i18n.t('link:unconfirmed'), { cause: error });
        }
      }
    }
  }

  async function send(path, request) {
    refuseIfOffline();
    try {
      return await post(path, { ...request, requestId: request.requestId ?? randomUUID() });
    } finally {
      afterAction();
    }
  }

  async function actOnMany(ids, request, { onProgress } = {}) {
    refuseIfOffline();
    const results = [];
    const fail = (failedIds, error) =>
      results.push(...failedIds.map((alertId) => ({ alertId, ok: false, error })));

    while (results.length < ids.length) {
      const chunk = ids.slice(results.length, results.length + BULK_CHUNK);
      try {
        if (isStopped()) throw new Error(i18n.t('link:notSent'));
        results.push(...(await send('alerts/actions', { ...request, ids: chunk })).results);
      } catch (error) {
        if (results.length === 0 && error.name === 'ActionError') throw error;
        fail(chunk, error.message);
        fail(ids.slice(results.length), i18n.t('link:notSent'));
      }
      onProgress?.({ done: results.length, total: ids.length });
    }
    return { results };
  }

  return {
    act: (alertId, request) => send(`alerts/${encodeURIComponent(alertId)}/actions`, request),
    actOnHost: (hostId, request) => send(`hosts/${encodeURIComponent(hostId)}/actions`, request),
    actOnMany,
  };
}
