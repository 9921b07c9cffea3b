import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { factOf, guardDuty, HASH, namesIn } from '../testing/records.js';
import { assertHas } from '../testing/validity.js';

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
