import { CREDENTIALS } from '../credentials.js';
import { createSavedMap } from './savedMap.js';

const MINUTE = 60_000;
const COMMON = { pageSize: null, readLagMs: 0, clockSkewMs: 0 };
const ENTRA = { tokenLifetimeMs: 60 * MINUTE, secretExpired: false };

/** A source has exactly the settings named here. */
export const DEFAULT_SETTINGS = {
  E1: {
    ...COMMON,
    secret: CREDENTIALS.E1.clientSecret,
    permissions: ['Alerts: Read', 'Alerts: Write', 'Hosts: Read', 'Hosts: Write'],
    tokenLifetimeMs: 30 * MINUTE,
    containmentDelayMs: 1000,
    cloud: CREDENTIALS.E1.cloud,
  },
  E2: {
    ...COMMON,
    ...ENTRA,
    secret: CREDENTIALS.E2.clientSecret,
    permissions: ['SecurityAlert.ReadWrite.All', 'Machine.Read.All', 'Machine.Isolate'],
    containmentDelayMs: 1000,
    machineActionOutcome: 'Succeeded',
  },
  C1: {
    ...COMMON,
    ...ENTRA,
    secret: CREDENTIALS.C1.clientSecret,
    permissions: ['read', 'activate', 'inProgress', 'resolve', 'dismiss'],
  },
  C2: {
    ...COMMON,
    secret: CREDENTIALS.C2.secretAccessKey,
    permissions: [
      'ListFindings',
      'GetFindings',
      'ArchiveFindings',
      'UnarchiveFindings',
      'ListDetectors',
      'GetDetector',
    ],
    secretExpired: false,
    sessionToken: null,
  },
};

export function createSettings(journal) {
  const changed = createSavedMap(journal, 'settings');
  return {
    of: (source) => ({ ...DEFAULT_SETTINGS[source], ...changed.get(source) }),
    /** A null value puts the default back. */
    change(source, values) {
      const entries = Object.entries({ ...changed.get(source), ...values });
      changed.set(source, Object.fromEntries(entries.filter(([, value]) => value != null)));
    },
  };
}
