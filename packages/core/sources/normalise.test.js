import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { SOURCES } from './registry.js';
import { assertHas, validAlert } from './testing/validity.js';

const alertOf = (code, record) => validAlert(SOURCES[code].normalise(record));
const falcon = (fields) => alertOf('E1', { composite_id: 'cid:ind:1', ...fields });
const endpoint = (fields) => alertOf('E2', { id: 'da1', ...fields });
const cloud = (properties) => alertOf('C1', { name: '25_1', properties });
const guardDuty = (fields) => alertOf('C2', { id: 'f1', ...fields });

const evidence = (kind, fields) => ({
  '@odata.type': `#microsoft.graph.security.${kind}Evidence`,
  ...fields,
});
const factOf = (alert, label) => alert.facts.find((fact) => fact.label === label)?.value;
const namesIn = (alert) => alert.processChain.map((step) => step.name);
const HASH = 'ab'.repeat(32);

describe('Falcon', () => {
  test('the score is banded our way, beside Falcon’s own word', () => {
    assertHas(falcon({ severity: 65 }), { severity: 'medium', vendorSeverity: 'High' });
    assertHas(falcon({ severity_name: 'Critical' }), { severity: 'critical', severityRated: true });
    assertHas(falcon({ severity: 0, score: 3 }), { severity: 'medium', severityRated: false });
  });

  test('numbers and booleans that arrive as text are read', () => {
    const alert = falcon({ severity: '90', show_in_ui: 'false', status: 'In_Progress' });
    assertHas(alert, { severityScore: 90, status: 'in_progress' });
    assert.equal(factOf(alert, 'Falcon console'), 'Hidden');
  });

  test('reopened and unknown statuses are new; a verdict matters only once closed', () => {
    const records = [
      { status: 'reopened', tags: ['ignored'] },
      { status: 'snoozed' },
      { status: 'closed', tags: null },
      { status: 'closed', tags: ['ignored'] },
    ];
    const statuses = records.map((record) => falcon(record).status);
    assert.deepEqual(statuses, ['new', 'new', 'resolved', 'dismissed']);
  });

  test('what a disabled policy would have blocked was not blocked', () => {
    const outcome = (details) => falcon({ pattern_disposition_details: details }).outcome;
    assert.equal(outcome({ kill_process: true }), 'blocked');
    assert.equal(outcome({ kill_process: true, policy_disabled: true }), 'not_blocked');
    assert.equal(outcome({ kill_process: true, kill_action_failed: true }), 'not_blocked');
    assert.equal(outcome({ quarantine_file: true }), 'partly_blocked');
    assert.equal(outcome(null), null);
  });

  test('a host is never given another host’s name', () => {
    assertHas(falcon({ agent_id: 'a', host_names: ['one', 'two'] }), {
      hostId: 'E1:a',
      hostName: null,
    });
    const identity = { source_endpoint_sensor_id: 'b', source_endpoint_host_name: 'pc' };
    assert.deepEqual(falcon({ agent_id: 'a', ...identity }).hosts, [
      { id: 'E1:a', hostname: null, os: null },
      { id: 'E1:b', hostname: 'pc', os: null },
    ]);
    assertHas(falcon({ device: {}, host_names: ['one'] }), { hostId: null, hostName: 'one' });
  });

  test('an OverWatch lead has a process, a stand-in title and only ATT&CK techniques', () => {
    const alert = falcon({
      product: 'overwatch',
      host_name: 'web-1',
      image_file_name: '\\Device\\Temp\\run.exe',
      parent_details: { filename: 'w3wp.exe' },
      sha1: '0'.repeat(40),
      ioc_values: [HASH.toUpperCase(), 'Bad.Example'],
      mitre_attack: [{ pattern_id: 1 }, { technique_id: 'CST0002', technique: 'Own' }],
    });
    assert.deepEqual(namesIn(alert), ['w3wp.exe', 'run.exe']);
    assertHas(alert, {
      title: 'OverWatch alert on web-1',
      techniques: [],
      indicators: [
        { type: 'sha256', value: HASH },
        { type: 'domain', value: 'bad.example' },
      ],
    });
  });
});

