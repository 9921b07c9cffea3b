import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import { alertRows, openPhone, skip, storedOnDevice } from './support/index.js';
import { startOrganisation } from './support/organisation.js';
import { enrolPassword, openSignIn, signInByPassword } from './support/signIn.js';

describe('when access changes', { skip }, () => {
  test("a 401 returns to sign-in, and the next user does not get the last one's cache", async (t) => {
    const { server, org, connect } = await startOrganisation(t);
    const codes = [
      await enrolPassword(server, org.member),
      await enrolPassword(server, org.viewer),
    ];
    await connect('E1', { title: 'Cached for the first user' });
    const page = await openPhone(t);
    // Without a socket, only the 401 itself can tell the app.
    await page.routeWebSocket(/socket\.io/, () => {});
    await page.goto(`${server.publicUrl}/app/`);
    await page.getByTestId('mode-select-org').click();
    await signInByPassword(page, org.member, codes[0]);
    await eventually(async () =>
      (await storedOnDevice(page)).includes('Cached for the first user'),
    );

    await org.admin.api.delete(`/members/${org.member.id}`);
    await page.getByTestId('alert-list-refresh').click();
    await page.getByTestId('sign-in-expired').waitFor();
    assert.equal(await page.getByTestId('sign-in-email').inputValue(), org.member.email);
    assert.equal(await alertRows(page).count(), 0);

    await page.route(/\/alerts(\/changes)?\?/, (route) => route.abort());
    await signInByPassword(page, org.viewer, codes[1]);
    await page.getByTestId('alert-list-link-notice').waitFor();
    assert.equal(await alertRows(page).count(), 0);
    assert.ok(!(await storedOnDevice(page)).includes('Cached for the first user'));
  });

  test('a change of role, and then removal, take effect at once', async (t) => {
    const { server, org, connect } = await startOrganisation(t);
    const nextCode = await enrolPassword(server, org.member);
    await connect('E1', { title: 'Open while demoted' });
    const page = await openSignIn(t, server);
    await signInByPassword(page, org.member, nextCode);
    await page.getByRole('button', { name: 'Live. Show sources' }).waitFor();
    await alertRows(page, 'Open while demoted').click();
    await page.getByTestId('action-ack').waitFor();

    await org.admin.api.patch(`/members/${org.member.id}`, { role: 'viewer' });
    await page.getByTestId('action-ack').waitFor({ state: 'detached' });
    await org.admin.api.delete(`/members/${org.member.id}`);
    await page.getByTestId('sign-in-expired').waitFor();
  });
});
