import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { addOrganisation, apiClient, onEachEngine } from '../testing/index.js';
import { startIdentityProvider } from './testing/identityProvider.js';
import { audited, invite, ok, outcome, startOrganisation } from './testing/signIn.js';

const email = 'ada@example.com';
const resultOf = (address) => address.split('result=')[1];

async function withProvider(t, options) {
  const team = await startOrganisation(t, options);
  const { server, admin } = team;
  const { post } = server.anonymous;
  const { redirectUri } = await ok(admin.api.get('/sso'));
  const provider = await startIdentityProvider(t, redirectUri, { claimedEmail: admin.email });
  await ok(admin.api.put('/sso', provider.settings));

  async function finish(begin, subject, via = provider) {
    const { ticket, url } = await ok(begin);
    return post('/auth/sso/callback', { ticket, result: resultOf(await via.visit(url, subject)) });
  }
  const signIn = (subject, address = email) =>
    finish(post('/auth/sso/start', { email: address }), subject);
  const whoIs = async (call) =>
    (await ok(apiClient(server.url, (await ok(call)).token).get('/me'))).email;
  return { ...team, post, provider, redirectUri, finish, signIn, whoIs };
}

onEachEngine('single sign-on', (engine) => {
  it('binds an identity through an invitation, and returns each client to its own address', async (t) => {
    const { server, admin, post, provider, finish, whoIs } = await withProvider(t, { engine });
    const token = await invite(admin, email);
    const joining = post('/invitations/sso', { token, displayName: 'Ada' });
    assert.equal(await whoIs(finish(joining, 'ada-1')), email);

    const { publicUrl } = server.ctx.settings;
    const addresses = {
      phone: 'secopsalerts://sso?',
      web: `${publicUrl}/app/sso#`,
      portal: `${publicUrl}/portal/#/sso?`,
    };
    for (const [client, address] of Object.entries(addresses)) {
      const { ticket, url } = await ok(post('/auth/sso/start', { email, client }));
      const query = new URL(url).searchParams;
      assert.ok(query.get('nonce') && query.get('state') && !url.includes(ticket));
      assert.equal(query.get('code_challenge_method'), 'S256');

      const [returnedTo, result] = (await provider.visit(url, 'ada-1')).split('result=');
      assert.equal(returnedTo, address);
      assert.equal(await whoIs(post('/auth/sso/callback', { ticket, result })), email);
      const again = post('/auth/sso/callback', { ticket, result });
      assert.equal(await outcome(again), '400 ticket_expired');
    }
  });

  it('never matches by e-mail; a signed-in member links an identity, and only one member', async (t) => {
    const { admin, member, finish, signIn, whoIs } = await withProvider(t, { engine });
    assert.equal(await outcome(signIn('someone', admin.email)), '400 sso_not_linked');
    assert.equal((await audited(admin, 'sign_in'))[0].result, 'failed');

    await ok(finish(member.api.post('/me/sso'), 'someone'));
    assert.equal(await whoIs(signIn('someone', admin.email)), member.email);
    assert.equal(await outcome(finish(admin.api.post('/me/sso'), 'someone')), '409 conflict');
  });
});

test('a result works only for the client that began it, and with its own nonce', async (t) => {
  const { member, post, provider, finish } = await withProvider(t);
  await ok(finish(member.api.post('/me/sso'), 'someone'));
  const begin = () => ok(post('/auth/sso/start', { email }));
  async function complete({ ticket }, url) {
    const result = resultOf(await provider.visit(url, 'someone'));
    return outcome(post('/auth/sso/callback', { ticket, result }));
  }
  assert.equal(await complete(await begin(), (await begin()).url), '400 sso_failed');

  const begun = await begin();
  assert.equal(await complete(begun, begun.url.replace('nonce=', 'nonce=x')), '400 sso_failed');
});

test("a provider's refusal reaches the client, and an unknown state goes nowhere", async (t) => {
  const { server, signIn } = await withProvider(t);
  assert.equal(await outcome(signIn(null)), '400 sso_failed');
  const stray = await server.anonymous.get('/auth/sso/return?state=unknown&code=1');
  assert.deepEqual([stray.status, stray.headers.get('location')], [400, null]);
});

test('the same subject at another issuer, or in another organisation, is someone else', async (t) => {
  const { server, admin, member, post, provider, redirectUri, finish, signIn } =
    await withProvider(t);
  await ok(finish(member.api.post('/me/sso'), 'someone'));

  const other = await addOrganisation(server, 'Other Corp');
  await ok(other.admin.api.put('/sso', { ...provider.settings, domains: ['Other.example'] }));
  assert.equal(await outcome(signIn('someone', 'a@other.example')), '400 sso_not_linked');

  const next = await startIdentityProvider(t, redirectUri);
  await ok(admin.api.put('/sso', next.settings));
  const attempt = finish(post('/auth/sso/start', { email }), 'someone', next);
  assert.equal(await outcome(attempt), '400 sso_not_linked');
});

test('the settings keep their secret, and decide who is offered single sign-on', async (t) => {
  const { server, admin, post, provider, signIn } = await withProvider(t);
  const { issuer, clientId, clientSecret } = provider.settings;
  const put = (body) => admin.api.put('/sso', { issuer, clientId, ...body });
  const offered = async (address) =>
    (await ok(post('/auth/start', { email: address }))).methods.includes('sso');

  const saved = await ok(put({ domains: ['example.com'] }));
  assert.equal(await outcome(signIn('someone')), '400 sso_not_linked');
  assert.deepEqual([await offered(email), await offered('a@other.example')], [true, false]);

  assert.equal(await outcome(put({ issuer: `${issuer}/other` })), '400 invalid');
  assert.equal(await outcome(put({ issuer: `${issuer}/x`, clientSecret })), '400 sso_unavailable');
  const rows = await server.ctx.db.selectFrom('ssoProviders').selectAll().execute();
  const seen = [saved, rows, server.logs, await audited(admin, 'sso_update')];
  assert.ok(!JSON.stringify(seen).includes(clientSecret));

  await ok(admin.api.delete('/sso'));
  assert.equal(await offered(email), false);
  assert.equal(await outcome(post('/auth/sso/start', { email })), '400 sso_unavailable');
});

test('a server that is not on loopback takes no plain http issuer', async (t) => {
  const env = { SECOPS_PUBLIC_URL: 'https://alerts.example.com' };
  const { admin } = await startOrganisation(t, { env });
  const { settings } = await startIdentityProvider(t, `${env.SECOPS_PUBLIC_URL}/auth/sso/return`);
  assert.match((await admin.api.put('/sso', settings)).body.error.message, /https/);
});
