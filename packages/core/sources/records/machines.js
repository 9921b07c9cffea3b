// One machine must get the same instance id and DNS name whichever vendor reports it.

const EC2_INSTANCE = /(?:^|[/:-])(i-[0-9a-f]{8,17})(?:$|\/)/;
const AZURE_MACHINE =
  /^\/subscriptions\/[^/]+\/resourcegroups\/[^/]+\/providers\/microsoft\.(?:compute\/virtualmachinescalesets\/[^/]+\/virtualmachines|(?:classic)?compute\/virtualmachines|hybridcompute\/machines)\/[^/]+/;
const FULL_NAME = /^([a-z0-9_-]+\.)+[a-z][a-z0-9-]*$/;
// What a machine calls itself on any home or office network: no better than a short name.
const SELF_ASSIGNED = /^(localhost\.|[^.]+\.(local|localdomain|lan|home)$)/;
const LONGEST_DNS_NAME = 253;

/** The machine that a resource id or ARN names; null if it names something else. */
export function instanceIn(resourceId) {
  const id = resourceId?.toLowerCase();
  if (!id) return null;
  return AZURE_MACHINE.exec(id)?.[0] ?? EC2_INSTANCE.exec(id)?.[1] ?? null;
}

/** For a field that is known to identify a machine, whatever the provider. */
export function instanceId(text) {
  if (!text || /^[0-]+$/.test(text)) return null;
  return instanceIn(text) ?? text.toLowerCase();
}

/** Azure writes one resource's id in varying case; other providers' ids are case-sensitive. */
export const resourceKey = (id) => (id && /^\/subscriptions\//i.test(id) ? id.toLowerCase() : id);

export function fullDnsName(hostname, domain) {
  if (!hostname) return null;
  const joined = hostname.includes('.') || !domain ? hostname : `${hostname}.${domain}`;
  const name = joined.toLowerCase().replace(/\.$/, '');
  const usable = name.length <= LONGEST_DNS_NAME && FULL_NAME.test(name);
  return usable && !SELF_ASSIGNED.test(name) ? name : null;
}
