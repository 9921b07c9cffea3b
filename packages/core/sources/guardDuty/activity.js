import { lineOf } from '../records/ancestry.js';
import { NOTHING } from '../records/fields.js';
import { Indicators } from '../records/indicators.js';
import { joinPresent } from '../records/text.js';

const ACTION_BLOCKS = new Map([
  ['NETWORK_CONNECTION', 'networkConnectionAction'],
  ['AWS_API_CALL', 'awsApiCallAction'],
  ['DNS_REQUEST', 'dnsRequestAction'],
  ['PORT_PROBE', 'portProbeAction'],
  ['KUBERNETES_API_CALL', 'kubernetesApiCallAction'],
  ['RDS_LOGIN_ATTEMPT', 'rdsLoginAttemptAction'],
]);

/** The block that `actionType` names, else whichever one is there. */
export function actionOf(service) {
  const action = service.block('action');
  const named = action.block(ACTION_BLOCKS.get(action.text('actionType')) ?? 'actionType');
  if (named.exists) return named;
  const blocks = [...ACTION_BLOCKS.values()].map((name) => action.block(name));
  return blocks.find((block) => block.exists) ?? NOTHING;
}

// A port probe lists its contacts; every other action is one contact.
const contactsOf = (action) => [action, ...action.blocks('portProbeDetails')];

export function outcomeOf(action) {
  const blocked = action.flag('blocked');
  if (blocked !== null) return { outcome: blocked ? 'blocked' : 'not_blocked' };
  const error = action.text('errorCode');
  if (error) {
    const denied = /denied|unauthori[sz]ed|forbidden/i.test(error);
    return { outcome: denied ? 'blocked' : null, outcomeText: `The call failed with ${error}` };
  }
  const status = action.number('statusCode');
  if (!status) return {};
  const outcomeText = `The call was answered with HTTP ${status}`;
  if (status === 401 || status === 403) return { outcome: 'blocked', outcomeText };
  return { outcome: status < 300 ? 'not_blocked' : null, outcomeText };
}

export function processChainOf(service) {
  const process = service.block('runtimeDetails').block('process');
  const lineage = process.blocks('lineage');
  const byUuid = new Map(lineage.map((ancestor) => [ancestor.text('uuid'), ancestor]));
  const linked = lineOf(
    process,
    (step) => step.text('parentUuid') && byUuid.get(step.text('parentUuid')),
  );
  // Without links, go by the order of the list, which starts at the parent.
  const line = linked.length > 1 ? linked : [process, ...lineage].reverse();
  return line.map((step) => ({
    name: step.text('name'),
    commandLine: step.text('commandLine'),
    path: step.text('executablePath'),
    pid: step.text('pid'),
    user: step.text('user'),
    sha256: step.text('executableSha256'),
  }));
}

/** What malware scans found, as `{name, files}`. */
function scanThreatsOf(service) {
  const onVolumes = service
    .block('ebsVolumeScanDetails')
    .block('scanDetections')
    .block('threatDetectedByName')
    .blocks('threatNames');
  return [...onVolumes, ...service.block('malwareScanDetails').blocks('threats')].map((threat) => ({
    name: threat.text('name'),
    files: ['filePaths', 'itemPaths', 'itemDetails'].flatMap((key) => threat.blocks(key)),
  }));
}

const reportsOf = (service) => service.block('evidence').blocks('threatIntelligenceDetails');

export function indicatorsOf(resource, service, action, sequence) {
  const indicators = new Indicators();
  for (const contact of contactsOf(action)) {
    const remote = contact.block('remoteIpDetails');
    indicators.addAll('ip', [remote.text('ipAddressV4'), remote.text('ipAddressV6')]);
  }
  indicators.addAll('ip', action.texts('sourceIPs'));
  indicators.add('domain', action.text('domain'));
  for (const endpoint of sequence.blocks('endpoints')) {
    indicators.add('ip', endpoint.text('ip'));
    indicators.add('domain', endpoint.text('domain'));
  }
  indicators.add('access_key', resource.block('accessKeyDetails').text('accessKeyId'));
  for (const actor of sequence.blocks('actors')) {
    indicators.add('access_key', actor.block('user').text('credentialUid'));
  }
  for (const report of reportsOf(service)) indicators.add('hash', report.text('threatFileSha256'));
  indicators.add('hash', service.block('runtimeDetails').block('process').text('executableSha256'));
  for (const file of scanThreatsOf(service).flatMap((threat) => threat.files)) {
    indicators.add('hash', file.text('hash'));
    indicators.add('file', file.text('filePath', 'nestedItemPath', 'itemPath'));
  }
  return indicators.list;
}

export function activityFacts(service, action, sequence) {
  const contact =
    contactsOf(action).find((item) => item.block('remoteIpDetails').exists) ?? NOTHING;
  const remote = contact.block('remoteIpDetails');
  const place = [
    remote.block('city').text('cityName'),
    remote.block('country').text('countryName'),
  ];
  const threats = [
    ...reportsOf(service).flatMap((report) => report.texts('threatNames')),
    ...scanThreatsOf(service).map((threat) => threat.name),
  ];
  return [
    ...threats.map((name) => ['Threat', name]),
    ...reportsOf(service).map((report) => ['Threat list', report.text('threatListName')]),
    [
      'API call',
      action.text('api') && joinPresent(' ', action.text('serviceName'), action.text('api')),
    ],
    ['Kubernetes call', joinPresent(' ', action.text('verb'), action.text('requestUri'))],
    ['User agent', action.text('userAgent')],
    ['Connection', joinPresent(' ', action.text('connectionDirection'), action.text('protocol'))],
    ['Local port', contact.block('localPortDetails').text('port')],
    ['Remote port', contact.block('remotePortDetails').text('port')],
    ['Remote location', joinPresent(', ', ...place)],
    ['Remote network', remote.block('organization').text('asnOrg', 'org')],
    ...sequence.blocks('signals').map((signal) => ['Signal', signal.text('name', 'description')]),
  ];
}
