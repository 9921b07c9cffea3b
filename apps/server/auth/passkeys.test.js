import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { readSettings } from '../settings.js';
import { apiClient, onEachEngine, startTestServer } from '../testing/index.js';
import { createAuthenticator } from './testing/authenticator.js';
import { invite, ok, outcome, startOrganisation } from './testing/signIn.js';

const email = 'ada@example.com';

async function withPasskey(t, options) {
  const { server, admin } = await startOrganisation(t, options);
  const { post } = server.anonymous;
  const key = createAuthenticator(server.ctx.settings.publicUrl);
  const token = await invite(admin, email);
  const begun = await ok(post('/invitations/passkey/options', { token, displayName: 'Ada' }));
  const credential = key.create(begun.options);
  const session = await ok(post('/invitations/passkey', { ticket: begun.ticket, credential }));

  async function prepare(how, authenticator = key) {
    const { passkey } = await ok(post('/auth/start', { email }));
    return { ticket: passkey.ticket, credential: authenticator.get(passkey.options, how) };
  }
  const signIn = async (...given) => post('/auth/passkey', await prepare(...given));
  return { server, post, key, prepare, signIn, api: apiClient(server.url, session.token) };
}

onEachEngine('passkeys', (engine) => {
  it('signs in with a passkey made from an invitation, and never twice with one answer', async (t) => {
    const { server, post, prepare } = await withPasskey(t, { engine });
    const answer = await prepare();
    const { token } = await ok(post('/auth/passkey', answer));
    assert.equal((await ok(apiClient(server.url, token).get('/me'))).email, email);

    assert.equal(await outcome(post('/auth/passkey', answer)), '400 ticket_expired');
    const replayed = { ...(await prepare()), credential: answer.credential };
    assert.equal(await outcome(post('/auth/passkey', replayed)), '400 invalid_passkey');
  });

  it('refuses another origin, an unverified user, another key and a falling count', async (t) => {
    const { server, post, key, prepare, signIn } = await withPasskey(t, { engine });
    const stranger = createAuthenticator(server.ctx.settings.publicUrl);
    const forged = await prepare({}, stranger);
    Object.assign(forged.credential, { id: key.id, rawId: key.id });
    const refusals = [
      () => signIn({ origin: 'https://alerts.example' }),
      () => signIn({ verified: false }),
      () => signIn({}, stranger),
      () => post('/auth/passkey', forged),
    ];
    for (const call of refusals) assert.equal(await outcome(call()), '400 invalid_passkey');

    await ok(signIn({ count: 7 }));
    assert.equal(await outcome(signIn({ count: 7 })), '400 invalid_passkey');
  });

  it('adds and removes passkeys, but not the last way in', async (t) => {
    const { server, api, key, signIn } = await withPasskey(t, { engine });
    const [first] = (await ok(api.get('/me/methods'))).items;
    assert.equal(await outcome(api.delete(`/me/methods/${first.id}`)), '409 last_sign_in_method');

    const second = createAuthenticator(server.ctx.settings.publicUrl);
    const { ticket, options } = await ok(api.post('/me/passkey/options'));
    assert.equal(options.excludeCredentials[0].id, key.id);
    await ok(api.post('/me/passkey', { ticket, credential: second.create(options), name: 'Key' }));
    await ok(api.delete(`/me/methods/${first.id}`));

    assert.equal(await outcome(signIn()), '400 invalid_passkey');
    await ok(signIn({}, second));
  });
});

test('the configured phone apps are associated, and only then may Android sign in', async (t) => {
  const fingerprint = Array(32).fill('ab').join(':');
  const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
  const apple = '/.well-known/apple-app-site-association';

  const plain = await withPasskey(t);
  assert.equal(await outcome(plain.signIn({ origin })), '400 invalid_passkey');
  assert.equal(await outcome(plain.server.anonymous.get(apple)), '404 not_found');

  const env = {
    SECOPS_IOS_APP: 'ABCDE12345.com.example.alerts',
    SECOPS_ANDROID_APP: `com.example.alerts,${fingerprint}`,
  };
  const { server, signIn } = await withPasskey(t, { env });
  await ok(signIn({ origin }));
  assert.deepEqual(await ok(server.anonymous.get(apple)), {
    webcredentials: { apps: [env.SECOPS_IOS_APP] },
  });
  const [{ relation, target }] = await ok(server.anonymous.get('/.well-known/assetlinks.json'));
  assert.ok(relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'com.example.alerts',
    sha256_cert_fingerprints: [fingerprint.toUpperCase()],
  });
  assert.throws(() => readSettings({ SECOPS_ANDROID_APP: 'com.example.alerts' }), /fingerprints/);
});

test('passkeys are not offered where the address is an IP', async (t) => {
  const server = await startTestServer(t, { env: { SECOPS_PUBLIC_URL: 'https://192.0.2.1' } });
  const { methods } = await ok(server.anonymous.post('/auth/start', { email }));
  assert.deepEqual(methods, ['password']);
});
