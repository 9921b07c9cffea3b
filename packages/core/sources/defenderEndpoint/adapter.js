import { splitId } from '../../alerts/ids.js';
import { badReply, tolerate, unsupportedChange } from '../http/failures.js';
import { createTransport } from '../http/transport.js';
import { cloudOf, segment } from '../http/urls.js';
import { accountKey, mapFew, readRecords } from '../listing/page.js';
import { findIn, idsIn } from '../listing/walk.js';
import { fieldsOf } from '../records/fields.js';
import { SourceError } from '../SourceError.js';
import { createClient, READ_ALERTS } from './client.js';
import { CLOUDS } from './clouds.js';
import { ALERTS_PATH, alertsQuery, listAlerts } from './listing.js';
import { createMachines } from './machines.js';
import { isFalsePositive, normalise } from './normalise.js';

const WRITE_ALERTS = 'SecurityAlert.ReadWrite.All';
const OPEN = "(status eq 'new' or status eq 'inProgress' or status eq 'unknown')";

// Graph allows 150 requests a minute, so past this many alerts one listing is the cheaper way.
const MOST_SINGLE_READS = 40;

// Not documented, so a longer comment is still sent.
const LIKELY_COMMENT_CAP = 1000;

const STATUSES = new Map([
  ['new', 'new'],
  ['in_progress', 'inProgress'],
  ['resolved', 'resolved'],
  ['dismissed', 'resolved'],
]);

const pathOf = ({ id }) => `${ALERTS_PATH}/${segment(splitId(id).nativeId)}`;

export function createAdapter({ credentials, ...options }) {
  const { login, ...hosts } = cloudOf(CLOUDS, credentials.cloud);
  const secrets = [credentials.clientSecret, credentials.clientId];
  const transport = createTransport('Defender for Endpoint', options, secrets);
  const graph = createClient(transport, credentials, { login, host: hosts.graph });
  const machines = createClient(transport, credentials, {
    login,
    host: hosts.machines,
    audience: hosts.machinesAudience,
  });

  async function getAlert(ref) {
    const { body } = await graph.call(pathOf(ref), { permission: READ_ALERTS });
    const [alert] = readRecords(normalise, [body.object]).alerts;
    if (!alert) throw badReply(transport);
    return alert;
  }

  async function getAlerts(refs) {
    const ids = refs.map(({ id }) => id);
    const isMany = refs.length > MOST_SINGLE_READS;
    const listed = isMany ? await findIn(listAlerts(transport, graph, {}), ids) : [];
    const found = new Set(listed.map(({ id }) => id));
    // After a whole listing, what is still missing is gone; a few are asked for in case they moved.
    const rest = refs.filter(({ id }) => !found.has(id));
    if (rest.length > MOST_SINGLE_READS) return listed;
    const read = await mapFew(rest, (ref) => getAlert(ref).catch(tolerate(['not_found'], null)));
    return [...listed, ...read.filter(Boolean)];
  }

  const write = (path, method, json) =>
    graph.call(path, { method, json, permission: WRITE_ALERTS, write: true });

  // Dismissed is resolved with a false-positive verdict, so any other status takes that away.
  async function setStatus(ref, status) {
    const patch = (json) => write(pathOf(ref), 'PATCH', json);
    const change = { status: STATUSES.get(status) };
    if (status === 'dismissed') change.classification = 'falsePositive';
    else if (isFalsePositive(fieldsOf(ref.raw))) change.classification = 'unknown';
    const { body } = await patch(change);
    if (change.classification || !isFalsePositive(body)) return;
    await patch({ classification: 'unknown' }).catch((error) => {
      throw Object.assign(error, { mayHaveApplied: true });
    });
  }

  async function addComment(ref, comment) {
    const json = { '@odata.type': 'microsoft.graph.security.alertComment', comment };
    await write(`${pathOf(ref)}/comments`, 'POST', json).catch((error) => {
      if (error.kind !== 'rejected' || comment.length <= LIKELY_COMMENT_CAP) throw error;
      const advice = `Keep it to ${LIKELY_COMMENT_CAP} characters, your name included.`;
      const message = `Defender refused a comment of ${comment.length} characters. ${advice}`;
      throw new SourceError('rejected', message, { reason: 'comment_too_long' });
    });
  }

  async function act(ref, { status, assignee, comment }) {
    if (STATUSES.has(status)) {
      await setStatus(ref, status);
    } else if (comment) {
      await addComment(ref, comment);
    } else if (assignee !== undefined) {
      await write(pathOf(ref), 'PATCH', { assignedTo: assignee });
    } else {
      throw unsupportedChange(transport.vendor);
    }
  }

  // A token lists what was granted, so missing write permissions show without writing anything.
  async function permissionWarnings() {
    const warnings = [];
    const check = (roles, anyOf, loss) => {
      if (roles && !anyOf.some((role) => roles.includes(role))) {
        warnings.push(`Without ${anyOf[0]}, ${loss}.`);
      }
    };
    check(await graph.roles(), [WRITE_ALERTS], 'alerts cannot be changed or commented on');
    try {
      const roles = await machines.roles();
      check(roles, ['Machine.Read.All', 'Machine.ReadWrite.All'], 'hosts cannot be looked up');
      check(roles, ['Machine.Isolate'], 'hosts cannot be isolated or released');
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      warnings.push(`Access to hosts could not be checked. ${error.message}`);
    }
    return warnings;
  }

  return {
    async test() {
      await graph.list(alertsQuery({ size: 1 }), READ_ALERTS);
      return { warnings: await permissionWarnings() };
    },
    accountKeys: async () => [accountKey('E2', credentials.tenantId)],
    listAlerts: (since) => listAlerts(transport, graph, { since }),
    listOpenIds: () => idsIn(listAlerts(transport, graph, { condition: OPEN })),
    getAlerts,
    act,
    ...createMachines(transport, machines),
  };
}
