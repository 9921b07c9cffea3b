import { CREDENTIALS } from '../../credentials.js';
import { isIdList } from '../../http/body.js';
import { editFalconAlert, FALCON_ACTIONS } from '../../state/edits.js';
import { readPage, withUnreadable, writeAlerts } from '../listing.js';
import { bodyOf, envelope, listEnvelope, refusal } from './envelope.js';
import { parseFql } from './fql.js';

const DEFAULT_PAGE = 100;
const MAX_RECORDS = 1000;
const MAX_OFFSET_WINDOW = 10_000;
const FIELD_TYPES = {
  composite_id: 'text',
  aggregate_id: 'text',
  agent_id: 'text',
  cid: 'text',
  product: 'text',
  type: 'text',
  status: 'text',
  tags: 'text',
  assigned_to_name: 'text',
  severity: 'number',
  show_in_ui: 'flag',
  timestamp: 'time',
  created_timestamp: 'time',
  updated_timestamp: 'time',
};
const SORT = /^(composite_id|severity|status|(?:created_|updated_)?timestamp)[|.](asc|desc)$/;
const ALLOWED_VALUES = {
  update_status: /^(new|in_progress|reopened|closed)$/,
  unassign: /^true$/,
  show_in_ui: /^(true|false)$/,
  assign_to_user_id: /^\S+@\S+$/,
  assign_to_uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
};

function sortOf(text) {
  const [, field, direction] = SORT.exec(text || 'created_timestamp|desc') ?? [];
  if (!field) throw refusal(400, 'invalid sort');
  return { field, descending: direction === 'desc' };
}

function integerIn(name, value, least, most) {
  if (Number.isInteger(value) && value >= least && value <= most) return value;
  throw refusal(400, `${name} must be an integer from ${least} to ${most}`);
}

function compositeIdsOf(body, tooManyStatus) {
  if (!isIdList(body.composite_ids)) throw refusal(400, 'invalid element in the request');
  if (body.composite_ids.length > MAX_RECORDS) throw refusal(tooManyStatus, 'request too large');
  return [...new Set(body.composite_ids)];
}

const hidesHidden = (request) => request.query.get('include_hidden') === 'false';

export function listAlerts(request, world) {
  const body = bodyOf(request);
  const limit = integerIn('limit', body.limit ?? DEFAULT_PAGE, 1, MAX_RECORDS);
  const { rows, nextToken, total } = readPage(request, world, {
    filter: parseFql(body.filter, FIELD_TYPES),
    sort: sortOf(body.sort),
    limit,
    token: body.after,
    counted: true,
    badToken: () => refusal(404, 'search context expired, or the after token is not valid'),
  });
  const records = rows.map((row) => row.json);
  return listEnvelope(withUnreadable(request, records), {
    total,
    limit,
    after: nextToken ?? undefined,
  });
}

export function queryAlertIds(request, world) {
  const { query } = request;
  const limit = integerIn(
    'limit',
    Number(query.get('limit') ?? DEFAULT_PAGE),
    1,
    MAX_OFFSET_WINDOW,
  );
  const offset = integerIn(
    'offset',
    Number(query.get('offset') ?? 0),
    0,
    MAX_OFFSET_WINDOW - limit,
  );
  const asked = parseFql(query.get('filter'), FIELD_TYPES);
  const shown = { field: 'show_in_ui', op: 'in', value: [true] };
  const { rows, total } = readPage(request, world, {
    filter: hidesHidden(request) ? { all: [asked, shown] } : asked,
    sort: sortOf(query.get('sort')),
    limit,
    skip: offset,
    counted: true,
  });
  const ids = rows.map((row) => JSON.stringify(row.id));
  return listEnvelope(ids, { offset, limit, total });
}

export function getAlerts(request, world) {
  const records = compositeIdsOf(bodyOf(request), 413)
    .map((id) => world.alerts.E1.visible(id))
    .filter((row) => row && (row.fields.show_in_ui || !hidesHidden(request)))
    .map((row) => row.json)
    // Falcon promises no order, so a client that relies on one should fail here.
    .reverse();
  return listEnvelope(withUnreadable(request, records));
}

const isValidParameter = (parameter) =>
  Object.hasOwn(FALCON_ACTIONS, parameter?.name) &&
  typeof parameter.value === 'string' &&
  (ALLOWED_VALUES[parameter.name] ?? /\S/).test(parameter.value);

export function updateAlerts(request, world) {
  const body = bodyOf(request);
  const ids = compositeIdsOf(body, 400);
  const parameters = Array.isArray(body.action_parameters) ? body.action_parameters : [];
  if (parameters.length === 0 || !parameters.every(isValidParameter)) {
    throw refusal(400, 'invalid element in the request');
  }
  if (parameters.filter(({ name }) => name.startsWith('assign_to_')).length > 1) {
    throw refusal(400, 'only one assignment may be given');
  }
  const context = { author: `api-client-id:${CREDENTIALS.E1.clientId}`, now: world.now('E1') };
  const edited = ids
    .map((id) => world.alerts.E1.latest(id))
    .filter(Boolean)
    .map((alert) => editFalconAlert(alert, parameters, context));
  writeAlerts(request, world, edited);
  return envelope(200, {});
}
