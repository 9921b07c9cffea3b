import { lookup as systemLookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
// Azure serves its platform agent from this one public address.
const AZURE_HOST_AGENT = '168.63.129.16';

const NOT_PUBLIC =
  'The address is private or reserved. The operator can list its range in SECOPS_WEBHOOK_ALLOW.';
const NOT_HTTPS =
  'The URL must use https. Plain http is only for private ranges listed in SECOPS_WEBHOOK_ALLOW.';

export class RefusedAddress extends Error {}

function isPublic(address) {
  if (address.range() !== 'unicast') return false;
  return address.kind() === 'ipv6'
    ? address.match(GLOBAL_IPV6)
    : address.toString() !== AZURE_HOST_AGENT;
}

/** Decides where webhooks may go. `allow` lists the operator's exceptions, as CIDR ranges. */
export function createAddressGuard(allow, resolve = (name) => systemLookup(name, { all: true })) {
  const ranges = allow.map((range) => ipaddr.parseCIDR(range));
  const resolving = new Map();

  function refusalOf(text, protocol) {
    const address = ipaddr.parse(text);
    if (isPublic(address)) return protocol === 'https:' ? null : NOT_HTTPS;
    // A mapped address reaches the IPv4 host, so that is the range the operator must have listed.
    const reached = ipaddr.process(text);
    const listed = ranges.some(
      (range) => range[0].kind() === reached.kind() && reached.match(range),
    );
    return listed ? null : NOT_PUBLIC;
  }

  /** Why a host is refused, as far as can be told without DNS; else null. */
  function refusalOfHost({ hostname, protocol }) {
    if (protocol !== 'https:' && (protocol !== 'http:' || ranges.length === 0)) return NOT_HTTPS;
    const name = hostname.replace(/^\[|\]$|\.$/g, '');
    if (ipaddr.isValid(name)) return refusalOf(name, protocol);
    if (/(^|\.)localhost$/i.test(name)) {
      return refusalOf('127.0.0.1', protocol) && refusalOf('::1', protocol);
    }
    return null;
  }

  /** The permitted addresses of a name. The socket must connect to these and not ask again. */
  async function addressesOf(name, protocol) {
    // Look-ups share a few threads: a stalled name server may take one, never all of them.
    if (!resolving.has(name)) {
      const forget = () => resolving.delete(name);
      resolving.set(name, resolve(name).finally(forget));
    }
    const found = await resolving.get(name);
    const permitted = found.filter(({ address }) => !refusalOf(address, protocol));
    if (permitted.length === 0) throw new RefusedAddress(refusalOf(found[0].address, protocol));
    return permitted;
  }

  return { refusalOfHost, addressesOf };
}
