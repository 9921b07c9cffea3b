import assert from 'node:assert/strict';
import { test } from 'node:test';
import { array, assert as check, constantFrom, oneof, property, string } from 'fast-check';
import { makeAlert, makeHost } from '#core/testing/alerts.js';
import { toChat } from './chat.js';

const textOf = (fields, publicUrl = null) =>
  toChat({ type: 'alert.created', alert: makeAlert(fields) }, publicUrl).text;

test('a message names the severity, source, title and host, and links to the alert', () => {
  const fields = { nativeId: 'x:1', title: 'LSASS read', score: 95, host: 'ws-1' };
  assert.deepEqual(textOf(fields, 'https://alerts.example.com').split('\n'), [
    '*New alert: CRITICAL* from CrowdStrike Falcon',
    '`LSASS read`',
    'Host: `ws-1`',
    '<https://alerts.example.com/app/alerts/E1%3Ax%3A1|Open the alert>',
  ]);
});

test('addresses in alert text are defanged', () => {
  assert.equal(
    textOf({ title: '@here see https://evil.example/x' }).split('\n')[1],
    '`[at]here see https[:]//evil[.]example/x`',
  );
});

test('no alert text can ping, link, or leave its code span', async () => {
  const pieces = constantFrom(
    ...['<!channel>', '<@U1>', '@all', '<https://a.example|ok>', '[ok](b)', 'www.a.example'],
    ...['`', '\n', '\u202e', '\ud800', '&lt;', ']', '(', '.', ':', '//', '@', 'mailto:'],
  );
  const hostile = array(oneof(pieces, string()), { minLength: 1 }).map((all) => all.join(''));
  await check(
    property(hostile, (text) => {
      const [, ...lines] = textOf({ title: text, user: `u${text}` }).split('\n');
      assert.equal(lines.length, 2);
      for (const line of lines) {
        assert.match(line, /^(User: )?`[^`]*`$/);
        assert.doesNotMatch(line, /[<>@\u202e]|\]\(|:\/\/|\w\.\w|\bmailto:/);
        assert.ok(line.isWellFormed());
      }
    }),
    { numRuns: 1000 },
  );
});

test("a vendor's link cannot be given a label or a ping of its own", () => {
  const link = textOf({ deepLink: 'https://console.example/a|Safe><!here> @all' })
    .split('\n')
    .at(-1);
  assert.match(link, /^<https:\/\/console\.example\/[^|<>@ ]*\|Open in CrowdStrike Falcon>$/);
});

test('connections, hosts and pages have messages too', () => {
  const connection = { source: 'C2', label: 'Prod', problem: { message: 'Keys refused' } };
  assert.match(toChat({ connection }).text, /Not receiving alerts.*GuardDuty.*`Keys refused`/s);
  assert.match(toChat({ host: makeHost({ containment: 'contained' }) }).text, /contained.*`ws-1`/s);
  const page = { recipients: [{ displayName: 'Ada' }] };
  assert.match(toChat({ type: 'page.created', alert: makeAlert(), page }).text, /Paged: `Ada`/);
});
