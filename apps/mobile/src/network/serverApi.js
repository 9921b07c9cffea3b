import { ActionError } from '@secops/core/triage/ActionError.js';
import ky, { isHTTPError, isTimeoutError } from 'ky';
import { i18n } from '~/i18n';

const TIMEOUT_MS = 10_000;

const REFUSALS = { 400: 'invalid', 403: 'not_allowed', 404: 'not_found', 409: 'conflict' };

/** A client for an organisation's server. It retries nothing: callers know what is safe to repeat. */
export function createServerApi(serverUrl, { token, onUnauthorised } = {}) {
  return ky.create({
    prefix: serverUrl,
    timeout: TIMEOUT_MS,
    retry: 0,
    headers: token ? { authorization: `Bearer ${token}` } : {},
    hooks: {
      afterResponse: [
        ({ response }) => {
          if (response.status === 401) onUnauthorised?.();
        },
      ],
    },
  });
}

/** Why a call to the server failed, in words fit to show: `{kind, message}`. */
export function describeFailure(error) {
  if (isTimeoutError(error)) return { kind: 'timeout', message: i18n.t('link:timeout') };
  if (isHTTPError(error)) {
    const fallback = i18n.t('link:serverError', { status: error.response.status });
    return { kind: 'server', message: error.data?.error?.message ?? fallback };
  }
  // A captive portal or a wrong address answers with a page instead of JSON.
  if (error instanceof SyntaxError) return { kind: 'server', message: i18n.t('link:notOurServer') };
  return { kind: 'unreachable', message: i18n.t('link:unreachable') };
}

/** The error that screens get for a failed call. Its message holds no address and no token. */
export function explainFailure(error) {
  const { kind, message } = describeFailure(error);
  const refusal = isHTTPError(error) && REFUSALS[error.response.status];
  const explained = refusal ? new ActionError(refusal, message) : new Error(message);
  return Object.assign(explained, { kind, reason: error.data?.error?.code ?? null });
}

/** The JSON body of a call, or an error fit to show. */
export const replyTo = (call) =>
  call.json().catch((error) => {
    throw explainFailure(error);
  });
