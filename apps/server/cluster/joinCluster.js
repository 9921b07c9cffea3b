import { randomInt } from 'node:crypto';
import { joinPostgresPeers, listLiveProcesses } from './postgresPeers.js';

/**
 * This process's place among those that share the database: its id, who else is alive, and a bus.
 * On SQLite the lock on the data folder makes it the only server.
 */
export async function joinCluster({ database, log, serving }) {
  const processId = String(randomInt(1, 2 ** 31));
  const subscribers = new Map();

  function deliver(topic, message) {
    for (const subscriber of subscribers.get(topic) ?? []) {
      Promise.resolve(message)
        .then(subscriber)
        .catch((err) => log.error({ err, topic }, 'A subscriber failed'));
    }
  }

  const peers =
    database.engine === 'postgres'
      ? await joinPostgresPeers({
          database,
          processId,
          serving,
          log,
          onMessage: deliver,
          onRejoin: () => deliver('reconnected', null),
        })
      : null;

  /**
   * Messages are small JSON hints (under 7 KB), heard by every process including this one. They are
   * lost while PostgreSQL is down; the topic `reconnected` says when to look again.
   */
  const bus = {
    /** With `trx`, the message waits for that transaction's commit. */
    publish(topic, message = null, trx = null) {
      database.afterCommit(trx, () => {
        deliver(topic, message);
        peers?.send(topic, message);
      });
    },
    subscribe(topic, subscriber) {
      if (!subscribers.has(topic)) subscribers.set(topic, new Set());
      subscribers.get(topic).add(subscriber);
      return () => subscribers.get(topic).delete(subscriber);
    },
  };

  return {
    processId,
    bus,
    /** Ids of this process and of every live server. A lease held by another id is free to take. */
    liveProcesses: async (db = database.db) => [
      ...new Set([processId, ...(peers ? await listLiveProcesses(db) : [])]),
    ],
    leave: async () => peers?.leave(),
  };
}
