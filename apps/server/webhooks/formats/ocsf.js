import { isOpen } from '#core/alerts/status.js';
import { sourceOf } from '#core/sources/registry.js';

const CLASS_UID = 2004;
const SEVERITIES = {
  info: [1, 'Informational'],
  low: [2, 'Low'],
  medium: [3, 'Medium'],
  high: [4, 'High'],
  critical: [5, 'Critical'],
};
const STATUSES = {
  new: [1, 'New'],
  acknowledged: [2, 'In Progress'],
  in_progress: [2, 'In Progress'],
  dismissed: [3, 'Suppressed'],
  resolved: [4, 'Resolved'],
  archived: [5, 'Archived'],
};
const OBSERVABLES = {
  domain: [1, 'Hostname'],
  ip: [2, 'IP Address'],
  email: [5, 'Email Address'],
  url: [6, 'URL String'],
  file: [7, 'File Name'],
  sha256: [8, 'Hash'],
  sha1: [8, 'Hash'],
  md5: [8, 'Hash'],
};
const UNKNOWN = 0;
const OTHER = 99;

/** OCSF leaves out what it does not know: no nulls and no empty lists. */
function present(fields) {
  const known = ([, value]) => value != null && !(Array.isArray(value) && value.length === 0);
  return Object.fromEntries(Object.entries(fields).filter(known));
}

function activityOf({ type, alert }) {
  if (type !== 'alert.updated') return [1, 'Create'];
  return isOpen(alert.status) ? [2, 'Update'] : [3, 'Close'];
}

function attacksOf({ tactics, techniques }) {
  const named = techniques.filter(({ id, name }) => id || name);
  return [
    ...tactics.map((name) => ({ tactic: { name } })),
    ...named.map(({ id, name }) => ({
      [id?.includes('.') ? 'sub_technique' : 'technique']: present({ uid: id, name }),
    })),
  ];
}

function evidenceOf({ processChain, user }) {
  const process = processChain.reduce(
    (parent, step, depth) =>
      present({
        // A process must have a pid or a uid, and vendors do not always give the first.
        ...(/^\d{1,9}$/.test(step.pid)
          ? { pid: Number(step.pid) }
          : { uid: step.pid ?? `${depth}` }),
        name: step.name,
        path: step.path,
        cmd_line: step.commandLine,
        user: step.user && { name: step.user },
        file: step.sha256 &&
          step.name && {
            name: step.name,
            type_id: UNKNOWN,
            hashes: [{ algorithm_id: 3, value: step.sha256 }],
          },
        parent_process: parent,
      }),
    null,
  );
  return process || user ? [present({ process, user: user && { name: user } })] : [];
}

function resourcesOf({ resourceId: uid, resourceName: name, resourceType: type }) {
  return uid || name ? [present({ uid, name, type })] : [];
}

function observableOf({ type, value }) {
  const [id, caption] = OBSERVABLES[type] ?? [OTHER, type];
  return { type_id: id, type: caption, value };
}

/** An alert event as an OCSF 1.8.0 Detection Finding. */
export function toOcsf(event) {
  const { alert } = event;
  const [activityId, activityName] = activityOf(event);
  const [severityId, severity] = SEVERITIES[alert.severity];
  const [statusId, status] = STATUSES[alert.status];
  return present({
    category_uid: 2,
    category_name: 'Findings',
    class_uid: CLASS_UID,
    class_name: 'Detection Finding',
    activity_id: activityId,
    activity_name: activityName,
    type_uid: CLASS_UID * 100 + activityId,
    type_name: `Detection Finding: ${activityName}`,
    time: Date.parse(activityId === 1 ? alert.detectedAt : alert.updatedAt),
    severity_id: severityId,
    severity,
    status_id: statusId,
    status,
    status_code: alert.vendorStatus,
    message: alert.title,
    is_alert: true,
    count: alert.occurrenceCount,
    metadata: present({
      version: '1.8.0',
      uid: event.id,
      sequence: event.sequence,
      profiles: ['host', 'incident'],
      product: { name: 'Security Operations Alerts' },
    }),
    finding_info: present({
      uid: alert.id,
      uid_alt: alert.nativeId,
      title: alert.title,
      desc: alert.description,
      created_time: Date.parse(alert.detectedAt),
      modified_time: Date.parse(alert.updatedAt),
      src_url: alert.deepLink,
      product: { name: sourceOf(alert.source).name },
      analytic: alert.rule && { name: alert.rule, type_id: UNKNOWN },
      attacks: attacksOf(alert),
    }),
    device:
      (alert.hostId || alert.hostName) &&
      present({ type_id: UNKNOWN, uid: alert.hostId, name: alert.hostName }),
    assignee: alert.assignee && { name: alert.assignee },
    resources: resourcesOf(alert),
    evidences: evidenceOf(alert),
    observables: alert.indicators.map(observableOf),
    remediation: alert.remediation.length > 0 ? { desc: alert.remediation.join('\n') } : null,
    raw_data: alert.raw && JSON.stringify(alert.raw),
    unmapped: present({
      source: alert.source,
      connection_id: alert.connectionId,
      severity_score: alert.severityScore,
      severity_rated: alert.severityRated,
      vendor_severity: alert.vendorSeverity,
      outcome: alert.outcome,
    }),
  });
}
