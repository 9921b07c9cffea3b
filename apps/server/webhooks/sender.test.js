import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCACertificates, setDefaultCACertificates } from 'node:tls';
import { Webhook } from 'standardwebhooks';
import { createAddressGuard } from './addressGuard.js';
import { startReceiver } from './receiver.js';
import { createSender } from './sender.js';
import { newSecret } from './signature.js';
import { makeCertificate, opensslMissing } from './testing/certificate.js';

const secret = newSecret();
const delivery = { eventId: 'evt_1', eventType: 'alert.created', sequence: 1, body: '{"a":"é"}' };
const toLoopback = async () => [{ address: '127.0.0.1', family: 4 }];

async function setUp(t, options = {}) {
  const { respond, tls, host = '127.0.0.1', path = '', headers = {} } = options;
  const { allow = ['127.0.0.0/8'], timeoutMs = 20_000 } = options;
  const receiver = await startReceiver({ respond, tls, secrets: [secret] });
  const url = receiver.url.replace('127.0.0.1', host) + path;
  const sender = createSender({
    target: { url, headers, secrets: [{ secret, until: null }] },
    guard: createAddressGuard(allow, toLoopback),
    timeoutMs,
  });
  t.after(() => Promise.all([sender.destroy(), receiver.close()]));
  return { receiver, send: () => sender.send(delivery, Date.now()) };
}

test('a delivery carries its body, signature, event headers and extra headers', async (t) => {
  const { receiver, send } = await setUp(t, { path: 'in?k=1', headers: { 'x-token': 'abc' } });
  const { status, error, connected } = await send();
  assert.deepEqual({ status, error, connected }, { status: 204, error: null, connected: true });
  const [{ body, headers, path }] = receiver.deliveries;
  assert.deepEqual(new Webhook(secret).verify(body, headers), { a: 'é' });
  assert.equal(path, '/in?k=1');
  assert.partialDeepStrictEqual(headers, {
    'content-type': 'application/json',
    'webhook-event-type': 'alert.created',
    'webhook-sequence': '1',
    'x-token': 'abc',
  });
});

test('connections are reused', async (t) => {
  const sockets = new Set();
  const respond = (_delivery, response) => sockets.add(response.socket) && 200;
  const { send } = await setUp(t, { respond });
  for (let count = 0; count < 20; count++) await send();
  assert.ok(sockets.size <= 2, `${sockets.size} sockets`);
});

test('a redirect fails and is not followed', async (t) => {
  const respond = (_delivery, response) => response.writeHead(307, { location: '/next' }).end();
  const { receiver, send } = await setUp(t, { respond });
  assert.match((await send()).error, /307; redirects are not followed/);
  assert.equal(receiver.deliveries.length, 1);
});

test('the time limit covers a silent receiver and one that drips its answer', async (t) => {
  function drip(_delivery, response) {
    const timer = setInterval(() => response.write('.'), 10);
    response.on('close', () => clearInterval(timer));
  }
  for (const respond of [() => {}, drip]) {
    const { send } = await setUp(t, { respond, timeoutMs: 300 });
    assert.match((await send()).error, /timed out/i);
  }
});

test('an endless answer is cut off, and its status stands', async (t) => {
  function flood(_delivery, response) {
    const write = () => response.write('x'.repeat(100_000));
    response.on('drain', write);
    write();
  }
  const { error, response } = await (await setUp(t, { respond: flood })).send();
  assert.equal(error, null);
  assert.equal(response, 'x'.repeat(1024));
});

test('tokens that the receiver repeats are kept out of the excerpt', async (t) => {
  const respond = ({ path, headers }, response) =>
    response.writeHead(404).end(`Cannot POST ${path}\0 as ${headers.authorization.slice(7)}`);
  const headers = { authorization: 'Bearer header-token' };
  const { send } = await setUp(t, { respond, headers, path: 'hook/path-token?key=query-token' });
  assert.equal((await send()).response, 'Cannot POST [hidden][hidden] as [hidden]');
});

test('a closed port is told apart from a dropped request', async (t) => {
  const dropping = await setUp(t, { respond: (_delivery, response) => response.destroy() });
  assert.partialDeepStrictEqual(await dropping.send(), { status: null, connected: true });
  const closed = await setUp(t);
  await closed.receiver.close();
  assert.partialDeepStrictEqual(await closed.send(), {
    error: 'The connection was refused',
    connected: false,
  });
});

test('loopback is refused at connect time unless listed, by literal or by name', async (t) => {
  for (const host of ['127.0.0.1', '0x7f.1', '[::ffff:127.0.0.1]', 'hooks.example']) {
    const { receiver, send } = await setUp(t, { host, allow: ['192.0.2.0/24'] });
    assert.match((await send()).error, /private or reserved/, host);
    assert.equal(receiver.deliveries.length, 0);
  }
});

test('https needs a trusted certificate for that host', { skip: opensslMissing }, async (t) => {
  const tls = makeCertificate();
  const untrusted = await setUp(t, { tls });
  assert.match((await untrusted.send()).error, /TLS handshake failed \(DEPTH_ZERO_SELF_SIGNED/);

  const authorities = getCACertificates();
  setDefaultCACertificates([tls.cert]);
  t.after(() => setDefaultCACertificates(authorities));
  for (const host of ['127.0.0.1', 'hooks.example']) {
    assert.equal((await (await setUp(t, { tls, host })).send()).error, null);
  }
  const misnamed = await setUp(t, { tls, host: 'other.example' });
  assert.match((await misnamed.send()).error, /ERR_TLS_CERT_ALTNAME_INVALID/);
});
