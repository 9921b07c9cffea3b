import { tolerate, unsupportedChange } from '../http/failures.js';
import { createTransport } from '../http/transport.js';
import { segment } from '../http/urls.js';
import { accountKey, mapFew, readRecords } from '../listing/page.js';
import { findIn, walkListing } from '../listing/walk.js';
import { fieldsOf } from '../records/fields.js';
import { SourceError } from '../SourceError.js';
import { createClient } from './client.js';
import { normalise } from './normalise.js';

const MOST_SINGLE_READS = 20;

const VERBS = new Map([
  ['new', 'activate'],
  ['in_progress', 'inProgress'],
  ['resolved', 'resolve'],
  ['dismissed', 'dismiss'],
]);

// The location here is where Defender keeps its data, not the resource's region: it is never guessed.
const ALERT_ID =
  /^\/subscriptions\/[^/]+\/((?:resourceGroups\/[^/]+\/)?providers\/Microsoft\.Security\/locations\/[^/]+\/alerts\/[^/]+)$/i;

export function createAdapter({ credentials, ...options }) {
  const secrets = [credentials.clientSecret, credentials.clientId];
  const transport = createTransport('Defender for Cloud', options, secrets);
  const client = createClient(transport, credentials);
  const subscription = `/subscriptions/${segment(credentials.subscriptionId)}`;
  const listPath = `${subscription}/providers/Microsoft.Security/alerts`;

  /** Where a record lives, always within this connection's own subscription; null if unknown. */
  function pathOf(raw) {
    const parts = ALERT_ID.exec(fieldsOf(raw).text('id'))?.[1].split('/');
    if (!parts || parts.some((part) => /^\.+$/.test(part))) return null;
    return `${subscription}/${parts.map(segment).join('/')}`;
  }

  // There is no filter and no update time, and a new alert can land on any page.
  const listAlerts = () =>
    walkListing(transport, {
      async readPage({ token }) {
        const { records, next, vendorTime } = await client.list(token ?? listPath);
        return { ...readRecords(normalise, records), next, vendorTime };
      },
    });

  async function readOne({ id, raw }) {
    const path = pathOf(raw);
    const reply =
      path && (await client.call(path).catch(tolerate(['not_found', 'rejected'], null)));
    const [alert] = readRecords(normalise, reply ? [reply.body.object] : []).alerts;
    return alert?.id === id ? alert : null;
  }

  // A wrong path and an alert that aged out get the same answer, so only the list proves absence.
  async function getAlerts(refs) {
    const read = refs.length > MOST_SINGLE_READS ? [] : await mapFew(refs, readOne);
    const missing = refs.filter((_, index) => !read[index]).map(({ id }) => id);
    const listed = missing.length > 0 ? await findIn(listAlerts(), missing) : [];
    return [...read.filter(Boolean), ...listed];
  }

  async function act(ref, { status }) {
    if (!VERBS.has(status)) throw unsupportedChange(transport.vendor);
    const path = pathOf(ref.raw) ?? pathOf((await findIn(listAlerts(), [ref.id]))[0]?.raw);
    if (!path) {
      const message = 'Defender for Cloud lists no address for this alert.';
      throw new SourceError('not_found', message, { reason: 'not_found' });
    }
    await client.call(`${path}/${VERBS.get(status)}`, { write: true });
  }

  return {
    listsEverything: true,
    writesShowAtOnce: true,
    async test() {
      await client.list(listPath);
      return { warnings: [] };
    },
    accountKeys: async () => [accountKey('C1', credentials.subscriptionId)],
    listAlerts,
    getAlerts,
    act,
  };
}
