import { sql } from 'kysely';
import { repeat } from '../repeat.js';

// The first half of every liveness lock's key; the second is the process id.
const LOCK_CLASS = 0x5ec095;
const CHANNEL = 'secops_bus';
const CHECK_MS = 2000;

/** Ids of the server processes that hold their liveness lock. */
export async function listLiveProcesses(db) {
  const { rows } = await sql`
    select objid::text as id from pg_locks
    where locktype = 'advisory' and granted and classid = ${LOCK_CLASS} and objsubid = 2
      and database = (select oid from pg_database where datname = current_database())`.execute(db);
  return rows.map((row) => row.id);
}

/**
 * Keeps one connection that holds this process's advisory lock and listens to the other processes.
 * PostgreSQL frees the lock when the connection ends, so a killed process is seen as dead at once.
 */
export async function joinPostgresPeers({
  database,
  processId,
  serving,
  log,
  onMessage,
  onRejoin,
}) {
  let client = await connect();

  async function connect() {
    const fresh = database.newClient();
    fresh.on('notification', ({ payload }) => {
      const { from, topic, message } = JSON.parse(payload);
      if (from !== processId) onMessage(topic, message);
    });
    try {
      await fresh.connect();
      // The timeout bounds how long a process that froze, or lost power, seems alive.
      await fresh.query(`set idle_session_timeout = '30s'; listen ${CHANNEL}`);
      if (serving) await fresh.query('select pg_advisory_lock($1, $2)', [LOCK_CLASS, processId]);
      return fresh;
    } catch (error) {
      await fresh.end();
      throw error;
    }
  }

  const watchdog = repeat({ log }, 'Reconnecting to the database', CHECK_MS, async () => {
    try {
      await client.query({ text: 'select 1', query_timeout: 10_000 });
    } catch {
      await client.end();
      client = await connect();
      log.info('Reconnected to the database');
      onRejoin();
    }
  });

  return {
    send(topic, message) {
      const payload = JSON.stringify({ from: processId, topic, message });
      database.pool
        .query('select pg_notify($1, $2)', [CHANNEL, payload])
        .catch((err) => log.warn({ err, topic }, 'Could not tell the other processes'));
    },
    async leave() {
      await watchdog.stop();
      await client.end();
    },
  };
}
