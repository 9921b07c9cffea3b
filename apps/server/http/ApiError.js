/** A refusal, sent as `{ error: { code, message, ...extra } }`. The message is shown to people. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(status, code, message, extra = {}) {
    super(message);
    Object.assign(this, { status, code, extra });
  }
}

export const invalid = (message, extra) => new ApiError(400, 'invalid', message, extra);
export const notFound = (what) => new ApiError(404, 'not_found', `No such ${what}.`);
export const conflict = (message) => new ApiError(409, 'conflict', message);
