import { listRawFields, searchRawFields } from './rawFieldList';

const asLines = (fields) => fields.map(({ path, value }) => `${path} = ${value}`);

test('every leaf is listed in order, empty ones included', () => {
  const raw = { a: { b: [1, { c: 'x' }] }, none: null, blank: '', list: [], on: false };
  expect(asLines(listRawFields(raw))).toEqual([
    'a.b[0] = 1',
    'a.b[1].c = x',
    'none = null',
    'blank = ""',
    'list = []',
    'on = false',
  ]);
});

test('a search needs every word, in the path or the value', () => {
  const fields = listRawFields({ device: { Hostname: 'WEB-1', ip: '192.0.2.1' }, owner: 'web-1' });
  expect(asLines(searchRawFields(fields, ' hostname web '))).toEqual(['device.Hostname = WEB-1']);
  expect(searchRawFields(fields, '')).toHaveLength(3);
  expect(searchRawFields(fields, '.*')).toEqual([]);
});

test('a record nested beyond the call stack is still listed', () => {
  let raw = { leaf: 'bottom' };
  for (let depth = 0; depth < 20_000; depth += 1) raw = { a: raw };
  expect(listRawFields(raw).map(({ value }) => value)).toEqual(['bottom']);
});
