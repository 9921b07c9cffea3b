import { viaGateway } from '@secops/core/sources/gateway.js';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { resolve } from 'node:path';

// The simulator runs as a process of its own, outside Jest's React Native environment.
const CHILD = `
  import { generateRecords } from '#simulator/generate.js';
  import { startSimulator } from '#simulator/index.js';
  const { url, credentials, control } = await startSimulator();
  const calls = { ...control, generateRecords };
  process.on('message', ([name, ...given]) => process.send([calls[name](...given)]));
  process.on('disconnect', () => process.exit());
  process.send({ url, credentials });
`;

/** `fetch` over node:http, since the presets replace the real one with a mock of a native module. */
export function loopbackFetch(url, { method, headers, body, signal } = {}) {
  return new Promise((done, fail) => {
    const options = { method, headers: Object.fromEntries(new Headers(headers)), agent: false };
    const call = httpRequest(url, options, async (reply) => {
      const text = Buffer.concat(await reply.toArray()).toString();
      done(new Response(text || null, { status: reply.statusCode, headers: reply.headers }));
    });
    signal?.addEventListener('abort', () => call.destroy(new Error('aborted')));
    call.on('error', fail).end(body?.toString());
  });
}

/**
 * Puts the simulator behind the global `fetch`. `sent` lists every `{url, init}` that the app asks
 * for, and `control(name, …)` calls the simulator's control API.
 */
export async function startSimulator() {
  const child = spawn(process.execPath, ['--input-type=module', '--eval', CHILD], {
    cwd: resolve(__dirname, '../../../../..'),
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const [{ url, credentials }] = await once(child, 'message');
  const sent = [];
  const send = viaGateway(loopbackFetch, url);
  globalThis.fetch = (address, init) => {
    sent.push({ url: String(address), init });
    return send(address, init);
  };

  async function control(...call) {
    child.send(call);
    return (await once(child, 'message'))[0][0];
  }

  let raised = 0;
  async function raise(source, count, options) {
    const records = await control('generateRecords', source, count, { first: raised, ...options });
    raised += count;
    await control('putAlerts', source, records);
    return records;
  }

  async function stop() {
    child.disconnect();
    await once(child, 'exit');
  }

  return { credentials, sent, control, raise, stop };
}
