import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { assertAccessible, startSandbox } from './support/index.js';
import { openPortal, skip } from './support/portal.js';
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

describe("the portal's connections, groups and schedule", { skip }, () => {
  let sandbox;
  before(async () => (sandbox = await startSandbox({ empty: true })));
  after(() => sandbox.stop());
  const listed = async (path) => (await sandbox.api('GET', path)).items;

  test('a connection is tested, saved and edited without its secret coming back', async (t) => {
    const { C2: keys } = await sandbox.control('GET', '/credentials');
    const page = await openPortal(t, sandbox);
    await startCreating(page, 'Connections');
    await fillConnection(page, 'C2', 'Second account', { ...keys, region: 'Virginia' });
    await page.getByText('guardduty:ListFindings').waitFor();
    await press(page, 'Test');
    await page.getByText('Region should look like us-east-1').waitFor();

    await input(page, 'Region').fill(keys.region);
    await input(page, 'Secret access key').fill('not-the-secret');
    await press(page, 'Test');
    await page.getByRole('alert').waitFor();
    assert.equal(await page.getByText('The keys work.').count(), 0);
    await assertAccessible(page);
    await input(page, 'Secret access key').fill(keys.secretAccessKey);
    await press(page, 'Save');
    await row(page, /Second account.*Syncing/).waitFor();
    await assertAccessible(page);

    await row(page, 'Second account').getByRole('link', { name: 'Edit' }).click();
    assert.equal(await input(page, 'Access key ID').inputValue(), keys.accessKeyId);
    assert.equal(await input(page, 'Secret access key').inputValue(), '');
    await press(page, 'Test');
    await page.getByText('The keys work.').waitFor();
    await input(page, 'Name').fill('Renamed');
    await press(page, 'Save');
    await row(page, /Renamed.*Syncing/)
      .getByRole('link', { name: 'Edit' })
      .click();
    await press(page, 'Delete');
    await press(page, 'Confirm');
    await page.getByRole('link', { name: 'Create' }).waitFor();
    assert.ok(!(await listed('/connections')).some(({ label }) => label === 'Renamed'));
  });

  test('a source that its only group drops is reported, and the members stay', async (t) => {
    const [group] = await listed('/groups');
    const page = await openPortal(t, sandbox, `/groups/${group.id}`);
    await choose(page, 'CrowdStrike Falcon', 'Never');
    await choose(page, 'Amazon GuardDuty', 'Critical only');
    await assertAccessible(page);
    await press(page, 'Save');
    await row(page, 'GuardDuty: Critical only').waitFor();

    const { warnings } = await sandbox.api('GET', '/routing');
    const { message } = warnings.find(
      ({ source, reason }) => source === 'E1' && reason === 'no_group',
    );
    await page.getByTestId('routing-warning').getByText(message).waitFor();
    const [saved] = await listed('/groups');
    assert.deepEqual([saved.everyone, saved.memberIds], [group.everyone, group.memberIds]);
    await assertAccessible(page);
  });

  test("a block is read in the chosen time zone, not the browser's", async (t) => {
    const [group] = await listed('/groups');
    const year = new Date().getFullYear() + 5;
    const page = await openPortal(t, sandbox, '/oncall/blocks/create', { timezoneId: 'UTC' });
    await choose(page, 'Group', group.name);
    await choose(page, 'Member', 'member@sandbox.example');
    await chooseTimeZone(page, 'Asia/Tokyo');
    await input(page, 'From').fill(`${year}-03-02T09:00`);
    await input(page, 'Until').fill(`${year}-03-02T08:00`);
    await press(page, 'Save');
    await page.getByText('Must be after the start').waitFor();
    await input(page, 'Until').fill(`${year}-03-02T17:00`);
    await press(page, 'Save');
    await row(page, `${year}`).waitFor();
    await assertAccessible(page);

    const { startsAt, endsAt } = (await listed('/oncall/blocks')).at(-1);
    assert.deepEqual(
      [startsAt, endsAt],
      [`${year}-03-02T00:00:00.000Z`, `${year}-03-02T08:00:00.000Z`],
    );
    await row(page, `${year}`).getByRole('button', { name: 'Delete' }).click();
    await press(page, 'Confirm');
    await row(page, `${year}`).waitFor({ state: 'detached' });
  });

  test('a rota that puts nobody on call is refused, and turns keep the order chosen', async (t) => {
    const [group] = await listed('/groups');
    const page = await openPortal(t, sandbox, '/oncall/rotas/create');
    await choose(page, 'Group', group.name);
    await assertAccessible(page);
    await press(page, 'Save');
    await page.getByText('This rota puts nobody on call').waitFor();

    await choose(page, 'Members, in turn', 'member@sandbox.example');
    await choose(page, 'Members, in turn', 'admin@sandbox.example');
    await press(page, 'Save');
    await row(page, /Monday 09:00: .*Member, then .*Admin/).waitFor();
    await assertAccessible(page);
    await goTo(page, 'On-call schedule');
    await row(page, 'Rota').first().waitFor();
  });
});
