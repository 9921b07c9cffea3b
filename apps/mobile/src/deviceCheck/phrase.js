const LONGEST = 64;
const ENOUGH = 20;
const SHORT_ENOUGH_WHOLE = 40;
const WHEN_NOTHING_IS_TYPEABLE = 'confirm';

const typeableWords = (text) =>
  text
    .replace(/[^\p{L}\p{M}\p{N}\s!-~]/gu, '')
    .split(/\s+/)
    .filter(Boolean);

/** What to type for a name: its first few words, without characters that no keyboard has. */
export function phraseFor(name) {
  const whole = typeableWords(name).join(' ');
  if (whole.length <= SHORT_ENOUGH_WHOLE) return whole || WHEN_NOTHING_IS_TYPEABLE;

  const wordEnd = whole.indexOf(' ', ENOUGH);
  return whole.slice(0, Math.min(wordEnd < 0 ? whole.length : wordEnd, LONGEST));
}

/** True for the name's phrase or the whole name, whatever the case and spacing. */
export function matchesName(typed, name) {
  const fold = (text) => typeableWords(text).join(' ').toLowerCase();
  const answer = fold(typed);
  return answer !== '' && [phraseFor(name), name].some((text) => fold(text) === answer);
}
