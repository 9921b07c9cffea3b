import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ArchiveFindingsCommand,
  GetDetectorCommand,
  GetFindingsCommand,
  GuardDutyClient,
  ListDetectorsCommand,
  ListFindingsCommand,
  paginateListFindings,
  UnarchiveFindingsCommand,
} from '@aws-sdk/client-guardduty';
import { buildScenario } from '#core/demo/scenario.js';
import { CREDENTIALS } from '../../credentials.js';
import { MINUTE, startHarness } from '../../testing/harness.js';
import { signatureOf } from './sigv4.js';

const { detectorId: DetectorId, accessKeyId, secretAccessKey } = CREDENTIALS.C2;
const list = (input) => new ListFindingsCommand({ DetectorId, ...input });
const get = (FindingIds) => new GetFindingsCommand({ DetectorId, FindingIds });

/** AWS's own client, given everything it would otherwise look for on this machine. */
async function start(t) {
  const sim = await startHarness(t);
  function connect({ region = 'us-east-1', signingRegion = region, ...keys } = {}) {
    const client = new GuardDutyClient({
      endpoint: `${sim.url}/guardduty.${region}.amazonaws.com`,
      region: signingRegion,
      credentials: { accessKeyId, secretAccessKey, ...keys },
      defaultsMode: 'standard',
      maxAttempts: 1,
    });
    t.after(() => client.destroy());
    return client;
  }
  return { ...sim, connect, client: connect() };
}

test('the verifier reproduces a published signature', () => {
  const request = {
    method: 'POST',
    path: '/detector/12abc34d567e8fa901bc2d34e56789f0/findings',
    query: new URLSearchParams(),
    headers: {
      'content-type': 'application/json',
      host: 'guardduty.us-east-1.amazonaws.com',
      'x-amz-date': '20150830T123600Z',
    },
    body: '{"maxResults":1}',
  };
  const signing = {
    scope: '20150830/us-east-1/guardduty/aws4_request',
    signedHeaders: Object.keys(request.headers),
  };
  assert.equal(
    signatureOf(request, signing, 'wJalrXUtnFEMI/K7MDENG+bPxRfiCYEXAMPLEKEY'),
    'b9f8f097f8eb643923ca5fac041f57d769d79ee39715e18f2535931ad491963c',
  );
});

test('the SDK pages through findings changed since a time', async (t) => {
  const { client, inject } = await start(t);
  const wanted = inject('C2', 130, { spanMs: 130 * MINUTE }).slice(10);
  const input = {
    DetectorId,
    FindingCriteria: {
      Criterion: { updatedAt: { GreaterThanOrEqual: Date.parse(wanted[0].updatedAt) } },
    },
    SortCriteria: { AttributeName: 'updatedAt', OrderBy: 'ASC' },
  };
  const pages = [];
  for await (const page of paginateListFindings({ client }, input)) pages.push(page.FindingIds);
  assert.deepEqual(
    pages.map((page) => page.length),
    [50, 50, 20],
  );
  assert.deepEqual(
    pages.flat(),
    wanted.map((finding) => finding.id),
  );
});

test('the SDK reads every finding of the scenario, and the detector', async (t) => {
  const { client, control, connect } = await start(t);
  const findings = buildScenario(Date.now()).records.C2;
  control.putAlerts('C2', findings);
  const { Findings } = await client.send(
    get([...findings.map((finding) => finding.id), 'unknown']),
  );
  assert.deepEqual(
    Findings.map((read) => [read.Title, read.Resource.ResourceType, read.Service.Count]).sort(),
    findings.map((put) => [put.title, put.resource.resourceType, put.service.count]).sort(),
  );
  const detectors = new ListDetectorsCommand({ MaxResults: 5, NextToken: "a b+'c" });
  assert.deepEqual((await client.send(detectors)).DetectorIds, [DetectorId]);
  assert.deepEqual((await connect({ region: 'eu-west-2' }).send(detectors)).DetectorIds, []);
  assert.equal((await client.send(new GetDetectorCommand({ DetectorId }))).Status, 'ENABLED');
});

