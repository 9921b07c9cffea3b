import { createServerApi } from '~/network/serverApi';
import { useLink } from '~/stores/link';

import { createRemoteActions } from './remoteActions';

const OK = { record: { result: 'ok' } };
const LOST = () => Promise.reject(new TypeError('fetch failed'));
const answer = (status, body) => () =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });
const allOk = ({ ids }) =>
  answer(200, { results: ids.map((alertId) => ({ alertId, ok: true })) })();

/** Actions against a server that gives these replies in turn. `bodies` is what it was sent. */
function serverThat(...replies) {
  const bodies = [];
  async function fetch(request) {
    bodies.push(await request.json());
    return replies[bodies.length - 1](bodies.at(-1));
  }
  const actions = createRemoteActions({
    api: createServerApi('https://alerts.example.com').extend({ fetch }),
    afterAction: () => {},
    isStopped: () => false,
    clock: { sleep: async () => {} },
  });
  return { ...actions, bodies };
}

beforeEach(() => useLink.setState({ online: true }));

test('an unanswered action is sent again under the same request id', async () => {
  const server = serverThat(LOST, answer(504, {}), answer(200, OK));
  expect(await server.act('E1:a', { action: 'ack' })).toEqual(OK);
  expect(new Set(server.bodies.map(({ requestId }) => requestId)).size).toBe(1);
  expect(server.bodies[0].requestId).toEqual(expect.any(String));
});

test.each([
  ['is never answered', [LOST, LOST, LOST]],
  ['is refused only after it went unanswered', [LOST, answer(409, {})]],
])('an action that %s is called unconfirmed, not failed', async (_, replies) => {
  await expect(serverThat(...replies).act('E1:a', { action: 'ack' })).rejects.toMatchObject({
    name: 'Error',
    message: expect.stringContaining('may or may not'),
  });
});

test("a refusal and a vendor's failure are each reported once, without a retry", async () => {
  const record = { result: 'failed', error: 'Falcon said no.' };
  const server = serverThat(
    answer(403, { error: { message: 'Viewers cannot act.' } }),
    answer(502, { error: {}, record }),
  );
  await expect(server.act('E1:a', { action: 'ack' })).rejects.toMatchObject({
    code: 'not_allowed',
    message: 'Viewers cannot act.',
  });
  expect((await server.actOnHost('E1:h', { action: 'isolate' })).record).toEqual(record);
  expect(server.bodies).toHaveLength(2);
});

test('offline, nothing is sent', async () => {
  useLink.setState({ online: false });
  const server = serverThat();
  await expect(server.actOnMany(['E1:a'], { action: 'ack' })).rejects.toMatchObject({
    code: 'offline',
  });
  await expect(server.act('E1:a', { action: 'ack' })).rejects.toMatchObject({ code: 'offline' });
  expect(server.bodies).toEqual([]);
});

test('a bulk action cut off half-way says what was done, what is unsure and what was not sent', async () => {
  const ids = Array.from({ length: 60 }, (_, index) => `E1:${index}`);
  const { results } = await serverThat(allOk, LOST, LOST, LOST).actOnMany(ids, { action: 'ack' });
  expect(results.map(({ alertId }) => alertId)).toEqual(ids);
  expect([results[24].ok, results[25].error, results[50].error]).toEqual([
    true,
    expect.stringContaining('may or may not'),
    'Not sent.',
  ]);
});
