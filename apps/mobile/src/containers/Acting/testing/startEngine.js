import { summarise } from '@secops/core/alerts/summary.js';
import { systemClock } from '@secops/core/clock.js';
import { createLocalAdapter } from '@secops/core/demo/localAdapter.js';
import { createMemoryStore, newConnection } from '@secops/core/store/memoryStore.js';

import { setBackend } from '~/backend/current';
import { runStep } from '~/backend/lifecycle';
import { createLocalBackend } from '~/backend/local/localBackend';
import { useAlerts } from '~/stores/alerts';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';

/** A session on the real engine, over one source held in memory whose writes are spied on. */
export async function startEngine({ alerts, hosts = [] }) {
  const { source } = alerts[0];
  const adapter = createLocalAdapter({ account: source, alerts, hosts, clock: systemClock });
  for (const write of ['act', 'isolate', 'release']) jest.spyOn(adapter, write);

  const store = createMemoryStore({
    onCommit: (changes) =>
      local.publish(changes, {
        items: (changes.alerts ?? []).map(({ alert }) => summarise(alert)),
        removed: [],
      }),
  });
  store.addConnection(newConnection({ id: 'main', source, label: 'Head office' }));
  const local = createLocalBackend({
    store,
    actor: { id: 'dana', name: 'Dana', role: 'member' },
    adapterFor: async () => adapter,
    isStale: () => false,
  });

  useSession.setState({ mode: 'personal', profile: { displayName: 'Dana', role: 'member' } });
  useLink.setState({ online: true, live: true, stale: false });
  setBackend(local.api);
  await runStep('start');
  await local.engine.poll('main');

  return {
    adapter,
    api: local.api,
    track: () => local.engine.track('main'),
    records: async () => (await local.api.listAudit({})).items,
    async stop() {
      await runStep('stop');
      await local.engine.stop();
      useAlerts.getState().replace([]);
    },
  };
}
