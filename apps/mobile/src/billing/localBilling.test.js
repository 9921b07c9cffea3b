import { createLocalBilling } from './localBilling';

let record;
let today;
let online;

const billing = createLocalBilling({
  read: () => record,
  write: (next) => (record = next),
  now: () => Date.parse(today),
  canRenew: () => online,
});

const midnight = (day) => `${day}T00:00:00.000Z`;

async function stateOn(moment) {
  today = moment;
  return (await billing.getSubscription()).state;
}

beforeEach(() => {
  record = null;
  today = '2027-01-01';
  online = true;
});

test('a trial lasts seven days and cannot be started again', async () => {
  expect(await billing.getSubscription()).toBeNull();
  expect(await billing.startTrial()).toEqual({
    plan: 'monthly',
    state: 'trial',
    trialEndsAt: midnight('2027-01-08'),
    renewsAt: null,
  });
  expect(await stateOn('2027-01-07T23:59:59Z')).toBe('trial');
  expect(await stateOn('2027-01-08')).toBe('expired');
  expect((await billing.startTrial()).state).toBe('expired');
  expect((await billing.reactivate()).state).toBe('expired');
});

test('a plan chosen during the trial keeps its days, and a change waits for the renewal', async () => {
  await billing.startTrial();
  const renewsAt = midnight('2027-02-08');
  expect(await billing.changePlan('monthly')).toMatchObject({ state: 'active', renewsAt });
  expect(await billing.changePlan('annual')).toMatchObject({ plan: 'annual', renewsAt });
  today = '2027-02-09';
  expect((await billing.getSubscription()).renewsAt).toBe(midnight('2028-02-08'));
  await expect(billing.changePlan('weekly')).rejects.toThrow('no plan');
});

test('a cancelled plan runs to its end, and can be reactivated before or after it', async () => {
  await billing.changePlan('monthly');
  expect((await billing.cancel()).state).toBe('cancelled_active');
  expect(await billing.reactivate()).toMatchObject({
    state: 'active',
    renewsAt: midnight('2027-02-08'),
  });
  await billing.cancel();
  expect(await stateOn('2027-02-08')).toBe('expired');
  today = '2027-03-01';
  expect((await billing.reactivate()).renewsAt).toBe(midnight('2027-04-01'));
});

test('a renewal that cannot be made has three days of grace', async () => {
  await billing.changePlan('monthly');
  online = false;
  expect(await stateOn('2027-02-10')).toBe('grace');
  expect(await stateOn('2027-02-11')).toBe('expired');
  online = true;
  expect(await stateOn('2027-02-11')).toBe('active');
});
