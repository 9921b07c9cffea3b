const KEY = 'secops.portal.token';

export const readToken = () => localStorage.getItem(KEY);
export const keepToken = (token) => localStorage.setItem(KEY, token);
export const forgetToken = () => localStorage.removeItem(KEY);

/** Starts the portal afresh, so that nothing read for an earlier session stays in memory. */
export function enterPortal({ token }, path = '/') {
  keepToken(token);
  history.replaceState(null, '', `#${path}`);
  location.reload();
}
