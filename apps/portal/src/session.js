const TOKEN = 'secops.portal.token';
const ENDED = 'secops.portal.ended';

export const readToken = () => localStorage.getItem(TOKEN);
export const forgetToken = () => localStorage.removeItem(TOKEN);

/** Starts the portal afresh, so that nothing read for an earlier session stays in memory. */
export function enterPortal({ token }, path = '/') {
  localStorage.setItem(TOKEN, token);
  sessionStorage.removeItem(ENDED);
  history.replaceState(null, '', `#${path}`);
  location.reload();
}

/** For a session that the server no longer takes. */
export function endSession() {
  forgetToken();
  sessionStorage.setItem(ENDED, 'yes');
  location.reload();
}

export const sessionHasEnded = () => sessionStorage.getItem(ENDED) !== null;
