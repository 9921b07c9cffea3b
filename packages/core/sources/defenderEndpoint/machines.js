import { splitId } from '../../alerts/ids.js';
import { badReply, tolerate } from '../http/failures.js';
import { queryString, segment } from '../http/urls.js';
import { SourceError } from '../SourceError.js';
import { isolationFrom, normaliseHost, readAction } from './hosts.js';

const READ_MACHINES = 'Machine.Read.All';
const READ_ACTIONS = 'Machine.Read.All (some tenants need Machine.ReadWrite.All)';
const MOST_ACTION_PAGES = 20;

const literal = (text) => `'${text.replace(/'/g, "''")}'`;
const sameId = (one, other) => one?.toLowerCase() === other.toLowerCase();

/** Hosts and isolation, which live in the Defender for Endpoint API and not in Graph. */
export function createMachines(transport, client) {
  // No `$top`: with it, this API leaves out the link to the next page.
  async function listActions(filter) {
    const actions = [];
    let target = `/api/machineactions?${queryString({ $filter: filter })}`;
    for (let pages = 0; pages < MOST_ACTION_PAGES; pages++) {
      // An empty collection may be answered with 404.
      const onFailure = tolerate(pages === 0 ? ['not_found'] : [], { records: [] });
      const { records, next, vendorTime } = await client
        .list(target, READ_ACTIONS)
        .catch(onFailure);
      for (const record of records) actions.push(readAction(record));
      if (!next) return { actions, now: vendorTime ?? transport.clock.now() };
      target = next;
    }
    throw badReply(transport);
  }

  async function isolationOf(machineId) {
    const { actions, now } = await listActions(`machineId eq ${literal(machineId)}`);
    const own = actions.filter(
      (action) => !action.machineId || sameId(action.machineId, machineId),
    );
    return isolationFrom(own, now);
  }

  async function getHost(hostId) {
    const { nativeId } = splitId(hostId);
    const { body } = await client.call(`/api/machines/${segment(nativeId)}`, {
      permission: READ_MACHINES,
    });
    if (!sameId(body.text('id'), nativeId)) throw badReply(transport);
    const isolation = await isolationOf(nativeId).catch(
      tolerate(['forbidden'], {
        containment: 'normal',
        containmentNote: `Whether it is isolated cannot be read without ${READ_ACTIONS}.`,
      }),
    );
    return { ...normaliseHost(body.object, isolation), id: hostId, nativeId };
  }

  /** The action that already does what `type` asks, if there is one. */
  async function standingAction(machineId, type) {
    const { open, last, containmentNote } = await isolationOf(machineId);
    if (open.some((action) => action.type !== type)) {
      throw new SourceError(
        'rejected',
        'The opposite request is still open, and the two could finish out of order. ' +
          'Wait for it, or cancel it in Defender’s Action center.',
        { reason: 'opposite_pending' },
      );
    }
    return open[0] ?? (last?.type === type && !containmentNote ? last : null);
  }

  async function request(hostId, type, json) {
    const { nativeId } = splitId(hostId);
    const standing = await standingAction(nativeId, type);
    if (standing) return { ref: standing.id };
    try {
      const { body } = await client.call(`/api/machines/${segment(nativeId)}/${type}`, {
        method: 'POST',
        json,
        permission: 'Machine.Isolate',
        write: true,
      });
      return { ref: body.text('id') };
    } catch (error) {
      if (error.reason !== 'already_in_progress') throw error;
      // Someone was quicker, and their action may not be listed yet.
      return { ref: (await standingAction(nativeId, type))?.id ?? null };
    }
  }

  async function checkContainment(ref) {
    const reply = await client
      .call(`/api/machineactions/${segment(ref)}`, { permission: READ_ACTIONS })
      .catch(tolerate(['forbidden'], null));
    // Reading one action can need a wider permission than listing them.
    const action = reply
      ? readAction(reply.body.object)
      : (await listActions(`id eq ${literal(ref)}`)).actions[0];
    if (!sameId(action?.id, ref)) throw badReply(transport);
    return { state: action.state, message: action.message };
  }

  return {
    getHost: apart(getHost),
    isolate: apart((hostId, { reason } = {}) =>
      request(hostId, 'isolate', { Comment: reason || 'Isolate', IsolationType: 'Full' }),
    ),
    release: apart((hostId, { reason } = {}) =>
      request(hostId, 'unisolate', { Comment: reason || 'Release' }),
    ),
    checkContainment: apart(checkContainment),
  };
}

/** A refusal here fails this call only: alerts have their own token, and may be working. */
const apart =
  (operation) =>
  (...parameters) =>
    operation(...parameters).catch((error) => {
      if (error.kind !== 'auth_failed') throw error;
      throw new SourceError('forbidden', error.message, { reason: error.reason });
    });
