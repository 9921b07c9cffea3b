import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Ajv } from 'ajv';
import { SOURCE_CODES, splitId } from '../alerts/ids.js';
import { alertsSharingIndicators, relatedAlerts } from '../alerts/related.js';
import { alertSchema } from '../alerts/schema.js';
import { SEVERITIES } from '../alerts/severity.js';
import { summarise } from '../alerts/summary.js';
import { sourceOf } from '../sources/registry.js';
import { buildScenario } from './scenario.js';
import { HOSTS, INTRUDER } from './story/cast.js';

const NOW = Date.UTC(2027, 0, 6, 3);
const DAY = 24 * 3_600_000;

const alertsAt = (now) =>
  Object.entries(buildScenario(now).records).flatMap(([source, records]) =>
    records.map((record) => sourceOf(source).normalise(record)),
  );
const alerts = alertsAt(NOW);
const rows = alerts.map(summarise);
const valuesOf = (list, key) => [...new Set(list.map((item) => item[key]))].sort();

test('it is forty valid alerts from the last day, with the same ids at any time', () => {
  const validate = new Ajv({ allowUnionTypes: true }).compile(alertSchema);
  for (const alert of alerts) {
    assert.ok(validate(alert), JSON.stringify(validate.errors));
    assert.ok(alert.deepLink, alert.title);
    const [detected, updated] = [alert.detectedAt, alert.updatedAt].map(Date.parse);
    assert.ok(NOW - DAY < detected && detected <= updated && updated <= NOW, alert.title);
  }
  assert.equal(valuesOf(alerts, 'id').length, 40);
  assert.deepEqual(valuesOf(alertsAt(NOW + DAY), 'id'), valuesOf(alerts, 'id'));
});

test('it has every severity and state that the screens show', () => {
  assert.deepEqual(valuesOf(alerts, 'severity'), [...SEVERITIES].sort());
  assert.deepEqual(valuesOf(alerts, 'status'), [
    'archived',
    'dismissed',
    'in_progress',
    'new',
    'resolved',
  ]);
  const wanted = [
    (alert) => !alert.severityRated,
    (alert) => alert.assignee && alert.vendorComments.length > 0,
    (alert) => alert.outcome === 'blocked',
    (alert) => alert.outcome === 'not_blocked' && alert.processChain.length === 3,
    (alert) => alert.techniques.length > 0 && alert.remediation.length > 0,
    (alert) => alert.hosts.length === 2,
    (alert) => alert.occurrenceCount > 1,
  ];
  for (const fits of wanted) assert.ok(alerts.some(fits), String(fits));
});

test('every host that an alert names can be looked up, a domain controller among them', () => {
  const { E1, E2 } = buildScenario(NOW).hosts;
  const named = valuesOf(
    alerts.flatMap((alert) => alert.hosts),
    'id',
  ).map((id) => splitId(id).nativeId);
  assert.deepEqual(named, [...valuesOf(E1, 'device_id'), ...valuesOf(E2, 'id')]);
  assert.ok(E1.some((device) => device.product_type_desc === 'Domain Controller'));
});

test('vendors are linked by instance id, by DNS name and by indicator', () => {
  function linksFrom({ name }) {
    const subject = rows.find((row) => row.source === 'E1' && row.hostName?.toLowerCase() === name);
    return relatedAlerts(subject, rows)
      .filter(({ link }) => link !== 'host')
      .map((group) => [group.link, valuesOf(group.alerts, 'source')]);
  }
  assert.deepEqual(linksFrom(HOSTS.buildRunner), [['instance', ['C2', 'E2']]]);
  assert.deepEqual(linksFrom(HOSTS.financeLaptop), [['dns', ['E2']]]);

  const [sharers] = alertsSharingIndicators({ indicators: [{ value: INTRUDER.beacon }] }, rows);
  assert.deepEqual(valuesOf(sharers, 'source'), [...SOURCE_CODES].sort());
});
