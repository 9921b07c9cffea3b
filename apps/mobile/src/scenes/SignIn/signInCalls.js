import * as Passkeys from 'react-native-passkeys';

import { i18n } from '~/i18n';
import { createServerApi, replyTo } from '~/network/serverApi';

import { CLIENT, visitProvider } from './singleSignOn';

async function askForPasskey(options) {
  // The platforms do not tell a cancelled prompt from a missing passkey.
  const credential = await Passkeys.get(options).catch(() => null);
  if (!credential) throw new Error(i18n.t('signIn:noPasskey'));
  return credential;
}

/** The steps of signing in. Those that finish it resolve to a token, or to null if abandoned. */
export function signInCalls(serverUrl) {
  const api = createServerApi(serverUrl);
  const post = (path, json) => replyTo(api.post(path, { json }));
  const finishSso = async ({ ticket, result }) =>
    (await post('auth/sso/callback', { ticket, result })).token;

  return {
    async methodsFor(email) {
      const { methods } = await post('auth/start', { email });
      return methods.filter((method) => method !== 'passkey' || Passkeys.isSupported());
    },

    // A challenge works once, so each attempt asks for its own.
    async withPasskey(email) {
      const { ticket, options } = (await post('auth/start', { email })).passkey;
      const credential = await askForPasskey(options);
      return (await post('auth/passkey', { ticket, credential, client: CLIENT })).token;
    },

    async withSso(email) {
      const answer = await visitProvider(
        await post('auth/sso/start', { email, client: CLIENT }),
        email,
      );
      return answer && finishSso(answer);
    },
    finishSso,

    ticketFor: async (email, password) => (await post('auth/password', { email, password })).ticket,
    withCode: async (ticket, code) =>
      (await post('auth/otp', { ticket, code, client: CLIENT })).token,
  };
}
