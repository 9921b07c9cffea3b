import pLimit from 'p-limit';
import { reportFailure } from '../lifecycle';

/**
 * Hands the store's waiting notices to whoever shows notifications. A notice is kept, across
 * restarts too, until every listener has taken it without failing.
 */
export function createAnnouncer({ store, ready, isStopped }) {
  const listeners = new Set();
  const inTurn = pLimit(1);

  async function deliver() {
    await ready;
    if (isStopped() || listeners.size === 0) return;
    const { alerts, confirm } = store.takeNotices();
    if (alerts.length > 0) await Promise.all([...listeners].map((listener) => listener(alerts)));
    if (!isStopped()) await confirm();
  }

  const announce = () => inTurn(deliver).catch(reportFailure);

  return {
    announce,
    idle: () => inTurn(() => {}),
    onNotify(listener) {
      listeners.add(listener);
      announce();
      return () => listeners.delete(listener);
    },
  };
}
