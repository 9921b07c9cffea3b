import { create } from 'zustand';

import { backend } from '~/backend/current';
import { onSession } from '~/backend/lifecycle';

/** The hosts seen in this session, by id, so that every screen shows the same containment. */
export const useHosts = create(() => ({ hosts: {} }));

const known = (hostId) => useHosts.getState().hosts[hostId];

function keep(host) {
  useHosts.setState(({ hosts }) => ({ hosts: { ...hosts, [host.id]: host } }));
}

/** Takes stored copies of the hosts that nothing better is known about. */
export function seedHosts(hosts) {
  for (const host of hosts) if (!known(host.id)) keep(host);
}

const pushCounts = new Map();

/** Keeps the host in a call's reply, unless a change was pushed while the reply was on its way. */
export async function keepingHost(hostId, call) {
  const pushesBefore = pushCounts.get(hostId);
  const reply = await call();
  if (reply.host && reply.stale) seedHosts([reply.host]);
  else if (reply.host && pushCounts.get(hostId) === pushesBefore) keep(reply.host);
  return reply;
}

export const readHost = (connectionId, hostId) =>
  keepingHost(hostId, () => backend().readHost(connectionId, hostId));

let stopListening = null;

onSession({
  start() {
    stopListening = backend().onHostChange((host) => {
      pushCounts.set(host.id, (pushCounts.get(host.id) ?? 0) + 1);
      keep(host);
    });
  },
  stop() {
    stopListening?.();
    pushCounts.clear();
    useHosts.setState({ hosts: {} });
  },
});
