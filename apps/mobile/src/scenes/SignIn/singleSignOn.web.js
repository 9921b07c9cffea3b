const PENDING = 'secops.sso';

export const CLIENT = 'web';

// Read at load, before the navigator rewrites the address.
let result = new URLSearchParams(location.hash.slice(1)).get('result');
if (result) history.replaceState(null, '', location.pathname);

/** Leaves the page. The provider sends the browser back to a fresh one. */
export async function visitProvider({ ticket, url }, email) {
  sessionStorage.setItem(PENDING, JSON.stringify({ ticket, email }));
  location.assign(url);
  return null;
}

/** `{ticket, result, email}` if this page is the return from the provider, once. */
export function takeProviderResult() {
  const pending = JSON.parse(sessionStorage.getItem(PENDING));
  const answer = pending && result ? { ...pending, result } : null;
  sessionStorage.removeItem(PENDING);
  result = null;
  return answer;
}
