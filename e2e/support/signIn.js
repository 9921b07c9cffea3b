import { nextCode, ok, PASSWORD } from '#server/auth/testing/signIn.js';

import { openPhone } from './browser.js';

/** Gives a member a password, and returns a function that makes their next one-time code. */
export async function enrolPassword(server, { api }) {
  const { ticket, secret } = await ok(api.post('/me/password', { password: PASSWORD }));
  const code = () => nextCode(server, secret);
  await ok(api.post('/me/otp', { ticket, code: code() }));
  return code;
}

export async function openSignIn(t, server, options) {
  const page = await openPhone(t, options);
  await page.goto(`${server.publicUrl}/app/`);
  await page.getByTestId('mode-select-org').click();
  return page;
}

export async function submit(page, field, text) {
  await page.getByTestId(`sign-in-${field}`).fill(text);
  await page.getByTestId(`sign-in-${field}`).press('Enter');
}

export async function signInByPassword(page, { email }, makeCode) {
  await submit(page, 'email', email);
  await submit(page, 'password', PASSWORD);
  await submit(page, 'code', makeCode());
  await signedIn(page);
}

export const signedIn = (page) => page.getByTestId('nav-tab-on-call').waitFor();
