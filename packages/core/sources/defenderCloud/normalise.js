import { assembleAlert, openRecord } from '../records/assemble.js';
import { fullDnsName, instanceIn, resourceKey } from '../records/machines.js';
import { tacticNamed, techniqueFrom } from '../records/mitre.js';
import { scoreOfWord } from '../records/scores.js';
import { lastSegment, wordKey } from '../records/text.js';
import { isConsoleLink } from './clouds.js';
import { entityFacts, indicatorsOf, processChainOf, sortEntities, userOf } from './entities.js';

const STATUSES = new Map([
  ['inprogress', 'in_progress'],
  ['resolved', 'resolved'],
  ['dismissed', 'dismissed'],
]);

// Extended properties that have an Alert field of their own.
const SHOWN_ELSEWHERE = /^(resourceType|killChainIntent)$/i;

// The Azure CLI and SDKs flatten `properties` into the record.
const propertiesOf = (alert) =>
  alert.block('properties').exists ? alert.block('properties') : alert;

const idOf = (alert) =>
  alert.text('name') ??
  /\/alerts\/([^/]+)$/i.exec(alert.text('id'))?.[1] ??
  propertiesOf(alert).text('systemAlertId');

export function normalise(record) {
  const { fields, nativeId } = openRecord(record, 'name', idOf);
  const alert = propertiesOf(fields);
  const entities = sortEntities(alert);
  const extended = alert.block('extendedProperties');
  const properties = extended.textEntries();
  const hosts = entities.of('host');
  const resourceIds = resourceIdsOf(alert, entities);
  const resourceId = resourceIds[0] ?? /^\/subscriptions\/[^/]+/i.exec(fields.text('id'))?.[0];
  const vendorSeverity = alert.text('severity');
  const vendorStatus = alert.text('status');
  const rule = alert.text('alertType');
  const link = alert.text('alertUri');
  return assembleAlert('C1', nativeId, record, {
    title: alert.text('alertDisplayName'),
    kind: rule ?? 'Defender for Cloud alert',
    description: alert.text('description'),
    rule,
    score: scoreOfWord(vendorSeverity),
    vendorSeverity,
    status: STATUSES.get(wordKey(vendorStatus)),
    vendorStatus,
    hostName: hosts.find(isMachine)?.text('hostName', 'netBiosName'),
    resourceId: resourceKey(resourceId),
    resourceName: alert.text('compromisedEntity') ?? lastSegment(resourceId),
    resourceType: extended.text('resourceType') ?? typeIn(resourceId),
    cloudInstanceIds: resourceIds.map(instanceIn),
    dnsNames: hosts
      .filter(isMachine)
      .map((host) => fullDnsName(host.text('hostName'), host.text('dnsDomain'))),
    user: userOf(entities, extended),
    processChain: processChainOf(entities, extended),
    tactics: tacticsOf(alert),
    techniques: [...alert.texts('techniques'), ...alert.texts('subTechniques')].map(techniqueFrom),
    indicators: indicatorsOf(entities, properties),
    remediation: alert.texts('remediationSteps'),
    facts: [
      ['Test alert', rule?.startsWith('SIMULATED_') && 'Yes'],
      ['Incident', alert.flag('isIncident') && 'Groups several alerts'],
      ['First activity', alert.time('startTimeUtc')],
      ...entityFacts(entities),
      ...properties
        .filter(([label, text]) => text !== '-' && !SHOWN_ELSEWHERE.test(label))
        .map(([label, text]) => [capitalised(label), text]),
    ],
    // The record has no update time: the engine sets one when it sees a change.
    detectedAt: alert.time(
      'timeGeneratedUtc',
      'processingEndTimeUtc',
      'startTimeUtc',
      'endTimeUtc',
    ),
    deepLink: isConsoleLink(link) ? link : null,
  });
}

// The same list call spells these keys in two ways; that must not count as a change.
const capitalised = (label) => label.replace(/^[a-z]/, (letter) => letter.toUpperCase());

// Host entities also stand for web apps and load balancers.
const isMachine = (host) => !host.text('azureID') || instanceIn(host.text('azureID')) !== null;

function resourceIdsOf(alert, entities) {
  return [
    ...alert.blocks('resourceIdentifiers').map((item) => item.text('azureResourceId')),
    ...entities.of('azureresource').map((entity) => entity.text('resourceId')),
    ...entities.of('amazonresource').map((entity) => entity.text('amazonResourceId')),
    ...entities.of('host').map((host) => host.text('azureID')),
  ].filter(Boolean);
}

function typeIn(resourceId) {
  if (!resourceId) return null;
  const type = /\/providers\/([^/]+\/[^/]+)/i.exec(resourceId)?.[1];
  if (type || !/^\/subscriptions\//i.test(resourceId)) return type;
  return /\/resourceGroups\//i.test(resourceId) ? 'Resource group' : 'Subscription';
}

function tacticsOf(alert) {
  return alert
    .texts('intent')
    .flatMap((intent) => intent.split(','))
    .map((intent) => tacticNamed(intent) ?? intent.trim())
    .filter((tactic) => tactic.toLowerCase() !== 'unknown');
}
