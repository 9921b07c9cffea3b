import { Platform } from 'react-native';

import { reportFailure } from '~/backend/lifecycle';
import { replyTo } from '~/network/serverApi';

const RETRY_MS = 15_000;
const FULL_BATCH = 100;

/**
 * Pages from the organisation's server, over its socket or fetched. The server repeats each one
 * until it is confirmed. A push vendor would replace this module and nothing else.
 */
export function createOrgTransport({ backend: { api, socket }, token, receive }) {
  let stopped = false;
  let retry = null;

  const enrol = () => replyTo(api.post('devices', { json: { token, platform: Platform.OS } }));

  // A phone that is not registered is never paged, so this does not give up.
  async function register() {
    clearTimeout(retry);
    if (stopped) return;
    await enrol().catch(() => {
      clearTimeout(retry);
      if (!stopped) retry = setTimeout(register, RETRY_MS);
    });
  }

  /** Resolves to how many of the pages were confirmed. */
  async function take(pages) {
    const ids = [];
    for (const page of pages) {
      if (await receive(page).catch(reportFailure)) ids.push(page.id);
    }
    if (ids.length > 0 && !stopped) await api.post('pages/confirm', { json: { ids } });
    return ids.length;
  }

  // A confirmation that is lost is made again when the server repeats the page.
  socket.on('page', (page) => take([page]).catch(() => null));
  socket.on('connect', register);

  return {
    register,

    async collect() {
      await enrol();
      let confirmed = FULL_BATCH;
      while (confirmed === FULL_BATCH && !stopped) {
        confirmed = await take((await replyTo(api.get('pages'))).items);
      }
    },

    async sendTest() {
      await enrol();
      await replyTo(api.post('pages/test'));
    },

    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
