import { ACCOUNTS } from '#core/demo/accounts.js';
import { CREDENTIALS } from '../../credentials.js';
import { json, jsonList, jsonText } from '../../http/reply.js';
import { editCloudAlert } from '../../state/edits.js';
import { readPage, withUnreadable, writeAlerts } from '../listing.js';
import { AUDIENCES, GUID } from './entra.js';
import { microsoftErrors } from './errors.js';
import { linkWith } from './odata.js';

const HOME_HOST = 'management.azure.com';
const HOSTS = [HOME_HOST, 'management.usgovcloudapi.net', 'management.chinacloudapi.cn'];
const API_VERSION = '2022-01-01';
const PAGE_SIZE = 200;
const NEWEST_FIRST = { field: 'startTimeUtc', descending: true };
const READ_HEADERS = { 'x-ms-ratelimit-remaining-subscription-resource-requests': 749 };
const STATUS_BY_VERB = {
  activate: 'Active',
  inProgress: 'InProgress',
  resolve: 'Resolved',
  dismiss: 'Dismissed',
};

const { error, refusal, throttled } = microsoftErrors((status, code, message) =>
  json(status, { error: { code, message } }),
);

const needing = (permission, handle) => (request, world) => {
  const bearer = world.tokens.bearerOf(request);
  if (bearer?.aud !== AUDIENCES.resourceManager || request.host !== HOME_HOST) {
    throw refusal(401, 'InvalidAuthenticationToken', 'The access token is invalid.');
  }
  if (bearer.expired)
    throw refusal(401, 'ExpiredAuthenticationToken', 'The access token has expired.');

  const version = request.query.get('api-version');
  if (!version) throw refusal(400, 'MissingApiVersionParameter', 'The api-version is required.');
  if (version !== API_VERSION) {
    throw refusal(400, 'InvalidApiVersionParameter', `The api-version '${version}' is not served.`);
  }
  const [subscription] = request.params;
  if (!GUID.test(subscription)) {
    throw refusal(400, 'InvalidSubscriptionId', `The subscription '${subscription}' is malformed.`);
  }
  if (subscription.toLowerCase() !== ACCOUNTS.subscriptionId) {
    throw refusal(
      404,
      'SubscriptionNotFound',
      `The subscription '${subscription}' could not be found.`,
    );
  }
  if (bearer.source !== 'C1' || !request.settings.permissions.includes(permission)) {
    const action = permission === 'read' ? 'alerts/read' : `locations/alerts/${permission}/action`;
    throw refusal(
      403,
      'AuthorizationFailed',
      `The client '${CREDENTIALS[bearer.source].clientId}' does not have authorization to perform ` +
        `action 'Microsoft.Security/${action}' over scope '/subscriptions/${subscription}'.`,
    );
  }
  return handle(request, world);
};

/** Numbers `$id`s across the whole reply, so an alert's own change from one call to the next. */
function renumber(rows) {
  let count = 0;
  return rows.map(({ json: record, fields }) => {
    const numbers = new Map();
    return record.replace(/"\$(id|ref)":"([^"\\]*)"/g, (match, kind, given) => {
      if (!numbers.has(given)) numbers.set(given, (count += 1));
      return `"$${kind}":${JSON.stringify(`${fields.location}_${numbers.get(given)}`)}`;
    });
  });
}

// `$filter`, `$top` and `$orderby` have no effect here.
function listAlerts(request, world) {
  const [, resourceGroup, location] = request.params;
  const scope = Object.entries({ resourceGroup, location }).filter(([, value]) => value);
  const { rows, nextToken } = readPage(request, world, {
    filter: {
      all: scope.map(([field, value]) => ({ field, op: 'in', value: [value.toLowerCase()] })),
    },
    sort: NEWEST_FIRST,
    limit: request.settings.pageSize ?? PAGE_SIZE,
    token: request.query.get('$skiptoken'),
    badToken: () => refusal(400, 'InvalidSkipToken', 'The skip token is invalid or has expired.'),
  });
  const nextLink = nextToken ? linkWith(request, { $skiptoken: nextToken }) : undefined;
  return jsonList('value', withUnreadable(request, renumber(rows)), { nextLink }, READ_HEADERS);
}

/** An alert answers to its `name` and to the last part of its `id`, which can differ. */
function addressedRow({ params: [, resourceGroup, location, name] }, world) {
  const table = world.alerts.C1;
  const filter = { field: 'nameInId', op: 'in', value: [name] };
  const row = table.visible(name) ?? table.page({ filter, sort: NEWEST_FIRST, limit: 1 }).rows[0];
  const inScope =
    row?.fields.location === location.toLowerCase() &&
    (!resourceGroup || row.fields.resourceGroup === resourceGroup.toLowerCase());
  if (!inScope)
    throw refusal(404, 'ResourceNotFound', `Alert '${name}' was not found in '${location}'.`);
  return row;
}

const getAlert = (request, world) =>
  jsonText(200, renumber([addressedRow(request, world)])[0], READ_HEADERS);

const setStatus = (status) => (request, world) => {
  if (request.body.length > 0)
    throw refusal(400, 'InvalidRequestContent', 'The body must be empty.');
  const alert = world.alerts.C1.latest(addressedRow(request, world).id);
  writeAlerts(request, world, [editCloudAlert(alert, { status })]);
  return { status: 204, headers: { 'x-ms-ratelimit-remaining-subscription-writes': 1199 } };
};

const SCOPE = '^/subscriptions/([^/]+)(?:/resourceGroups/([^/]+))?/providers/Microsoft\\.Security';
const ONE_ALERT = '/locations/([^/]+)/alerts/([^/]+)';
const under = (rest) => new RegExp(`${SCOPE}${rest}$`, 'i');

export const resourceManager = {
  serves: (host) => HOSTS.includes(host),
  sourceOf: () => 'C1',
  routes: [
    {
      name: 'list',
      method: 'GET',
      path: under('(?:/locations/([^/]+))?/alerts'),
      handle: needing('read', listAlerts),
    },
    { name: 'get', method: 'GET', path: under(ONE_ALERT), handle: needing('read', getAlert) },
    ...Object.entries(STATUS_BY_VERB).map(([verb, status]) => ({
      name: 'write',
      method: 'POST',
      path: under(`${ONE_ALERT}/${verb}`),
      handle: needing(verb, setStatus(status)),
    })),
  ],
  error,
  throttled,
};
