import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SOURCE_CODES } from '../alerts/ids.js';
import { vendorStatusFor } from '../alerts/writes.js';
import { SOURCES } from '../sources/registry.js';
import { ANALYST, idsOf, MINUTE, startRig } from '../testing/engineRig.js';
import { ActionError } from '../triage/ActionError.js';

const FAULTS = [
  { type: 'status', status: 500 },
  { type: 'drop' },
  { type: 'drop', when: 'after' },
  { type: 'garbage' },
  { type: 'repeatToken' },
  { type: 'noop' },
];

const pick = fc.nat(50);
const step = fc.oneof(
  fc.record({
    kind: fc.constant('raise'),
    count: fc.integer({ min: 1, max: 7 }),
    ageMs: fc.constantFrom(0, 3 * MINUTE, 90 * MINUTE),
  }),
  fc.record({ kind: fc.constant('console'), pick, action: fc.constantFrom('close', 'reopen') }),
  fc.record({ kind: fc.constant('act'), pick, choice: pick }),
  fc.record({
    kind: fc.constant('fault'),
    fault: fc.constantFrom(...FAULTS),
    route: fc.constantFrom('list', 'get', 'write'),
    skip: fc.nat(2),
  }),
  fc.record({ kind: fc.constant('poll') }),
  fc.record({ kind: fc.constant('wait'), ms: fc.constantFrom(0, 0, 40_000, 6 * MINUTE) }),
  fc.record({ kind: fc.constant('restart') }),
);

function requestsFor({ actions, statuses }) {
  const plain = actions.filter((action) => ['ack', 'archive', 'unarchive'].includes(action));
  return [
    ...plain.map((action) => ({ action })),
    ...(actions.includes('status') ? statuses.map((status) => ({ action: 'status', status })) : []),
    ...(actions.includes('assign') ? [{ action: 'assign', assignee: 'analyst@example.com' }] : []),
  ];
}

async function play(rig, source, steps) {
  const alerts = [await rig.importOne(source)];
  const requests = requestsFor(SOURCES[source]);
  const among = (list, index) => list[index % list.length];
  const running = [];
  // Polls and actions are left running, so that they race the steps that follow.
  const begin = (work) =>
    running.push(work.catch((error) => assert.ok(error instanceof ActionError, error)));

  const STEPS = {
    raise: ({ count, ageMs }) => alerts.push(...rig.raise(source, count, { ageMs })),
    console: (s) =>
      rig.vendor.changeAlert(source, among(alerts, s.pick).nativeId, { action: s.action }),
    act: (s) => begin(rig.engine.act(ANALYST, among(alerts, s.pick).id, among(requests, s.choice))),
    fault: ({ fault, route, skip }) =>
      (fault.type !== 'noop' || route === 'write') &&
      rig.vendor.addFault({ source, route, skip, ...fault }),
    poll: () => begin(rig.engine.poll(source)),
    wait: ({ ms }) => rig.clock.advance(ms),
    restart: () => rig.restart(),
  };
  for (const next of steps) {
    await STEPS[next.kind](next);
    await rig.clock.sleep(2);
  }

  const hurry = setInterval(() => rig.clock.advance(1000), 2);
  await Promise.all(running).finally(() => clearInterval(hurry));
  return alerts;
}

for (const source of SOURCE_CODES) {
  test(`${source}: after any interleaving, the store equals the vendor and each alert was announced once`, async () => {
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      fc.constantFrom(null, 7),
      async (steps, importDays) => {
        const rig = await startRig({ importDays });
        try {
          rig.vendor.configure(source, { pageSize: 4 });
          const alerts = await play(rig, source, steps);
          rig.vendor.clearFaults();
          await rig.pollAfter(11 * MINUTE, source);
          await rig.engine.track(source);

          const stateOf = ({ id, status, assignee }) => [id, vendorStatusFor(status), assignee];
          assert.deepEqual(
            alerts.map(({ id }) => stateOf(rig.stored(id))),
            alerts.map((alert) => stateOf(rig.atVendor(alert))),
          );
          assert.deepEqual(rig.announced(), idsOf(alerts.slice(1)));
          assert.deepEqual(await rig.store.read((view) => view.listPendingActions(source)), []);
        } finally {
          await rig.close();
        }
      },
    );
    await fc.assert(property, { seed: 20270106, numRuns: 25, endOnFailure: true });
  });
}
