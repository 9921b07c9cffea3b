import { assembleAlert, openRecord } from '../records/assemble.js';
import { tacticNamed, techniqueFrom } from '../records/mitre.js';
import { scoreOfWord } from '../records/scores.js';
import { actionOf, activityFacts, indicatorsOf, outcomeOf, processChainOf } from './activity.js';
import { consoleHostOf, isConsoleLink } from './regions.js';
import { machinesOf, resourceFacts, resourceOf, userOf } from './resource.js';

const OWN_BANDS = [
  [9, 'Critical'],
  [7, 'High'],
  [4, 'Medium'],
  [0, 'Low'],
];

const idOf = (finding) =>
  finding.text('id') ?? /\/finding\/([^/]+)$/.exec(finding.text('arn'))?.[1];

export function normalise(record) {
  const { fields: finding, nativeId } = openRecord(record, 'id', idOf);
  const resource = finding.block('resource');
  const service = finding.block('service');
  const sequence = service.block('detection').block('sequence');
  const action = actionOf(service);
  const type = finding.text('type');
  const archived = service.flag('archived');
  const { score, vendorSeverity } = severityOf(finding);
  const { resourceId, resourceName, resourceType } = resourceOf(finding, sequence);
  const { cloudInstanceIds, dnsNames } = machinesOf(resource, sequence);
  const { outcome, outcomeText } = outcomeOf(action);
  return assembleAlert('C2', nativeId, record, {
    title: finding.text('title') ?? type,
    kind: 'GuardDuty finding',
    description: finding.text('description') ?? sequence.text('description'),
    rule: type,
    score,
    vendorSeverity,
    status: archived ? 'archived' : 'new',
    vendorStatus: archived ? 'Archived' : 'Current',
    resourceId,
    resourceName,
    resourceType,
    cloudInstanceIds,
    dnsNames,
    user: userOf(resource, service, sequence),
    outcome,
    outcomeText,
    processChain: processChainOf(service),
    tactics: [
      // A type often starts with a tactic, but `Trojan` and `Policy` are none.
      tacticNamed(type?.split(':', 1)[0]),
      ...sequenceValues(sequence, 'ATTACK_TACTIC').map((name) => tacticNamed(name) ?? name),
    ],
    techniques: sequenceValues(sequence, 'ATTACK_TECHNIQUE').map(techniqueFrom),
    indicators: indicatorsOf(resource, service, action, sequence),
    facts: [
      ['Test finding', isSample(service.block('additionalInfo')) && 'Yes'],
      ['AWS account', finding.text('accountId')],
      ['Region', finding.text('region')],
      ['Resource role', service.text('resourceRole')],
      ['First activity', service.time('eventFirstSeen')],
      ['Attack sequence', finding.text('associatedAttackSequenceArn')],
      ...activityFacts(service, action, sequence),
      ...resourceFacts(resource),
    ],
    occurrenceCount: service.number('count'),
    detectedAt: finding.time('createdAt') ?? service.time('eventFirstSeen'),
    updatedAt: finding.time('updatedAt') ?? service.time('eventLastSeen'),
    deepLink: linkTo(finding, nativeId),
  });
}

function severityOf(finding) {
  const severity = finding.number('severity');
  if (severity === null) {
    const word = finding.text('severity');
    return { score: scoreOfWord(word), vendorSeverity: word };
  }
  if (severity < 0) return { score: null };
  const [, vendorSeverity] = OWN_BANDS.find(([floor]) => severity >= floor);
  return { score: Math.min(severity, 10) * 10, vendorSeverity };
}

function sequenceValues(sequence, key) {
  return sequence
    .blocks('sequenceIndicators')
    .filter((indicator) => indicator.text('key')?.toUpperCase() === key)
    .flatMap((indicator) => indicator.texts('values'));
}

// `value` is JSON inside a string.
const isSample = (info) => info.flag('sample') || /"sample"\s*:\s*true/.test(info.text('value'));

// The ARN's region is the detector's; `region` can be another one for a global service's event.
function linkTo(finding, id) {
  for (const region of [finding.text('arn')?.split(':')[3], finding.text('region')]) {
    const host = region && consoleHostOf(region);
    if (!host) continue;
    const view = `#/findings?macros=current&fId=${encodeURIComponent(id)}`;
    const link = `https://${host}/guardduty/home?region=${region}${view}`;
    return isConsoleLink(link) ? link : null;
  }
  return null;
}
