import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'secopsalerts://sso';

/** How this build names itself to the server, which picks the return address by it. */
export const CLIENT = 'phone';

/** Resolves to what `/auth/sso/callback` takes, or null if the user closed the browser. */
export async function visitProvider({ ticket, url }) {
  const outcome = await openAuthSessionAsync(url, RETURN_URL);
  if (outcome.type !== 'success') return null;
  return { ticket, result: new URL(outcome.url).searchParams.get('result') };
}

/** A phone stays open while its browser signs in, so it never starts with a result in hand. */
export const takeProviderResult = () => null;
