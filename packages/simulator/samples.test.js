import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { SHAPES } from './state/shapes.js';
import { startHarness } from './testing/harness.js';

const folder = process.env.SECOPS_SAMPLES_DIR;
const skip =
  !(folder && fs.existsSync(folder)) &&
  'SECOPS_SAMPLES_DIR does not name a folder of vendor samples';
const FILES = {
  E1: 'crowdstrike-alerts.jsonl',
  E2: 'defender-endpoint-alerts.jsonl',
  C1: 'defender-cloud-alerts.jsonl',
  C2: 'guardduty-findings.jsonl',
};

for (const [source, file] of Object.entries(FILES)) {
  test(`real ${source} records are stored as given`, { skip }, async (t) => {
    const sim = await startHarness(t);
    const lines = fs.readFileSync(path.join(folder, file), 'utf8').trim().split('\n');
    const records = lines.map((line) => JSON.parse(line));
    const reply = await sim.call(`/_control/alerts/${source}`, { json: records });
    assert.deepEqual(reply.body, { stored: records.length });

    const latest = new Map(records.map((record) => [record[SHAPES[source].idField], record]));
    assert.deepEqual((await sim.call(`/_control/alerts/${source}`)).body, [...latest.values()]);
  });
}
