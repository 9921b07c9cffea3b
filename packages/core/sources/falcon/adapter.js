import { joinId, splitId } from '../../alerts/ids.js';
import { isoTime } from '../../clock.js';
import { unsupportedChange } from '../http/failures.js';
import { createTransport } from '../http/transport.js';
import { queryString } from '../http/urls.js';
import { accountKey, inBatches, readRecords, readRecordsInTurns } from '../listing/page.js';
import { idsIn, walkListing } from '../listing/walk.js';
import { fieldsOf, readText } from '../records/fields.js';
import { SourceError } from '../SourceError.js';
import { createClient } from './client.js';
import { normaliseHost } from './hosts.js';
import { DISMISSING_TAGS, hasDismissingResolution, normalise, RESOLVED_TAG } from './normalise.js';

const PAGE_SIZE = 500;
const MOST_IDS_IN_A_QUERY = 10_000;
const OPEN = "status:!'closed'";
const READ = 'Alerts: Read';

const UNDISMISS = DISMISSING_TAGS.map((tag) => ['remove_tag', tag]);
// A verdict is a tag, and adding one leaves the others in place.
const STATUS_ACTIONS = new Map([
  ['new', [['update_status', 'new'], ...UNDISMISS]],
  ['in_progress', [['update_status', 'in_progress'], ...UNDISMISS]],
  ['resolved', [['update_status', 'closed'], ...UNDISMISS]],
  [
    'dismissed',
    [
      ['update_status', 'closed'],
      ['remove_tag', 'true_positive'],
      ['add_tag', 'false_positive'],
    ],
  ],
]);

function actionsFor({ status, assignee, comment }, raw) {
  if (status === 'resolved' && hasDismissingResolution(fieldsOf(raw))) {
    return [...STATUS_ACTIONS.get(status), ['add_tag', RESOLVED_TAG]];
  }
  if (STATUS_ACTIONS.has(status)) return STATUS_ACTIONS.get(status);
  if (comment) return [['append_comment', comment]];
  if (assignee === null) return [['unassign', 'true']];
  if (!assignee) throw unsupportedChange('Falcon');
  if (/^\S+@\S+$/.test(assignee)) return [['assign_to_user_id', assignee]];
  const isUuid = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(assignee);
  return [[isUuid ? 'assign_to_uuid' : 'assign_to_name', assignee]];
}

export function createAdapter({ credentials, ...options }) {
  const { clientId, clientSecret, memberCid } = credentials;
  const transport = createTransport('Falcon', options, [clientSecret, clientId]);
  const call = createClient(transport, credentials);

  const queryIds = (query) =>
    call(`/alerts/queries/alerts/v2?${queryString(query)}`, { scope: READ });
  const combined = (json) =>
    call('/alerts/combined/alerts/v1', { method: 'POST', json, scope: READ });

  // Sorted on the creation time, which never changes: an update cannot move a record past us.
  function list(condition) {
    async function readPage({ bound, token, size }) {
      const from = bound && `created_timestamp:>='${isoTime(bound)}'`;
      const reply = await combined({
        filter: [condition, from].filter(Boolean).join('+') || undefined,
        sort: 'created_timestamp|asc',
        limit: size,
        after: token ?? undefined,
      });
      const { resources, vendorTime } = reply;
      const after = reply.body.block('meta').block('pagination').value('after');
      return {
        ...(await readRecordsInTurns(normalise, resources)),
        vendorTime,
        next: resources.length === 0 && after === token ? null : after,
        bound:
          Date.parse(fieldsOf(resources[resources.length - 1]).time('created_timestamp')) || null,
      };
    }
    return walkListing(transport, { pageSize: PAGE_SIZE, readPage });
  }

  async function listOpenIds() {
    const { resources, body } = await queryIds({ filter: OPEN, limit: MOST_IDS_IN_A_QUERY });
    const total = body.block('meta').block('pagination').number('total');
    // Offsets stop at 10,000 and slip as alerts close, so more than one page is read in full.
    const isWhole = total === null ? resources.length === 0 : resources.length >= total;
    if (!isWhole) return idsIn(list(OPEN));
    return resources
      .map(readText)
      .filter(Boolean)
      .map((id) => joinId('E1', id));
  }

  async function getAlerts(refs) {
    const alerts = [];
    for (const batch of inBatches(refs, PAGE_SIZE)) {
      const { resources } = await call('/alerts/entities/alerts/v2', {
        method: 'POST',
        json: { composite_ids: batch.map(({ id }) => splitId(id).nativeId) },
        scope: READ,
        expect: [404],
      });
      alerts.push(...readRecords(normalise, resources).alerts);
    }
    return alerts;
  }

  async function act({ id, raw }, change) {
    await call('/alerts/entities/alerts/v3', {
      method: 'PATCH',
      json: {
        composite_ids: [splitId(id).nativeId],
        action_parameters: actionsFor(change, raw).map(([name, value]) => ({ name, value })),
      },
      scope: 'Alerts: Write',
      write: true,
    });
  }

  async function getHost(hostId) {
    const { nativeId } = splitId(hostId);
    const { resources } = await call('/devices/entities/devices/v2', {
      method: 'POST',
      json: { ids: [nativeId] },
      scope: 'Hosts: Read',
      expect: [400, 404],
    });
    const device = resources.find((record) => fieldsOf(record).text('device_id') === nativeId);
    if (device) return normaliseHost(device);
    throw new SourceError('not_found', 'Falcon has no such host.', { reason: 'not_found' });
  }

  // The same endpoint deletes hosts, so the action's name is never an argument of the adapter.
  const containment = (actionName, wanted) => async (hostId) => {
    const { hadErrors } = await call(
      `/devices/entities/devices-actions/v2?action_name=${actionName}`,
      {
        method: 'POST',
        json: { ids: [splitId(hostId).nativeId] },
        scope: 'Hosts: Write',
        write: true,
        expect: [409],
      },
    );
    // A 409 usually means "already so", but may also answer an opposite request that is pending.
    if (hadErrors) {
      const host = await getHost(hostId);
      if (!wanted.includes(host.containment)) {
        const message = `Falcon refused: ${host.hostname} is ${host.containment} at the moment.`;
        throw new SourceError('rejected', message, { reason: 'opposite_pending' });
      }
    }
    return { ref: null };
  };

  return {
    async test() {
      await queryIds({ limit: 1 });
      return { warnings: [] };
    },
    async accountKeys() {
      const cid = fieldsOf((await combined({ limit: 1 })).resources[0]).text('cid');
      const client = accountKey('E1', 'client', clientId, memberCid ?? '');
      return cid ? [client, accountKey('E1', 'cid', cid)] : [client];
    },
    listAlerts: (since) => list(since == null ? null : `updated_timestamp:>='${isoTime(since)}'`),
    listOpenIds,
    getAlerts,
    act,
    getHost,
    isolate: containment('contain', ['containing', 'contained']),
    release: containment('lift_containment', ['releasing', 'normal']),
  };
}
