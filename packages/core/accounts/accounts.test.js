import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEmail, isName, isOtp, isPassword, normaliseEmail } from './rules.js';
import { readServerAddress } from './serverAddress.js';

function assertRule(rule, { good, bad }) {
  assert.deepEqual([...good, ...bad].filter(rule), good);
}

test('an e-mail address may have any case and stray spaces', () => {
  assertRule(isEmail, {
    good: [' Ada+soc@Example.COM\n', 'a@b.example'],
    bad: ['', 'ada', 'ada@example', 'a da@example.com', 'a@@example.com', 'a\0@example.com', null],
  });
  assert.equal(normaliseEmail(' Ada@Example.COM '), 'ada@example.com');
});

test('a password is judged by its length in characters', () => {
  assertRule(isPassword, {
    good: ['twelve chars', '🔑'.repeat(200)],
    bad: ['eleven char', '🔑'.repeat(6), 'x'.repeat(201)],
  });
});

test('a name is not blank and hides nothing', () => {
  assertRule(isName, {
    good: ['Ada', ' Zoë O’Neil ', '李雷'],
    bad: ['', '   ', 'two\nlines', 'Ada\u202eecalevoL', 'x'.repeat(101)],
  });
});

test('a one-time code may be typed in groups', () => {
  assertRule(isOtp, { good: ['012345', ' 012 345 '], bad: ['12345', '1234567', 'abcdef'] });
});

test('a server address becomes an origin, and plain http stays on this machine', () => {
  const expected = {
    ' Alerts.Example.com ': 'https://alerts.example.com',
    'alerts.example.com:8443': 'https://alerts.example.com:8443',
    'https://alerts.example.com/portal/#/join': 'https://alerts.example.com',
    'http://localhost:3000/': 'http://localhost:3000',
    'http://127.0.0.1:3000': 'http://127.0.0.1:3000',
    'http://[::1]:3000': 'http://[::1]:3000',
    'http://alerts.example.com': 'insecure',
    'http://127.0.0.1.example.com': 'insecure',
    'https://alerts.example.com@other.example': 'invalid',
    'ftp://alerts.example.com': 'invalid',
    '': 'invalid',
  };
  for (const [typed, result] of Object.entries(expected)) {
    const { url, problem } = readServerAddress(typed);
    assert.equal(url ?? problem, result, typed);
  }
});
