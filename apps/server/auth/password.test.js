import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { apiClient, needsPostgres, onEachEngine, startTestServer } from '../testing/index.js';
import { networkOf } from './attempts.js';
import { findMethod } from './methods.js';
import {
  audited,
  codeFor,
  invite,
  joinWithPassword,
  nextCode,
  ok,
  outcome,
  PASSWORD,
  signInWithPassword,
  startOrganisation,
} from './testing/signIn.js';

const email = 'ada@example.com';

async function withAda(t, options) {
  const team = await startOrganisation(t, options);
  const ada = await joinWithPassword(team.server, await invite(team.admin, email));
  return { ...team, ada, secret: ada.secret, post: team.server.anonymous.post };
}

const countOf = async (wanted, calls) =>
  (await Promise.all(calls.map(outcome))).filter((each) => each === wanted).length;

onEachEngine('password and one-time code', (engine) => {
  it('signs in whatever the case and spacing, and audits it', async (t) => {
    const { server, admin, secret } = await withAda(t, { engine });
    const { token } = await ok(signInWithPassword(server, { email: ' ADA@Example.com ', secret }));
    const me = await ok(apiClient(server.url, token).get('/me'));
    assert.deepEqual([me.email, me.role], [email, 'member']);

    const { actor, detail } = (await audited(admin, 'sign_in')).at(-1);
    assert.deepEqual([actor, detail.method, detail.client], ['Ada', 'password', 'phone']);
    const stored = await findMethod(server.ctx, 'password', me.id);
    assert.match(stored.secret.passwordHash, /^\$argon2id\$/);
  });

  it('opens nothing with the password alone', async (t) => {
    const { server, post } = await withAda(t, { engine });
    const reply = await ok(post('/auth/password', { email, password: PASSWORD }));
    assert.deepEqual(Object.keys(reply), ['ticket']);
    const { ticket } = reply;
    assert.equal(await outcome(apiClient(server.url, ticket).get('/me')), '401 unauthenticated');
    const code = '000000';
    assert.equal(await outcome(post('/invitations/otp', { ticket, code })), '400 ticket_expired');
  });

  it('takes each code once, also when it is sent twice at once', async (t) => {
    const { server, post, secret } = await withAda(t, { engine });
    const begin = () => ok(post('/auth/password', { email, password: PASSWORD }));
    const tickets = [await begin(), await begin()];
    const code = nextCode(server, secret);
    const calls = tickets.map(({ ticket }) => outcome(post('/auth/otp', { ticket, code })));
    assert.deepEqual((await Promise.all(calls)).sort(), ['200', '400 invalid_code']);
  });

  it('answers alike for a member and a stranger, and audits both failures', async (t) => {
    const { admin, post } = await withAda(t, { engine });
    async function seenBy(address) {
      const { methods, passkey } = await ok(post('/auth/start', { email: address }));
      const { status, body } = await post('/auth/password', { email: address, password: 'wrong' });
      return { methods, options: { ...passkey.options, challenge: null }, status, body };
    }
    const seen = await seenBy(email);
    assert.equal(seen.body.error.code, 'invalid_credentials');
    assert.deepEqual(await seenBy('nobody@example.com'), seen);

    const failures = (await audited(admin, 'sign_in')).filter((row) => row.result === 'failed');
    assert.deepEqual(
      failures.map((row) => row.targetName),
      [email, 'nobody@example.com'],
    );
  });

  it('allows ten wrong passwords, however fast they come, and then waits', async (t) => {
    const { server, post, secret } = await withAda(t, { engine });
    const guesses = Array.from({ length: 14 }, (_, index) =>
      post('/auth/password', { email: index % 2 ? email : ' Ada@example.com', password: 'wrong' }),
    );
    assert.equal(await countOf('400 invalid_credentials', guesses), 10);
    const refused = await post('/auth/password', { email, password: PASSWORD });
    assert.equal(refused.body.error.code, 'too_many_attempts');

    server.clock.advance(refused.headers.get('retry-after') * 1000);
    await ok(signInWithPassword(server, { email, secret }));
  });

  it('allows five wrong codes, and the right password buys no more', async (t) => {
    const { server, post, secret } = await withAda(t, { engine });
    const outcomes = [];
    const stale = codeFor({ clock: { now: () => 0 } }, secret);
    for (let attempt = 0; attempt < 6; attempt++) {
      const { ticket } = await ok(post('/auth/password', { email, password: PASSWORD }));
      const code = attempt < 5 ? stale : nextCode(server, secret);
      outcomes.push(await outcome(post('/auth/otp', { ticket, code })));
    }
    assert.deepEqual(outcomes, [...Array(5).fill('400 invalid_code'), '429 too_many_attempts']);
  });

  it('needs a recent sign-in to change the password, and ends other sessions', async (t) => {
    const { server, ada, secret } = await withAda(t, { engine });
    const password = 'a different passphrase';
    server.clock.advance(16 * 60_000);
    assert.equal(await outcome(ada.api.post('/me/password', { password })), '403 sign_in_again');

    const { token } = await ok(signInWithPassword(server, { email, secret }));
    const fresh = apiClient(server.url, token);
    const change = await ok(fresh.post('/me/password', { password }));
    const confirmation = { ticket: change.ticket, code: codeFor(server, change.secret) };
    assert.equal(await outcome(ada.api.post('/me/otp', confirmation)), '400 ticket_expired');
    await ok(fresh.post('/me/otp', confirmation));

    assert.equal(await outcome(ada.api.get('/me')), '401 unauthenticated');
    await ok(fresh.get('/me'));
    const old = server.anonymous.post('/auth/password', { email, password: PASSWORD });
    assert.equal(await outcome(old), '400 invalid_credentials');
    await ok(signInWithPassword(server, { email, password, secret: change.secret }));
  });
});

