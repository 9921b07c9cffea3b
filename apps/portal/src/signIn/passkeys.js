import { startAuthentication, startRegistration } from '@simplewebauthn/browser';

import { post } from '../api.js';

// Browsers give one error for a cancel, a time-out and a missing passkey, worded for developers.
const explain = (outcome) => (error) => {
  const reason =
    error.name === 'NotAllowedError' ? 'Try again, or choose another way.' : error.message;
  throw new Error(`${outcome} ${reason}`, { cause: error });
};

export async function signInWithPasskey(email) {
  const { ticket, options } = (await post('/auth/start', { email })).passkey;
  const credential = await startAuthentication({ optionsJSON: options }).catch(
    explain('No passkey was used.'),
  );
  return post('/auth/passkey', { ticket, credential, client: 'portal' });
}

export async function makePasskey(base, identity) {
  const { ticket, options } = await post(`${base}/passkey/options`, identity);
  const credential = await startRegistration({ optionsJSON: options }).catch(
    explain('No passkey was made.'),
  );
  return post(`${base}/passkey`, { ticket, credential });
}
