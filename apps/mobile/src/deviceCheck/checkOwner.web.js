import { matchesName } from './phrase';

export const checksByTyping = true;

/** A browser has no owner check, so typing the name stands in. It guards against slips only. */
export async function checkOwner({ name, typed }) {
  return matchesName(typed, name) ? 'passed' : 'mismatch';
}
