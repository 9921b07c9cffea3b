import { matchesName, phraseFor } from './phrase';

const LONG_TITLE =
  'EC2 instance i-0a1b2c3d4e5f is querying a domain name that is associated with a known server';

test('a host name is typed whole, in any case', () => {
  const name = 'fin-ws-0142.accounts.emea.corp.example';
  expect(phraseFor(name)).toBe(name);
  expect(matchesName(` ${name.toUpperCase()} `, name)).toBe(true);
});

test('the name of a neighbouring host does not pass', () => {
  expect(matchesName('web-1', 'web-10')).toBe(false);
  expect(matchesName('web-10', 'web-1')).toBe(false);
});

test('a long title needs only its first words', () => {
  expect(phraseFor(LONG_TITLE)).toBe('EC2 instance i-0a1b2c3d4e5f');
  expect(matchesName('ec2 instance i-0a1b2c3d4e5f', LONG_TITLE)).toBe(true);
  expect(matchesName(LONG_TITLE, LONG_TITLE)).toBe(true);
  expect(matchesName('EC2', LONG_TITLE)).toBe(false);
  expect(phraseFor('x'.repeat(5000))).toHaveLength(64);
});

test('hidden characters in a name cannot make it impossible to confirm', () => {
  expect(matchesName('payroll-db', 'payroll\u202E-\u200Bdb')).toBe(true);
  expect(matchesName(phraseFor('\u202E☠'), '\u202E☠')).toBe(true);
});

test('typing nothing never passes', () => {
  expect(matchesName('', '\u202E☠')).toBe(false);
});
