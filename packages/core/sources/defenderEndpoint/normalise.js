import { assembleAlert, openRecord } from '../records/assemble.js';
import { NOTHING } from '../records/fields.js';
import { tacticNamed, techniqueFrom } from '../records/mitre.js';
import { scoreOfWord } from '../records/scores.js';
import { wordKey } from '../records/text.js';
import { isConsoleLink } from './clouds.js';
import {
  devicesOf,
  indicatorsOf,
  machinesOf,
  outcomeOf,
  processesOf,
  resourceOf,
  sortEvidence,
  userOf,
} from './evidence.js';

export const isFalsePositive = (alert) => wordKey(alert.text('classification')) === 'falsepositive';

export function normalise(record) {
  const { fields: alert, nativeId } = openRecord(record, 'id');
  const evidence = sortEvidence(alert);
  const devices = devicesOf(evidence);
  const categories = [alert.text('category'), ...alert.texts('categories')].filter(informative);
  const vendorSeverity = alert.text('severity');
  const vendorStatus = alert.text('status');
  const { hosts, hostName, cloudInstanceIds, dnsNames } = machinesOf(devices, evidence);
  const { resourceId, resourceName, resourceType } = resourceOf(devices, evidence);
  const { outcome, outcomeText } = outcomeOf(evidence);
  const { chain, otherCommands } = processesOf(evidence);
  const link = alert.text('alertWebUrl');
  return assembleAlert('E2', nativeId, record, {
    title: alert.text('title', 'threatDisplayName'),
    kind: `${tacticNamed(categories[0]) ?? categories[0] ?? 'Defender'} alert`,
    description: alert.text('description'),
    // The title names the detection; `detectorId` is a GUID that means nothing to a reader.
    rule: alert.text('title', 'detectorId'),
    score: scoreOfWord(vendorSeverity),
    vendorSeverity,
    status: statusOf(alert, vendorStatus),
    vendorStatus,
    assignee: alert.text('assignedTo'),
    hosts,
    hostName,
    resourceId,
    resourceName,
    resourceType,
    cloudInstanceIds,
    dnsNames,
    user: userOf(evidence),
    outcome,
    outcomeText,
    processChain: chain,
    tactics: categories.map(tacticNamed),
    techniques: alert.texts('mitreTechniques').map(techniqueFrom),
    indicators: indicatorsOf(evidence),
    remediation: alert.texts('recommendedActions'),
    facts: [
      ...factsOf(alert, devices[0] ?? NOTHING, categories),
      ...evidence.of('analyzedmessage').map((mail) => ['Mail subject', mail.text('subject')]),
      ...otherCommands.map((command) => ['Other process', command]),
    ],
    comments: alert.blocks('comments').map((comment) => ({
      author: comment.text('createdByDisplayName'),
      body: comment.text('comment'),
      at: comment.time('createdDateTime'),
    })),
    detectedAt: alert.time('createdDateTime', 'firstActivityDateTime'),
    updatedAt: alert.time('lastUpdateDateTime'),
    deepLink: isConsoleLink(link) ? link : null,
  });
}

function statusOf(alert, vendorStatus) {
  const status = wordKey(vendorStatus);
  if (status === 'inprogress') return 'in_progress';
  if (status !== 'resolved') return 'new';
  return isFalsePositive(alert) ? 'dismissed' : 'resolved';
}

const informative = (word) =>
  word && !/^(none|unknown|unknownFutureValue)$/i.test(word) ? word : null;

function factsOf(alert, device, categories) {
  return [
    ['Threat', alert.text('threatDisplayName', 'threatFamilyName')],
    ['Threat actor', alert.text('actorDisplayName')],
    ...categories.map((category) => ['Category', tacticNamed(category) ? null : category]),
    ['Classification', informative(alert.text('classification'))],
    ['Determination', informative(alert.text('determination'))],
    ['Detection source', informative(alert.text('detectionSource'))],
    ['Incident', alert.text('incidentId')],
    ['First activity', alert.time('firstActivityDateTime')],
    ['Device risk', informative(device.text('riskScore'))],
    ['Local IP', device.text('lastIpAddress')],
    ['External IP', device.text('lastExternalIpAddress')],
    [
      'Logged on',
      device
        .blocks('loggedOnUsers')
        .map((user) => user.text('accountName'))
        .filter(Boolean)
        .join(', '),
    ],
    ...alert.block('customDetails').textEntries(),
  ];
}
