import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';

import { backend } from '~/backend/current';
import { useDevice } from '~/stores/device';

import { createDemoTransport, createPersonalTransport } from './localTransports';
import { createOrgTransport } from './orgTransport';
import { tray } from './tray';

const TRANSPORTS = {
  org: createOrgTransport,
  personal: createPersonalTransport,
  demo: createDemoTransport,
};

const receivers = new Set();
const inTurn = pLimit(1);
let current = null;

/** Where messages come from, whatever the mode. */
export const PushService = {
  /** Starts receiving for `mode`, and resolves to this installation's token. */
  async register(mode) {
    const token = useDevice.getState().pushToken ?? randomUUID();
    useDevice.setState({ pushToken: token });
    const registration = {};
    const receive = (message) =>
      inTurn(async () => {
        if (current !== registration) return false;
        const taken = await Promise.all([...receivers].map((receiver) => receiver(message)));
        return taken.some(Boolean);
      });
    current = registration;
    registration.transport = TRANSPORTS[mode]({ backend: backend(), token, receive });
    await registration.transport.register?.();
    return token;
  },

  /** Nothing is received, shown or stored after this resolves. */
  async unregister() {
    current?.transport.stop();
    current = null;
    await inTurn(() => {});
  },

  /** `receiver(message)` resolves to true once the message is safe to confirm to its sender. */
  onReceive(receiver) {
    receivers.add(receiver);
    return () => receivers.delete(receiver);
  },

  /** `listener({id, kind, alertId})` hears each tapped notification once. */
  onOpen(listener) {
    const heard = new Set();
    tray.onTap((message) => {
      if (heard.has(message.id)) return;
      heard.add(message.id);
      listener(message);
    });
  },

  /** Fetches what is waiting. Resolves to false if there is nobody to fetch it for. */
  async collect() {
    if (!current?.transport.collect) return false;
    await current.transport.collect();
    return true;
  },

  sendTest: () => current.transport.sendTest(),
};
