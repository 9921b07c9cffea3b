import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { cloud, endpoint, evidence, falcon, guardDuty } from '../testing/records.js';
import { assertHas } from '../testing/validity.js';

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
