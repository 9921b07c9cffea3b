import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { generateRecords } from '../../simulator/generate.js';
import { buildScenario } from '../demo/scenario.js';
import { LIMITS } from './limits.js';
import { SOURCES } from './registry.js';
import { assertHas, validAlert } from './testing/validity.js';

const NOW = Date.UTC(2026, 5, 1);
const RUNS = { seed: 20260601, numRuns: 600 };
const ID_KEYS = { E1: 'composite_id', E2: 'id', C1: 'name', C2: 'id' };
const scenario = buildScenario(NOW).records;

function pathsIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...path, key],
    ...pathsIn(value[key], [...path, key]),
  ]);
}

function renameKeys(value, rename) {
  if (Array.isArray(value)) return value.map((item) => renameKeys(item, rename));
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value);
  return Object.fromEntries(entries.map(([key, item]) => [rename(key), renameKeys(item, rename)]));
}

const oddValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    'a\0b',
    '\ud83d',
    'constructor',
    '__proto__',
    1e308,
    -1,
  ),
  fc.constantFrom([], [null], [[]], [{}], {}, 'x'.repeat(20_000), ',', '.', '/', 'T1059 -'),
  fc.jsonValue({ maxDepth: 2 }),
);

for (const source of Object.values(SOURCES)) {
  const { code, normalise } = source;
  const records = [...scenario[code], ...generateRecords(code, 20, { now: NOW })];
  const [first] = records;

  describe(`normalising damaged ${code} records`, () => {
    test('any damage but to the id gives a valid, storable Alert, the same each time', () => {
      const damage = fc.array(fc.tuple(fc.nat(), oddValue), { minLength: 1, maxLength: 12 });
      const property = fc.property(fc.constantFrom(...records), damage, (original, changes) => {
        const record = structuredClone(original);
        for (const [pick, value] of changes) {
          const paths = pathsIn(record).filter(([top]) => top !== ID_KEYS[code]);
          if (paths.length === 0) break;
          const path = paths[pick % paths.length];
          const parent = path.slice(0, -1).reduce((object, key) => object[key], record);
          parent[path.at(-1)] = structuredClone(value);
        }
        const json = JSON.stringify(record);
        const alert = validAlert(normalise(JSON.parse(json)));
        assert.equal(alert.id, `${code}:${original[ID_KEYS[code]]}`);
        assert.doesNotMatch(JSON.stringify(alert).replaceAll('\\\\', ''), /\\u0000|\\ud[89a-f]/);
        assert.ok(alert.deepLink === null || source.isConsoleLink(alert.deepLink));
        assert.ok(alert.severityRated || alert.severity === 'medium');
        assert.deepEqual(normalise(JSON.parse(json)), alert);
      });
      fc.assert(property, RUNS);
    });

    test('keys in another case give the same Alert', () => {
      const pascal = (key) => key[0].toUpperCase() + key.slice(1);
      for (const record of records) {
        const { raw, facts, ...expected } = normalise(record);
        for (const rename of [pascal, (key) => key.toUpperCase(), (key) => key.toLowerCase()]) {
          const alert = normalise(renameKeys(record, rename));
          assertHas(alert, expected);
          assert.equal(alert.facts.length, facts.length);
        }
      }
    });

    test('an id alone is an open, unrated alert with a title', () => {
      const alert = validAlert(normalise({ [ID_KEYS[code]]: 'only' }));
      const epoch = '1970-01-01T00:00:00.000Z';
      assertHas(alert, {
        status: 'new',
        severity: 'medium',
        severityRated: false,
        detectedAt: epoch,
      });
    });

    test('a record without an id is refused, with the reason', () => {
      for (const record of [null, 'text', [], {}, { [ID_KEYS[code]]: 'x'.repeat(600) }]) {
        assert.throws(() => normalise(record), { name: 'UnreadableRecord' });
      }
    });

    const bulky = {
      'a long text': 'x'.repeat(3_000_000),
      'a long list': Array.from({ length: 100_000 }, (_, at) => ({ at })),
      'deep nesting': JSON.parse(`${'{"a":'.repeat(3000)}1${'}'.repeat(3000)}`),
    };
    for (const [what, bulk] of Object.entries(bulky)) {
      test(`${what} costs only part of raw`, () => {
        const { raw, rawCut, ...expected } = normalise(first);
        const alert = validAlert(normalise({ bulk, ...first }));
        assertHas(alert, { ...expected, rawCut: true });
        assert.equal(alert.raw.id, first.id);
        assert.ok(JSON.stringify(alert.raw).length <= LIMITS.rawLength);
      });
    }

    test('NUL and lone surrogates are replaced in keys and values, and nothing is cut', () => {
      const { raw, rawCut } = normalise({ ...first, 'k\0': ['\ud83d', '😀\0'] });
      assert.deepEqual([raw['k\ufffd'], rawCut], [['\ufffd', '😀\ufffd'], false]);
    });
  });
}
