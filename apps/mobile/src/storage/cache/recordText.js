import { MAX_VALUE_SIZE } from './limits';

/** A record `{alert, …}` as JSON. One that is too large keeps only the plain fields of `raw`. */
export function recordText(record) {
  const text = JSON.stringify(record);
  if (text.length <= MAX_VALUE_SIZE) return text;
  const isSmall = ([, value]) => typeof value !== 'object' && String(value).length <= 2_000;
  const raw = Object.fromEntries(Object.entries(record.alert.raw).filter(isSmall).slice(0, 100));
  return JSON.stringify({ ...record, alert: { ...record.alert, raw, rawCut: true } });
}
