import { io } from 'socket.io-client';
import { cleanUp } from './cleanUp.js';

/** Calls the API over real HTTP. Each method resolves to `{ status, headers, body }`. */
export function apiClient(url, token) {
  const call = (method) => async (path, body, headers) => {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    const { status, headers: received } = response;
    return { status, headers: received, body: isJson ? JSON.parse(text) : text };
  };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** A connected socket whose `received(event)` lists the payloads so far. Rejects if refused. */
export async function connectSocket(t, url, token, options = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    ...options,
  });
  cleanUp(t, () => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.received = (name) => events.filter((event) => event.name === name).map((e) => e.payload);
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}
