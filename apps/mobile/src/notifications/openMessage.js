import { reportFailure } from '~/backend/lifecycle';
import { openAlert, openScreen } from '~/navigation/links';
import { markRead } from '~/stores/inbox';

import { tray } from './tray';

export function markSeen(ids) {
  markRead(ids);
  tray.dismiss(ids).catch(reportFailure);
}

/** A bundle opens the list: its worst alert alone would hide the others. */
export function openMessage({ id, kind, alertId }) {
  markSeen([id]);
  if (kind === 'alert') openAlert(alertId);
  else openScreen('Tabs', { screen: kind === 'test' ? 'Inbox' : 'AlertList' });
}
