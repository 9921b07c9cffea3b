/**
 * An action that was refused before anything was sent to a vendor.
 *
 * code: invalid | not_allowed | not_found | conflict | offline
 */
export class ActionError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ActionError';
    this.code = code;
  }
}
