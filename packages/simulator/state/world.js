import { SOURCE_CODES } from '#core/alerts/ids.js';
import { createAlertTable } from './alertTable.js';
import { createFalconContainment, createMachineActions } from './containment.js';
import { createHosts } from './hosts.js';
import { openJournal } from './journal.js';
import { createSettings } from './settings.js';
import { SHAPES } from './shapes.js';
import { createTokens } from './tokens.js';

/** Everything the four vendors know. */
export function createWorld({ clock, stateFile }) {
  const journal = openJournal(stateFile);
  const settings = createSettings(journal);
  const bySource = (sources, create) =>
    Object.fromEntries(sources.map((source) => [source, create(source)]));

  const hosts = bySource(['E1', 'E2'], (source) =>
    createHosts(journal, source, SHAPES[source].hostIdField),
  );
  return {
    clock,
    settings,
    hosts,
    /** The time on that vendor's clock. */
    now: (source) => clock.now() + settings.of(source).clockSkewMs,
    alerts: bySource(SOURCE_CODES, (source) =>
      createAlertTable({ shape: SHAPES[source], collection: `alerts ${source}`, journal, clock }),
    ),
    tokens: createTokens(clock),
    falconContainment: createFalconContainment({ hosts: hosts.E1, clock, settings }),
    machineActions: createMachineActions({ hosts: hosts.E2, journal, clock, settings }),
    close: journal.close,
  };
}
