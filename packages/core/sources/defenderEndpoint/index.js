import { cloudField, credentialSchema } from '../credentialSchema.js';
import { ENTRA_FIELDS } from '../entra/credentialFields.js';
import { createAdapter } from './adapter.js';
import { CLOUDS, isConsoleLink } from './clouds.js';
import { normaliseHost } from './hosts.js';
import { normalise } from './normalise.js';

export const defenderEndpoint = {
  code: 'E2',
  name: 'Microsoft Defender for Endpoint',
  shortName: 'Defender for Endpoint',
  actions: ['ack', 'status', 'assign', 'comment', 'isolate', 'release'],
  statuses: ['new', 'in_progress', 'resolved', 'dismissed'],
  credentialSchema: credentialSchema(
    { ...ENTRA_FIELDS, cloud: cloudField('Change it only for a US Government tenant', CLOUDS) },
    Object.keys(ENTRA_FIELDS),
  ),
  permissions: [
    { need: 'Read alerts', grant: 'Microsoft Graph: SecurityAlert.Read.All' },
    {
      need: 'Set status, assign and comment',
      grant: 'Microsoft Graph: SecurityAlert.ReadWrite.All',
    },
    { need: 'Look up hosts', grant: 'WindowsDefenderATP: Machine.Read.All' },
    { need: 'Isolate and release hosts', grant: 'WindowsDefenderATP: Machine.Isolate' },
  ],
  regionOf: ({ cloud }) => cloud ?? 'commercial',
  isConsoleLink,
  normalise,
  normaliseHost,
  createAdapter,
};
