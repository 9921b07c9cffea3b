import { eventually } from '@secops/core/testing/eventually.js';

import { backend } from '~/backend/current';
import { startSimulator } from '~/backend/testing/simulator';
import { diskContents } from '~/storage/testing/device';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';

import { billing } from '.';

const EIGHT_DAYS_MS = 8 * 24 * 3_600_000;

test('an ended trial survives a mode switch and stops polling until a plan is chosen', async () => {
  const session = useSession.getState();
  const simulator = await startSimulator();
  try {
    await session.restore();
    await session.chooseMode('personal');
    const past = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - EIGHT_DAYS_MS);
    const started = billing.startTrial();
    past.mockRestore();
    await started;
    await session.switchMode();
    expect(JSON.stringify(await diskContents())).toContain('trialStartedAt');

    await session.chooseMode('personal');
    await backend().saveConnection({ source: 'E1', credentials: simulator.credentials.E1 });
    await backend().pollOnce();
    expect(simulator.sent).toEqual([]);
    expect((await billing.startTrial()).state).toBe('expired');

    await billing.changePlan('monthly');
    await eventually(() => useLink.getState().lastSyncedAt);
    expect(simulator.sent).not.toEqual([]);
  } finally {
    await session.switchMode();
    await simulator.stop();
  }
}, 30_000);
