import { credentialSchema, plainField, secretField } from '../credentialSchema.js';
import { createAdapter } from './adapter.js';
import { isConsoleLink, REGION } from './regions.js';
import { normalise } from './normalise.js';

export const guardDuty = {
  code: 'C2',
  name: 'Amazon GuardDuty',
  shortName: 'GuardDuty',
  actions: ['archive', 'unarchive'],
  statuses: [],
  credentialSchema: credentialSchema(
    {
      accessKeyId: plainField('Access key ID', 'Starts with AKIA, or ASIA for a temporary key'),
      secretAccessKey: secretField('Secret access key', 'Shown once, when the key is created'),
      region: plainField('Region', 'One connection covers one region', {
        maxLength: 40,
        pattern: REGION.source,
        examples: ['us-east-1'],
      }),
      detectorId: plainField('Detector ID', 'Under Settings in that region’s GuardDuty console', {
        pattern: '^[A-Za-z0-9_-]+$',
      }),
      sessionToken: secretField('Session token', 'Only for a temporary key', { maxLength: 8192 }),
    },
    ['accessKeyId', 'secretAccessKey', 'region', 'detectorId'],
  ),
  permissions: [
    { need: 'Read findings', grant: 'guardduty:ListFindings, guardduty:GetFindings' },
    {
      need: 'Archive and unarchive',
      grant: 'guardduty:ArchiveFindings, guardduty:UnarchiveFindings',
    },
  ],
  regionOf: ({ region }) => region ?? null,
  isConsoleLink,
  normalise,
  createAdapter,
};
