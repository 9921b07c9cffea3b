import { SOURCES } from '../registry.js';
import { validAlert } from './validity.js';

// Each vendor's function gives the checked Alert for a record with just these fields and an id.
export const alertOf = (code, record) => validAlert(SOURCES[code].normalise(record));
export const falcon = (fields) => alertOf('E1', { composite_id: 'cid:ind:1', ...fields });
export const endpoint = (fields) => alertOf('E2', { id: 'da1', ...fields });
export const cloud = (properties) => alertOf('C1', { name: '25_1', properties });
export const guardDuty = (fields) => alertOf('C2', { id: 'f1', ...fields });

export const evidence = (kind, fields) => ({
  '@odata.type': `#microsoft.graph.security.${kind}Evidence`,
  ...fields,
});
export const factOf = (alert, label) => alert.facts.find((fact) => fact.label === label)?.value;
export const namesIn = (alert) => alert.processChain.map((step) => step.name);
export const HASH = 'ab'.repeat(32);
