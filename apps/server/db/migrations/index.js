import { up as foundation } from './001-foundation.js';
import { up as alerts } from './002-alerts.js';
import { up as webhooks } from './003-webhooks.js';
import { up as signIn } from './004-sign-in.js';
import { up as paging } from './005-paging.js';

/** Applied in order of name, each as `up(trx, engine)`. A released migration is never edited. */
export const MIGRATIONS = {
  '001-foundation': foundation,
  '002-alerts': alerts,
  '003-webhooks': webhooks,
  '004-sign-in': signIn,
  '005-paging': paging,
};
