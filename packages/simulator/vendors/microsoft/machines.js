import { randomUUID } from 'node:crypto';
import { CREDENTIALS } from '../../credentials.js';
import { hasContentType, jsonObjectOf } from '../../http/body.js';
import { json } from '../../http/reply.js';
import { isOpenAction } from '../../state/containment.js';
import { matches } from '../../state/filter.js';
import { AUDIENCES } from './entra.js';
import { microsoftErrors } from './errors.js';
import { countOption, linkWith, parseODataFilter } from './odata.js';

const HOME_HOSTS = /^((us|eu|uk|au|swa|ina)\.)?api\.security(center)?\.microsoft\.com$/;
const GOVERNMENT_HOSTS = /^api-(gcc|gov)\.securitycenter\.microsoft\.us$/;
const MAX_PAGE = 10_000;
const READ = ['Machine.Read.All', 'Machine.ReadWrite.All'];
const ISOLATE = ['Machine.Isolate'];
const ISOLATION_TYPES = ['Full', 'Selective', 'UnManagedDevice'];
const MACHINE_FILTERS = { id: 'text', computerDnsName: 'text' };
const ACTION_FILTERS = {
  id: 'text',
  machineId: 'text',
  type: 'text',
  status: 'text',
  requestor: 'text',
  creationDateTimeUtc: 'time',
};

const { error, refusal, throttled } = microsoftErrors((status, code, message) =>
  json(status, { error: { code, message, target: randomUUID() } }),
);
const invalid = (message) => refusal(400, 'ODataError', message);

const needing = (roles, handle) => (request, world) => {
  const bearer = world.tokens.bearerOf(request);
  if (!bearer?.aud || bearer.expired || !HOME_HOSTS.test(request.host)) {
    throw refusal(401, 'Unauthorized', 'Invalid authorization payload.');
  }
  const granted = bearer.source === 'E2' && bearer.aud === AUDIENCES.machines;
  if (!granted || !roles.some((role) => request.settings.permissions.includes(role))) {
    throw refusal(403, 'Forbidden', `Missing application roles. API required roles: ${roles}.`);
  }
  return handle(request, world);
};

function found(value, kind, id) {
  if (!value) throw refusal(404, 'ResourceNotFound', `${kind} ${id} was not found.`);
  return value;
}

const machineOf = ({ params: [id] }, world) => found(world.hosts.E2.get(id), 'Machine', id).record;

function listReply(request, items) {
  const top = countOption(request.query, '$top', 1, invalid);
  if (top > MAX_PAGE) throw invalid(`The limit of ${MAX_PAGE} for $top has been exceeded.`);
  const skip = countOption(request.query, '$skip', 0, invalid) ?? 0;
  const end = skip + (top ?? request.settings.pageSize ?? MAX_PAGE);
  // This API gives no link when `$top` is set, even if there is more.
  const hasLink = top == null && end < items.length;
  return json(200, {
    value: items.slice(skip, end),
    '@odata.nextLink': hasLink ? linkWith(request, { $skip: end }) : undefined,
  });
}

function listMachines(request, world) {
  const filter = parseODataFilter(request.query.get('$filter'), MACHINE_FILTERS, invalid);
  const records = world.hosts.E2.values()
    .map(({ record }) => record)
    .filter((record) => matches(filter, record));
  if (records.length === 0) throw refusal(404, 'ResourceNotFound', 'No machines were found.');
  return listReply(request, records);
}

function listActions(request, world) {
  const filter = parseODataFilter(request.query.get('$filter'), ACTION_FILTERS, invalid);
  const actions = world.machineActions
    .list()
    .filter((action) =>
      matches(filter, { ...action, creationDateTimeUtc: Date.parse(action.creationDateTimeUtc) }),
    );
  return listReply(request, actions.reverse());
}

const getAction = ({ params: [id] }, world) =>
  json(200, found(world.machineActions.get(id), 'Machine action', id));

function startAction(request, world) {
  const body = hasContentType(request, 'application/json') ? jsonObjectOf(request) : null;
  if (!body) throw refusal(400, 'InvalidRequestBody', 'Request body is incorrect.');
  if (typeof body.Comment !== 'string' || !body.Comment.trim()) {
    throw refusal(400, 'MissingRequiredParameter', 'Parameter Comment is missing.');
  }
  const type = request.params[1] === 'isolate' ? 'Isolate' : 'Unisolate';
  if (type === 'Isolate' && !ISOLATION_TYPES.includes(body.IsolationType)) {
    throw refusal(400, 'InvalidInput', 'Parameter IsolationType is missing or not valid.');
  }
  const { id } = machineOf(request, world);
  // Only a repeat is refused. The opposite request is queued, and the two can cross.
  if (world.machineActions.list(id).some((open) => open.type === type && isOpenAction(open))) {
    throw refusal(400, 'ActiveRequestAlreadyExists', 'Action is already in progress');
  }
  const action = world.machineActions.draft(id, {
    type,
    scope: type === 'Isolate' ? body.IsolationType : null,
    requestor: CREDENTIALS.E2.clientId,
    requestorComment: body.Comment,
    requestSource: 'PublicApi',
  });
  if (request.takeFault('noop')) world.machineActions.put(action);
  else world.machineActions.start(action);
  return json(201, action);
}

const getMachine = (request, world) => json(200, machineOf(request, world));

const ROUTES = [
  ['host', 'GET', 'machines', needing(READ, listMachines)],
  ['host', 'GET', 'machines/([^/]+)', needing(READ, getMachine)],
  ['contain', 'POST', 'machines/([^/]+)/(isolate|unisolate)', needing(ISOLATE, startAction)],
  ['action', 'GET', 'machineactions', needing(READ, listActions)],
  ['action', 'GET', 'machineactions/([^/]+)', needing(READ, getAction)],
];

export const machines = {
  serves: (host) => HOME_HOSTS.test(host) || GOVERNMENT_HOSTS.test(host),
  sourceOf: () => 'E2',
  routes: ROUTES.map(([name, method, path, handle]) => ({
    name,
    method,
    path: new RegExp(`^/api/${path}$`),
    handle,
  })),
  error,
  throttled,
};
