import { randomUUID } from 'node:crypto';
import { hasContentType, jsonObjectOf } from '../../http/body.js';
import { json, jsonList, jsonText } from '../../http/reply.js';
import { commentOnGraphAlert, editGraphAlert } from '../../state/edits.js';
import { readPage, withUnreadable, writeAlerts } from '../listing.js';
import { AUDIENCES } from './entra.js';
import { microsoftErrors } from './errors.js';
import { countOption, linkWith, parseODataFilter } from './odata.js';

const HOME_HOST = 'graph.microsoft.com';
const HOSTS = [HOME_HOST, 'graph.microsoft.us', 'dod-graph.microsoft.us'];
const CONTEXT = `https://${HOME_HOST}/v1.0/$metadata#security/alerts_v2`;
const DEFAULT_PAGE = 100;
const MAX_PAGE = 1000;
const MAX_SKIP = 500;
const MAX_COMMENT = 1000;
const WRITE = ['SecurityAlert.ReadWrite.All'];
const READ = ['SecurityAlert.Read.All', ...WRITE];
const OPTIONS = ['$filter', '$orderby', '$top', '$skip', '$skiptoken', '$select', '$count'];

const words = (text) => text.trim().split(/\s+/);
const STATUSES = words('new inProgress resolved');
const CLASSIFICATIONS = words('unknown truePositive falsePositive informationalExpectedActivity');
const DETERMINATIONS = words(`
  unknown apt malware securityPersonnel securityTesting unwantedSoftware other multiStagedAttack
  compromisedAccount phishing maliciousUserActivity notMalicious notEnoughDataToValidate
  confirmedActivity lineOfBusinessApplication`);
const NEWER_SERVICES = words('microsoftDefenderForCloud microsoftSentinel');
const SERVICES = words(`
  unknown microsoftDefenderForEndpoint microsoftDefenderForIdentity microsoftDefenderForCloudApps
  microsoftDefenderForOffice365 microsoft365Defender azureAdIdentityProtection
  microsoftAppGovernance dataLossPrevention unknownFutureValue`);
const FILTERABLE = {
  assignedTo: 'text',
  classification: CLASSIFICATIONS,
  determination: DETERMINATIONS,
  severity: words('unknown informational low medium high unknownFutureValue'),
  status: [...STATUSES, 'unknown', 'unknownFutureValue'],
  serviceSource: [...SERVICES, ...NEWER_SERVICES],
  createdDateTime: 'time',
  lastUpdateDateTime: 'time',
};
const WRITABLE = new Map([
  ['status', (value) => STATUSES.includes(value)],
  ['assignedTo', (value) => value === null || typeof value === 'string'],
  ['classification', (value) => value === null || CLASSIFICATIONS.includes(value)],
  ['determination', (value) => value === null || DETERMINATIONS.includes(value)],
]);

const { error, refusal, throttled } = microsoftErrors((status, code, message) =>
  json(status, { error: { code, message, innerError: { 'request-id': randomUUID() } } }),
);
const invalid = (message) => refusal(400, 'BadRequest', message);

const needing = (roles, handle) => (request, world) => {
  const bearer = world.tokens.bearerOf(request);
  if (bearer?.aud !== AUDIENCES.graph || bearer.expired || request.host !== HOME_HOST) {
    throw refusal(401, 'InvalidAuthenticationToken', 'Access token validation failure.');
  }
  if (
    bearer.source !== 'E2' ||
    !roles.some((role) => request.settings.permissions.includes(role))
  ) {
    throw refusal(403, 'Forbidden', `Missing application roles. API required roles: ${roles}.`);
  }
  return handle(request, world);
};

function render(request, row) {
  const selected = request.query.get('$select')?.split(',');
  const masked =
    NEWER_SERVICES.includes(row.fields.serviceSource) &&
    !request.headers.prefer?.includes('include-unknown-enum-members');
  if (!selected && !masked) return row.json;
  const alert = JSON.parse(row.json);
  if (masked) alert.serviceSource = 'unknownFutureValue';
  return JSON.stringify(
    selected ? Object.fromEntries(selected.map((key) => [key, alert[key]])) : alert,
  );
}

