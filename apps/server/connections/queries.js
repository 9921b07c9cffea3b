import { isDeepStrictEqual } from 'node:util';
import { sourceOf } from '#core/sources/registry.js';
import { SourceError } from '#core/sources/SourceError.js';
import { newConnection } from '#core/store/memoryStore.js';
import { isoTime } from '#core/clock.js';
import { conflict, notFound } from '../http/ApiError.js';
import { LIMITS } from '../limits.js';
import { toConnection } from '../store/view.js';
import {
  checkCredentials,
  editCredentials,
  openCredentials,
  sealCredentials,
  withoutSecrets,
} from './credentials.js';

export const CONNECTIONS_CHANGED = 'connections.changed';

// The engine polls a connection in this state afresh.
const UNTESTED = { status: 'untested', problem: null, retryAt: null };

const inOrg = (db, orgId) => db.selectFrom('connections').selectAll().where('orgId', '=', orgId);

function forClients(row) {
  const { sync, ...connection } = toConnection(row);
  return connection;
}

export async function listConnections(db, orgId) {
  return (await inOrg(db, orgId).orderBy('id').execute()).map(forClients);
}

async function requireRow(db, orgId, id) {
  const row = await inOrg(db, orgId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('connection');
  return row;
}

// Keys that no longer open must still be replaceable.
function storedCredentials(vault, row) {
  try {
    return openCredentials(vault, row);
  } catch {
    return {};
  }
}

/** The connection with the credential fields that are not secret, for an edit form. */
export async function readConnection({ db, vault }, orgId, id) {
  const row = await requireRow(db, orgId, id);
  const credentials = withoutSecrets(row.source, storedCredentials(vault, row));
  return { ...forClients(row), credentials };
}

const auditRecord = (actor, action, { id, label, source }, detail) => ({
  actor,
  action,
  targetId: id,
  targetName: label,
  detail: { source, ...detail },
});

export async function createConnection(ctx, actor, { source, label, credentials: input }) {
  const { orgId } = actor;
  const credentials = checkCredentials(source, input);
  const connection = newConnection({
    id: ctx.newId('con'),
    source,
    label: label?.trim() ?? sourceOf(source).shortName,
    region: sourceOf(source).regionOf(credentials),
  });
  const { id, source: code, ...state } = connection;

  await ctx.orgs.storeFor(orgId).update(async (view, trx) => {
    if ((await listConnections(trx, orgId)).length >= LIMITS.connections) {
      throw conflict(`An organisation can have ${LIMITS.connections} connections.`);
    }
    await trx
      .insertInto('connections')
      .values({
        id,
        orgId,
        source: code,
        credentials: sealCredentials(ctx.vault, { orgId, id }, credentials),
        credentialsVersion: 1,
        state: JSON.stringify(state),
        createdAt: ctx.clock.now(),
      })
      .execute();
    ctx.bus.publish(CONNECTIONS_CHANGED, null, trx);
    return { connections: [{ id }], actions: [auditRecord(actor, 'connect', connection)] };
  });
  return readConnection(ctx, orgId, id);
}

export async function updateConnection(ctx, actor, id, edit) {
  await ctx.orgs.storeFor(actor.orgId).update(async (view, trx) => {
    const row = await requireRow(trx, actor.orgId, id);
    const stored = storedCredentials(ctx.vault, row);
    const credentials = edit.credentials && editCredentials(row.source, stored, edit.credentials);
    const keysChanged = Boolean(credentials) && !isDeepStrictEqual(credentials, stored);
    const patch = { id, label: edit.label?.trim() ?? toConnection(row).label };

    if (keysChanged) {
      Object.assign(patch, UNTESTED, { region: sourceOf(row.source).regionOf(credentials) });
      await trx
        .updateTable('connections')
        .set({
          credentials: sealCredentials(ctx.vault, row, credentials),
          credentialsVersion: row.credentialsVersion + 1,
        })
        .where('id', '=', id)
        .execute();
      ctx.bus.publish(CONNECTIONS_CHANGED, null, trx);
    }
    const record = auditRecord(actor, 'connection_update', { ...row, ...patch }, { keysChanged });
    return { connections: [patch], actions: [record] };
  });
  return readConnection(ctx, actor.orgId, id);
}

export async function deleteConnection(ctx, actor, id) {
  const connection = toConnection(await requireRow(ctx.db, actor.orgId, id));
  const actions = [auditRecord(actor, 'disconnect', connection)];
  await ctx.orgs.engineFor(actor.orgId).disconnect(id, { actions });
  ctx.bus.publish(CONNECTIONS_CHANGED);
}

/** One read call. A vendor's refusal is the answer, not an error. */
export async function testCredentials(ctx, source, credentials) {
  try {
    const { warnings } = await ctx.orgs.adapters.create(source, credentials).test();
    return { ok: true, status: 'ok', problem: null, warnings };
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    const { kind, reason, message } = error;
    const status = ['auth_failed', 'forbidden'].includes(kind) ? 'auth_failed' : 'unreachable';
    return { ok: false, status, problem: { kind, reason, message }, warnings: [] };
  }
}

/** Tests the stored keys, or an unsaved edit of them. Stored keys that pass are polled again. */
export async function testConnection(ctx, orgId, id, edit = {}) {
  const row = await requireRow(ctx.db, orgId, id);
  const stored = storedCredentials(ctx.vault, row);
  const credentials = editCredentials(row.source, stored, edit);
  const result = await testCredentials(ctx, row.source, credentials);
  if (!isDeepStrictEqual(credentials, stored)) return result;

  await ctx.orgs.storeFor(orgId).update(async (view) => {
    const revived = result.ok && (await view.getConnection(id))?.status === 'auth_failed';
    const lastCheckedAt = isoTime(ctx.clock.now());
    return { connections: [{ id, lastCheckedAt, ...(revived && UNTESTED) }] };
  });
  return result;
}
