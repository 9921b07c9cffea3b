import { httpsHostOf } from '../records/links.js';
import { storable } from '../records/text.js';
import { SourceError } from '../SourceError.js';

const encode = (text) => encodeURIComponent(storable(String(text)));

/**
 * `a=1&b=2` without the absent values. Not URLSearchParams, which on the phone writes a space as
 * `+` and `$` as `%24`.
 */
export const queryString = (parameters) =>
  Object.entries(parameters)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&');

export const formPost = (fields) => ({
  method: 'POST',
  headers: { accept: 'application/json', 'content-type': 'application/x-www-form-urlencoded' },
  body: queryString(fields),
});

/** One path segment. Dots alone cannot be escaped, and would climb the path. */
export function segment(text) {
  if (/^\.*$/.test(text)) {
    throw new SourceError('not_found', 'That id cannot name a record.', { reason: 'bad_id' });
  }
  return encode(text);
}

/** The reply's link to its next page, or null. The token goes with it, so its host is checked. */
export function nextLinkOf({ vendor }, reply, key, hosts) {
  const link = reply.body.value(key);
  if (link == null || link === '') return null;
  if (hosts.includes(httpsHostOf(link, Infinity))) return link;
  throw new SourceError('unreachable', `${vendor} linked its next page to another host.`, {
    reason: 'foreign_link',
  });
}

/** The entry for the connection's cloud; the first one when it names none. */
export function cloudOf(clouds, name) {
  if (!name) return Object.values(clouds)[0];
  if (Object.hasOwn(clouds, name)) return clouds[name];
  throw new SourceError('auth_failed', 'The connection names a cloud that is not known.', {
    reason: 'wrong_cloud',
  });
}
