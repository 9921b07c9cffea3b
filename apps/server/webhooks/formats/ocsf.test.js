import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAlert } from '#core/testing/alerts.js';
import { render } from './render.js';

const findingOf = (type, fields, includeRaw = true) => {
  const event = { id: 'evt_1', type, sequence: 1, alert: makeAlert(fields) };
  return JSON.parse(render(event, { format: 'ocsf', includeRaw }));
};
const step = { name: null, commandLine: null, path: null, pid: null, user: null, sha256: null };

test('a bare alert has every attribute that the class requires, and no null or empty one', () => {
  const finding = findingOf('alert.created', { score: 80 });
  assert.partialDeepStrictEqual(finding, {
    category_uid: 2,
    class_uid: 2004,
    activity_id: 1,
    type_uid: 200401,
    severity_id: 4,
    status_id: 1,
    time: Date.UTC(2027, 0, 1),
    metadata: { version: '1.8.0', uid: 'evt_1', product: { name: 'Security Operations Alerts' } },
    finding_info: { uid: 'E1:a1', title: 'Alert a1' },
  });
  assert.doesNotMatch(JSON.stringify(finding), /null|\[\]|\{\}/);
});

test('an update is Update while the alert is open and Close once it is not', () => {
  const codesOf = (status) => {
    const finding = findingOf('alert.updated', { status });
    return [finding.type_uid, finding.status_id];
  };
  assert.deepEqual(['acknowledged', 'dismissed', 'resolved', 'archived'].map(codesOf), [
    [200402, 2],
    [200403, 3],
    [200403, 4],
    [200403, 5],
  ]);
});

test('host, processes, techniques and indicators go where OCSF has them', () => {
  const finding = findingOf('alert.created', {
    host: 'ws-1',
    processChain: [
      { ...step, name: 'winword.exe' },
      { ...step, name: 'cmd.exe', pid: '42' },
    ],
    techniques: [{ id: 'T1003.001', name: 'LSASS Memory' }],
    indicators: [
      { type: 'ip', value: '192.0.2.1' },
      { type: 'access_key', value: 'EXAMPLE' },
    ],
  });
  assert.deepEqual(finding.device, { type_id: 0, uid: 'E1:ws-1', name: 'ws-1' });
  assert.deepEqual(finding.evidences, [
    { process: { pid: 42, name: 'cmd.exe', parent_process: { uid: '0', name: 'winword.exe' } } },
  ]);
  assert.deepEqual(finding.finding_info.attacks, [
    { sub_technique: { uid: 'T1003.001', name: 'LSASS Memory' } },
  ]);
  assert.deepEqual(
    finding.observables.map((observable) => observable.type_id),
    [2, 99],
  );
});

test("the vendor's record is raw_data, unless it is left out", () => {
  assert.equal(findingOf('alert.created', {}).raw_data, '{"id":"a1"}');
  assert.equal('raw_data' in findingOf('alert.created', {}, false), false);
});
