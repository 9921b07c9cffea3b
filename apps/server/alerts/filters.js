import { sql } from 'kysely';
import { SOURCE_CODES } from '#core/alerts/ids.js';
import { searchTerms } from '#core/alerts/search.js';
import { SEVERITIES } from '#core/alerts/severity.js';
import { CLOSED_STATUSES, OPEN_STATUSES, STATUSES } from '#core/alerts/status.js';
import { invalid } from '../http/ApiError.js';
import { idSchema } from '../http/schemas.js';
import { resourceKey, severityRank } from '../store/alertRows.js';

const STATUS_GROUPS = { open: OPEN_STATUSES, closed: CLOSED_STATUSES, all: STATUSES };
const STATUS_CHOICES = [...Object.keys(STATUS_GROUPS), ...STATUSES];

const listOf = (what) => ({
  type: 'string',
  minLength: 1,
  maxLength: 2000,
  description: `A comma-separated list of ${what}`,
});

export const filterQuery = {
  status: { ...listOf(STATUS_CHOICES.join(', ')), default: 'open' },
  severity: listOf(SEVERITIES.join(', ')),
  source: listOf(SOURCE_CODES.join(', ')),
  connectionId: listOf('connection ids'),
  assignee: { type: 'string', minLength: 1, maxLength: 512, description: 'In any case' },
  hostId: idSchema,
  resourceId: idSchema,
  q: { type: 'string', maxLength: 500, description: 'Words that must all occur in the alert' },
};

function readList(query, name, choices) {
  const values = query[name]?.split(',').map((value) => value.trim());
  if (values?.some((value) => choices && !choices.includes(value))) {
    throw invalid(`${name} takes a comma-separated list of: ${choices.join(', ')}.`);
  }
  return values;
}

const holds = (engine, column, text) =>
  sql`${sql.raw(engine === 'postgres' ? 'strpos' : 'instr')}(${sql.ref(column)}, ${text}) > 0`;

// These two name the organisation themselves. Left as the only way in, they make the planner start
// from the host or resource, where it would otherwise walk all history in sort order.
const onHost = (engine, orgId, hostId) => sql`(org_id, id) in (select distinct org_id, id from (
  select org_id, id from alerts where org_id = ${orgId} and host_id = ${hostId}
  union all
  select org_id, id from alerts where org_id = ${orgId} and other_host_ids is not null
    and ${holds(engine, 'otherHostIds', `\n${hostId}\n`)}) as on_host)`;

const onResource = (orgId, resourceId) => sql`(org_id, id) in (
  select org_id, id from alerts where org_id = ${orgId} and resource_id = ${resourceKey(resourceId)})`;

/**
 * A list query as one part for open alerts and one for closed, since each has its own indexes.
 * A part is `{ scope, narrow, mayScanHistory }`: the first two add conditions to a query on alerts.
 */
export function readFilter(engine, orgId, query) {
  const { assignee, hostId, resourceId, q = '' } = query;
  const statuses = readList(query, 'status', STATUS_CHOICES).flatMap(
    (status) => STATUS_GROUPS[status] ?? status,
  );
  const lists = {
    severityRank: readList(query, 'severity', SEVERITIES)?.map(severityRank),
    source: readList(query, 'source', SOURCE_CODES),
    connectionId: readList(query, 'connectionId'),
    assignee: assignee && [assignee.toLowerCase()],
  };

  function partFor(group, closed) {
    const wanted = group.filter((status) => statuses.includes(status));
    if (wanted.length === 0) return [];
    const conditions = [
      ...Object.entries({ ...lists, status: wanted.length < group.length && wanted }).map(
        ([column, values]) => values && sql`${sql.ref(column)} in (${sql.join(values)})`,
      ),
      ...searchTerms(q).map((term) => holds(engine, 'searchText', term)),
      hostId && onHost(engine, orgId, hostId),
      resourceId && onResource(orgId, resourceId),
    ].filter(Boolean);

    const byTarget = closed && (hostId || resourceId);
    const inOrg = (rows) => (byTarget ? rows : rows.where('orgId', '=', orgId));
    return {
      scope: (rows) => inOrg(rows).where('closedAt', closed ? 'is not' : 'is', null),
      narrow: (rows) => conditions.reduce((kept, condition) => kept.where(condition), rows),
      mayScanHistory: closed && conditions.length > 0 && !byTarget,
    };
  }

  return [partFor(OPEN_STATUSES, false), partFor(CLOSED_STATUSES, true)].flat();
}
