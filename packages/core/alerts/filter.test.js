import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeSummary, nativeIds } from '../testing/summaries.js';
import {
  countChoices,
  DEFAULT_FILTER,
  differences,
  filterAlerts,
  toggleChoice,
  withKnownConnections,
} from './filter.js';

const me = { email: 'Ana@example.com', displayName: 'Ana Silva' };
const alerts = [
  { nativeId: 'a', score: 95, connectionId: 'eu', assignee: 'ana@EXAMPLE.com' },
  { nativeId: 'b', score: 75, connectionId: 'us', assignee: 'ana silva', status: 'in_progress' },
  { nativeId: 'c', score: 95, source: 'C2', connectionId: 'aws', status: 'acknowledged' },
  { nativeId: 'd', score: 95, source: 'C2', connectionId: 'aws', status: 'archived' },
  { nativeId: 'e', score: 20, connectionId: 'eu', assignee: 'diana@example.com' },
].map(makeSummary);

const passing = (changes, who = me) =>
  nativeIds(filterAlerts(alerts, { ...DEFAULT_FILTER, ...changes }, who));

test('by default the list holds the open alerts', () => {
  assert.deepEqual(passing({}), ['a', 'b', 'c', 'e']);
});

test('values of one facet add up, and facets narrow each other', () => {
  assert.deepEqual(passing({ severities: ['critical', 'high'] }), ['a', 'b', 'c']);
  assert.deepEqual(passing({ severities: ['critical', 'high'], sources: ['E1'] }), ['a', 'b']);
  assert.deepEqual(passing({ severities: ['critical'], connectionIds: ['eu'] }), ['a']);
  assert.deepEqual(passing({ statuses: [], sources: ['C2'] }), ['c', 'd']);
});

test('assigned to me matches my address or my name in any case, and no part of another', () => {
  assert.deepEqual(passing({ mine: true }), ['a', 'b']);
  assert.deepEqual(passing({ mine: true }, { email: null, displayName: 'Ana' }), []);
});

test('each choice is counted under the other facets, not under its own', () => {
  const filter = { ...DEFAULT_FILTER, severities: ['critical'], sources: ['C2'] };
  assert.deepEqual(countChoices(alerts, filter, me), {
    severities: { critical: 1 },
    sources: { E1: 1, C2: 1 },
    connectionIds: { aws: 1 },
    statuses: { acknowledged: 1, archived: 1 },
    mine: 0,
  });
});

test('a choice toggled twice leaves no difference', () => {
  const once = toggleChoice({ ...DEFAULT_FILTER, mine: true }, 'statuses', 'new');
  assert.deepEqual(differences(once), ['statuses', 'mine']);
  assert.deepEqual(differences(toggleChoice(once, 'statuses', 'new')), ['mine']);
});

test('a connection that is gone stops narrowing the list', () => {
  const filter = { ...DEFAULT_FILTER, connectionIds: ['gone', 'eu'] };
  assert.deepEqual(withKnownConnections(filter, ['eu']).connectionIds, ['eu']);
  assert.equal(withKnownConnections(DEFAULT_FILTER, []), DEFAULT_FILTER);
});
