import { emailSchema, normaliseEmail, otpSchema, passwordSchema } from '#core/accounts/rules.js';
import { ApiError } from '../http/ApiError.js';
import { route } from '../http/route.js';
import { object } from '../http/schemas.js';
import { changeOrganisation } from '../members/changes.js';
import { findMemberByEmail, firstOrganisationIds } from '../members/queries.js';
import { limitGuess } from './attempts.js';
import { enrol } from './enrolment.js';
import { findMethod, noteUse } from './methods.js';
import { checkPasskey, credentialSchema, invalidPasskey, requestOptions } from './passkeys.js';
import { invalidCode, isRightPassword, stepOfCode } from './password.js';
import { clientSchema } from './sessionLife.js';
import { signIn } from './sessions.js';
import { beginSso, finishSso, returnAddress } from './sso.js';
import { availableMethods, providerForEmail } from './ssoProviders.js';
import { issueTicket, peekTicket, spendTicket, ticketExpired, tokenSchema } from './tickets.js';
import { hashToken } from './tokens.js';

// A failed step is a 400: to the clients, 401 means that their session has ended.
const refusal = (code, message) => () => new ApiError(400, code, message);
const wrongPassword = refusal('invalid_credentials', 'The e-mail address or password is wrong.');
const ssoFailed = refusal('sso_failed', 'Your identity provider did not confirm the sign-in.');
const notLinked = refusal(
  'sso_not_linked',
  'That identity is not linked to a member. Open your invitation, or link it in the portal.',
);

const step = (summary, required, optional) =>
  route('public', summary, { body: object({ ...required, ...optional }, Object.keys(required)) });
const withClient = { client: clientSchema };

export function signInRoutes(app, ctx) {
  /** Audits a failed sign-in and throws it. `who` is a member, or as much of one as is known. */
  async function refuse(request, method, who, error) {
    const orgIds = who.orgId ? [who.orgId] : await firstOrganisationIds(ctx.db);
    if (orgIds.length === 1) {
      await ctx.audit(ctx.db, orgIds[0], {
        actor: who.displayName ?? 'Unknown',
        actorId: who.id,
        action: 'sign_in',
        targetId: who.id,
        targetName: who.email,
        result: 'failed',
        error: error.message,
        detail: { method, address: request.ip },
      });
    }
    throw error;
  }

  /** Opens a session by a proven method. Null if it was removed, or its counter used, meanwhile. */
  const admit = (request, { id, member }, { counter, ...how }, alsoInTransaction) =>
    changeOrganisation(ctx, member.orgId, async (trx) => {
      if (!(await noteUse(trx, ctx, id, counter))) return null;
      await alsoInTransaction?.(trx);
      return signIn(trx, ctx, member, { ...how, address: request.ip });
    });

  app.post(
    '/auth/start',
    step('List ways to sign in', { email: emailSchema }),
    async ({ body }) => {
      const provider = await providerForEmail(ctx, normaliseEmail(body.email));
      const options = await requestOptions(ctx);
      const ticket = await issueTicket(ctx, 'passkey', options.challenge);
      return { methods: availableMethods(ctx, provider), passkey: { ticket, options } };
    },
  );

  app.post(
    '/auth/passkey',
    step(
      'Sign in with a passkey',
      { ticket: tokenSchema, credential: credentialSchema },
      withClient,
    ),
    async (request) => {
      const { ticket, credential, client } = request.body;
      const challenge = await spendTicket(ctx, 'passkey', ticket);
      const method = await findMethod(ctx, 'passkey', credential.id);
      const count = method && (await checkPasskey(ctx, challenge, credential, method));
      // Synced passkeys always count 0.
      const how = { method: 'passkey', client, counter: count || undefined };
      const session = count !== null && (await admit(request, method, how));
      return session || refuse(request, 'passkey', method?.member ?? {}, invalidPasskey());
    },
  );

  app.post(
    '/auth/password',
    step('Check a password, and get a ticket for /auth/otp', {
      email: emailSchema,
      password: { ...passwordSchema, minLength: 1 },
    }),
    (request, reply) => {
      const email = normaliseEmail(request.body.email);
      return limitGuess(ctx, reply, { limit: 'password', email }, async () => {
        const member = await findMemberByEmail(ctx.db, email);
        const method = await findMethod(ctx, 'password', member?.id);
        if (!(await isRightPassword(method?.secret.passwordHash, request.body.password))) {
          await refuse(request, 'password', member ?? { email }, wrongPassword());
        }
        const ticket = await issueTicket(ctx, 'otp', { memberId: member.id, methodId: method.id });
        return { ticket };
      });
    },
  );

  app.post(
    '/auth/otp',
    step('Sign in with a one-time code', { ticket: tokenSchema, code: otpSchema }, withClient),
    async (request, reply) => {
      const { ticket, code, client } = request.body;
      const { memberId, methodId } = await peekTicket(ctx, 'otp', hashToken(ticket));
      const method = await findMethod(ctx, 'password', memberId);
      if (method?.id !== methodId) throw ticketExpired();

      return limitGuess(ctx, reply, { limit: 'code', email: method.member.email }, async () => {
        const counter = stepOfCode(method.secret.codes, code, ctx.clock.now());
        const how = { method: 'password', client, counter };
        const spend = (trx) => spendTicket(ctx, 'otp', ticket, trx);
        const session = counter !== null && (await admit(request, method, how, spend));
        return session || refuse(request, 'password', method.member, invalidCode());
      });
    },
  );

  app.post(
    '/auth/sso/start',
    step('Begin single sign-on', { email: emailSchema }, withClient),
    async ({ body }) => {
      const email = normaliseEmail(body.email);
      return beginSso(ctx, await providerForEmail(ctx, email), email, { client: body.client });
    },
  );

  app.get(
    '/auth/sso/return',
    route('public', 'Where the identity provider sends the browser back'),
    async ({ url }, reply) => {
      const { searchParams } = new URL(url, ctx.settings.publicUrl);
      return reply.redirect(await returnAddress(ctx, searchParams), 303);
    },
  );

  app.post(
    '/auth/sso/callback',
    step('Finish single sign-on', {
      ticket: tokenSchema,
      result: { type: 'string', maxLength: 20_000 },
    }),
    async (request) => {
      const { ticket, result } = request.body;
      const { orgId, purpose, method: identity } = await finishSso(ctx, ticket, result);
      if (!identity) return refuse(request, 'sso', { orgId }, ssoFailed());

      const how = { method: 'sso', client: purpose.client, address: request.ip };
      if (purpose.enrolee) {
        return ctx.write(async (trx) =>
          signIn(trx, ctx, await enrol(trx, ctx, purpose.enrolee, identity), how),
        );
      }
      const method = await findMethod(ctx, 'sso', identity.key);
      const session = method && (await admit(request, method, how));
      return session || refuse(request, 'sso', { orgId }, notLinked());
    },
  );
}
