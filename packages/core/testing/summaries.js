import { summarise } from '../alerts/summary.js';
import { makeAlert } from './alerts.js';

/** A list row, from the same options as `makeAlert`. `minute` sets when it was detected. */
export function makeSummary({ minute = 0, ...fields } = {}) {
  const detectedAt = new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
  return summarise(makeAlert({ detectedAt, ...fields }));
}

export const nativeIds = (summaries) => summaries.map(({ id }) => id.slice(id.indexOf(':') + 1));
