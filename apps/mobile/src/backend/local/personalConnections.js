import { isoTime } from '@secops/core/clock.js';
import { readCredentials } from '@secops/core/sources/credentials.js';
import { SOURCES, sourceOf } from '@secops/core/sources/registry.js';
import { SourceError } from '@secops/core/sources/SourceError.js';
import { ActionError } from '@secops/core/triage/ActionError.js';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { i18n } from '~/i18n';
import { KEYS } from '~/storage/keys';
import { secrets } from '~/storage/secrets';
import { doneRecord } from './localBackend';
import { keyOf } from './vendorKeys';

const UNTESTED = { status: 'untested', problem: null, retryAt: null };

function checkedCredentials(source, input) {
  const { credentials, errors } = readCredentials(source, input);
  if (!errors) return credentials;
  throw Object.assign(new ActionError('invalid', Object.values(errors)[0]), { errors });
}

/** Adding, testing and removing Personal connections. The keychain is their source of truth. */
export function createPersonalConnections({ store, engine, vendorKeys, actor, isStopped, repoll }) {
  const { connections } = store.tables;
  const queue = pLimit(1);

  // One at a time, and never after a stop: a wipe must not be followed by a late write.
  const inTurn = (work) =>
    queue(() => {
      if (isStopped()) throw new ActionError('conflict', i18n.t('link:notSent'));
      return work();
    });

  const record = (action, { id, label, source }) =>
    doneRecord(actor, { action, targetId: id, targetName: label, detail: { source } });

  function requireConnection(id) {
    if (!connections.has(id)) throw new ActionError('not_found', i18n.t('link:noConnection'));
    return connections.get(id);
  }

  /** Makes the stored connection agree with a keychain entry. */
  async function follow({ credentials, ...entry }) {
    const { id, source, label, syncEnabled, keysSavedAt } = entry;
    const before = connections.get(id);
    const newKeys =
      before?.keysSavedAt !== keysSavedAt || before.problem?.reason === 'keys_missing';
    if (!newKeys && before.label === label && before.syncEnabled === syncEnabled) return;

    const region = sourceOf(source).regionOf(credentials);
    const fields = { ...entry, region, credentialRef: keyOf(id).name };
    if (newKeys) vendorKeys.forgetAdapter(id);
    if (!before) await store.addConnection(fields);
    await store.update(() => ({
      connections: [{ ...fields, ...(newKeys && UNTESTED) }],
      actions: newKeys ? [record('connect', entry)] : [],
    }));
    if (newKeys) await repoll(id);
  }

  async function save({ id, source, label, credentials: typed, syncEnabled = false }) {
    if (id) source = requireConnection(id).source;
    const saved = id ? await secrets.get(keyOf(id)) : null;
    const credentials = checkedCredentials(source, typed ?? saved?.credentials ?? {});
    // Saving the same keys again is how a user retries a connection that was refused.
    const keepsKeys =
      JSON.stringify(credentials) === JSON.stringify(saved?.credentials) &&
      connections.get(id).status !== 'auth_failed';
    const entry = {
      id: id ?? randomUUID(),
      source,
      label: label?.trim() || sourceOf(source).shortName,
      credentials,
      syncEnabled: syncEnabled && secrets.canSync,
      keysSavedAt: keepsKeys ? saved.keysSavedAt : isoTime(Date.now()),
    };
    await secrets.set(keyOf(entry.id), entry, { synced: entry.syncEnabled });
    await follow(entry);
    return entry.id;
  }

  async function test({ id, source, credentials }) {
    try {
      const adapter = credentials
        ? await vendorKeys.makeAdapter({
            source,
            credentials: checkedCredentials(source, credentials),
          })
        : await vendorKeys.adapterFor(requireConnection(id));
      const { warnings } = await adapter.test();
      if (!credentials && connections.get(id)?.status === 'auth_failed') {
        await inTurn(() => store.update(() => ({ connections: [{ id, ...UNTESTED }] })));
        await repoll(id);
      }
      return { status: 'ok', problem: null, warnings };
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      const { kind, reason, message } = error;
      const status = ['auth_failed', 'forbidden'].includes(kind) ? 'auth_failed' : 'unreachable';
      return { status, problem: { kind, reason, message }, warnings: [] };
    }
  }

  async function remove(id) {
    const connection = requireConnection(id);
    await secrets.erase([keyOf(id)]);
    await engine.disconnect(id, { actions: [record('disconnect', connection)] });
    vendorKeys.forgetAdapter(id);
  }

  async function followKeychain() {
    for (const entry of await secrets.members(KEYS.vendorKeys)) {
      // A newer release on another device may have synced a source that this one does not know.
      if (SOURCES[entry.source]) await follow(entry);
    }
  }

  return {
    saveConnection: (form) => inTurn(() => save(form)),
    deleteConnection: (id) => inTurn(() => remove(id)),
    testConnection: test,
    readConnectionKeys: async (id) => (await secrets.get(keyOf(id)))?.credentials ?? null,
    followKeychain: () => inTurn(followKeychain),
    idle: () => queue(() => {}),
  };
}
