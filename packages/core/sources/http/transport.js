import { systemClock } from '../../clock.js';
import { LIMITS } from '../limits.js';
import { fieldsOf } from '../records/fields.js';
import { clip } from '../records/text.js';
import { SourceError } from '../SourceError.js';

const DEFAULT_TIMEOUT_MS = 30_000;
const QUOTE_LENGTH = 240;
const SHORTEST_SECRET = 4;

// These fail before a connection exists, so the vendor cannot have seen the request.
const NEVER_SENT = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$/;

class ReplyTooLarge extends Error {}

/**
 * One adapter's way to the network. `send` makes exactly one request, follows no redirect, and
 * resolves for any HTTP status; `quote` makes a vendor's words fit to put in an error message.
 */
export function createTransport(vendor, options, secrets) {
  const { fetch, clock = systemClock, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const unreachable = (reason, message, mayHaveApplied) =>
    new SourceError('unreachable', message, { reason, mayHaveApplied });

  async function send(url, { method = 'GET', headers, body, write = false }) {
    if (signal?.aborted) throw unreachable('aborted', `The call to ${vendor} was stopped.`, false);
    const controller = new AbortController();
    const abort = () => controller.abort();
    // A real timer, not the clock's: moving the clock must not time out a healthy call.
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    try {
      const init = { method, headers, body, redirect: 'manual', signal: controller.signal };
      return await untilAborted(exchange(fetch, url, init), controller.signal);
    } catch (error) {
      const timedOut = controller.signal.aborted;
      abort();
      throw explain(error, { timedOut, write });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  // The original error is dropped: an HTTP client's message can quote a header.
  function explain(error, { timedOut, write }) {
    if (signal?.aborted) return unreachable('aborted', `The call to ${vendor} was stopped.`, write);
    if (timedOut) {
      const seconds = Math.ceil(timeoutMs / 1000);
      return unreachable('timeout', `${vendor} did not answer within ${seconds} s.`, write);
    }
    if (error instanceof ReplyTooLarge) {
      const megabytes = LIMITS.replyBytes / 2 ** 20;
      return unreachable('too_large', `${vendor} sent a reply of over ${megabytes} MB.`, write);
    }
    const code = /^[A-Z_]{3,40}$/.exec(error?.cause?.code ?? error?.code)?.[0];
    const message = `${vendor} could not be reached${code ? ` (${code})` : ''}.`;
    return unreachable('network', message, write && !NEVER_SENT.test(code));
  }

  function quote(text) {
    if (!text) return '';
    let safe = text;
    for (const secret of secrets) {
      if (!(secret?.length >= SHORTEST_SECRET)) continue;
      safe = safe.split(secret).join('…').split(encodeURIComponent(secret)).join('…');
    }
    // Anything else that is as long and unbroken as an access token goes too.
    safe = safe.replace(/Bearer\s+\S+|[\w.+=-]{80,}/gi, '…').replace(/\s+/g, ' ');
    return ` It said: ${clip(safe, QUOTE_LENGTH)}`;
  }

  return { vendor, clock, signal, send, quote };
}

// Not every `fetch` honours its signal while a body is being read.
function untilAborted(work, signal) {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', reject);
    work.then(resolve, reject);
  });
}

async function exchange(fetch, url, init) {
  const response = await fetch(url, init);
  const header = (name) => response.headers.get(name);
  if (Number(header('content-length')) > LIMITS.replyBytes) throw new ReplyTooLarge();
  return {
    status: response.status,
    ok: response.status >= 200 && response.status < 300,
    header,
    vendorTime: Date.parse(header('date')) || null,
    body: fieldsOf(parseJson(await readBody(response))),
  };
}

async function readBody(response) {
  // React Native's own `fetch` has no stream: it has already read the whole body.
  const reader = response.body?.getReader?.();
  if (!reader) {
    const text = await response.text();
    if (text.length > LIMITS.replyBytes) throw new ReplyTooLarge();
    return text;
  }
  const chunks = [];
  let size = 0;
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    size += read.value.length;
    if (size > LIMITS.replyBytes) throw new ReplyTooLarge();
    chunks.push(read.value);
  }
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return new TextDecoder().decode(bytes);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
