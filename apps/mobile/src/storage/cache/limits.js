/**
 * Sizes are in characters of JSON. Android stores up to three bytes for one, cannot read back a
 * value over 2 MB, and is built with a 256 MB database.
 */
export const MAX_VALUE_SIZE = 650_000;

/** Org keeps rows, and the details that were opened last. */
export const ORG_LIMITS = { rows: 20_000, closedRows: 1_000, size: 30_000_000, details: 100 };

/** Personal keeps each alert whole, and its own audit log. */
export const PERSONAL_LIMITS = {
  rows: 20_000,
  closedRows: 1_000,
  size: 80_000_000,
  actions: 5_000,
};
