import { Indicators } from '../records/indicators.js';
import { tacticNamed } from '../records/mitre.js';
import { filePath, joinPresent, lastSegment } from '../records/text.js';

const KILLS = ['kill_process', 'kill_parent', 'kill_subprocess'];
const BLOCKS = [
  'process_blocked',
  'operation_blocked',
  'fs_operation_blocked',
  'registry_operation_blocked',
  'suspend_process',
  'suspend_parent',
];
const QUARANTINES = ['quarantine_file', 'quarantine_machine'];
// With one of these, the other flags say what the sensor would have done, not what it did.
const HELD_BACK = ['policy_disabled', 'blocking_unsupported_or_disabled'];
const FAILURES = ['kill_action_failed', 'critical_process_disabled', 'response_action_failed'];

export function outcomeOf(alert, outcomeText) {
  const details = alert.block('pattern_disposition_details');
  const any = (flags) => flags.some((flag) => details.flag(flag));
  if (any(HELD_BACK) || /would have/i.test(outcomeText ?? '')) return 'not_blocked';
  if (any(FAILURES)) return any(BLOCKS) || any(QUARANTINES) ? 'partly_blocked' : 'not_blocked';
  if (any(BLOCKS) || any(KILLS)) return 'blocked';
  if (any(QUARANTINES)) return 'partly_blocked';
  if (/^prevention/i.test(outcomeText ?? '')) return 'blocked';
  return details.exists || /^detection/i.test(outcomeText ?? '') ? 'not_blocked' : null;
}

export function processChainOf(alert) {
  return [alert.block('grandparent_details'), alert.block('parent_details'), alert].map((step) => {
    const path = step.text('filepath', 'image_file_name');
    return {
      name: step.text('filename') ?? lastSegment(path),
      commandLine: step.text('cmdline', 'command_line'),
      path,
      pid: step.text('local_process_id'),
      user: step.text('user_name'),
      sha256: step.text('sha256'),
    };
  });
}

/** Ids that start with CST are Falcon's own categories, so they are kept apart from ATT&CK's. */
export function attackOf(alert) {
  const attack = { tactics: [], techniques: [], categories: [] };
  for (const entry of [alert, ...alert.blocks('mitre_attack')]) {
    const tactic = entry.text('tactic');
    const technique = { id: entry.text('technique_id'), name: entry.text('technique') };
    const ownTactic = entry.text('tactic_id')?.startsWith('CST');
    const ownTechnique = technique.id?.startsWith('CST');
    if (!ownTactic) attack.tactics.push(tacticNamed(tactic) ?? tactic);
    if (!ownTechnique) attack.techniques.push(technique);
    attack.categories.push(joinPresent(': ', ownTactic && tactic, ownTechnique && technique.name));
  }
  return attack;
}

const IOC_TYPES = new Map([
  ['domain', 'domain'],
  ['filename', 'file'],
  ['registry_key', 'registry'],
]);

export function indicatorsOf(alert) {
  const indicators = new Indicators();
  for (const ioc of [alert, ...alert.blocks('ioc_context')]) {
    const type = IOC_TYPES.get(ioc.text('ioc_type'));
    if (type) indicators.add(type, ioc.text('ioc_value'));
    else indicators.addUntyped(ioc.text('ioc_value'));
  }
  for (const value of alert.texts('ioc_values')) indicators.addUntyped(value);
  indicators.addAll('hash', [alert.text('sha256'), alert.text('sha1'), alert.text('md5')]);
  for (const file of alert.blocks('quarantined_files')) {
    indicators.add('hash', file.text('sha256'));
    indicators.add('file', file.text('filename'));
  }
  indicators.add('access_key', alert.text('aws_access_key_id'));
  indicators.add('ip', alert.text('source_ip_address'));
  indicators.add('ip', alert.text('source_endpoint_ip_address', 'source_endpoint_address_ip4'));
  indicators.addAll('ip', alert.texts('source_ips'));
  indicators.addAll('ip', alert.texts('destination_ips'));
  for (const access of alert.blocks('network_accesses')) {
    indicators.add('ip', access.text('remote_address'));
  }
  for (const request of alert.blocks('dns_requests')) {
    indicators.add('domain', request.text('domain_name'));
  }
  for (const file of alert.blocks('files_written')) {
    indicators.add('file', filePath(file.text('filepath'), file.text('filename')));
  }
  return indicators.list;
}
