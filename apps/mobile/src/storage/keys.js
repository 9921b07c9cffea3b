/**
 * Everything the app keeps on the device. A wipe walks this list and spares only what `survives`.
 * A key also owns its members, whose names extend its own: see `memberOf`.
 */
export const KEYS = {
  session: { name: 'secops.session' },
  cache: { name: 'secops.cache' },
  filters: { name: 'secops.filters' },
  drafts: { name: 'secops.drafts' },
  inbox: { name: 'secops.inbox' },
  device: { name: 'secops.device' },
  preferences: { name: 'secops.preferences', survives: true },
  subscription: { name: 'secops.subscription', survives: true },

  sessionToken: { name: 'secops.token', secret: true },
  vendorKeys: { name: 'secops.vendor', secret: true, memoryOnlyOnWeb: true },
};

export const memberOf = (key, member) => ({ ...key, name: `${key.name}.${member}` });

export const owns = (key, name) => name === key.name || name.startsWith(`${key.name}.`);
