import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, test } from 'node:test';

import { eventually } from '#core/testing/eventually.js';

import { assertAccessible, openPhone, skip } from './support/index.js';
import { startOrganisation } from './support/organisation.js';

const HOUR_MS = 3_600_000;
const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** Opens the app with a member's session, by answering the stand-in sign-in in the browser. */
async function openAs(t, server, { token }, options) {
  const page = await openPhone(t, options);
  await page.route('**/sandbox', (route) => route.fulfill({ json: { profiles: ['member'] } }));
  await page.route('**/sandbox/sign-in', (route) => route.fulfill({ json: { token } }));
  await page.goto(`${server.publicUrl}/app/`);
  await page.getByTestId('mode-select-org').click();
  await page.getByTestId('sign-in-sandbox-member').click();
  await page.getByTestId('nav-tab-on-call').waitFor();
  return page;
}

async function addBlock({ admin }, { id: userId }, from, to) {
  const [{ id: groupId }] = (await admin.api.get('/groups')).body.items;
  const block = { groupId, userId, startsAt: inHours(from), endsAt: inHours(to) };
  assert.equal((await admin.api.post('/oncall/blocks', block)).status, 201);
}

describe('On-Call', { skip }, () => {
  test('a member is told whether they can be paged, and sees no admin cards', async (t) => {
    const { server, org } = await startOrganisation(t);
    const page = await openAs(t, server, org.member);
    async function assertDuty(words) {
      await page.getByTestId('nav-tab-alert-list').click();
      await page.getByTestId('nav-tab-on-call').click();
      await page.getByTestId('on-call-duty').getByText(words).waitFor();
    }

    await assertDuty('You can be paged');
    await addBlock(org, org.admin, -1, 2);
    await assertDuty('You are off call');
    await page.getByTestId('on-call-now').getByText(org.admin.displayName).waitFor();
    await addBlock(org, org.member, -1, 2);
    await assertDuty('You are on call');
    await page
      .getByTestId('on-call-blocks')
      .getByText(/^From /)
      .waitFor();
    assert.equal(await page.getByTestId('on-call-routing').count(), 0);

    await page.route('**/oncall', (route) => route.abort());
    await assertDuty('You are on call');
    await page.getByText('This may be out of date').waitFor();
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`an admin is warned of alerts that go nowhere, in the ${colorScheme} theme`, async (t) => {
      const { server, org, connect } = await startOrganisation(t);
      const { api } = org.admin;
      const gone = createServer((_, reply) => reply.writeHead(410).end()).listen(0, '127.0.0.1');
      t.after(() => gone.close());
      await once(gone, 'listening');
      const url = `http://127.0.0.1:${gone.address().port}/`;
      const endpoint = (await api.post('/webhooks', { url, label: 'SIEM' })).body;

      const [group] = (await api.get('/groups')).body.items;
      await api.patch(`/groups/${group.id}`, { sources: [{ source: 'E1', minSeverity: 'high' }] });
      await connect('C2');
      await eventually(async () => (await api.get('/alerts')).body.items.length === 1);
      await api.post(`/webhooks/${endpoint.id}/backfill`);
      await eventually(async () => (await api.get('/webhooks')).body.items[0].state === 'disabled');

      const page = await openAs(t, server, org.admin, { colorScheme });
      const notice = page.getByTestId('alert-list-admin-notice');
      await notice.getByText(/GuardDuty alerts would page nobody\. .*SIEM is disabled/).waitFor();
      await page.getByTestId('alert-list-admin-review').click();
      await page.getByTestId('on-call-routing-c2').getByText('Reaches nobody').waitFor();
      await page.getByTestId('on-call-webhooks').getByText('Disabled', { exact: true }).waitFor();
      await assertAccessible(page);
    });
  }
});
