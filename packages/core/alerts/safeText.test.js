import assert from 'node:assert/strict';
import { test } from 'node:test';
import { revealControls } from './safeText.js';

test('a file name cannot hide its extension behind a direction override', () => {
  assert.equal(revealControls('invoice\u202Efdp.exe'), 'invoice[U+202E]fdp.exe');
});

test('every direction control is spelled out', () => {
  const controls = '\u061C\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069';
  assert.match(revealControls(controls), /^(\[U\+[0-9A-F]{4}\]){12}$/);
});

test('characters that draw nothing are spelled out', () => {
  assert.equal(revealControls('svc\u200Bhost\0\x1B'), 'svc[U+200B]host[U+0000][U+001B]');
});

test('line breaks, right-to-left words and joined emoji stay as they are', () => {
  const text = 'a\tb\r\nשלום می\u200Cخواهم 👩\u200D💻';
  assert.equal(revealControls(text), text);
});

test('an absent value stays absent', () => {
  assert.equal(revealControls(null), null);
});
