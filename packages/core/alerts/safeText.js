// Direction controls reorder what follows them ("gpj.exe" reads as "exe.jpg"); the other ranges
// draw nothing, which hides a difference between two names. Tabs, line breaks and the joiners
// that Persian, Indic scripts and emoji need are left alone.
const HIDDEN =
  /(?![\t\n\r])[\p{Cc}\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2064\u2066-\u2069\ufeff]/gu;

const codePoint = (character) =>
  `[U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;

/** Vendor text with its invisible control characters spelled out. Null stays null. */
export function revealControls(text) {
  return typeof text === 'string' ? text.replace(HIDDEN, codePoint) : text;
}