function listAlerts(request, world) {
  const { query } = request;
  const unknown = [...query.keys()].find((name) => name.startsWith('$') && !OPTIONS.includes(name));
  if (unknown) throw invalid(`The query option ${unknown} is not supported.`);
  const order = query.get('$orderby') ?? 'createdDateTime desc';
  const [, field, direction] =
    /^((?:created|lastUpdate)DateTime)(?: (asc|desc))?$/.exec(order) ?? [];
  if (!field) throw invalid('Invalid $orderby clause.');
  const skip = countOption(query, '$skip', 0, invalid) ?? 0;
  if (skip > MAX_SKIP) throw invalid(`The limit of ${MAX_SKIP} for $skip has been exceeded.`);

  const { rows, nextToken, total } = readPage(request, world, {
    filter: parseODataFilter(query.get('$filter'), FILTERABLE, invalid),
    sort: { field, descending: direction === 'desc' },
    limit: Math.min(countOption(query, '$top', 1, invalid) ?? DEFAULT_PAGE, MAX_PAGE),
    skip,
    token: query.get('$skiptoken'),
    counted: query.get('$count') === 'true',
    badToken: () => invalid('The skip token is invalid or has expired.'),
  });
  const records = rows.map((row) => render(request, row));
  return jsonList('value', withUnreadable(request, records), {
    '@odata.context': CONTEXT,
    '@odata.count': total,
    '@odata.nextLink': nextToken
      ? linkWith(request, { $skip: null, $skiptoken: nextToken })
      : undefined,
  });
}

function found(alert) {
  if (!alert) throw refusal(404, 'NotFound', 'The alert was not found.');
  return alert;
}

function bodyOf(request) {
  if (!hasContentType(request, 'application/json')) {
    throw refusal(415, 'UnsupportedMediaType', 'The content type must be application/json.');
  }
  const body = jsonObjectOf(request);
  if (!body) throw invalid('Unable to read the JSON request payload.');
  const { '@odata.type': type, ...fields } = body;
  return fields;
}

const getAlert = (request, world) =>
  jsonText(200, render(request, found(world.alerts.E2.visible(request.params[0]))));

function updateAlert(request, world) {
  const fields = bodyOf(request);
  const refused = Object.keys(fields).find((key) => !WRITABLE.get(key)?.(fields[key]));
  if (refused) throw invalid(`The property '${refused}' cannot be set to that value.`);
  const alert = found(world.alerts.E2.latest(request.params[0]));
  const edited = editGraphAlert(alert, fields, world.now('E2'));
  writeAlerts(request, world, [edited]);
  return json(200, { ...edited, evidence: [] });
}

function addComment(request, world) {
  const { comment } = bodyOf(request);
  if (typeof comment !== 'string' || !comment.trim() || comment.length > MAX_COMMENT) {
    throw invalid(`The property 'comment' must hold 1 to ${MAX_COMMENT} characters.`);
  }
  const alert = found(world.alerts.E2.latest(request.params[0]));
  const edited = commentOnGraphAlert(alert, comment, {
    author: 'API Action',
    now: world.now('E2'),
  });
  writeAlerts(request, world, [edited]);
  return json(200, { value: edited.comments });
}

const under = (rest) => new RegExp(`^/v1\\.0/security/alerts_v2${rest}$`);

export const graph = {
  serves: (host) => HOSTS.includes(host),
  sourceOf: () => 'E2',
  routes: [
    { name: 'list', method: 'GET', path: under(''), handle: needing(READ, listAlerts) },
    { name: 'get', method: 'GET', path: under('/([^/]+)'), handle: needing(READ, getAlert) },
    {
      name: 'write',
      method: 'PATCH',
      path: under('/([^/]+)'),
      handle: needing(WRITE, updateAlert),
    },
    {
      name: 'write',
      method: 'POST',
      path: under('/([^/]+)/comments'),
      handle: needing(WRITE, addComment),
    },
  ],
  error,
  throttled,
};
