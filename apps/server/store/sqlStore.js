import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { lockOrganisation } from '../db/lockOrganisation.js';
import { orgRoom } from '../realtime/rooms.js';
import { applyChanges } from './applyChanges.js';
import { createView } from './view.js';

// A larger batch is announced by its number, and each phone fetches it at its own pace.
const MAX_BROADCAST_ALERTS = 50;

function broadcast(io, orgId, moved, hosts = []) {
  const room = io.to(orgRoom(orgId));
  for (const { host } of hosts) room.emit('host', host);
  if (!moved) return;
  const { after, changeNumber, summaries } = moved;
  if (!summaries || summaries.length > MAX_BROADCAST_ALERTS) {
    room.emit('alerts', { changeNumber });
  } else {
    const items = summaries.map((summary) => JSON.parse(summary));
    room.emit('alerts', { items, removed: [], after, changeNumber });
  }
}

/** One organisation's store. A change set and all that the features add to it commit together. */
export function createSqlStore(ctx, orgId) {
  // Waiting here, and not on the lock, leaves the connection pool to requests.
  const inTurn = pLimit(1);

  async function commit(trx, work) {
    await lockOrganisation(trx, ctx, orgId);
    const changes = await work(createView(trx, orgId), trx);
    if (!changes) return;
    const moved = await applyChanges(trx, ctx, orgId, changes);
    ctx.afterCommit(trx, () => ctx.io && broadcast(ctx.io, orgId, moved, changes.hosts));
    for (const feature of ctx.features) await feature.onChange?.(trx, ctx, orgId, changes);
  }

  return {
    read: async (work) => work(createView(ctx.db, orgId)),

    /** Server code may also use the transaction, which `work` gets after the view. */
    update: (work) =>
      inTurn(async () => {
        // SQLite never yields by itself, so a queue of updates would starve every request.
        await nextTurn();
        await ctx.write((trx) => commit(trx, work));
      }),
  };
}
