import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { readAction } from './defenderEndpoint/hosts.js';
import { SOURCES } from './registry.js';
import { assertHas, validAlert, validHost } from './testing/validity.js';

const folder = process.env.SECOPS_SAMPLES_DIR;
const skip = !folder && 'SECOPS_SAMPLES_DIR is not set';

const read = (name) =>
  readFileSync(join(folder, `${name}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

// Expectations are one letter for each line of a file.
const LETTERS = {
  severity: { c: 'critical', h: 'high', m: 'medium', l: 'low', i: 'info' },
  status: { n: 'new', p: 'in_progress', r: 'resolved', d: 'dismissed', a: 'archived' },
};

function toMilliseconds(time) {
  const [seconds, fraction = ''] = time.replace('Z', '').split('.');
  return `${seconds}.${`${fraction}000`.slice(0, 3)}Z`;
}

function guardDutyResource({ resource, accountId }) {
  const read = {
    Instance: () => resource.instanceDetails.instanceId,
    AccessKey: () => resource.accessKeyDetails.accessKeyId,
    S3Bucket: () => resource.s3BucketDetails[0].arn,
    EKSCluster: () => resource.eksClusterDetails.arn,
    RDSDBInstance: () => resource.rdsDbInstanceDetails.dbInstanceArn,
    AttackSequence: () => accountId,
  };
  return read[resource.resourceType]();
}

const FILES = {
  E1: {
    name: 'crowdstrike-alerts',
    severity: 'lmmhlhhclhl',
    status: 'nnnnndddnnn',
    expect: (record) => ({
      nativeId: record.composite_id,
      title: record.display_name ?? record.name,
      hostId: record.device?.device_id ? `E1:${record.device.device_id}` : null,
      ...(record.device?.hostname && { hostName: record.device.hostname }),
      ...(record.resource_id && { resourceId: record.resource_id }),
      detectedAt: toMilliseconds(record.created_timestamp),
      updatedAt: toMilliseconds(record.updated_timestamp),
    }),
  },
  E2: {
    name: 'defender-endpoint-alerts',
    severity: 'mmhhlliiihllim',
    status: 'nnnrnprnrnnnrn',
    expect(record) {
      const device = record.evidence?.find((item) => item.deviceDnsName);
      return {
        nativeId: record.id,
        title: record.title,
        hostId: device ? `E2:${device.mdeDeviceId}` : null,
        hostName: device?.deviceDnsName ?? null,
        detectedAt: toMilliseconds(record.createdDateTime),
        updatedAt: toMilliseconds(record.lastUpdateDateTime),
      };
    },
  },
  C1: {
    name: 'defender-cloud-alerts',
    severity: 'hhmhmmhmhmmmmhhmmmhmhhhmhm',
    status: 'nnnnnnnnnnnnnnnnnnnnrnnnnn',
    expect({ name, properties }) {
      const [resource] = properties.resourceIdentifiers;
      return {
        nativeId: name,
        title: properties.alertDisplayName,
        severityRated: 'severity' in properties,
        hostId: null,
        resourceId: (resource.azureResourceId ?? resource.AzureResourceId).toLowerCase(),
        resourceName: properties.compromisedEntity,
        detectedAt: toMilliseconds(properties.timeGeneratedUtc),
        updatedAt: toMilliseconds(properties.timeGeneratedUtc),
        deepLink: properties.alertUri,
      };
    },
  },
  C2: {
    name: 'guardduty-findings',
    severity: 'mcmmmhlmmhmmhllhmhhmlhmm',
    status: 'nnnnnnnannnnnnnnnnnnnnaa',
    expect: (record) => ({
      nativeId: record.id,
      title: record.title,
      severityScore: record.severity * 10,
      hostId: null,
      resourceId: guardDutyResource(record),
      occurrenceCount: record.service.count,
      detectedAt: toMilliseconds(record.createdAt),
      updatedAt: toMilliseconds(record.updatedAt),
    }),
  },
};

describe('the vendors’ sample records', { skip }, () => {
  for (const [code, file] of Object.entries(FILES)) {
    test(`every line of ${file.name} becomes the right Alert`, () => {
      const records = read(file.name);
      assert.equal(records.length, file.status.length);
      records.forEach((record, index) => {
        assertHas(validAlert(SOURCES[code].normalise(record)), {
          severity: LETTERS.severity[file.severity[index]],
          status: LETTERS.status[file.status[index]],
          raw: record,
          ...file.expect(record),
        });
      });
    });
  }

  test('every Falcon device becomes a Host in its state', () => {
    for (const record of read('crowdstrike-hosts')) {
      assertHas(validHost(SOURCES.E1.normaliseHost(record)), {
        id: `E1:${record.device_id}`,
        hostname: record.hostname,
        containment: record.status,
        lastSeenAt: toMilliseconds(record.last_seen),
      });
    }
  });

  test('every Defender machine becomes a Host, one with garbled dates too', () => {
    const records = read('defender-endpoint-machines');
    const hosts = records.map((record) => validHost(SOURCES.E2.normaliseHost(record)));
    assert.deepEqual(
      hosts.map((host) => host.hostname),
      records.map((record) => record.computerDnsName),
    );
    assert.equal(hosts.at(-1).lastSeenAt, null);
  });

  test('every machine action is open, succeeded or failed', () => {
    const states = read('defender-endpoint-machine-actions').map(
      (record) => readAction(record).state,
    );
    assert.equal(states.map((state) => state[0]).join(''), 'ssfffsoooso');
  });
});
