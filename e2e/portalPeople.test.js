import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startIdentityProvider } from '#server/auth/testing/identityProvider.js';
import { codeFor, nextCode, ok, PASSWORD } from '#server/auth/testing/signIn.js';
import { createSetupLink } from '#server/members/invitations.js';
import { addOrganisation, apiClient, startTestServer } from '#server/testing/index.js';

import { assertAccessible } from './support/index.js';
import { openDesktop, PORTAL_DIR, skip } from './support/portal.js';

const startServer = (t) =>
  startTestServer(t, { engine: 'sqlite', env: { SECOPS_PORTAL_DIR: PORTAL_DIR } });

const field = (page, label) => page.getByLabel(label, { exact: true });
const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();
const heading = (page, name) => page.getByRole('heading', { name, exact: true }).waitFor();
const row = (page, hasText) => page.getByRole('row').filter({ hasText });
const goTo = (page, name) => page.getByRole('menuitem', { name, exact: true }).click();

async function fill(page, values, button) {
  for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
  await press(page, button);
}

async function confirm(page, scope, label) {
  await press(scope, label);
  await press(page.getByRole('dialog'), label);
}

async function takeSecret(page, label) {
  const secret = await field(page, label).inputValue();
  await press(page, 'Done');
  return secret;
}

// Contrast cannot be judged in the middle of a fade.
async function assertAccessibleAtRest(page) {
  await page.waitForFunction(() => document.getAnimations().length === 0);
  await assertAccessible(page);
}

async function signOut(page, name) {
  await press(page, name);
  await goTo(page, 'Logout');
  await heading(page, 'Sign in');
}

async function addAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const verifies = { hasResidentKey: true, hasUserVerification: true, isUserVerified: true };
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', ...verifies },
  });
}

/** A server with an organisation, and the portal open for a new member, Ada, with a passkey. */
async function joinAs(t, role) {
  const server = await startServer(t);
  const org = await addOrganisation(server);
  const { url } = await ok(org.admin.api.post('/invitations', { email: 'ada@example.com', role }));
  const page = await openDesktop(t);
  await addAuthenticator(page);
  await page.goto(url);
  await fill(page, { 'Your name': 'Ada' }, 'Continue');
  await press(page, 'Make a passkey');
  await page.getByRole('menuitem', { name: 'My account' }).waitFor();
  return { server, org, page, url };
}

