import { nameSchema, otpSchema, passwordSchema } from '#core/accounts/rules.js';
import { route } from '../http/route.js';
import { object } from '../http/schemas.js';
import { enrol } from './enrolment.js';
import { listMethods, secretOf } from './methods.js';
import { creationOptions, credentialSchema, readNewPasskey } from './passkeys.js';
import { hashPassword, invalidCode, newCodeSecret, stepOfCode } from './password.js';
import { beginSso } from './sso.js';
import { findProvider } from './ssoProviders.js';
import { issueTicket, peekTicket, spendTicket, tokenSchema } from './tickets.js';
import { hashToken } from './tokens.js';

/**
 * The steps that add a password, a passkey or single sign-on, under `base`. They serve both people
 * with a link and members who are signed in:
 *
 * identify(request)             the enrolee, from the session or from the `identifiedBy` fields
 * finish(trx, reply, added)     what follows once `{ member, kind }` is added, and the response
 */
export function enrolmentRoutes(app, ctx, { base, access, identifiedBy, identify, finish }) {
  const step = (path, summary, required, optional, handler) => {
    const fields = { ...required, ...optional };
    const schema = Object.keys(fields).length
      ? { body: object(fields, Object.keys(required)) }
      : {};
    app.post(`${base}/${path}`, route(access, summary, schema), handler);
  };
  // A ticket works only under the base, and for the session, that it was issued to.
  const kindOf = ({ actor }, name) => `new ${name} ${actor?.sessionId ?? base}`;
  const add = async (trx, reply, enrolee, method) =>
    finish(trx, reply, { member: await enrol(trx, ctx, enrolee, method), kind: method.kind });

  step(
    'password',
    'Choose a password, and get the secret for one-time codes',
    { ...identifiedBy, password: passwordSchema },
    {},
    async (request) => {
      const enrolee = await identify(request);
      const { secret, uri } = newCodeSecret(enrolee.email);
      const pending = { passwordHash: await hashPassword(request.body.password), codes: secret };
      const ticket = await issueTicket(ctx, kindOf(request, 'password'), { enrolee, pending });
      return { ticket, secret, uri };
    },
  );

  step(
    'otp',
    'Confirm the password with a first one-time code',
    { ticket: tokenSchema, code: otpSchema },
    {},
    async (request, reply) => {
      const { ticket, code } = request.body;
      const kind = kindOf(request, 'password');
      const { enrolee, pending } = await peekTicket(ctx, kind, hashToken(ticket));
      const counter = stepOfCode(pending.codes, code, ctx.clock.now());
      if (counter === null) throw invalidCode();
      const method = { kind: 'password', name: 'Password and code', secret: pending, counter };
      return ctx.write(async (trx) => {
        await spendTicket(ctx, kind, ticket, trx);
        return add(trx, reply, enrolee, method);
      });
    },
  );

  step('passkey/options', 'Begin making a passkey', identifiedBy, {}, async (request) => {
    const enrolee = await identify(request);
    const methods = enrolee.memberId ? await listMethods(ctx.db, enrolee.memberId) : [];
    const known = methods
      .filter(({ kind }) => kind === 'passkey')
      .map((row) => secretOf(ctx, row).id);
    const options = await creationOptions(ctx, enrolee, known);
    const { challenge } = options;
    const ticket = await issueTicket(ctx, kindOf(request, 'passkey'), { enrolee, challenge });
    return { ticket, options };
  });

  step(
    'passkey',
    'Save the new passkey',
    { ticket: tokenSchema, credential: credentialSchema },
    { name: { ...nameSchema, default: 'Passkey' } },
    async (request, reply) => {
      const { ticket, credential, name } = request.body;
      const { enrolee, challenge } = await spendTicket(ctx, kindOf(request, 'passkey'), ticket);
      const method = await readNewPasskey(ctx, challenge, credential, name.trim());
      return ctx.write((trx) => add(trx, reply, enrolee, method));
    },
  );

  step('sso', 'Begin linking a single sign-on identity', identifiedBy, {}, async (request) => {
    const enrolee = await identify(request);
    const provider = await findProvider(ctx, enrolee.orgId);
    return beginSso(ctx, provider, enrolee.email, { client: 'portal', enrolee });
  });
}
