import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startIdentityProvider } from '#server/auth/testing/identityProvider.js';
import { ok, PASSWORD } from '#server/auth/testing/signIn.js';

import { assertAccessible, skip, storedOnDevice } from './support/index.js';
import { startOrganisation } from './support/organisation.js';
import { enrolPassword, openSignIn, signedIn, submit } from './support/signIn.js';

describe('Org Sign-In', { skip }, () => {
  for (const colorScheme of ['light', 'dark']) {
    test(`by password and code, with each mistake explained, in the ${colorScheme} theme`, async (t) => {
      const { server, org } = await startOrganisation(t);
      const nextCode = await enrolPassword(server, org.member);
      const page = await openSignIn(t, server, { colorScheme });

      await submit(page, 'email', 'not an address');
      await page.getByTestId('sign-in-email-error').waitFor();
      assert.equal(await page.getByTestId('sign-in-sandbox').count(), 0);
      await submit(page, 'email', ` ${org.member.email.toUpperCase()} `);

      await submit(page, 'password', 'not the password');
      await page
        .getByTestId('sign-in-password-error')
        .getByText(/is wrong/)
        .waitFor();
      await assertAccessible(page);
      await submit(page, 'password', PASSWORD);

      const code = nextCode();
      await submit(page, 'code', String((Number(code) + 1) % 1e6).padStart(6, '0'));
      await page.getByTestId('sign-in-code-error').waitFor();
      await assertAccessible(page);
      await submit(page, 'code', code);
      await signedIn(page);

      await page.reload();
      await signedIn(page);
      assert.ok(!(await storedOnDevice(page)).includes(PASSWORD));
    });
  }

  test('by passkey', async (t) => {
    const { server, org } = await startOrganisation(t);
    const page = await openSignIn(t, server);
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('WebAuthn.enable');
    await devtools.send('WebAuthn.addVirtualAuthenticator', {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasResidentKey: true,
        hasUserVerification: true,
        isUserVerified: true,
      },
    });

    await submit(page, 'email', org.member.email);
    await page.getByTestId('sign-in-passkey').click();
    await page
      .getByTestId('sign-in-failure')
      .getByText(/No passkey was used/)
      .waitFor();

    const { ticket, options } = (await org.member.api.post('/me/passkey/options')).body;
    const credential = await page.evaluate(async (asked) => {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(asked);
      return (await navigator.credentials.create({ publicKey })).toJSON();
    }, options);
    assert.equal((await org.member.api.post('/me/passkey', { ticket, credential })).status, 204);

    await page.getByTestId('sign-in-retry').click();
    await signedIn(page);
  });

  test('by single sign-on, once the identity is linked to a member', async (t) => {
    const { server, org } = await startOrganisation(t);
    const provider = await startIdentityProvider(t, `${server.publicUrl}/auth/sso/return`);
    await ok(org.admin.api.put('/sso', provider.settings));
    const page = await openSignIn(t, server);

    provider.signInAs('ana');
    await submit(page, 'email', org.member.email);
    await page.getByTestId('sign-in-sso').click();
    await page
      .getByTestId('sign-in-failure')
      .getByText(/not linked to a member/)
      .waitFor();

    const { ticket, url } = await ok(org.member.api.post('/me/sso'));
    const [, result] = (await provider.visit(url, 'ana')).split('result=');
    await ok(server.anonymous.post('/auth/sso/callback', { ticket, result }));

    await page.getByTestId('sign-in-retry').click();
    await signedIn(page);
    assert.ok(!page.url().includes('result='));
  });

  test('a server that cannot be reached gives the reason and a retry', async (t) => {
    const { server, org } = await startOrganisation(t);
    const page = await openSignIn(t, server);
    await page.route('**/auth/start', (route) => route.abort(), { times: 1 });
    await submit(page, 'email', org.member.email);
    await page
      .getByTestId('sign-in-failure')
      .getByText(/could not be reached/)
      .waitFor();
    await page.getByTestId('sign-in-retry').click();
    await page.getByTestId('sign-in-password').waitFor();
  });
});
