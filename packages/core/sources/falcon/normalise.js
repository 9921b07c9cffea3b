import { assembleAlert, openRecord } from '../records/assemble.js';
import { resourceKey } from '../records/machines.js';
import { scoreOfWord } from '../records/scores.js';
import { accountName, joinPresent, lastSegment, wordKey } from '../records/text.js';
import { isConsoleLink } from './clouds.js';
import { attackOf, indicatorsOf, outcomeOf, processChainOf } from './evidence.js';
import { machinesOf } from './hosts.js';

/** The verdict tags that turn a closed alert from resolved into dismissed. */
export const DISMISSING_TAGS = ['false_positive', 'ignored'];

/** Outranks a dismissing `resolution`, which no write can change, without claiming a verdict. */
export const RESOLVED_TAG = 'secops_resolved';

export const hasDismissingResolution = (alert) =>
  DISMISSING_TAGS.includes(alert.text('resolution')?.toLowerCase());

const OWN_BANDS = ['Informational', 'Low', 'Medium', 'High', 'Critical'];
const OWN_BAND_WIDTH = 20;

const PRODUCTS = new Map([
  ['epp', 'Endpoint'],
  ['idp', 'Identity'],
  ['mobile', 'Mobile'],
  ['xdr', 'XDR'],
  ['overwatch', 'OverWatch'],
  ['cwpp', 'Cloud workload'],
  ['fcs', 'Cloud security'],
  ['ngsiem', 'Next-Gen SIEM'],
  ['thirdparty', 'Third-party'],
  ['data-protection', 'Data protection'],
  ['automated-lead', 'Automated lead'],
  ['automated-lead-context', 'Automated lead context'],
]);

export function normalise(record) {
  const { fields: alert, nativeId } = openRecord(record, 'composite_id');
  const product = PRODUCTS.get(alert.text('product')) ?? alert.text('product');
  const vendorStatus = alert.text('status');
  const outcomeText = alert.text('pattern_disposition_description');
  const { score, vendorSeverity } = severityOf(alert);
  const { hosts, hostName, cloudInstanceIds, dnsNames } = machinesOf(alert);
  const { resourceId, resourceName, resourceType } = resourceOf(alert);
  const { tactics, techniques, categories } = attackOf(alert);
  const link = alert.text('falcon_host_link');
  return assembleAlert('E1', nativeId, record, {
    title: alert.text('display_name', 'name'),
    kind: alert.text('technique', 'tactic') ?? `${product ?? 'Falcon'} alert`,
    description: alert.text('description'),
    rule: ruleOf(alert),
    score,
    vendorSeverity,
    status: statusOf(alert, vendorStatus),
    vendorStatus,
    // The address comes first because that is what an assignment writes.
    assignee: alert.text('assigned_to_uid', 'assigned_to_name', 'assigned_to_uuid'),
    hosts,
    hostName,
    resourceId,
    resourceName,
    resourceType,
    cloudInstanceIds,
    dnsNames,
    user: userOf(alert),
    outcome: outcomeOf(alert, outcomeText),
    outcomeText,
    processChain: processChainOf(alert),
    tactics,
    techniques,
    indicators: indicatorsOf(alert),
    facts: factsOf(alert, product, categories),
    occurrenceCount: alert.number('event_count'),
    comments: alert.blocks('comments').map((comment) => ({
      author: comment.text('falcon_user_id'),
      body: comment.text('value'),
      at: comment.time('timestamp'),
    })),
    // Not `timestamp`, which keeps moving on an automated lead.
    detectedAt: alert.time('created_timestamp', 'timestamp'),
    updatedAt: alert.time('updated_timestamp'),
    deepLink: isConsoleLink(link) ? link : null,
  });
}

// Falcon's scale starts at 1, so a 0 means that nobody rated the alert.
function severityOf(alert) {
  const score = alert.number('severity');
  const word = alert.text('severity_name');
  if (score >= 1) {
    const band = Math.min(Math.floor(score / OWN_BAND_WIDTH), OWN_BANDS.length - 1);
    return { score, vendorSeverity: word ?? OWN_BANDS[band] };
  }
  const vendorSeverity = word ?? (score === null ? alert.text('severity') : null);
  return { score: scoreOfWord(vendorSeverity), vendorSeverity };
}

function statusOf(alert, vendorStatus) {
  const status = wordKey(vendorStatus);
  if (status === 'inprogress') return 'in_progress';
  if (status !== 'closed') return 'new';
  // Tags are what a write can change, so they outrank `resolution`.
  const tags = alert.texts('tags').map((tag) => tag.toLowerCase());
  if (DISMISSING_TAGS.some((tag) => tags.includes(tag))) return 'dismissed';
  if (tags.includes('true_positive') || tags.includes(RESOLVED_TAG)) return 'resolved';
  return hasDismissingResolution(alert) ? 'dismissed' : 'resolved';
}

// A lead's name is its host and time, which would make every lead a rule of its own.
function ruleOf(alert) {
  if (alert.text('product') === 'automated-lead') return 'automated-lead';
  return alert.text('name', 'display_name', 'pattern_id');
}

function resourceOf(alert) {
  const cloudId = alert.text('resource_id');
  const provider = alert.text('cloud_provider')?.toUpperCase();
  if (cloudId) {
    return {
      resourceId: resourceKey(cloudId),
      resourceName: alert.text('resource_name') ?? lastSegment(cloudId) ?? cloudId,
      resourceType:
        alert.text('resource_type') ?? joinPresent(' ', provider, alert.text('service')),
    };
  }
  const cloudAccount = alert.text('cloud_account_id');
  if (cloudAccount) {
    const resourceType = joinPresent(' ', provider ?? 'Cloud', 'account');
    return { resourceId: cloudAccount, resourceName: cloudAccount, resourceType };
  }
  const name = alert.text('source_account_name');
  const account =
    alert.text('source_account_upn') ?? accountName(alert.text('source_account_domain'), name);
  if (!account) return {};
  return {
    resourceId: account.toLowerCase(),
    resourceName: name ?? account,
    resourceType: 'User account',
  };
}

function userOf(alert) {
  const domain = alert.text('logon_domain', 'source_account_domain');
  return (
    accountName(domain, alert.text('user_name', 'source_account_name')) ??
    alert.text('user_principal', 'source_account_upn', 'user_names', 'user_id')
  );
}

function factsOf(alert, product, categories) {
  const device = alert.block('device');
  const listed = (key) => alert.texts(key).join(', ');
  return [
    ['Falcon console', alert.flag('show_in_ui') === false && 'Hidden'],
    ['Product', product],
    ['Objective', alert.text('objective')],
    ...categories.map((category) => ['Falcon category', category]),
    ['Verdict', alert.text('resolution')],
    ['Tags', listed('tags')],
    ['Confidence', alert.text('confidence')],
    ['Lead score', alert.text('score')],
    ...alert
      .blocks('threatgraph_indicators')
      .map((signal) => [
        'Signal',
        joinPresent(': ', signal.text('display_name'), signal.text('description')),
      ]),
    ['Host role', device.text('product_type_desc')],
    ['Local IP', device.text('local_ip')],
    ['External IP', device.text('external_ip')],
    ['Cloud account', alert.text('cloud_account_id')],
    ['Cloud region', alert.text('cloud_region')],
    ['API call', joinPresent(' ', alert.text('event_source'), alert.text('event_name'))],
    ['User agent', alert.text('user_agent')],
    ['Source hosts', listed('source_hosts')],
    ['Destination hosts', listed('destination_hosts')],
    ['Reported by', listed('source_products')],
  ];
}
