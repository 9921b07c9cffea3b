import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { revealControls } from '#core/alerts/safeText.js';
import { listAudit } from './listAudit.js';
import { recordSchema } from './schema.js';

const COLUMNS = Object.keys(recordSchema.properties);
const PAGE_ROWS = 1000;

// A spreadsheet runs a cell that starts with one of these, also after spaces and in full width.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function asText(value) {
  const text = revealControls(typeof value === 'string' ? value : JSON.stringify(value));
  return FORMULA.test(text) ? `'${text}` : text;
}

const OPTIONS = {
  columns: COLUMNS,
  quoted: true,
  record_delimiter: 'windows',
  cast: { string: asText, object: asText },
};

async function* auditCsv(firstPage, readPage) {
  yield stringify(firstPage.items, { ...OPTIONS, header: true, bom: true });
  for (let cursor = firstPage.nextCursor; cursor;) {
    await nextTurn();
    const page = await readPage(cursor);
    yield stringify(page.items, OPTIONS);
    cursor = page.nextCursor;
  }
}

/** Reads the first page before any byte is sent, so that a bad filter is still a clear refusal. */
export async function exportAudit(db, orgId, filter) {
  const readPage = (cursor) => listAudit(db, orgId, { ...filter, cursor, limit: PAGE_ROWS });
  return auditCsv(await readPage(), readPage);
}