test('right passwords and codes do not count towards the limits', async (t) => {
  const { server, secret } = await withAda(t);
  for (let time = 0; time < 11; time++) {
    assert.equal(await outcome(signInWithPassword(server, { email, secret })), '200');
  }
});

test('a ticket expires', async (t) => {
  const { server, post, secret } = await withAda(t);
  const { ticket } = await ok(post('/auth/password', { email, password: PASSWORD }));
  server.clock.advance(10 * 60_000);
  const late = post('/auth/otp', { ticket, code: codeFor(server, secret) });
  assert.equal(await outcome(late), '400 ticket_expired');
});

test('one address gets fifty wrong guesses in all, and others are unaffected', async (t) => {
  const { post } = await withAda(t, { env: { SECOPS_TRUSTED_PROXY: '127.0.0.1' } });
  const from = (address) => ({ 'x-forwarded-for': address, 'x-forwarded-proto': 'https' });
  const guesses = Array.from({ length: 53 }, (_, index) =>
    post('/auth/password', { email: `u${index}@example.com`, password: 'x' }, from('192.0.2.1')),
  );
  assert.equal(await countOf('429 too_many_attempts', guesses), 3);
  await ok(post('/auth/password', { email, password: PASSWORD }, from('192.0.2.2')));
});

test('an IPv6 network counts as one address', () => {
  assert.equal(networkOf('2001:db8:0:1::5'), networkOf('2001:DB8:0:1:ffff::9'));
  assert.notEqual(networkOf('2001:db8:0:1::5'), networkOf('2001:db8:0:2::5'));
  assert.equal(networkOf('::ffff:192.0.2.1'), networkOf('192.0.2.1'));
});

test('tickets and limits hold across servers', needsPostgres, async (t) => {
  const { server, post, secret } = await withAda(t, { engine: 'postgres' });
  const other = await startTestServer(t, { storage: server.storage, clock: server.clock });
  const { ticket } = await ok(post('/auth/password', { email, password: PASSWORD }));
  await ok(other.anonymous.post('/auth/otp', { ticket, code: nextCode(server, secret) }));

  const guesses = Array.from({ length: 16 }, (_, index) =>
    [server, other][index % 2].anonymous.post('/auth/password', { email, password: 'wrong' }),
  );
  assert.equal(await countOf('400 invalid_credentials', guesses), 10);
});
