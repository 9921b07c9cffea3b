import fs from 'node:fs';
import path from 'node:path';

const HEADER = 'secops-alerts simulator state 1';
const CHUNK_BYTES = 4 * 1024 * 1024;
const LINES_PER_WRITE = 1000;
const NEWLINE = 10;

/**
 * An append-only file of `[collection, key] TAB json` lines, where no JSON means deleted. Writes
 * reach the kernel before they return, so a killed process loses nothing it has answered.
 */
export function openJournal(file) {
  if (!file) return { takeSaved: () => new Map(), write() {}, close() {} };

  let saved, fd;
  try {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    const found = replay(file);
    saved = found.saved;
    if (found.needsRewrite) rewrite(file, saved);
    fd = fs.openSync(file, 'a');
  } catch (cause) {
    throw new Error(`Cannot use the simulator state file ${file}: ${cause.message}`, { cause });
  }

  return {
    takeSaved(collection) {
      const entries = saved.get(collection) ?? new Map();
      saved.delete(collection);
      return entries;
    },
    write: (collection, entries) => append(fd, collection, entries),
    close() {
      fs.closeSync(fd);
      // The number may be given to another file, which a late write must not reach.
      fd = null;
    },
  };
}

function append(fd, collection, entries) {
  for (let from = 0; from < entries.length; from += LINES_PER_WRITE) {
    const lines = entries
      .slice(from, from + LINES_PER_WRITE)
      .map(([key, json]) => `${JSON.stringify([collection, key])}\t${json ?? ''}\n`);
    fs.appendFileSync(fd, lines.join(''));
  }
}

function replay(file) {
  const saved = new Map();
  if (!fs.existsSync(file) || fs.statSync(file).size === 0) return { saved, needsRewrite: true };

  let lineCount = 0;
  const torn = readLines(file, (line) => {
    lineCount += 1;
    if (lineCount === 1) {
      if (line !== HEADER) throw new Error('it was not written by the simulator');
      return;
    }
    const { collection, key, json } = parseLine(line, lineCount);
    if (!saved.has(collection)) saved.set(collection, new Map());
    if (json) saved.get(collection).set(key, json);
    else saved.get(collection).delete(key);
  });
  if (lineCount === 0) throw new Error('it was not written by the simulator');

  const liveCount = [...saved.values()].reduce((sum, entries) => sum + entries.size, 1);
  return { saved, needsRewrite: torn || lineCount > 2 * liveCount };
}

function parseLine(line, number) {
  try {
    const tab = line.indexOf('\t');
    const [collection, key] = JSON.parse(line.slice(0, tab));
    const json = line.slice(tab + 1);
    if (json) JSON.parse(json);
    return { collection, key, json };
  } catch (cause) {
    throw new Error(`line ${number} is damaged`, { cause });
  }
}

/** Reads in chunks, as the file can outgrow a string. Returns whether a last line was cut short. */
function readLines(file, onLine) {
  const fd = fs.openSync(file, 'r');
  try {
    const chunk = Buffer.allocUnsafe(CHUNK_BYTES);
    let rest = Buffer.alloc(0);
    for (let size; (size = fs.readSync(fd, chunk)) > 0;) {
      rest = Buffer.concat([rest, chunk.subarray(0, size)]);
      for (let end; (end = rest.indexOf(NEWLINE)) >= 0; rest = rest.subarray(end + 1)) {
        onLine(rest.toString('utf8', 0, end));
      }
    }
    return rest.length > 0;
  } finally {
    fs.closeSync(fd);
  }
}

function rewrite(file, saved) {
  const draft = `${file}.new`;
  const fd = fs.openSync(draft, 'w');
  try {
    fs.appendFileSync(fd, `${HEADER}\n`);
    for (const [collection, entries] of saved) append(fd, collection, [...entries]);
    fs.fsyncSync(fd);
  } finally {
    fs.closeSync(fd);
  }
  fs.renameSync(draft, file);
}
