import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { fixedServerUrl } from '~/network/fixedServer';
import { sandboxToken } from '~/network/sandbox';
import { useSession } from '~/stores/session';

import { signInCalls } from './signInCalls';
import { takeProviderResult } from './singleSignOn';

// The server refused what was typed, so sending it again would only use up an attempt.
const FIELD_OF_REFUSAL = { invalid_credentials: 'password', invalid_code: 'code' };

/** The sign-in's progress: `account` once the e-mail is given, then `ticket` once the password is. */
export function useSignIn() {
  const [account, setAccount] = useState(null);
  const [ticket, setTicket] = useState(null);
  const [busy, setBusy] = useState(null);
  const [failure, setFailure] = useState(null);
  const running = useRef(false);

  async function attempt(name, work) {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    setFailure(null);
    try {
      await work();
    } catch ({ message, reason }) {
      const startOver = name === 'code' && reason === 'ticket_expired';
      if (startOver) setTicket(null);
      const retry = startOver ? null : () => attempt(name, work);
      setFailure({ message, field: FIELD_OF_REFUSAL[reason], retry });
    } finally {
      running.current = false;
      setBusy(null);
    }
  }

  function enter(name, serverUrl, getToken) {
    let token;
    return attempt(name, async () => {
      // A code works once, so a retry keeps the token that it already earned.
      token ??= await getToken(signInCalls(serverUrl));
      if (token) await useSession.getState().signIn(serverUrl, token);
    });
  }

  const resume = useEffectEvent(() => {
    const answer = takeProviderResult();
    if (!answer) return;
    // A result works once, so a retry goes back to the provider.
    const unspent = [answer];
    enter('sso', fixedServerUrl(), (calls) =>
      unspent.pop() ? calls.finishSso(answer) : calls.withSso(answer.email),
    );
  });
  useEffect(() => resume(), []);

  const { serverUrl, email } = account ?? {};
  return {
    account,
    ticket,
    busy,
    failure,
    identify: (given) =>
      attempt('identify', async () => {
        setAccount({
          ...given,
          methods: await signInCalls(given.serverUrl).methodsFor(given.email),
        });
      }),
    withPasskey: () => enter('passkey', serverUrl, (calls) => calls.withPasskey(email)),
    withSso: () => enter('sso', serverUrl, (calls) => calls.withSso(email)),
    withPassword: (password) =>
      attempt('password', async () => {
        setTicket(await signInCalls(serverUrl).ticketFor(email, password));
      }),
    withCode: (code) => enter('code', serverUrl, (calls) => calls.withCode(ticket, code)),
    asStandIn: (url, role) => enter(role, url, () => sandboxToken(url, role)),
    // A retry would send what was typed before the edit.
    onEdit: () => setFailure(null),
    back() {
      setFailure(null);
      if (ticket) setTicket(null);
      else setAccount(null);
    },
  };
}
