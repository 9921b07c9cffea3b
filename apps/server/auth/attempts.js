// Sign-in limits. They are counted in the database, so they hold across processes and restarts.
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { ApiError } from '../http/ApiError.js';
import { hashToken } from './tokens.js';

const WINDOW_MS = 15 * 60_000;
// Passwords and codes are counted apart, so that knowing the password buys no guesses at the code.
const MOST = { requests: 600, guesses: 50, password: 10, code: 5 };

const idOf = (limit, key) => hashToken(`${limit} ${key}`);

/** One IPv6 customer holds at least a /64. */
export function networkOf(ip) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

async function spend(ctx, reply, limit, key) {
  const now = ctx.clock.now();
  const lapsed = sql`sign_in_attempts.expires_at <= ${now}`;
  const { id, count, expiresAt } = await ctx.db
    .insertInto('signInAttempts')
    .values({ id: idOf(limit, key), count: 1, expiresAt: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else sign_in_attempts.count + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else sign_in_attempts.expires_at end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count <= MOST[limit]) return id;

  reply.header('retry-after', Math.ceil((expiresAt - now) / 1000));
  const minutes = Math.ceil((expiresAt - now) / 60_000);
  throw new ApiError(429, 'too_many_attempts', `Too many attempts. Try again in ${minutes} min.`);
}

/** A hook that counts a request to a public sign-in route against its address. */
export const limitRequests = (ctx) => async (request, reply) => {
  await spend(ctx, reply, 'requests', networkOf(request.ip));
};

/**
 * Runs `guess` at an account's 'password' or 'code'. It is counted first and given back if it is
 * right, so that guesses made in parallel cannot pass the limit.
 */
export async function limitGuess(ctx, reply, { limit, email }, guess) {
  const spent = [
    await spend(ctx, reply, 'guesses', networkOf(reply.request.ip)),
    await spend(ctx, reply, limit, email),
  ];
  const result = await guess();
  for (const id of spent) {
    const counted = ctx.db.updateTable('signInAttempts').where('id', '=', id);
    await counted.set({ count: sql`count - 1` }).execute();
  }
  return result;
}

export const forgetGuesses = (db, email) =>
  db
    .deleteFrom('signInAttempts')
    .where('id', 'in', [idOf('password', email), idOf('code', email)])
    .execute();
