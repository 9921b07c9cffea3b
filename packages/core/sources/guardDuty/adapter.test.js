import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, idsOf, listAll, readBack, startVendor } from '../testing/vendor.js';
import { apiHostOf } from './regions.js';
import { createSigner } from './signing.js';

const start = (t, settings) => startVendor(t, 'C2', settings);

test('the signature matches botocore’s for the Signature Version 4 example key', async () => {
  const sign = createSigner({
    accessKeyId: 'AKIDEXAMPLE',
    secretAccessKey: 'wJalrXUtnFEMI/K7MDENG+bPxRfiCYEXAMPLEKEY',
    region: 'us-east-1',
  });
  const { authorization } = await sign({
    host: 'guardduty.us-east-1.amazonaws.com',
    path: '/detector/12abc34d567e8fa901bc2d34e56789f0/findings',
    body: '{"maxResults":1}',
    time: Date.UTC(2015, 7, 30, 12, 36),
  });
  assert.equal(
    authorization,
    'AWS4-HMAC-SHA256 Credential=AKIDEXAMPLE/20150830/us-east-1/guardduty/aws4_request, ' +
      'SignedHeaders=content-type;host;x-amz-date, ' +
      'Signature=b9f8f097f8eb643923ca5fac041f57d769d79ee39715e18f2535931ad491963c',
  );
});

test('each partition has its own host, and a region cannot name another', async (t) => {
  assert.deepEqual(['us-gov-west-1', 'cn-north-1', 'eusc-de-east-1'].map(apiHostOf), [
    'guardduty.us-gov-west-1.amazonaws.com',
    'guardduty.cn-north-1.amazonaws.com.cn',
    'guardduty.eusc-de-east-1.amazonaws.eu',
  ]);
  const { connect } = await start(t);
  const credentials = { region: 'elsewhere.example/us-east-1' };
  assert.throws(() => connect({ credentials }), { reason: 'wrong_region' });
});

test('the criteria stay the same on every page', async (t) => {
  const { adapter, put, requests, clock } = await start(t);
  put(160);
  await listAll(adapter, clock.now() - 2 * HOUR);
  const criteria = requests('list').map(({ body }) => JSON.stringify(body.findingCriteria));
  assert.deepEqual([criteria.length, new Set(criteria).size], [4, 1]);
});

test('a finding that was archived at birth is listed as archived, not as open', async (t) => {
  const { adapter, put } = await start(t);
  put(1, { status: 'dismissed' });
  assert.equal((await listAll(adapter))[0].status, 'archived');
  assert.deepEqual(await adapter.listOpenIds(), []);
});

test('open ids are whole when tokens keep repeating', async (t) => {
  const { adapter, put, fault } = await start(t);
  const alerts = put(260, { spanMs: HOUR });
  fault({ type: 'repeatToken', times: 'always' });
  assert.deepEqual((await adapter.listOpenIds()).sort(), idsOf(alerts));
});

test('nested times as epoch digits are kept as they came, in plain JSON', async (t) => {
  const { adapter, put } = await start(t);
  const resource = { eksClusterDetails: { name: 'prod', createdAt: '1635962410.342' } };
  put(1, { edit: (record) => ({ ...record, resource }) });
  const [alert] = await listAll(adapter);
  assert.deepEqual(alert.raw.resource, resource);
  assert.deepEqual(JSON.parse(JSON.stringify(alert)), alert);
});

for (const [reason, credentials, settings] of [
  ['wrong_detector', { region: 'ap-south-2' }],
  ['wrong_detector', { detectorId: 'main' }],
  ['wrong_key', { accessKeyId: 'AKIAUNKNOWNEXAMPLE00' }],
  ['missing_session_token', { accessKeyId: 'ASIAUNKNOWNEXAMPLE00' }],
  ['expired_token', {}, { secretExpired: true }],
]) {
  test(`${reason} is named for ${JSON.stringify(settings ?? credentials)}`, async (t) => {
    const { connect } = await start(t, settings);
    await assert.rejects(connect({ credentials }).test(), { kind: 'auth_failed', reason });
  });
}

test('a session token is signed, and earns a warning', async (t) => {
  const { connect } = await start(t, { sessionToken: 'short/lived+token' });
  const { warnings } = await connect({ credentials: { sessionToken: 'short/lived+token' } }).test();
  assert.match(warnings[0], /temporary/);
});

test('the test notices a key that may list but not read', async (t) => {
  const { adapter, put } = await start(t, { permissions: ['ListFindings'] });
  put(1);
  await assert.rejects(adapter.test(), { kind: 'auth_failed', message: /guardduty:GetFindings/ });
});

for (const clockSkewMs of [3 * HOUR, -3 * HOUR]) {
  test(`a device clock ${clockSkewMs / HOUR} hours out is corrected once`, async (t) => {
    const { adapter, put, requests } = await start(t, { clockSkewMs });
    const [alert] = put(1);
    await adapter.act(alert, { status: 'archived' });
    assert.equal((await readBack(adapter, alert)).status, 'archived');
    assert.equal(requests().filter(({ status }) => status !== 200).length, 1);
  });
}

test('throttling is known by its name, even with status 400', async (t) => {
  const { connect } = await start(t);
  const headers = { 'x-amzn-ErrorType': 'ThrottlingException:http://internal.example/' };
  const fetch = async () => Response.json({ __type: 'Other' }, { status: 400, headers });
  await assert.rejects(connect({ fetch }).test(), { kind: 'throttled' });
});
