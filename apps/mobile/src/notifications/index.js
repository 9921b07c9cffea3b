import { AppState } from 'react-native';

import { onSession, reportFailure } from '~/backend/lifecycle';
import { emptyInbox, fileMessage, readInbox } from '~/stores/inbox';

import { keepOnCall } from './onCall';
import { openMessage } from './openMessage';
import { checkPermission } from './permission';
import { PushService } from './pushService';
import { tray } from './tray';

// Android drops an app's new notifications once a few dozen of its old ones are showing.
const MAX_SHOWING = 20;
const SIGNED_OUT = { id: 'signed-out', kind: 'signed_out', severity: 'high' };

/** Shows before it stores, so that a full disk cannot silence a page. */
async function deliver({ id, kind, alertId = null, title = null, severity, count = 1 }) {
  const message = { id, kind, alertId, title, severity, count };
  const earlier = await readInbox().catch(() => []);
  let shown = earlier.some((each) => each.id === id && each.shown);
  if (!shown) {
    const old = earlier.slice(MAX_SHOWING - 1).map((each) => each.id);
    if (old.length > 0) await tray.dismiss(old).catch(reportFailure);
  }
  try {
    shown ||= await tray.show(message);
  } finally {
    await fileMessage({ ...message, shown });
  }
  return shown;
}

/** Called once, before anything is drawn: a tap or a page can come with no screen up. */
export function startNotifications() {
  let paged = false;
  let asked = false;

  // The prompt itself takes the app out of the foreground and back, so it is raised only once.
  function followPermission() {
    const ask = !asked && AppState.currentState === 'active';
    asked ||= ask;
    return checkPermission({ ask }).catch(reportFailure);
  }

  PushService.onReceive(deliver);
  PushService.onOpen(openMessage);
  keepOnCall();
  AppState.addEventListener('change', (state) => paged && state === 'active' && followPermission());

  onSession({
    start({ mode }) {
      paged = mode !== 'demo';
      return Promise.all([
        PushService.register(mode),
        readInbox(),
        tray.dismiss([SIGNED_OUT.id]),
        paged && followPermission(),
      ]);
    },
    async stop({ reason }) {
      paged = false;
      await PushService.unregister();
      if (reason === 'expired') await tray.show(SIGNED_OUT);
    },
    wipe: () => Promise.all([emptyInbox(), tray.dismissAll()]),
  });
}
