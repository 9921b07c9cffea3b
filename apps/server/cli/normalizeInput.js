import { OperatorError } from '../OperatorError.js';

const NEWLINE = 0x0a;
const LARGEST_DOCUMENT = 256 * 1024 * 1024;

// A string, which ends with its line at the latest, or a bracket.
const TOKEN = /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|[[\]{}]/g;
const ENVELOPE_LIST = /"(?:resources|value|findings)"\s*:\s*\[/i;
const DEPTH_STEP = { '{': 1, '[': 1, '}': -1, ']': -1 };

/**
 * Splits bytes into top-level JSON documents, whether one a line or pretty-printed, and yields
 * those of each chunk as `{ line, text, value }` or, for what is not JSON, `{ line, text, problem }`.
 * After a broken document it picks up at the next one, so that a bad line costs only itself.
 */
export async function* readDocuments(input) {
  const splitter = createSplitter();
  let held = [];
  let heldSize = 0;
  for await (const chunk of input) {
    let start = 0;
    for (let end; (end = chunk.indexOf(NEWLINE, start)) !== -1; start = end + 1) {
      const piece = chunk.subarray(start, end);
      splitter.addLine(held.length > 0 ? Buffer.concat([...held, piece]) : piece);
      [held, heldSize] = [[], 0];
    }
    held.push(chunk.subarray(start));
    heldSize += chunk.length - start;
    splitter.checkSize(heldSize);
    yield splitter.take();
  }
  splitter.addLine(Buffer.concat(held));
  splitter.close();
  yield splitter.take();
}

export function parseDocument(text, line) {
  try {
    return { line, text, value: JSON.parse(text) };
  } catch (error) {
    // The parser's own message can quote the record, control characters and all.
    const offset = /at position (\d+)/.exec(error.message)?.[1];
    const faultLine = offset && line + lineBreaksIn(text.slice(0, Number(offset)));
    const where = faultLine > line ? ` (see line ${faultLine})` : '';
    return { line, text, problem: `not valid JSON${where}` };
  }
}

const lineBreaksIn = (text) => text.split('\n').length - 1;

function createSplitter() {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let documents = [];
  let lineNumber = 0;
  let open = null;

  function addLine(bytes) {
    lineNumber++;
    let text;
    try {
      text = decoder.decode(bytes);
    } catch {
      // A line inside a document spoils the record that holds it, which is then named too.
      if (open) open.lines.push('?');
      return addUnreadable('not UTF-8 text; save the file as UTF-8');
    }
    if (open && text[0] === '{' && !expectsObject(open)) close();
    if (!open && text[0] === '{' && text.trimEnd().endsWith('}')) {
      const document = parseDocument(text, lineNumber);
      if (!document.problem) return documents.push(document);
    }
    scan(text);
  }

  function scan(text) {
    let rest = text;
    while (open || (rest = rest.replace(/^[\s,\ufeff]+/, ''))) {
      if (!open && rest[0] !== '{' && rest[0] !== '[')
        return addUnreadable('not a JSON object or array');
      open ??= { line: lineNumber, lines: [], depth: 0, size: 0, lastCharacter: '' };
      const end = endOfDocument(rest, open);
      open.lines.push(rest.slice(0, end));
      open.size += rest.length;
      open.lastCharacter = rest.trimEnd().at(-1) ?? open.lastCharacter;
      if (end === undefined) return;
      const isBroken = close();
      // What follows a broken document on its line is most likely more of it.
      if (isBroken) return;
      rest = rest.slice(end);
    }
  }

  function addUnreadable(problem) {
    documents.push({ line: lineNumber, text: '', problem });
  }

  function close() {
    if (!open) return false;
    const document = parseDocument(open.lines.join('\n'), open.line);
    open = null;
    documents.push(document);
    return Boolean(document.problem);
  }

  function checkSize(unreadSize) {
    if ((open?.size ?? 0) + unreadSize <= LARGEST_DOCUMENT) return;
    throw new OperatorError(
      `the document at line ${open?.line ?? lineNumber + 1} is over ` +
        `${LARGEST_DOCUMENT / 2 ** 20} MB. Give its records one a line, which has no limit.`,
    );
  }

  function take() {
    const taken = documents;
    documents = [];
    return taken;
  }

  return { addLine, close, checkSize, take };
}

/** Where in `text` the open document ends, if it does. Updates its depth. */
function endOfDocument(text, open) {
  for (const token of text.matchAll(TOKEN)) {
    open.depth += DEPTH_STEP[token[0][0]] ?? 0;
    if (open.depth === 0) return token.index + 1;
  }
  return undefined;
}

// An unindented `{` starts the next record, unless the open document is a list or is laid out so.
function expectsObject({ lines: [first], lastCharacter }) {
  const spansLines = first.trim() === '{' || first[0] === '[' || ENVELOPE_LIST.test(first);
  return spansLines && '[,:'.includes(lastCharacter);
}

/** The objects in a document's list of records, as `{ line, text }`, found without parsing it. */
export function listedObjects({ text, line }) {
  const start = listStart(text);
  if (start === null) return [];
  const objects = [];
  let depth = 0;
  let indent;
  for (const token of text.slice(start).matchAll(TOKEN)) {
    const offset = start + token.index;
    // Indentation tells where the next record starts when a broken one has lost a bracket.
    if (token[0] === '{' && (depth === 0 || (indent && text.endsWith(indent, offset)))) {
      indent ??= /\n[ \t]*$/.exec(text.slice(Math.max(0, offset - 80), offset))?.[0] ?? '';
      const previous = objects.at(-1) ?? { offset: 0, line };
      const linesSince = lineBreaksIn(text.slice(previous.offset, offset));
      objects.push({ offset, line: previous.line + linesSince, text: '' });
      depth = 0;
    }
    depth += DEPTH_STEP[token[0][0]] ?? 0;
    if (depth < 0) break;
    const current = objects.at(-1);
    if (depth === 0 && token[0] === '}' && current) {
      current.text = text.slice(current.offset, offset + 1);
    }
  }
  return objects;
}

function listStart(text) {
  if (text[0] === '[') return 1;
  let depth = 0;
  for (const token of text.matchAll(TOKEN)) {
    const match = depth === 1 && ENVELOPE_LIST.exec(text.slice(token.index, token.index + 80));
    if (match?.index === 0) return token.index + match[0].length;
    depth += DEPTH_STEP[token[0][0]] ?? 0;
  }
  return null;
}
