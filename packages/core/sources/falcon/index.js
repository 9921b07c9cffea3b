import { cloudField, credentialSchema, plainField, secretField } from '../credentialSchema.js';
import { createAdapter } from './adapter.js';
import { API_HOSTS, isConsoleLink } from './clouds.js';
import { normaliseHost } from './hosts.js';
import { normalise } from './normalise.js';

export const falcon = {
  code: 'E1',
  name: 'CrowdStrike Falcon',
  shortName: 'Falcon',
  actions: ['ack', 'status', 'assign', 'comment', 'isolate', 'release'],
  statuses: ['new', 'in_progress', 'resolved', 'dismissed'],
  credentialSchema: credentialSchema(
    {
      clientId: plainField('Client ID', 'From API clients and keys in the Falcon console'),
      clientSecret: secretField('Client secret', 'Shown once, when the API client is created'),
      cloud: cloudField('The cloud in the API client’s base URL', API_HOSTS),
      memberCid: plainField('Child CID', 'Only for a parent tenant that acts for a child'),
    },
    ['clientId', 'clientSecret'],
  ),
  permissions: [
    { need: 'Read alerts', grant: 'Alerts: Read' },
    { need: 'Set status, assign and comment', grant: 'Alerts: Write' },
    { need: 'Look up hosts', grant: 'Hosts: Read' },
    { need: 'Isolate and release hosts', grant: 'Hosts: Write' },
  ],
  regionOf: ({ cloud }) => cloud ?? 'us-1',
  isConsoleLink,
  normalise,
  normaliseHost,
  createAdapter,
};
