import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeSummary, nativeIds } from '../testing/summaries.js';
import { searchAlerts } from './search.js';

const HASH = '0123456789abcdeffedcba98765432100123456789abcdef00ff00ff00ff00ff';
const alerts = [
  {
    nativeId: 'dump',
    title: 'Credential dump from LSASS',
    host: 'FIN-WS-0421',
    user: 'CORP\\j.okafor',
    techniques: [{ id: 'T1003.001', name: 'LSASS Memory' }],
    indicators: [
      { type: 'sha256', value: HASH },
      { type: 'ip', value: '203.0.113.77' },
    ],
  },
  {
    nativeId: 'beacon',
    title: 'Dump of a credential store (C2)',
    resourceName: 'billing-exports',
    resourceId: 'arn:aws:s3:::billing-exports',
    indicators: [
      { type: 'url', value: 'https://cdn.evil.example/a' },
      { type: 'ip', value: '2001:db8::7' },
    ],
  },
].map(makeSummary);

const CASES = [
  ['', ['dump', 'beacon']],
  ['  lsa ', ['dump']],
  ['ws-04', ['dump']],
  ['0421', ['dump']],
  ['corp\\J.Ok', ['dump']],
  ['t1003', ['dump']],
  ['203.0.', ['dump']],
  ['.113.77', ['dump']],
  ['203[.]0[.]113[.]77', ['dump']],
  ['db8::7', ['beacon']],
  [HASH.toUpperCase(), ['dump']],
  ['fedcba98', ['dump']],
  ['hxxps[:]//cdn.evil(.)example', ['beacon']],
  ['s3:::billing', ['beacon']],
  ['(c2)', ['beacon']],
  ['dump credential', ['dump', 'beacon']],
  ['“credential dump”', ['dump']],
  ['"credential du', ['dump']],
  ['dump 0421 billing', []],
  ['.*', []],
  ['null', []],
];

for (const [query, expected] of CASES) {
  test(`searching for ‹${query}› finds ${expected.join(' and ') || 'nothing'}`, () => {
    assert.deepEqual(nativeIds(searchAlerts(alerts, query)), expected);
  });
}
