import { ActionError } from '@secops/core/triage/ActionError.js';
import { i18n } from '~/i18n';
import { replyTo } from '~/network/serverApi';
import { isOnline } from '../offline';

const FIND_LIMIT = 200;

const withoutBlanks = (query) =>
  Object.fromEntries(
    Object.entries(query)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value !== ''),
  );

/** What is read from the server on demand. Details and hosts fall back to their last copy. */
export function createRemoteReads({ api, cache, mirror }) {
  const knownHosts = new Map();

  async function get(path, query = {}) {
    if (!isOnline()) throw new ActionError('offline', i18n.t('link:offlineRead'));
    return replyTo(api.get(path, { searchParams: withoutBlanks(query) }));
  }

  function remember(detail) {
    for (const host of detail.hosts) knownHosts.set(host.id, host);
    return detail;
  }

  function changeCache(change) {
    mirror.loaded.then(change).then(mirror.saveSoon);
  }

  async function getAlertDetail(id) {
    // While the server is known to be silent, a saved copy is worth more than another 10 s wait.
    let saved = mirror.isFailing() ? await cache.readDetail(id) : null;
    try {
      if (!saved) {
        const detail = await get(`alerts/${encodeURIComponent(id)}/detail`);
        changeCache(() => cache.keepDetail(detail));
        return { ...remember(detail), stale: false };
      }
    } catch (error) {
      if (error.code === 'not_found') changeCache(() => cache.forgetDetail(id));
      else saved = await cache.readDetail(id);
      if (!saved) throw error;
    }
    return { ...remember(saved), stale: true };
  }

  async function readHost(connectionId, hostId) {
    try {
      const reply = await get(`hosts/${encodeURIComponent(hostId)}`, { connectionId });
      knownHosts.set(hostId, reply.host);
      return reply;
    } catch (error) {
      if (error.code === 'not_found' || !knownHosts.has(hostId)) throw error;
      return { host: knownHosts.get(hostId), stale: true };
    }
  }

  return {
    getAlertDetail,
    readHost,
    findAlerts: async (query) =>
      (await get('alerts', { status: 'all', limit: FIND_LIMIT, ...query, view: 'summary' })).items,
    listAssignees: async (source) => (await get('assignees', { source })).items,
    listAudit: (query) => get('audit', query),
  };
}
