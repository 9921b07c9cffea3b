import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import {
  audited,
  codeFor,
  invite,
  joinWithPassword,
  ok,
  outcome,
  PASSWORD,
  signInWithPassword,
  startOrganisation,
  tokenOf,
} from '../auth/testing/signIn.js';
import {
  apiClient,
  createStorage,
  onEachEngine,
  runCli,
  startCli,
  startTestServer,
} from '../testing/index.js';
import { createSetupLink } from './invitations.js';

const email = 'ada@example.com';
const open = (server, token) => server.anonymous.post('/invitations/open', { token });

/** Takes a link up to its last step, and returns the function that takes that step. */
async function almostJoin(server, token) {
  const { post } = server.anonymous;
  const begin = post('/invitations/password', { token, displayName: 'Ada', password: PASSWORD });
  const { ticket, secret } = await ok(begin);
  return () => outcome(post('/invitations/otp', { ticket, code: codeFor(server, secret) }));
}

test('serve prints a set-up link once, and recover lets its admin back in', async (t) => {
  const env = { ...(await createStorage(t)).env, SECOPS_PORT: '0' };
  const serving = startCli(t, ['serve'], { env });
  const [link] = await serving.printed(/^http:\S+\/portal\/#\/setup\?token=\S+(?=\n)/m);
  const [, url] = await serving.printed(/Listening on (\S+)/);
  const server = { url, anonymous: apiClient(url), clock: Date };
  const token = tokenOf(link);
  await ok(server.anonymous.post('/setup', { token, orgName: 'Example Corp', email }));
  const first = await joinWithPassword(server, token);
  const me = await ok(first.api.get('/me'));
  assert.deepEqual([me.email, me.role, me.orgName], [email, 'admin', 'Example Corp']);
  assert.equal(await outcome(open(server, token)), '400 invalid_link');

  const unknown = await runCli(t, ['recover', 'nobody@example.com'], { env });
  assert.deepEqual([unknown.code, unknown.stderr.includes(email)], [1, true]);
  const { stdout } = await runCli(t, ['recover', 'Ada@Example.com'], { env });
  const again = await joinWithPassword(server, tokenOf(stdout.trim()), 'a whole new password');
  assert.equal((await audited(again, 'recovery_create'))[0].actor, 'Command line');
  assert.ok(!(await serving.stop()).stderr.includes(token));

  const restarted = startCli(t, ['serve'], { env });
  await restarted.printed(/Listening on/);
  assert.doesNotMatch((await restarted.stop()).stdout, /token=/);
});

onEachEngine('links', (engine) => {
  it('makes one organisation when two set-up links are finished at once', async (t) => {
    const server = await startTestServer(t, { engine });
    const finishers = [];
    for (const name of ['one', 'two']) {
      const token = tokenOf(await createSetupLink(server.ctx));
      const fields = { token, orgName: name, email: `${name}@example.com` };
      await ok(server.anonymous.post('/setup', fields));
      finishers.push(await almostJoin(server, token));
    }
    const outcomes = await Promise.all(finishers.map((finish) => finish()));
    assert.deepEqual(outcomes.sort(), ['200', '400 invalid_link']);
    assert.equal(await createSetupLink(server.ctx), null);
  });

  it('admits one person, with the invited address and role', async (t) => {
    const { server, admin } = await startOrganisation(t, { engine });
    const token = await invite(admin, ' Ada@Example.com', 'viewer');
    const { kind, orgName } = await ok(open(server, token));
    assert.deepEqual([kind, orgName], ['invite', 'Example Corp']);
    const rename = server.anonymous.post('/setup', { token, orgName: 'x', email: 'x@example.com' });
    assert.equal(await outcome(rename), '400 invalid_link');

    const finishers = [await almostJoin(server, token), await almostJoin(server, token)];
    const outcomes = await Promise.all(finishers.map((finish) => finish()));
    assert.deepEqual(outcomes.sort(), ['200', '400 invalid_link']);
    const joined = (await ok(admin.api.get('/members'))).items.at(-1);
    assert.deepEqual([joined.email, joined.role, joined.methods], [email, 'viewer', ['password']]);
    const twice = admin.api.post('/invitations', { email, role: 'admin' });
    assert.equal(await outcome(twice), '409 already_member');
  });

  it('stops working when replaced, revoked or a week old', async (t) => {
    const { server, admin } = await startOrganisation(t, { engine });
    const replaced = await invite(admin, email);
    const finish = await almostJoin(server, await invite(admin, email));
    assert.equal(await outcome(open(server, replaced)), '400 invalid_link');

    const { items } = await ok(admin.api.get('/invitations'));
    assert.deepEqual([items.length, items[0].url], [1, undefined]);
    await ok(admin.api.delete(`/invitations/${items[0].id}`));
    assert.equal(await finish(), '400 invalid_link');

    const old = await invite(admin, email);
    server.clock.advance(7 * 86_400_000);
    assert.equal(await outcome(open(server, old)), '400 invalid_link');
  });

  it('recovery replaces sign-in methods and sessions, and lifts a lock-out', async (t) => {
    const { server, admin } = await startOrganisation(t, { engine });
    const before = await joinWithPassword(server, await invite(admin, email));
    const { id } = await ok(before.api.get('/me'));
    const tryPassword = (password) => server.anonymous.post('/auth/password', { email, password });
    for (let guess = 0; guess < 10; guess++) await tryPassword('forgotten');

    const { url } = await ok(admin.api.post(`/members/${id}/recovery`));
    await ok(before.api.get('/me'));
    const password = 'a whole new password';
    const { secret, api } = await joinWithPassword(server, tokenOf(url), password);
    assert.equal((await ok(api.get('/me'))).id, id);
    assert.equal(await outcome(before.api.get('/me')), '401 unauthenticated');
    assert.equal(await outcome(tryPassword(PASSWORD)), '400 invalid_credentials');
    await ok(signInWithPassword(server, { email, password, secret }));
  });
});
