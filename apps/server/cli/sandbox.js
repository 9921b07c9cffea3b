import { rmSync } from 'node:fs';
import { OperatorError } from '../OperatorError.js';
import { startSandbox } from '../sandbox/startSandbox.js';
import { parseSetting } from '../settings.js';
import { wholeNumber } from '../settingTypes.js';
import { writeFileAtomically } from '../writeFileAtomically.js';
import { untilStopped } from './untilStopped.js';

function printDelivery({ id, type, verified }) {
  console.log(`Webhook ${id} (${type}): signature ${verified ? 'verified' : 'REFUSED'}`);
}

export function sandbox({ port, data, empty, readyFile }) {
  return untilStopped(async (signal) => {
    const options = { port: parseSetting('--port', wholeNumber(0, 65535), port), dataDir: data };
    // One left by an earlier run would send a waiting script to a dead address.
    if (readyFile) rmSync(readyFile, { force: true });
    const running = await startSandbox({ ...options, empty, signal, onDelivery: printDelivery });
    if (signal.aborted) return running;

    const { url, apiKey, simulatorUrl, publicUrl } = running;
    try {
      if (readyFile)
        writeFileAtomically(readyFile, `${JSON.stringify({ url, apiKey, simulatorUrl })}\n`);
    } catch (error) {
      await running.close();
      throw new OperatorError(`Cannot write the ready file ${readyFile} (${error.code}).`);
    }
    console.log(
      [
        'The sandbox is ready. Its vendors are simulated. Ctrl-C stops it.',
        `App:       ${publicUrl}/app`,
        `Portal:    ${publicUrl}/portal`,
        `API:       ${url} (Authorization: Bearer ${apiKey})`,
        `Simulator: ${simulatorUrl}`,
      ].join('\n'),
    );
    return running;
  });
}
