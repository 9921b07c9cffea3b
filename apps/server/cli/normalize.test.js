import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SOURCES } from '#core/sources/registry.js';
import { generateRecords } from '#simulator/generate.js';

const COMMAND = [join(import.meta.dirname, 'main.js'), 'normalize'];
const ENVELOPES = { E1: 'resources', E2: 'value', C1: 'value', C2: 'findings' };

const compact = (value) => JSON.stringify(value);
const pretty = (value) => JSON.stringify(value, null, 2);

function run(parameters, input) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [...COMMAND, ...parameters], {
    input,
    encoding: 'utf8',
  });
  const alerts = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, stderr, alerts, ids: alerts.map((alert) => alert.nativeId) };
}

for (const { code, normalise } of Object.values(SOURCES)) {
  test(`${code} records are read in every layout, even all in one file`, () => {
    const records = generateRecords(code, 2);
    const envelope = { meta: { list: [{}] }, [ENVELOPES[code]]: records };
    const layouts = [
      records.map(compact).join('\n\n'),
      records.map(compact).join(''),
      records.map(pretty).join('\n'),
      `[\n${records.map(compact).join(',\n')}\n]`,
      compact(records),
      pretty(records).replace(/^ +/gm, ''),
      compact(envelope),
      pretty(envelope),
      pretty([envelope]),
    ];
    const { status, stderr, alerts } = run(
      [code],
      `\ufeff${layouts.join('\n')}`.replaceAll('\n', '\r\n'),
    );
    assert.deepEqual([status, stderr], [0, '']);
    assert.deepEqual(
      alerts,
      layouts.flatMap(() => records.map((record) => normalise(record))),
    );
  });
}

test('AWS CLI output and EventBridge events are read from a file', (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'normalize-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'findings.json');
  const fromCli = { Findings: [{ Id: 'a', Severity: 8, Service: { Archived: true } }] };
  const event = {
    id: 'event',
    'detail-type': 'GuardDuty Finding',
    resources: [],
    detail: { id: 'b' },
  };
  writeFileSync(file, pretty(fromCli) + compact(event));
  const { ids, alerts } = run(['c2', file]);
  assert.deepEqual([ids, alerts[0].severity, alerts[0].status], [['a', 'b'], 'high', 'archived']);
});

test('each bad line is named, and the good ones are printed', () => {
  const lines = [
    '{"id":"a"}',
    '{"id":"cut',
    '{"id":"b"}',
    '{"tags":["x",',
    '{"id":"c"}',
    'oops',
    '{}',
  ];
  const input = Buffer.concat([
    Buffer.from(lines.join('\n')),
    Buffer.from('\n{"id":"é"}', 'latin1'),
  ]);
  const { status, stderr, ids } = run(['E2'], input);
  assert.deepEqual([status, ids], [1, ['a', 'b', 'c']]);
  assert.deepEqual(stderr.match(/line \d+: \w+ \w+/g), [
    'line 2: not valid',
    'line 4: not valid',
    'line 6: not a',
    'line 7: the record',
    'line 8: not UTF',
  ]);
});

test('a bad record inside a pretty-printed envelope is named by its own line', () => {
  const envelope = pretty({ value: [{ id: 'a' }, { title: 'b' }, { id: 'c' }] });
  for (const input of [envelope, envelope.replace('"b"', 'b'), envelope.replace('"b"', '{')]) {
    const { status, stderr, ids } = run(['E2'], input);
    assert.deepEqual([status, ids], [1, ['a', 'c']]);
    assert.match(stderr, /^secops-alerts: standard input, line 6\b.*\n$/);
  }
});

test('a download that was cut short gives the records before the cut', () => {
  const { status, ids } = run(['E2'], '[{"id":"a"},{"id":"b"},{"id":"');
  assert.deepEqual([status, ids], [1, ['a', 'b']]);
});

test('a wrong source, file, vendor or kind of record gets a message that says so', () => {
  for (const [parameters, input, message] of [
    [['E9'], '', /unknown source "E9".*C2 \(Amazon GuardDuty\)/],
    [['E1', 'no-such-file.json'], '', /cannot read no-such-file.json: no such file/],
    [['E2'], compact({ findings: generateRecords('C2', 1) }), /Amazon GuardDuty: use C2, not E2/],
    [['E2'], '{"id":"m","computerDnsName":"pc"}', /not an alert/],
    [['E1'], '{"meta":{},"errors":[{"code":403}]}', /reports error 403/],
  ]) {
    const { status, stderr, ids } = run(parameters, input);
    assert.deepEqual([status, ids], [1, []]);
    assert.match(stderr, message);
  }
});

test('alerts are printed while input still arrives, and a closed pipe ends it quietly', async () => {
  const child = spawn(process.execPath, [...COMMAND, 'E2']);
  const stderr = text(child.stderr);
  child.stdin.write('{"id":"a"}\n');
  assert.match(String(await once(child.stdout, 'data')), /"E2:a"/);
  child.stdout.destroy();
  await once(child.stdout, 'close');
  child.stdin.end('{"id":"b"}\n');
  assert.deepEqual([await once(child, 'close'), await stderr], [[0, null], '']);
});
