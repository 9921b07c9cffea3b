import { ACCOUNTS } from '#core/demo/accounts.js';
import { isIdList, jsonObjectOf } from '../../http/body.js';
import { json, jsonList, jsonText } from '../../http/reply.js';
import { archiveFinding } from '../../state/edits.js';
import { readPage, withUnreadable, writeAlerts } from '../listing.js';
import { needing, regionOf } from './auth.js';
import { filterOf, sortOf } from './criteria.js';
import { errorForStatus, invalidParameter, rejected } from './errors.js';

const MAX_BATCH = 50;

const isHomeRegion = (request) => regionOf(request.host) === ACCOUNTS.awsRegion;

function checkDetector(request) {
  const [detectorId] = request.params;
  if (!/^[\da-f]{32}$/.test(detectorId)) throw invalidParameter('detectorId');
  if (detectorId !== ACCOUNTS.detectorId || !isHomeRegion(request)) {
    throw rejected('the input detectorId is not owned by the current account');
  }
}

function bodyOf(request, keys) {
  checkDetector(request);
  const body = jsonObjectOf(request);
  if (!body) throw rejected('the JSON could not be processed');
  const unknown = Object.keys(body).find((key) => !keys.includes(key));
  if (unknown) throw invalidParameter(unknown);
  return body;
}

function findingIdsOf({ findingIds }) {
  if (!isIdList(findingIds) || findingIds.length > MAX_BATCH) throw invalidParameter('findingIds');
  return [...new Set(findingIds)];
}

function listFindings(request, world) {
  const body = bodyOf(request, ['findingCriteria', 'sortCriteria', 'maxResults', 'nextToken']);
  const limit = body.maxResults ?? MAX_BATCH;
  if (!Number.isInteger(limit) || limit < 1 || limit > MAX_BATCH)
    throw invalidParameter('maxResults');
  const { rows, nextToken } = readPage(request, world, {
    filter: filterOf(body.findingCriteria),
    sort: sortOf(body.sortCriteria),
    limit,
    token: body.nextToken,
    badToken: () => invalidParameter('nextToken'),
  });
  return json(200, { findingIds: rows.map((row) => row.id), nextToken: nextToken ?? '' });
}

function getFindings(request, world) {
  const records = findingIdsOf(bodyOf(request, ['findingIds', 'sortCriteria']))
    .flatMap((id) => world.alerts.C2.visible(id)?.json ?? [])
    // GuardDuty promises no order, so a client that relies on one should fail here.
    .reverse();
  return jsonList('findings', withUnreadable(request, records));
}

const setArchived = (archived) => (request, world) => {
  const edited = findingIdsOf(bodyOf(request, ['findingIds']))
    .map((id) => world.alerts.C2.latest(id))
    .filter(Boolean)
    .map((finding) => archiveFinding(finding, archived));
  writeAlerts(request, world, edited);
  return jsonText(200, '');
};

const listDetectors = (request) =>
  json(200, { detectorIds: isHomeRegion(request) ? [ACCOUNTS.detectorId] : [] });

function getDetector(request) {
  checkDetector(request);
  const serviceRole = `arn:aws:iam::${ACCOUNTS.awsAccountId}:role/AWSServiceRoleForAmazonGuardDuty`;
  return json(200, { status: 'ENABLED', serviceRole });
}

const ROUTES = [
  ['detector', 'GET', '', needing('ListDetectors', listDetectors)],
  ['detector', 'GET', '/([^/]+)', needing('GetDetector', getDetector)],
  ['list', 'POST', '/([^/]+)/findings', needing('ListFindings', listFindings)],
  ['get', 'POST', '/([^/]+)/findings/get', needing('GetFindings', getFindings)],
  ['write', 'POST', '/([^/]+)/findings/archive', needing('ArchiveFindings', setArchived(true))],
  [
    'write',
    'POST',
    '/([^/]+)/findings/unarchive',
    needing('UnarchiveFindings', setArchived(false)),
  ],
];

export const guardDuty = {
  serves: (host) => regionOf(host) !== null,
  sourceOf: () => 'C2',
  routes: ROUTES.map(([name, method, path, handle]) => ({
    name,
    method,
    path: new RegExp(`^/detector${path}$`),
    handle,
  })),
  error: errorForStatus,
  // GuardDuty gives no hint of how long to wait.
  throttled: () => errorForStatus(429, 'Rate exceeded'),
};
