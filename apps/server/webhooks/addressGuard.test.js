import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAddressGuard, RefusedAddress } from './addressGuard.js';

// Nothing here opens a socket or asks a name server.
const answers = (...addresses) =>
  Promise.resolve(addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })));
const guardWith = (allow, resolve = () => assert.fail('asked DNS')) =>
  createAddressGuard(allow, resolve);
const refusal = (url, allow = []) => guardWith(allow).refusalOfHost(new URL(url));
// The documentation ranges are reserved, and so refused; these lie just outside them.
const PUBLIC_V4 = '203.0.114.1';
const PUBLIC_V6 = '2001:db9::1';

const NOT_PUBLIC = `
  127.0.0.1 127.1 2130706433 0x7f000001 0177.0.0.1 0x7f.1 127.0.0.1. １２７.０.０.１ %31%32%37.0.0.1 0 0.0.0.0
  10.1.2.3 172.16.0.1 172.31.255.255 192.168.1.1 169.254.0.1 100.64.0.1 100.127.255.255
  192.0.0.1 198.18.0.1 224.0.0.1 240.0.0.1 255.255.255.255 168.63.129.16
  [::] [::1] [0:0:0:0:0:0:0:1] [fe80::1] [fec0::1] [fc00::1] [fd12::1] [ff02::1]
  [::ffff:127.0.0.1] [::ffff:7f00:1] [::FFFF:10.0.0.1] [::ffff:${PUBLIC_V4}] [::127.0.0.1]
  [::ffff:0:10.0.0.1] [64:ff9b::10.0.0.1] [64:ff9b:1::1] [2002:a00:1::] [2001:0:a00:1::]
  localhost LOCALHOST. hooks.localhost`;

test('addresses that are not public are refused in every spelling', () => {
  for (const host of NOT_PUBLIC.trim().split(/\s+/)) {
    assert.match(refusal(`https://${host}/hook`) ?? 'allowed', /private or reserved/, host);
  }
});

test('public addresses and names pass, over https only', () => {
  for (const host of [PUBLIC_V4, `[${PUBLIC_V6}]`, '172.32.0.1', 'hooks.example']) {
    assert.equal(refusal(`https://${host}/`), null);
    assert.match(refusal(`http://${host}/`), /must use https/);
  }
  assert.match(refusal('ftp://hooks.example/', ['10.0.0.0/8']), /must use https/);
});

test('a listed range opens that range alone, to plain http too', () => {
  const allow = ['10.1.0.0/16', 'fd00::/8'];
  for (const url of ['https://10.1.2.3', 'http://10.1.2.3', 'https://[::ffff:10.1.2.3]']) {
    assert.equal(refusal(url, allow), null, url);
  }
  assert.equal(refusal('https://[fd00::5]', allow), null);
  assert.match(refusal('https://10.2.0.1', allow), /private/);
  assert.match(refusal(`http://${PUBLIC_V4}`, ['0.0.0.0/0']), /must use https/);
});

test('a name yields only its permitted addresses', async () => {
  const guard = guardWith([], () => answers('10.0.0.1', PUBLIC_V4, 'fe80::1%eth0', '::1'));
  assert.deepEqual(await guard.addressesOf('hooks.example', 'https:'), await answers(PUBLIC_V4));
});

test('a name that turns private after passing is refused on the next connection', async () => {
  const replies = [PUBLIC_V4, '127.0.0.1'];
  const guard = guardWith([], () => answers(replies.shift()));
  await guard.addressesOf('hooks.example', 'https:');
  await assert.rejects(guard.addressesOf('hooks.example', 'https:'), RefusedAddress);
});

test('plain http to a name that turns out to be public is refused', async () => {
  const guard = guardWith(['10.0.0.0/8'], () => answers(PUBLIC_V4));
  await assert.rejects(guard.addressesOf('hooks.example', 'http:'), /must use https/);
});

test('connections opened together share one look-up', async (t) => {
  const resolve = t.mock.fn(() => answers(PUBLIC_V4));
  const guard = guardWith([], resolve);
  await Promise.all([1, 2, 3].map(() => guard.addressesOf('hooks.example', 'https:')));
  assert.equal(resolve.mock.callCount(), 1);
});
