import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { getSystemErrorMessage } from 'node:util';
import { OperatorError } from '../OperatorError.js';
import { readDocuments } from './normalizeInput.js';
import { alertsIn, FORMATS } from './normalizeRecords.js';

const READ_SIZE = 256 * 1024;

/** Prints one Alert a line. A bad record is named on stderr and makes the exit status 1. */
export async function normalize(sourceName, file = '-') {
  const source = sourceName.toUpperCase();
  if (!Object.hasOwn(FORMATS, source)) {
    const choices = Object.entries(FORMATS).map(([code, { name }]) => `${code} (${name})`);
    throw new OperatorError(`unknown source "${sourceName}". Use ${choices.join(', ')}.`);
  }
  const name = file === '-' ? 'standard input' : file;
  const input = file === '-' ? process.stdin : createReadStream(file, { highWaterMark: READ_SIZE });
  let records = 0;

  async function* output() {
    for await (const documents of readDocuments(input)) {
      let lines = '';
      for (const document of documents) {
        for (const { alert, problem, place } of alertsIn(source, document)) {
          records++;
          if (alert) {
            lines += `${JSON.stringify(alert)}\n`;
          } else {
            console.error(`secops-alerts: ${name}, ${place}: ${problem}`);
            process.exitCode = 1;
          }
        }
      }
      if (lines) yield lines;
    }
  }

  try {
    await pipeline(output, process.stdout, { end: false });
    if (records === 0) console.error(`secops-alerts: ${name} holds no records`);
  } catch (error) {
    // The reader has seen enough, as with `| head`.
    if (error.code === 'EPIPE') return;
    if (error.syscall !== 'open' && error.syscall !== 'read') throw error;
    throw new OperatorError(`cannot read ${name}: ${getSystemErrorMessage(error.errno)}`);
  } finally {
    input.destroy();
  }
}
