import { up as foundation } from './001-foundation.js';
import { up as alerts } from './002-alerts.js';

/** Applied in order of name, each as `up(trx, engine)`. A released migration is never edited. */
export const MIGRATIONS = {
  '001-foundation': foundation,
  '002-alerts': alerts,
};
