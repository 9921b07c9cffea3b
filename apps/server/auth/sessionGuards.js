import { ApiError } from '../http/ApiError.js';

const RECENT_MS = 15 * 60_000;

export function requireSession(actor) {
  if (!actor.sessionId) {
    throw new ApiError(403, 'session_required', 'This needs a signed-in person, not an API key.');
  }
}

/** Keeps someone who finds a session open from adding their own way in. */
export async function requireRecentSignIn({ db, clock }, actor) {
  requireSession(actor);
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', actor.sessionId)
    .where('createdAt', '>', clock.now() - RECENT_MS)
    .executeTakeFirstOrThrow(
      () => new ApiError(403, 'sign_in_again', 'Sign in again to change how you sign in.'),
    );
}

/**
 * Narrows a query of sessions or devices to the actor's own, unless they are an admin. A lesser API key
 * reaches none, or it could sign its maker's phone out.
 */
export const visibleTo = (actor, column) => (query) => {
  if (actor.role === 'admin') return query;
  requireSession(actor);
  return query.where(column, '=', actor.id);
};
