import { plainField, secretField } from '../credentialSchema.js';

export const ENTRA_FIELDS = {
  tenantId: plainField('Tenant ID', 'Directory (tenant) ID on the app registration’s overview', {
    pattern: '^[A-Za-z0-9][A-Za-z0-9.-]*$',
    examples: ['00000000-0000-0000-0000-000000000000'],
  }),
  clientId: plainField('Client ID', 'Application (client) ID on the app registration’s overview'),
  clientSecret: secretField('Client secret', 'The secret’s Value, not its Secret ID'),
};
