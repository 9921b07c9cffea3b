import { appendFileSync } from 'node:fs';
import { OperatorError } from '../OperatorError.js';
import { parseSetting } from '../settings.js';
import { wholeNumber } from '../settingTypes.js';
import { startReceiver } from '../webhooks/receiver.js';
import { isSecret } from '../webhooks/signature.js';
import { untilStopped } from './untilStopped.js';

function parseBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

// Other headers and the path are left out, since they may hold tokens.
function toLine({ receivedAt, id, type, verified, headers, body }) {
  const sequence = Number(headers['webhook-sequence']) || null;
  return `${JSON.stringify({ receivedAt, id, type, sequence, verified, body: parseBody(body) })}\n`;
}

export function receiver({ secret, out, ...options }) {
  const port = parseSetting('--port', wholeNumber(0, 65535), options.port);
  const status = parseSetting('--status', wholeNumber(200, 599), options.status);
  if (secret && !isSecret(secret)) {
    throw new OperatorError(
      'The secret must be the whsec_… value given when the webhook was added.',
    );
  }
  const write = out
    ? (line) => appendFileSync(out, line, { mode: 0o600 })
    : (line) => process.stdout.write(line);
  // An unwritable file is reported now, and not at the first delivery.
  write('');

  return untilStopped(async () => {
    const running = await startReceiver({
      port,
      secrets: secret ? [secret] : [],
      keep: 0,
      onDelivery: (delivery) => write(toLine(delivery)),
      respond: () => status,
    });
    console.error(`Receiving at ${running.url}`);
    if (!secret) console.error('No secret was given, so signatures are not checked.');
    return running;
  });
}
