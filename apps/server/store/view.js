import { sql } from 'kysely';
import { toRecord } from '../audit/rows.js';

const IDS_PER_QUERY = 1000;

const toLedgerEntry = ({ id, connectionId, fingerprint, isOpen, isUrgent }) => ({
  id,
  connectionId,
  fingerprint,
  open: isOpen === 1,
  urgent: isUrgent === 1,
});
const toStoredAlert = ({ body, memo }) => ({ alert: JSON.parse(body), memo: JSON.parse(memo) });
const toStoredHost = (row) => ({ host: JSON.parse(row.body), tracking: JSON.parse(row.tracking) });

export const toConnection = ({ id, source, state }) => ({ id, source, ...JSON.parse(state) });

/** What the engine may read of one organisation. */
export function createView(db, orgId) {
  const from = (table) => db.selectFrom(table).selectAll().where('orgId', '=', orgId);

  async function one(table, id, convert) {
    const row = await from(table).where('id', '=', id).executeTakeFirst();
    return row ? convert(row) : null;
  }

  async function many(table, ids, convert) {
    const found = new Map();
    for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
      const query = from(table).where('id', 'in', ids.slice(start, start + IDS_PER_QUERY));
      for (const row of await query.execute()) found.set(row.id, convert(row));
    }
    return found;
  }

  const all = async (query, convert) => (await query.execute()).map(convert);

  return {
    getConnection: (id) => one('connections', id, toConnection),
    getAlerts: (ids) => many('alertBodies', ids, toStoredAlert),
    getLedger: (ids) => many('ledger', ids, toLedgerEntry),
    getHost: (id) => one('hosts', id, toStoredHost),
    getAction: (id) => one('audit', id, toRecord),

    // Conditions that a partial index holds are literals, or the planner cannot match them.
    listWatchedLedger: (connectionId) =>
      all(
        from('ledger')
          .where('connectionId', '=', connectionId)
          .where(sql`(is_open = 1 or fingerprint is null)`),
        toLedgerEntry,
      ),

    getTimeline: (alertId) =>
      all(from('timeline').where('alertId', '=', alertId).orderBy('position'), (row) =>
        JSON.parse(row.entry),
      ),

    listTrackedHosts: (connectionId) =>
      all(
        from('hosts').where('connectionId', '=', connectionId).where('tracking', 'is not', null),
        toStoredHost,
      ),

    async listPendingActions(connectionId) {
      const pending = from('audit').where(sql`result <> 'ok' and result = 'pending'`);
      const records = await all(pending, toRecord);
      return records.filter(({ detail }) => detail?.connectionId === connectionId);
    },
  };
}