describe('people in the portal', { skip }, () => {
  test('the set-up link makes an admin, who signs in with a password and a code', async (t) => {
    const server = await startServer(t);
    const page = await openDesktop(t);
    await page.goto(await createSetupLink(server.ctx));
    await fill(
      page,
      { 'Organisation name': 'Acme', 'E-mail': 'ada', 'Your name': 'Ada' },
      'Continue',
    );
    await page.getByText('Enter an address such as').waitFor();
    await fill(page, { 'E-mail': 'ada@example.com' }, 'Continue');
    await press(page, 'Set a password and one-time code');
    await fill(page, { Password: PASSWORD }, 'Continue');
    const secret = await field(page, 'Secret key').inputValue();
    await assertAccessibleAtRest(page);
    await fill(page, { 'One-time code': codeFor(server, secret) }, 'Finish');

    await goTo(page, 'Members');
    await confirm(page, row(page, 'ada@example.com'), 'Remove');
    await page.getByRole('alert').getByText(/admin/).waitFor();

    await signOut(page, 'Ada');
    await fill(page, { 'E-mail': 'ADA@example.com' }, 'Continue');
    await fill(page, { Password: 'not the password' }, 'Continue');
    await page.getByRole('main').getByRole('alert').waitFor();
    await fill(page, { Password: PASSWORD }, 'Continue');
    await fill(page, { 'One-time code': nextCode(server, secret) }, 'Sign in');
    await goTo(page, 'Members');
    await row(page, 'Password and code').waitFor();
  });

  test('a member joins with a passkey, sees only their own pages, and is put out on removal', async (t) => {
    const { org, page, url } = await joinAs(t, 'member');
    await heading(page, 'Ways to sign in');
    assert.deepEqual(await page.getByRole('menuitem').allTextContents(), [
      'My account',
      'Sessions',
    ]);
    await assertAccessibleAtRest(page);

    await signOut(page, 'Ada');
    await fill(page, { 'E-mail': 'ada@example.com' }, 'Continue');
    await press(page, 'Use a passkey');
    await page.getByText(/Last used/).waitFor();

    const { items } = await ok(org.admin.api.get('/members'));
    await ok(org.admin.api.delete(`/members/${items.find((m) => m.displayName === 'Ada').id}`));
    await goTo(page, 'Sessions');
    await page.getByText('Your session has ended').waitFor();
    await page.goto(url);
    await heading(page, 'This link did not open');
  });

  test('an admin manages members, links, API keys and devices', async (t) => {
    const { server, org, page } = await joinAs(t, 'admin');
    await ok(
      org.member.api.post('/devices', {
        token: 'd'.repeat(32),
        platform: 'ios',
        name: 'Duty phone',
      }),
    );
    await goTo(page, 'Members');
    await press(row(page, org.member.email), 'Edit');
    await field(page, 'Role').selectOption('Viewer');
    await press(page, 'Save');
    await row(page, org.member.email).getByRole('cell', { name: 'Viewer', exact: true }).waitFor();
    assert.equal((await ok(org.member.api.get('/me'))).role, 'viewer');
    await confirm(page, row(page, org.viewer.email), 'Remove');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    assert.equal((await org.viewer.api.get('/me')).status, 401);
    await assertAccessibleAtRest(page);
    await confirm(page, row(page, 'ada@example.com'), 'Make recovery link');
    const recovery = await takeSecret(page, 'Recovery link');

    await goTo(page, 'Invitations');
    await row(page, 'Expires').waitFor();
    await press(page, 'Invite someone');
    await fill(page, { 'E-mail': 'bo@example.com' }, 'Make link');
    assert.match(await takeSecret(page, 'Invitation link'), /#\/join\?token=/);
    await confirm(page, row(page, 'bo@example.com'), 'Revoke');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    assert.deepEqual(
      (await ok(org.admin.api.get('/invitations'))).items.map(({ kind }) => kind),
      ['recovery'],
    );

    await goTo(page, 'API keys');
    await press(page, 'New API key');
    await fill(page, { Name: 'Reports' }, 'Make key');
    const script = apiClient(server.url, await takeSecret(page, 'API key'));
    assert.equal((await ok(script.get('/me'))).role, 'viewer');
    await confirm(page, row(page, 'Reports'), 'Revoke');
    await page.getByText('No API keys yet').waitFor();
    assert.equal((await script.get('/me')).status, 401);

    await goTo(page, 'Devices');
    await confirm(page, row(page, 'Duty phone'), 'Remove');
    await page.getByText('No devices yet').waitFor();
    assert.equal((await org.member.api.get('/me')).status, 401);

    await page.goto(recovery);
    await heading(page, 'Recover your account');
    await press(page, 'Continue');
    await press(page, 'Make a passkey');
    await page.getByRole('menuitem', { name: 'Members' }).waitFor();
  });

  test('an admin sets up single sign-on, links it and signs in with it', async (t) => {
    const { server, page } = await joinAs(t, 'admin');
    const provider = await startIdentityProvider(
      t,
      `${server.ctx.settings.publicUrl}/auth/sso/return`,
    );
    const { issuer, clientId, clientSecret } = provider.settings;
    provider.signInAs('ada');
    await goTo(page, 'Single sign-on');
    await fill(
      page,
      { Issuer: issuer, 'Client ID': clientId, 'Client secret': clientSecret },
      'Save',
    );
    await page.getByRole('button', { name: 'Turn off' }).waitFor();
    assert.equal(await field(page, 'Client secret').inputValue(), '');

    await goTo(page, 'My account');
    await press(page, 'Link single sign-on');
    await page
      .getByRole('listitem')
      .filter({ hasText: /^Single sign-onAdded/ })
      .waitFor();

    await signOut(page, 'Ada');
    await fill(page, { 'E-mail': 'ada@example.com' }, 'Continue');
    await press(page, 'Use single sign-on');
    await goTo(page, 'Sessions');
    await row(page, 'This browser').getByText('Single sign-on').waitFor();
  });
});
