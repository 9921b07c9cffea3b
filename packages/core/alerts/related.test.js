import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertsSharingIndicators, machineBehind, relatedAlerts } from './related.js';

const row = (id, fields) => ({
  id,
  status: 'new',
  detectedAt: '2027-01-01T00:00:00.000Z',
  hostIds: [],
  hostName: null,
  resourceId: null,
  cloudInstanceIds: [],
  dnsNames: [],
  indicators: [],
  ...fields,
});

const linksOf = (subject, rows) =>
  Object.fromEntries(
    relatedAlerts(subject, rows).map(({ link, alerts }) => [link, alerts.map(({ id }) => id)]),
  );

test('one machine seen by three vendors is linked by its cloud instance id', () => {
  const cloudInstanceIds = ['i-0abc'];
  const rows = [
    row('E1:a', { hostIds: ['E1:h'], cloudInstanceIds }),
    row('E2:b', { hostIds: ['E2:m'], cloudInstanceIds }),
    row('C2:c', { resourceId: 'i-0abc', cloudInstanceIds }),
    row('C2:other', { resourceId: 'i-0def', cloudInstanceIds: ['i-0def'] }),
  ];
  assert.deepEqual(linksOf(rows[0], rows), { instance: ['E2:b', 'C2:c'] });
});

test('a full DNS name is only a possible match, and an alert is listed under its best link', () => {
  const dnsNames = ['web-1.corp.example'];
  const rows = [
    row('E1:a', { hostIds: ['E1:h'], dnsNames }),
    row('E1:b', { hostIds: ['E1:h'], dnsNames }),
    row('E2:c', { hostIds: ['E2:m'], dnsNames }),
  ];
  assert.deepEqual(linksOf(rows[0], rows), { host: ['E1:b'], dns: ['E2:c'] });
});

test('a short name, an address or a default name links nothing', () => {
  const alike = {
    hostName: 'web-1',
    dnsNames: ['web-1', '192.0.2.7', '::ffff:192.0.2.7', 'localhost.localdomain'],
    indicators: ['192.0.2.7'],
  };
  assert.deepEqual(linksOf(row('E1:a', alike), [row('E2:b', alike)]), {});
});

test('two EC2 instances that share a private DNS name are not linked', () => {
  const dnsNames = ['ip-192-0-2-7.ec2.internal'];
  const subject = row('C2:a', { dnsNames, cloudInstanceIds: ['i-01'] });
  const rows = [row('C2:b', { dnsNames, cloudInstanceIds: ['i-02'] }), row('E2:c', { dnsNames })];
  assert.deepEqual(linksOf(subject, rows), { dns: ['E2:c'] });
});

test('open alerts come first, then the newest', () => {
  const on = (id, status, day) =>
    row(id, { resourceId: 'r', status, detectedAt: `2027-01-0${day}T00:00:00.000Z` });
  const rows = [on('closed', 'resolved', 3), on('old', 'new', 1), on('recent', 'in_progress', 2)];
  assert.deepEqual(linksOf(on('self', 'new', 1), rows), { resource: ['recent', 'old', 'closed'] });
});

test('a host takes no identity from an alert that spans several machines', () => {
  const rows = [
    row('E2:own', { hostIds: ['E2:m'], cloudInstanceIds: ['i-01'] }),
    row('E2:wide', { hostIds: ['E2:m', 'E2:n'], cloudInstanceIds: ['i-01', 'i-02'] }),
    row('C2:same', { cloudInstanceIds: ['i-01'] }),
    row('C2:neighbour', { cloudInstanceIds: ['i-02'] }),
  ];
  assert.deepEqual(linksOf(machineBehind({ hostId: 'E2:m' }, rows), rows), {
    host: ['E2:own', 'E2:wide'],
    instance: ['C2:same'],
  });
});

test('a resource is linked to a machine only if it is that machine', () => {
  const cloudInstanceIds = ['/vms/web-1'];
  const rows = [
    row('C1:vm', { resourceId: '/VMs/Web-1', cloudInstanceIds }),
    row('C1:key', { resourceId: '/keys/k', cloudInstanceIds }),
  ];
  const linksTo = (resourceId) => linksOf(machineBehind({ resourceId }, rows), rows);
  assert.deepEqual(linksTo('/VMs/Web-1'), { resource: ['C1:vm'], instance: ['C1:key'] });
  assert.deepEqual(linksTo('/keys/k'), { resource: ['C1:key'] });
});

test('each indicator lists the other alerts that carry it, once and whatever the case', () => {
  const alert = { id: 'E1:a', indicators: [{ value: 'ABCD' }, { value: '192.0.2.7' }] };
  const rows = [
    row('E1:a', { indicators: ['ABCD', '192.0.2.7'] }),
    row('E2:b', { indicators: ['abcd', 'ABCD'] }),
    row('C2:c', { indicators: ['192.0.2.70'] }),
  ];
  assert.deepEqual(alertsSharingIndicators(alert, rows), [[rows[1]], []]);
});
