import { insertMany } from '../db/insertMany.js';
import { repeat } from '../repeat.js';

const ROUND_MS = 1000;

/**
 * Keeps each key that `list()` gives running on exactly one live process, and spreads the keys
 * evenly. A dead process's keys are taken over within a round; nobody waits for a lease to expire.
 *
 * `start(key)` begins the work here, and `await stop(key)` ends it. After losing its database
 * connection a process may run a key for one more round beside its new holder.
 * Returns `{ wake, stop }`; wake it when the list has changed.
 */
export function shareWork(ctx, kind, { list, start, stop }) {
  const { db, processId } = ctx;
  const running = new Set();
  let unclaimedBefore = new Set();

  const leases = () => db.selectFrom('leases').select(['key', 'holder']).where('kind', '=', kind);
  const ours = () =>
    db.deleteFrom('leases').where('kind', '=', kind).where('holder', '=', processId);

  async function halt(keys) {
    for (const key of keys) running.delete(key);
    await Promise.all(keys.map((key) => stop(key)));
  }

  async function negotiate(keys) {
    // Leases first: a holder that started between the two reads must not look dead.
    const rows = await leases().execute();
    const live = await ctx.liveProcesses();
    const dead = rows.map(({ holder }) => holder).filter((holder) => !live.includes(holder));
    if (dead.length) await db.deleteFrom('leases').where('holder', 'in', dead).execute();

    const holders = new Map(rows.map(({ key, holder }) => [key, holder]));
    const share = Math.ceil(keys.length / live.length);
    const kept = keys.filter((key) => holders.get(key) === processId).slice(0, share);
    const spare = [...holders.keys()].filter(
      (key) => holders.get(key) === processId && !kept.includes(key),
    );
    if (spare.length) {
      await halt(spare.filter((key) => running.has(key)));
      await ours().where('key', 'in', spare).execute();
    }

    // A key that the others left for a whole round is taken even beyond our share.
    const unclaimed = keys.filter((key) => !live.includes(holders.get(key)));
    const wanted = unclaimed.filter(
      (key, index) => index < share - kept.length || unclaimedBefore.has(key),
    );
    unclaimedBefore = new Set(unclaimed);
    if (wanted.length === 0) return kept;
    const claims = wanted.sort().map((key) => ({ kind, key, holder: processId }));
    await insertMany(db, 'leases', claims, { key: ['kind', 'key'], update: [] });
    return (await leases().where('holder', '=', processId).execute()).map(({ key }) => key);
  }

  const shared = ctx.engine === 'postgres';
  const rounds = repeat({ log: ctx.log }, `Sharing out ${kind}`, ROUND_MS, async () => {
    const keys = await list();
    const held = new Set(shared ? await negotiate(keys) : keys);
    await halt([...running].filter((key) => !held.has(key)));
    for (const key of held) {
      if (running.has(key)) continue;
      await start(key);
      running.add(key);
    }
  });

  return {
    wake: rounds.wake,
    /** The leases lapse when the process leaves the cluster. */
    async stop() {
      await rounds.stop();
      await halt([...running]);
    },
  };
}