describe('Defender for Endpoint', () => {
  test('the primary device comes first, wherever it is listed', () => {
    const devices = [
      evidence('device', { deviceDnsName: 'unmanaged' }),
      evidence('device', { mdeDeviceId: 'b', deviceDnsName: 'second' }),
      evidence('device', { mdeDeviceId: 'a', hostName: 'main', detailedRoles: ['PrimaryDevice'] }),
    ];
    const alert = endpoint({ evidence: devices });
    assert.deepEqual(
      alert.hosts.map((host) => host.id),
      ['E2:a', 'E2:b'],
    );
    assert.equal(alert.hostName, 'main');
  });

  test('an empty address, a null verdict and future values change nothing', () => {
    const alert = endpoint({
      status: 'resolved',
      classification: null,
      severity: 'unknownFutureValue',
      category: 'None',
      evidence: [evidence('ip', { ipAddress: '' }), evidence('quantum', {})],
    });
    assertHas(alert, { status: 'resolved', severityRated: false, indicators: [], tactics: [] });
  });

  test('processes are linked by pid on one machine, and the rest are listed', () => {
    const process = (name, processId, parentProcessId, more) =>
      evidence('process', { imageFile: { fileName: name }, processId, parentProcessId, ...more });
    const alert = endpoint({
      evidence: [
        process('curl.exe', 3, 2, { detectionStatus: 'blocked' }),
        process('other.exe', 4, 3, { mdeDeviceId: 'far', processCommandLine: 'other /x' }),
        process('cmd.exe', 2, 1, { parentProcessImageFile: { fileName: 'word.exe' } }),
        evidence('file', { detectionStatus: 'detected' }),
      ],
    });
    assert.deepEqual(namesIn(alert), ['word.exe', 'cmd.exe', 'curl.exe']);
    assert.deepEqual(
      [alert.outcome, factOf(alert, 'Other process')],
      ['partly_blocked', 'other /x'],
    );
  });

  test('advice is split into the vendor’s own lines', () => {
    const { remediation } = endpoint({ recommendedActions: '1.\tLook\r\n\r\n  • Act' });
    assert.deepEqual(remediation, ['1. Look', '• Act']);
  });
});

describe('Defender for Cloud', () => {
  const entities = (n) => [
    { $id: `r_${n}`, type: 'file', directory: '/tmp', name: 'miner' },
    {
      $id: `r_${n + 1}`,
      type: 'process',
      processId: '0x10',
      parentProcess: { $ref: `r_${n + 2}` },
    },
    {
      $id: `r_${n + 2}`,
      type: 'process',
      imageFile: { $ref: `r_${n}` },
      parentProcess: { $ref: `r_${n + 1}` },
    },
  ];

  test('entity numbers reach nothing but raw, and a loop ends', () => {
    const { raw, ...first } = cloud({ entities: entities(1) });
    assertHas(cloud({ entities: entities(70) }), first);
    assert.deepEqual(
      first.processChain.map((step) => step.path ?? step.pid),
      ['/tmp/miner', '16'],
    );
  });

  test('the shape without severity and with PascalCase keys is kept, not downgraded', () => {
    const alert = cloud({
      intent: 'DefenseEvasion, Impact',
      resourceIdentifiers: [{ Type: 'LogAnalytics' }, { AzureResourceId: '/SUBSCRIPTIONS/S' }],
      extendedProperties: { 'User Name': 'ana', 'Client IP address': '192.0.2.9' },
    });
    assertHas(alert, {
      severity: 'medium',
      severityRated: false,
      resourceId: '/subscriptions/s',
      resourceType: 'Subscription',
      user: 'ana',
      tactics: ['Defense Evasion', 'Impact'],
      indicators: [{ type: 'ip', value: '192.0.2.9' }],
    });
  });

  test('a record whose schema has changed keeps its alert', () => {
    const flattened = { id: '/subscriptions/s/x/alerts/n', severity: 'Low', entities: 'none' };
    assertHas(alertOf('C1', flattened), { id: 'C1:n', severity: 'low', status: 'new' });
  });
});

