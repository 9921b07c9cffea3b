import { ActionError } from '@secops/core/triage/ActionError.js';

import { runStep } from '~/backend/lifecycle';

import { sendAction, useActions } from './actions';
import { useLink } from './link';

const ISOLATE = { action: 'isolate', hostId: 'E1:h' };
const accepted = async () => ({ record: { result: 'ok' } });
const noAnswer = () => Promise.reject(new Error('No answer.'));

/** Sends the request to a backend that ends as `end` does, and returns the id it carried. */
async function idSent(request, end) {
  const call = jest.fn(end);
  await sendAction('E1:h', request, call);
  return call.mock.calls[0]?.[0].requestId;
}

beforeEach(async () => {
  useLink.setState({ online: true });
  await runStep('stop');
});
afterEach(() => jest.restoreAllMocks());

test('a second request is ignored while the first is on its way', async () => {
  const call = jest.fn(accepted);
  const outcomes = await Promise.all([1, 2].map(() => sendAction('E1:h', ISOLATE, call)));
  expect(outcomes).toEqual([{ record: { result: 'ok' } }, null]);
  expect(call).toHaveBeenCalledTimes(1);
});

test('a retry of an unanswered request keeps its id, through a spell offline too', async () => {
  const first = await idSent(ISOLATE, noAnswer);
  expect(useActions.getState().failures['E1:h']).toMatchObject({ inDoubt: true });

  useLink.setState({ online: false });
  expect(await idSent(ISOLATE, accepted)).toBeUndefined();
  expect(useActions.getState().failures['E1:h'].message).toBe('No connection, action not sent');

  useLink.setState({ online: true });
  expect(await idSent(ISOLATE, accepted)).toBe(first);
  expect(useActions.getState().failures['E1:h']).toBeNull();
});

test.each([
  ['accepted', accepted],
  ['failed at the vendor', async () => ({ record: { result: 'failed', error: 'Denied.' } })],
  ['refused', () => Promise.reject(new ActionError('conflict', 'Busy.'))],
])('a request that was %s gets a new id the next time', async (_, end) => {
  expect(await idSent(ISOLATE, end)).not.toBe(await idSent(ISOLATE, accepted));
});

test('isolating again after a release is never mistaken for the unanswered first try', async () => {
  const first = await idSent(ISOLATE, noAnswer);
  await idSent({ ...ISOLATE, action: 'release' }, accepted);
  expect(await idSent(ISOLATE, accepted)).not.toBe(first);
});

test('an hour later the same request is a new one', async () => {
  const first = await idSent(ISOLATE, noAnswer);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);
  expect(await idSent(ISOLATE, accepted)).not.toBe(first);
});
