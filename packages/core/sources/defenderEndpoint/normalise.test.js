import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { endpoint, evidence, factOf, namesIn } from '../testing/records.js';
import { assertHas } from '../testing/validity.js';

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