test('archiving leaves updatedAt alone, and archived findings are listed by default', async (t) => {
  const { client, inject, clock } = await start(t);
  const [{ id, updatedAt }] = inject('C2', 1);
  const active = list({
    FindingCriteria: { Criterion: { 'service.archived': { Equals: ['false'] } } },
  });
  clock.advance(MINUTE);
  await client.send(new ArchiveFindingsCommand({ DetectorId, FindingIds: [id] }));
  const [finding] = (await client.send(get([id]))).Findings;
  assert.deepEqual([finding.Service.Archived, finding.UpdatedAt], [true, updatedAt]);
  assert.deepEqual((await client.send(list())).FindingIds, [id]);
  assert.deepEqual((await client.send(active)).FindingIds, []);
  await client.send(new UnarchiveFindingsCommand({ DetectorId, FindingIds: [id] }));
  assert.deepEqual((await client.send(active)).FindingIds, [id]);
});

test('bad keys, a wrong signing region and a wrong clock are told apart', async (t) => {
  const { client, connect, control, call } = await start(t);
  const refused = (keys, name, message = /./) =>
    assert.rejects(connect(keys).send(list()), { name, message });
  await refused({ accessKeyId: 'AKIAOTHERKEY0EXAMPLE' }, 'UnrecognizedClientException');
  await refused({ sessionToken: 'unexpected' }, 'UnrecognizedClientException');
  await refused({ secretAccessKey: 'other' }, 'InvalidSignatureException', /does not match/);
  await refused({ signingRegion: 'eu-west-2' }, 'InvalidSignatureException', /scoped/);
  assert.equal((await call('https://guardduty.us-east-1.amazonaws.com/detector')).status, 403);

  control.configure('C2', { sessionToken: 'temporary' });
  await refused({}, 'UnrecognizedClientException');
  assert.deepEqual((await connect({ sessionToken: 'temporary' }).send(list())).FindingIds, []);

  control.configure('C2', { sessionToken: null, clockSkewMs: -20 * MINUTE });
  await refused({}, 'InvalidSignatureException', /not yet current/);
  control.configure('C2', { clockSkewMs: 20 * MINUTE });
  await assert.rejects(client.send(list()), /Signature expired/);
  // The SDK has now corrected its clock from the Date header.
  assert.deepEqual((await client.send(list())).FindingIds, []);
});

test('each operation needs its own IAM action', async (t) => {
  const { client, control } = await start(t);
  control.configure('C2', { permissions: ['ListFindings'] });
  await client.send(list());
  await assert.rejects(client.send(get(['a'])), {
    name: 'AccessDeniedException',
    message: /guardduty:GetFindings/,
  });
});

test('caps, criteria, detectors and page tokens are checked', async (t) => {
  const { client, connect, inject } = await start(t);
  const ids = inject('C2', 51).map((finding) => finding.id);
  const { NextToken } = await client.send(list());
  const where = (Criterion, more) => list({ FindingCriteria: { Criterion }, ...more });
  const refused = (command, message, by = client) =>
    assert.rejects(by.send(command), { name: 'BadRequestException', message });
  await refused(get(ids), /findingIds/);
  await refused(list({ MaxResults: 51 }), /maxResults/);
  await refused(where({ updatedAt: { Gte: Date.now() } }), /findingCriteria/);
  await refused(where({ UpdatedAt: { GreaterThan: 1 } }), /findingCriteria/);
  await refused(where({ updatedAt: { GreaterThan: 1 } }, { NextToken }), /nextToken/);
  await refused(list({ DetectorId: 'main' }), /detectorId has an invalid value/);
  await refused(list(), /not owned/, connect({ region: 'eu-west-2' }));
});

test('the SDK recognises throttling and vendor faults', async (t) => {
  const { client, control } = await start(t);
  control.addFault({ type: 'throttle' });
  await assert.rejects(client.send(list()), { name: 'TooManyRequestsException' });
  control.addFault({ type: 'status', status: 500 });
  await assert.rejects(client.send(list()), { name: 'InternalServerErrorException' });
});
