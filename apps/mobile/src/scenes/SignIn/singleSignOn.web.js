const TICKET = 'secops.sso-ticket';

export const CLIENT = 'web';

// Read at load, before the navigator rewrites the address.
let result = new URLSearchParams(location.hash.slice(1)).get('result');
if (result) history.replaceState(null, '', location.pathname);

/** Leaves the page. The provider sends the browser back to a fresh one. */
export async function visitProvider({ ticket, url }) {
  sessionStorage.setItem(TICKET, ticket);
  location.assign(url);
  return null;
}

export function takeProviderResult() {
  const ticket = sessionStorage.getItem(TICKET);
  const answer = ticket && result ? { ticket, result } : null;
  sessionStorage.removeItem(TICKET);
  result = null;
  return answer;
}
