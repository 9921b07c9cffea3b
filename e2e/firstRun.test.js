import assert from 'node:assert/strict';
import { test } from 'node:test';

import { TOTP } from 'otpauth';

import { splitId } from '#core/alerts/ids.js';
import { sourceOf } from '#core/sources/registry.js';
import { buildRecord } from '#core/demo/records/build.js';
import { PASSWORD } from '#server/auth/testing/signIn.js';
import { createStorage, spawnServer } from '#server/testing/index.js';
import { startVendors } from '#server/testing/vendors.js';

import { confirmByTyping, machine, showing } from './support/incident.js';
import { openDesktop, PORTAL_DIR, skip } from './support/portal.js';
import {
  choose,
  chooseTimeZone,
  fillConnection,
  goTo,
  input,
  press,
  row,
  startCreating,
} from './support/portalForms.js';
import { APP_DIR } from './support/requirements.js';
import { openSignIn, signInByPassword } from './support/signIn.js';

const CODE_STEP_MS = 30_000;
const TITLE = 'Credentials read from memory';

/** Finishes the open link with a password, and returns a maker of the next one-time code. */
async function enrol(page, name) {
  await input(page, 'Your name').fill(name);
  await press(page, 'Continue');
  await press(page, 'Set a password and one-time code');
  await input(page, 'Password').fill(PASSWORD);
  await press(page, 'Continue');
  const codes = new TOTP({ secret: await input(page, 'Secret key').inputValue() });
  await input(page, 'One-time code').fill(codes.generate());
  await press(page, 'Finish');
  await page.getByRole('menuitem', { name: 'My account' }).waitFor();
  return () => codes.generate({ timestamp: Date.now() + CODE_STEP_MS });
}

async function invite(portal, email) {
  await goTo(portal, 'Invitations');
  await press(portal, 'Invite someone');
  await input(portal, 'E-mail').fill(email);
  await press(portal, 'Make link');
  const link = await input(portal, 'Invitation link').inputValue();
  await press(portal, 'Done');
  return link;
}

test('from an empty database to the on-call member isolating a host', { skip }, async (t) => {
  const vendors = await startVendors(t);
  const server = await spawnServer(t, {
    storage: await createStorage(t),
    env: { SECOPS_APP_DIR: APP_DIR, SECOPS_PORTAL_DIR: PORTAL_DIR },
    simulatorUrl: vendors.url,
  });
  const [, setupLink] = await server.printed(/^(http\S+#\/setup\S+)\n/m);

  const portal = await openDesktop(t, { timezoneId: 'UTC' });
  await portal.goto(setupLink);
  await input(portal, 'Organisation name').fill('Example Ltd');
  await input(portal, 'E-mail').fill('ada@example.com');
  await enrol(portal, 'Ada Admin');

  const email = 'omar@example.com';
  const invited = await openDesktop(t);
  await invited.goto(await invite(portal, email));
  const nextCode = await enrol(invited, 'Omar Oncall');
  await invited.close();

  await startCreating(portal, 'Connections');
  await fillConnection(portal, 'E1', 'Head office', vendors.credentials.E1);
  await press(portal, 'Test');
  await portal.getByText('The keys work.').waitFor();
  await press(portal, 'Save');
  await row(portal, /Head office.*Syncing/).waitFor();
  await portal
    .getByTestId('routing-warning')
    .getByText(/Falcon: Nobody/)
    .waitFor();

  // With the starting group gone, only the new group's rota can decide who is paged.
  await goTo(portal, 'Groups');
  await row(portal, 'All members').getByRole('link', { name: 'Edit' }).click();
  await press(portal, 'Delete');
  await press(portal, 'Confirm');
  await portal
    .getByTestId('routing-warning')
    .getByText(/Falcon: No group/)
    .waitFor();

  await startCreating(portal, 'Groups');
  await input(portal, 'Name').fill('Responders');
  await choose(portal, 'Members', 'Ada Admin');
  await choose(portal, 'Members', 'Omar Oncall');
  await choose(portal, 'CrowdStrike Falcon', 'High and above');
  await press(portal, 'Save');
  await row(portal, /Responders.*Omar Oncall.*Falcon: High and above/).waitFor();

  await startCreating(portal, 'Rotas');
  await choose(portal, 'Group', 'Responders');
  await chooseTimeZone(portal, 'Europe/London');
  await input(portal, 'Time').fill('00:00');
  await choose(portal, 'Members, in turn', 'Omar Oncall');
  await press(portal, 'Save');
  await row(portal, /Responders.*Europe\/London.*Monday 00:00: Omar Oncall/).waitFor();
  await goTo(portal, 'On-call schedule');
  await row(portal, /Omar Oncall.*On call now.*Responders/).waitFor();

  const phone = await openSignIn(t, { publicUrl: new URL(setupLink).origin });
  const registered = phone.waitForResponse((reply) => reply.url().endsWith('/devices'));
  await signInByPassword(phone, { email }, nextCode);
  assert.ok((await registered).ok());
  await portal.getByTestId('routing-warning').waitFor({ state: 'detached' });

  const event = { key: TITLE, title: TITLE, at: Date.now(), severity: 'critical' };
  const record = buildRecord('E1', { ...event, hosts: [machine('fin-7')] });
  vendors.control.putAlerts('E1', [record]);
  await phone.getByTestId('nav-tab-inbox').click();
  await phone.getByTestId('inbox-row').filter({ hasText: TITLE }).click();
  await phone.getByTestId('action-isolate').click();
  await confirmByTyping(phone, 'fin-7');
  await showing(phone, 'alert-detail-containment', 'Contained');
  const { nativeId } = splitId(sourceOf('E1').normalise(record).hostId);
  assert.equal(vendors.control.getHost('E1', nativeId).status, 'contained');

  await goTo(portal, 'Audit trail');
  for (const entry of [
    /Ada Admin.*Set up/i,
    /Ada Admin.*Invite.*omar@example\.com/i,
    /Omar Oncall.*Join/i,
    /Ada Admin.*Add connection.*Head office/i,
    /Ada Admin.*Add group.*Responders/i,
    /Ada Admin.*Add rota.*Responders/i,
    /Omar Oncall.*Register device/i,
    new RegExp(`Page.*${TITLE}`, 'i'),
    /Omar Oncall.*Isolate.*FIN-7.*Done/i,
  ]) {
    await row(portal, entry).first().waitFor();
  }
  const pages = row(portal, TITLE).filter({
    has: portal.getByRole('cell', { name: 'Page', exact: true }),
  });
  assert.equal(await pages.count(), 1);
  assert.match(await pages.textContent(), /"recipient": "Omar Oncall"/);
});
