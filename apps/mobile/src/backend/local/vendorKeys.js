import { systemClock } from '@secops/core/clock.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { SourceError } from '@secops/core/sources/SourceError.js';
import { i18n } from '~/i18n';
import { openVendorFetch } from '~/network/vendorFetch';
import { KEYS, memberOf } from '~/storage/keys';
import { secrets } from '~/storage/secrets';

export const keyOf = (connectionId) => memberOf(KEYS.vendorKeys, connectionId);

/**
 * Vendor keys, and the adapters made from them. A keychain entry is
 * `{id, source, label, credentials, syncEnabled, keysSavedAt}`: enough to rebuild its connection.
 */
export function createVendorKeys({ isStopped }) {
  const adapters = new Map();

  async function makeAdapter({ source, credentials }) {
    const send = await openVendorFetch();
    const fetch = async (url, init) => {
      if (isStopped()) throw new SourceError('unreachable', i18n.t('link:notSent'));
      return send(url, init);
    };
    return sourceOf(source).createAdapter({ credentials, fetch, clock: systemClock });
  }

  async function loadAdapter(connectionId) {
    // Locked is not missing: polling must carry on once the keychain opens.
    const entry = await secrets.get(keyOf(connectionId)).catch(() => {
      throw new SourceError('unreachable', i18n.t('link:keychainLocked'), { reason: 'keychain' });
    });
    if (entry) return makeAdapter(entry);
    throw new SourceError('auth_failed', i18n.t('link:keysMissing'), { reason: 'keys_missing' });
  }

  function adapterFor({ id }) {
    if (!adapters.has(id)) {
      const loading = loadAdapter(id);
      adapters.set(id, loading);
      loading.catch(() => adapters.get(id) === loading && adapters.delete(id));
    }
    return adapters.get(id);
  }

  return { makeAdapter, adapterFor, forgetAdapter: (id) => adapters.delete(id) };
}
