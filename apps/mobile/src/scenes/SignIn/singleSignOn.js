import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'secopsalerts://sso';

/** How this build names itself to the server, which picks the return address by it. */
export const CLIENT = 'phone';

/** Resolves to what `/auth/sso/callback` takes, or null if the user closed the browser. */
export async function visitProvider({ ticket, url }) {
  const outcome = await openAuthSessionAsync(url, RETURN_URL);
  return outcome.type === 'success'
    ? { ticket, result: parse(outcome.url).queryParams.result }
    : null;
}

/** A phone stays open while its browser signs in, so it never starts with a result in hand. */
export const takeProviderResult = () => null;
