// A ticket carries the state of a sign-in from one step to the next, on whichever process.
import { ApiError } from '../http/ApiError.js';
import { hashToken, newToken } from './tokens.js';

export const TICKET_MS = 10 * 60_000;

export const tokenSchema = { type: 'string', minLength: 1, maxLength: 200 };
export const sealedTickets = {
  table: 'signInTickets',
  column: 'content',
  boundTo: (row) => row.id,
};

export const ticketExpired = () =>
  new ApiError(
    400,
    'ticket_expired',
    'This sign-in took too long or was already used. Start again.',
  );

export async function issueTicket(ctx, kind, content) {
  const ticket = newToken('sot');
  const id = hashToken(ticket);
  await ctx.db
    .insertInto('signInTickets')
    .values({
      id,
      kind,
      content: ctx.vault.seal(JSON.stringify(content), id),
      expiresAt: ctx.clock.now() + TICKET_MS,
    })
    .execute();
  return ticket;
}

function contentOf(ctx, row) {
  if (!row || row.expiresAt <= ctx.clock.now()) throw ticketExpired();
  return JSON.parse(ctx.vault.open(row.content, row.id));
}

/** Reads a ticket by its hash, and leaves it usable. */
export async function peekTicket(ctx, kind, id) {
  const query = ctx.db.selectFrom('signInTickets').selectAll();
  return contentOf(ctx, await query.where((eb) => eb.and({ id, kind })).executeTakeFirst());
}

/** Reads a ticket and uses it up. Of two requests at once, one gets it. */
export async function spendTicket(ctx, kind, ticket, db = ctx.db) {
  const id = hashToken(ticket);
  const query = db.deleteFrom('signInTickets').returningAll();
  return contentOf(ctx, await query.where((eb) => eb.and({ id, kind })).executeTakeFirst());
}
