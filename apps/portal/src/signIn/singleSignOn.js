import { post } from '../api.js';
import { enterPortal } from '../session.js';

const KEY = 'secops.portal.sso';

/** The ticket stays in this tab, so the provider's result is of no use anywhere else. */
export function leaveForProvider({ ticket, url }, returnTo = '/') {
  sessionStorage.setItem(KEY, JSON.stringify({ ticket, returnTo }));
  location.assign(url);
}

export async function finishSingleSignOn(result) {
  const begun = JSON.parse(sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
  if (!begun || !result) throw new Error('This sign-in was not started in this tab. Start again.');
  enterPortal(await post('/auth/sso/callback', { ticket: begun.ticket, result }), begun.returnTo);
}
