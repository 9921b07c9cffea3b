import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { alertOf, cloud } from '../testing/records.js';
import { assertHas } from '../testing/validity.js';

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
