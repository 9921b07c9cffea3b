const SCORES = new Map([
  ['informational', 5],
  ['info', 5],
  ['low', 25],
  ['medium', 55],
  ['high', 80],
  ['critical', 95],
]);

/** The 0-100 score for a vendor's severity word, or null for one that is not known. */
export const scoreOfWord = (word) => SCORES.get(word?.toLowerCase()) ?? null;
