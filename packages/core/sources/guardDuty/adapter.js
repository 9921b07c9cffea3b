import { joinId, splitId } from '../../alerts/ids.js';
import { badReply, tolerate, unsupportedChange } from '../http/failures.js';
import { createTransport } from '../http/transport.js';
import { accountKey, inBatches, mapFew, readRecords } from '../listing/page.js';
import { idsIn, timesOf, walkListing } from '../listing/walk.js';
import { LIMITS } from '../limits.js';
import { readText } from '../records/fields.js';
import { createClient } from './client.js';
import { normalise } from './normalise.js';

const MOST_IDS_IN_A_CALL = 50;
// Ids are listed a few pages ahead, so that their details can be read side by side.
const ID_PAGES_AT_ONCE = 8;
const OPEN = { 'service.archived': { equals: ['false'] } };

const OPERATIONS = new Map([
  ['archived', 'ArchiveFindings'],
  ['new', 'UnarchiveFindings'],
]);

export function createAdapter({ credentials, ...options }) {
  const { accessKeyId, secretAccessKey, sessionToken, region, detectorId } = credentials;
  const secrets = [secretAccessKey, sessionToken, accessKeyId];
  const transport = createTransport('GuardDuty', options, secrets);
  const call = createClient(transport, credentials);

  // Newest first: a finding that is updated meanwhile moves to the front, which can make a later
  // page repeat a finding but never skip an unchanged one. The moved one is the next poll's.
  async function listIds(criterion, nextToken, maxResults = MOST_IDS_IN_A_CALL) {
    const { body, vendorTime } = await call('ListFindings', {
      findingCriteria: Object.keys(criterion).length > 0 ? { criterion } : undefined,
      sortCriteria: { attributeName: 'updatedAt', orderBy: 'DESC' },
      maxResults,
      nextToken: nextToken ?? undefined,
    });
    const ids = body.value('findingIds');
    if (!Array.isArray(ids)) throw badReply(transport);
    return { ids: ids.map(readText).filter(Boolean), next: body.value('nextToken'), vendorTime };
  }

  /** Up to `pages` pages of ids. It stops early at a token that repeats, and leaves it as `next`. */
  async function listIdPages(criterion, token, pages) {
    const { ids, next, vendorTime } = await listIds(criterion, token);
    const listed = { ids: new Set(ids), next, vendorTime };
    const used = new Set([token]);
    while (listed.next && !used.has(listed.next) && used.size < pages) {
      used.add(listed.next);
      const page = await listIds(criterion, listed.next).catch(tolerate(['rejected'], null));
      if (!page) break;
      for (const id of page.ids) listed.ids.add(id);
      listed.next = page.next;
    }
    return listed;
  }

  async function getBatch(findingIds) {
    try {
      const findings = (await call('GetFindings', { findingIds })).body.value('findings');
      if (!Array.isArray(findings)) throw badReply(transport);
      return findings;
    } catch (error) {
      if (error.reason !== 'too_large' || findingIds.length === 1) throw error;
      const [first, second] = inBatches(findingIds, Math.ceil(findingIds.length / 2));
      return [...(await getBatch(first)), ...(await getBatch(second))];
    }
  }

  async function getFindings(ids) {
    const batches = await mapFew(inBatches(ids, MOST_IDS_IN_A_CALL), getBatch);
    return readRecords(normalise, batches.flat());
  }

  function list(criterion, since) {
    async function readPage({ bound, token }) {
      const updatedAt = {
        ...(since != null && { greaterThanOrEqual: Math.floor(since) }),
        ...(bound && { lessThanOrEqual: bound }),
      };
      const query = since != null || bound ? { ...criterion, updatedAt } : criterion;
      const { ids, next, vendorTime } = await listIdPages(query, token, ID_PAGES_AT_ONCE);
      const page = await getFindings([...ids]);
      const times = timesOf(page.alerts, 'updatedAt');
      return { ...page, vendorTime, next, bound: times.length > 0 ? Math.min(...times) : null };
    }
    return walkListing(transport, { readPage });
  }

  async function listOpenIds() {
    const { ids, next } = await listIdPages(OPEN, null, LIMITS.pagesPerListing);
    // Getting past a broken token takes update times, which only the full records have.
    return next ? idsIn(list(OPEN)) : [...ids].map((id) => joinId('C2', id));
  }

  return {
    async test() {
      const { ids } = await listIds({}, null, 1);
      // Listing and reading are separate permissions, and polling needs both.
      await getFindings(ids);
      const temporary = 'This key is temporary: alerts stop arriving when it expires.';
      return { warnings: sessionToken ? [temporary] : [] };
    },
    accountKeys: async () => [accountKey('C2', region, detectorId)],
    listAlerts: (since) => list({}, since),
    listOpenIds,
    getAlerts: async (refs) =>
      (await getFindings(refs.map(({ id }) => splitId(id).nativeId))).alerts,
    async act({ id }, { status }) {
      if (!OPERATIONS.has(status)) throw unsupportedChange(transport.vendor);
      await call(OPERATIONS.get(status), { findingIds: [splitId(id).nativeId] });
    },
  };
}
