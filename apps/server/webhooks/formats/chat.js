import { revealControls } from '#core/alerts/safeText.js';
import { sourceOf } from '#core/sources/registry.js';

const MAX_QUOTED_LENGTH = 300;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const ALERT_HEADINGS = {
  'alert.created': 'New alert',
  'alert.updated': 'Alert updated',
  'page.created': 'Page',
  'webhook.test': 'Test',
};

const escapeMarkup = (text) => text.replace(/[&<>]/g, (character) => ENTITIES[character]);

/**
 * Untrusted text as one inert code span. Slack links addresses even inside code, and other chat
 * servers act on a bare @name or a Markdown link, so those are defanged the way analysts do it.
 */
function quote(text) {
  const line = revealControls(text).replace(/\s+/g, ' ').trim();
  const short = line.length > MAX_QUOTED_LENGTH ? `${line.slice(0, MAX_QUOTED_LENGTH)}…` : line;
  const defanged = short
    .toWellFormed()
    .replaceAll('`', "'")
    .replaceAll('@', '[at]')
    .replace(/:(?=\/\/)|(?<=\b(?:mailto|tel)):/gi, '[:]')
    .replace(/(?<=\S)[.。．｡](?=[\p{L}\p{N}_])/gu, '[.]')
    .replaceAll('](', '] (');
  return `\`${escapeMarkup(defanged)}\``;
}

const link = (url, label) => `<${escapeMarkup(url.replace(/[|@<>`[\]\s]/g, percent))}|${label}>`;
const percent = (character) => encodeURIComponent(character);
const fact = (label, value) => value && `${label}: ${quote(value)}`;

function alertLines({ type, alert, page }, publicUrl) {
  const { name } = sourceOf(alert.source);
  const inApp = `${publicUrl}/app/alerts/${encodeURIComponent(alert.id.toWellFormed())}`;
  return [
    `*${ALERT_HEADINGS[type]}: ${alert.severity.toUpperCase()}* from ${name}`,
    quote(alert.title),
    fact('Host', alert.hostName),
    fact('Resource', alert.resourceName),
    fact('User', alert.user),
    type === 'alert.updated' && `Status: ${alert.status.replace('_', ' ')}`,
    fact('Assignee', alert.assignee),
    fact('Paged', page?.recipients.map(({ displayName }) => displayName).join(', ')),
    publicUrl && type !== 'webhook.test' && link(inApp, 'Open the alert'),
    alert.deepLink && link(alert.deepLink, `Open in ${name}`),
  ];
}

const connectionLines = ({ connection }) => [
  `*Not receiving alerts* from ${sourceOf(connection.source).name}`,
  fact('Connection', connection.label),
  fact('Problem', connection.problem?.message),
];

const hostLines = ({ host }) => [
  `*Containment: ${host.containment}* in ${sourceOf(host.source).name}`,
  fact('Host', host.hostname),
  fact('Note', host.containmentNote),
];

/** The JSON that a Slack-compatible incoming webhook takes. */
export function toChat(event, publicUrl) {
  const linesOf = event.alert ? alertLines : event.host ? hostLines : connectionLines;
  return { text: linesOf(event, publicUrl).filter(Boolean).join('\n') };
}
