import { onBackgroundFailure } from '~/backend/lifecycle';
import { usePreferences } from '~/stores/preferences';
import { useSession } from '~/stores/session';

import { scrubBreadcrumb, scrubEvent } from './scrub';

const dsn = () => process.env.EXPO_PUBLIC_SENTRY_DSN;

export const canReportCrashes = () => Boolean(dsn());

/** Until the session is restored, a stored opt-out has not been read. */
function isAllowed() {
  const { ready, unreadable, mode } = useSession.getState();
  return ready && !unreadable && mode !== 'demo' && usePreferences.getState().crashReports;
}

function openSentry() {
  // Loaded here so that a build or a user who sends nothing never runs the SDK.
  const Sentry = require('@sentry/react-native');
  Sentry.init({
    dsn: dsn(),
    // Native crashes, sessions and client reports would all be sent without passing `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeBreadcrumb: (breadcrumb) => (isAllowed() ? scrubBreadcrumb(breadcrumb) : null),
    beforeSend: (event) => (isAllowed() ? scrubEvent(event) : null),
  });
  return Sentry;
}

/** Reports uncaught errors and background failures whenever that is allowed. Returns a stop. */
export function startCrashReports() {
  if (!canReportCrashes()) return () => {};

  let sentry = null;
  const openOnceAllowed = () => {
    if (isAllowed()) sentry ??= openSentry();
  };
  const subscriptions = [
    useSession.subscribe(openOnceAllowed),
    usePreferences.subscribe(openOnceAllowed),
    onBackgroundFailure((error) => isAllowed() && sentry?.captureException(error)),
  ];
  openOnceAllowed();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    return sentry?.close();
  };
}
