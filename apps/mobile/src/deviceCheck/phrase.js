const LONGEST_WORD = 64;
const COMFORTABLE_LENGTH = 32;
const WHEN_NOTHING_IS_TYPEABLE = 'confirm';

const typeableWords = (text) =>
  text
    .replace(/[^\p{L}\p{M}\p{N}\s!-~]/gu, '')
    .split(/\s+/)
    .filter(Boolean);

/** What to type for a name: its first few words, without characters that no keyboard has. */
export function phraseFor(name) {
  const [first = WHEN_NOTHING_IS_TYPEABLE, ...rest] = typeableWords(name);
  let phrase = first.slice(0, LONGEST_WORD);
  for (const word of rest) {
    if (phrase.length + word.length >= COMFORTABLE_LENGTH) break;
    phrase += ` ${word}`;
  }
  return phrase;
}

/** True for the name's phrase or the whole name, whatever the case and spacing. */
export function matchesName(typed, name) {
  const fold = (text) => typeableWords(text).join(' ').toLowerCase();
  const answer = fold(typed);
  return answer !== '' && [phraseFor(name), name].some((text) => fold(text) === answer);
}
