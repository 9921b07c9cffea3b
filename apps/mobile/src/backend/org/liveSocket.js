import { io } from 'socket.io-client';

// The server pings every 25 s, so a socket that has heard nothing for longer is dead.
const SILENCE_MS = 60_000;

/** The Socket.IO connection, and `revive`: the watchdog for what its own back-off does not cover. */
export function createLiveSocket(serverUrl, token) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    timeout: 10_000,
    reconnectionDelay: 1_000,
    reconnectionDelayMax: 30_000,
  });

  let heardAt = 0;
  const heard = () => (heardAt = Date.now());
  socket.on('connect', heard).onAny(heard);
  socket.io.on('ping', heard);

  /**
   * Socket.IO gives up once the server refuses or drops it, and a suspended app can wake holding a
   * connection that died meanwhile. `now` also skips a back-off, for when the network comes back.
   */
  function revive({ now = false } = {}) {
    const dead = socket.connected ? Date.now() - heardAt > SILENCE_MS : now || !socket.active;
    if (dead) socket.disconnect().connect();
  }

  return { socket, revive };
}