describe('GuardDuty', () => {
  test('severity is ten times the vendor’s, at each band’s edge', () => {
    const bands = [0.9, 1, 3.9, 4, 6.9, 7, 8.9, '9', 10].map((severity) => guardDuty({ severity }));
    assert.equal(bands.map(({ severity }) => severity[0]).join(''), 'illmmhhcc');
  });

  test('the resource is chosen by its type, with the account as the last resort', () => {
    const resource = {
      instanceDetails: { instanceId: 'i-0a1b2c3d', tags: [{ key: 'Name', value: 'web' }] },
      accessKeyDetails: { accessKeyId: 'AKIA1', userName: 'ci' },
      s3BucketDetails: [{ name: 'logs' }],
      ecsClusterDetails: { name: 'jobs' },
      containerDetails: { id: 'c1', name: 'api' },
      lambdaDetails: { functionName: 'resize' },
      ebsSnapshotDetails: { snapshotArn: 'arn:aws:ec2:r::snapshot/snap-1' },
    };
    const types = 'Instance AccessKey S3Bucket ECSCluster Container Lambda EBSSnapshot Novel';
    const names = types.split(' ').map((resourceType) => {
      return guardDuty({ accountId: '1', resource: { ...resource, resourceType } }).resourceName;
    });
    assert.equal(names.join(), 'web,ci,logs,jobs,api,resize,snap-1,AWS account 1');
  });

  test('an attack sequence gives its resource, actor, tactics and endpoints', () => {
    const sequence = {
      resources: [{ uid: 'i-0a1b2c3d', resourceType: 'EC2_INSTANCE' }],
      actors: [{ user: { name: 'ci' } }],
      endpoints: [{ ip: '203.0.113.5' }],
      sequenceIndicators: [
        { key: 'ATTACK_TACTIC', values: ['Exfiltration'] },
        { key: 'ATTACK_TECHNIQUE', values: ['T1530 - Data from Cloud Storage'] },
      ],
    };
    const type = 'AttackSequence:EC2/CompromisedInstanceGroup';
    assertHas(guardDuty({ type, service: { detection: { sequence } } }), {
      title: type,
      resourceId: 'i-0a1b2c3d',
      cloudInstanceIds: ['i-0a1b2c3d'],
      user: 'ci',
      tactics: ['Exfiltration'],
      techniques: [{ id: 'T1530', name: 'Data from Cloud Storage' }],
      indicators: [{ type: 'ip', value: '203.0.113.5' }],
    });
  });

  test('a runtime finding’s lineage is ordered by its links, and a scan gives its files', () => {
    const lineage = [
      { name: 'init', uuid: 'a' },
      { name: 'bash', uuid: 'b', parentUuid: 'a' },
    ];
    const alert = guardDuty({
      service: {
        runtimeDetails: { process: { name: 'xmrig', parentUuid: 'b', lineage } },
        malwareScanDetails: { threats: [{ name: 'Miner', itemPaths: [{ hash: HASH }] }] },
      },
    });
    assert.deepEqual(namesIn(alert), ['init', 'bash', 'xmrig']);
    assert.deepEqual([alert.indicators[0].value, factOf(alert, 'Threat')], [HASH, 'Miner']);
  });

  test('the link goes to the detector’s region, and a strange region gives none', () => {
    const { deepLink } = guardDuty({ arn: 'arn:aws:guardduty:eu-west-2:1:x', region: 'us-east-1' });
    assert.match(deepLink, /^https:\/\/eu-west-2\.console\.aws\.amazon\.com\/.*fId=f1$/);
    assert.equal(guardDuty({ region: 'example.com/' }).deepLink, null);
  });
});

describe('one machine seen by several vendors', () => {
  const seenByDefender = (device) => endpoint({ evidence: [evidence('device', device)] });

  test('has one EC2 instance id', () => {
    const id = 'i-0123456789abcdef0';
    for (const alert of [
      falcon({ device: { instance_id: id } }),
      seenByDefender({ vmMetadata: { resourceId: `arn:aws:ec2:us-east-1:1:instance/${id}` } }),
      guardDuty({ resource: { instanceDetails: { instanceId: id } } }),
    ]) {
      assert.deepEqual(alert.cloudInstanceIds, [id]);
    }
  });

  test('has one Azure id and one DNS name, whatever the case', () => {
    const vm = '/subscriptions/s/resourceGroups/G/providers/Microsoft.Compute/virtualMachines/DB';
    const host = {
      type: 'host',
      hostName: 'DB',
      dnsDomain: 'corp.example',
      azureID: vm.toUpperCase(),
    };
    const expected = { cloudInstanceIds: [vm.toLowerCase()], dnsNames: ['db.corp.example'] };
    assertHas(cloud({ entities: [host] }), expected);
    const device = { deviceDnsName: 'db.corp.example.', vmMetadata: { resourceId: vm } };
    assertHas(seenByDefender(device), expected);
    const { dnsNames } = falcon({ device: { hostname: 'DB', machine_domain: 'CORP.example' } });
    assert.deepEqual(dnsNames, expected.dnsNames);
  });

  test('is not matched by a short name, a self-assigned name or an address', () => {
    for (const hostname of ['db', 'MacBook-Pro.local', 'localhost.localdomain', '192.0.2.1']) {
      assert.deepEqual(falcon({ device: { hostname } }).dnsNames, []);
    }
  });
});
