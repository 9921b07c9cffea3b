import { ACCOUNTS } from '#core/demo/accounts.js';

/** The keys the simulator accepts. They are fixed so that saved connections outlive a restart. */
export const CREDENTIALS = {
  E1: {
    clientId: '3d9b6f21c07e48a5b4d8e1a62f905c73',
    clientSecret: 'SimulatedFalconSecret0000000000000000000',
    cloud: 'us-1',
  },
  E2: {
    tenantId: ACCOUNTS.tenantId,
    clientId: '1a7e4c90-63d2-4b8f-a05c-9e2f7b31d648',
    // The plus and the ampersand catch a client that does not form-encode the secret.
    clientSecret: 'simulated~endpoint+secret&value.00000000',
  },
  C1: {
    tenantId: ACCOUNTS.tenantId,
    clientId: 'e4b2086d-f915-47c3-b6a8-30d5c9e17f2a',
    clientSecret: 'simulated~cloud+secret&value.00000000000',
    subscriptionId: ACCOUNTS.subscriptionId,
  },
  C2: {
    accessKeyId: 'AKIASIMULATOREXAMPLE',
    secretAccessKey: 'simulated/GuardDuty+secret/000EXAMPLEKEY',
    region: ACCOUNTS.awsRegion,
    detectorId: ACCOUNTS.detectorId,
  },
};
