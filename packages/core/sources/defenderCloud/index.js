import { cloudField, credentialSchema, plainField } from '../credentialSchema.js';
import { ENTRA_FIELDS } from '../entra/credentialFields.js';
import { createAdapter } from './adapter.js';
import { CLOUDS, isConsoleLink } from './clouds.js';
import { normalise } from './normalise.js';

export const defenderCloud = {
  code: 'C1',
  name: 'Microsoft Defender for Cloud',
  shortName: 'Defender for Cloud',
  actions: ['status'],
  statuses: ['new', 'acknowledged', 'in_progress', 'resolved', 'dismissed'],
  credentialSchema: credentialSchema(
    {
      ...ENTRA_FIELDS,
      subscriptionId: plainField('Subscription ID', 'One connection covers one subscription', {
        pattern: '^[A-Za-z0-9-]+$',
        examples: ['00000000-0000-0000-0000-000000000000'],
      }),
      cloud: cloudField('Change it only for Azure Government or Azure in China', CLOUDS),
    },
    [...Object.keys(ENTRA_FIELDS), 'subscriptionId'],
  ),
  permissions: [
    { need: 'Read alerts', grant: 'Security Reader role on the subscription' },
    { need: 'Set status', grant: 'Security Admin role on the subscription' },
  ],
  regionOf: ({ cloud }) => cloud ?? 'commercial',
  isConsoleLink,
  normalise,
  createAdapter,
};
