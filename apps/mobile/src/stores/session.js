import pLimit from 'p-limit';
import { create } from 'zustand';
import { backend, setBackend } from '~/backend/current';
import { reportFailure, runStep } from '~/backend/lifecycle';
import { startDemoBackend } from '~/backend/local/demoBackend';
import { startPersonalBackend } from '~/backend/local/personalBackend';
import { startOrgBackend } from '~/backend/org/orgBackend';
import { i18n } from '~/i18n';
import { createServerApi, replyTo } from '~/network/serverApi';
import { KEYS } from '~/storage/keys';
import { keyValue } from '~/storage/keyValue';
import { slicesLoaded } from '~/storage/persistedSlice';
import { secrets } from '~/storage/secrets';
import { wipeDevice } from '~/storage/wipe';
import { useAlerts } from './alerts';
import { showConnections } from './connections';
import { resetLink } from './link';

// Signing out must not hang on a server that is down.
const SIGN_OUT_TIMEOUT_MS = 3_000;

const NO_SESSION = { mode: null, profile: null, serverUrl: null, expiredFor: null };

const localProfile = (mode) => ({
  id: mode,
  displayName: i18n.t(`link:localUser.${mode}`),
  email: null,
  role: 'admin',
  orgId: null,
});

export const useSession = create((set, get) => {
  // Changes of session never overlap, so a wipe cannot run into the mode that follows it.
  const inTurn = pLimit(1);
  let running = null;
  let restored = false;

  function begin(started, session) {
    running = started;
    setBackend(started);
    set({ ...NO_SESSION, ...session, ready: true });
    runStep('start', { mode: session.mode, profile: session.profile });
  }

  async function beginLocal(mode, { isNew }) {
    const profile = localProfile(mode);
    const actor = { id: profile.id, name: profile.displayName, role: profile.role };
    const start = mode === 'demo' ? startDemoBackend : startPersonalBackend;
    begin(await start({ actor, isNew }), { mode, profile });
  }

  async function beginOrg(serverUrl, token, firstProfile) {
    const session = { mode: 'org', serverUrl, profile: firstProfile };
    const started = await startOrgBackend({
      serverUrl,
      token,
      onUnauthorised: () => inTurn(() => running === started && expire()).catch(reportFailure),
      onProfile(profile) {
        if (JSON.stringify(profile) === JSON.stringify(get().profile)) return;
        set({ profile });
        keyValue.set(KEYS.session, { ...session, profile }).catch(reportFailure);
      },
    });
    begin(started, session);
  }

  async function end(reason, next) {
    if (running) {
      const stopping = running;
      running = null;
      await runStep('stop', { reason });
      if (get().mode === 'org' && reason !== 'expired') await tellServer();
      await stopping.stop();
    }
    set({ ...NO_SESSION, ...next });
    useAlerts.getState().replace([]);
    showConnections([]);
    resetLink();
  }

  const tellServer = () =>
    backend()
      .api.post('auth/sign-out', { timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => null);

  /** The cache stays, in case the same person signs in again. */
  async function expire() {
    const { serverUrl, profile } = get();
    await end('expired', { mode: 'org', serverUrl, expiredFor: profile.email });
    await secrets.erase([KEYS.sessionToken]);
  }

  async function wipe() {
    keyValue.allowWrites(false);
    await runStep('wipe');
    await wipeDevice();
  }

  function remember(session) {
    keyValue.allowWrites(true);
    return keyValue.set(KEYS.session, session);
  }

  async function reopen() {
    const [stored] = await Promise.all([keyValue.get(KEYS.session), slicesLoaded()]);
    if (stored?.mode === 'personal') return beginLocal('personal', { isNew: false });
    // On iOS the keychain outlives the app, so a fresh install may find the last one's keys.
    if (stored?.mode !== 'org') return wipeDevice({ keepSynced: true });

    const { serverUrl = null, profile } = stored;
    const token = profile && (await secrets.get(KEYS.sessionToken));
    if (token) return beginOrg(serverUrl, token, profile);
    set({ mode: 'org', serverUrl, expiredFor: profile?.email ?? null });
  }

  const action =
    (work) =>
    (...given) =>
      inTurn(work, ...given);

  return {
    ...NO_SESSION,
    ready: false,
    /** The device's storage could not be read, as before the first unlock. `restore` tries again. */
    unreadable: false,

    restore: action(async () => {
      if (restored) return;
      try {
        await reopen();
        restored = true;
      } catch (error) {
        reportFailure(error);
      }
      set({ ready: true, unreadable: !restored });
    }),

    chooseMode: action(async (mode) => {
      if (get().mode) return;
      if (mode === 'demo') keyValue.allowWrites(false);
      else {
        await wipeDevice({ keepSynced: true });
        await remember({ mode });
      }
      restored = true;
      if (mode === 'org') set({ mode });
      else await beginLocal(mode, { isNew: true });
    }),

    signIn: action(async (serverUrl, token) => {
      const profile = await replyTo(createServerApi(serverUrl, { token }).get('me'));
      if (running) await end('sign_out', { mode: 'org', serverUrl });
      const last = await keyValue.get(KEYS.session);
      if (last?.serverUrl !== serverUrl || last.profile?.id !== profile.id) await wipe();
      await remember({ mode: 'org', serverUrl, profile });
      await secrets.set(KEYS.sessionToken, token);
      await beginOrg(serverUrl, token, profile);
    }),

    signOut: action(async () => {
      const next = { mode: 'org', serverUrl: get().serverUrl };
      await end('sign_out', next);
      await wipe();
      await remember(next);
    }),

    switchMode: action(async () => {
      await end('mode_switch');
      await wipe();
    }),
  };
});
