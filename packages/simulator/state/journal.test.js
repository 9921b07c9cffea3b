import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { generateRecords } from '../generate.js';
import { startSimulator } from '../index.js';
import { MINUTE, startHarness } from '../testing/harness.js';

function newStateFile(t) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'simulator-'));
  t.after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return path.join(folder, 'state.log');
}

test('what was answered before a kill -9 is there afterwards', async (t) => {
  const stateFile = newStateFile(t);
  const script = `
    const { startSimulator } = await import(${JSON.stringify(import.meta.resolve('../index.js'))});
    console.log((await startSimulator({ stateFile: process.argv[1] })).url);`;
  const child = spawn(process.execPath, ['--input-type=module', '-e', script, stateFile]);
  t.after(() => child.kill('SIGKILL'));
  const url = String(await once(child.stdout, 'data')).trim();

  // More than one chunk of the file, with characters of several bytes.
  const records = generateRecords('C2', 1200, { title: 'Zugriff über 東京' });
  const reply = await fetch(`${url}/_control/alerts/C2`, {
    method: 'POST',
    body: JSON.stringify(records),
  });
  assert.equal(reply.status, 200);
  child.kill('SIGKILL');
  await once(child, 'exit');
  assert.deepEqual((await startHarness(t, { stateFile })).control.listAlerts('C2'), records);
});

test('changes, removals, settings and a pending containment carry on', async (t) => {
  const stateFile = newStateFile(t);
  const before = await startHarness(t, { stateFile });
  const [kept, removed] = before.inject('E1', 2);
  before.control.configure('E1', { containmentDelayMs: 10 * MINUTE });
  const closed = before.control.changeAlert('E1', kept.composite_id, { action: 'close' });
  before.control.removeAlert('E1', removed.composite_id);
  await before.call(
    'https://api.crowdstrike.com/devices/entities/devices-actions/v2?action_name=contain',
    {
      token: await before.falconToken(),
      json: { ids: [kept.agent_id] },
    },
  );
  await before.close();

  const { control, clock } = await startHarness(t, { stateFile });
  assert.deepEqual(control.listAlerts('E1'), [closed]);
  assert.equal(control.configure('E1').containmentDelayMs, 10 * MINUTE);
  assert.equal(control.getHost('E1', kept.agent_id).status, 'containment_pending');
  clock.advance(10 * MINUTE);
  assert.equal(control.getHost('E1', kept.agent_id).status, 'contained');
});

test('a last line cut short is dropped, and superseded lines are cleared out', async (t) => {
  const stateFile = newStateFile(t);
  async function put(...records) {
    const sim = await startSimulator({ stateFile });
    records.forEach((record) => sim.control.putAlerts('C2', [record]));
    await sim.close();
    return sim.control.listAlerts('C2');
  }
  await put({ id: 'a' }, { id: 'b' });
  fs.truncateSync(stateFile, fs.statSync(stateFile).size - 3);
  await put(...Array.from({ length: 10 }, (_, severity) => ({ id: 'c', severity })));
  assert.deepEqual(await put(), [{ id: 'a' }, { id: 'c', severity: 9 }]);
  assert.equal(fs.readFileSync(stateFile, 'utf8').trim().split('\n').length, 3);
});

test('a foreign or damaged file is refused by name and left alone', async (t) => {
  const stateFile = newStateFile(t);
  await (await startSimulator({ stateFile })).close();
  fs.appendFileSync(stateFile, 'rubbish\n');
  await assert.rejects(startSimulator({ stateFile }), /state\.log: line 2 is damaged/);
  fs.writeFileSync(stateFile, 'my notes');
  await assert.rejects(startSimulator({ stateFile }), /not written by the simulator/);
  assert.equal(fs.readFileSync(stateFile, 'utf8'), 'my notes');
});
