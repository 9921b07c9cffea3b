import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { factOf, falcon, HASH, namesIn } from '../testing/records.js';
import { assertHas } from '../testing/validity.js';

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
