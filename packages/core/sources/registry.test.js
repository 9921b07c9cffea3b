import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CREDENTIALS } from '../../simulator/credentials.js';
import { SOURCE_CODES } from '../alerts/ids.js';
import { alertSchema } from '../alerts/schema.js';
import { readCredentials } from './credentials.js';
import { readTime } from './records/time.js';
import { sourceOf, SOURCES } from './registry.js';

test('the registry has every source, and nothing else', () => {
  assert.deepEqual(Object.keys(SOURCES), SOURCE_CODES);
  assert.throws(() => sourceOf('constructor'), /Unknown source/);
});

test('pasted credentials are trimmed, defaults filled and other keys dropped', () => {
  const input = {
    clientId: ' id\n',
    clientSecret: '\u200bsecret\u00a0',
    memberCid: ' ',
    other: 'x',
  };
  assert.deepEqual(readCredentials('E1', input), {
    credentials: { clientId: 'id', clientSecret: 'secret', cloud: 'us-1' },
    errors: null,
  });
  for (const code of SOURCE_CODES) {
    assert.equal(readCredentials(SOURCES[code], CREDENTIALS[code]).errors, null);
  }
});

test('each bad credential field gets a message that does not repeat it', () => {
  const input = { secretAccessKey: 'two words', region: 'US East', detectorId: 7 };
  assert.deepEqual(readCredentials('C2', input).errors, {
    accessKeyId: 'Access key ID is required',
    secretAccessKey: 'Secret access key holds a space or an unexpected character: copy it again',
    region: 'Region should look like us-east-1',
    detectorId: 'Detector ID must be text',
  });
  assert.match(readCredentials('E2', { cloud: 'moon' }).errors.cloud, /commercial, gcc/);
});

test('only https on the vendor’s own console is a console link', () => {
  const hosts = {
    E1: 'falcon.us-2.crowdstrike.com',
    E2: 'security.microsoft.com',
    C1: 'portal.azure.com',
    C2: 'eu-west-2.console.aws.amazon.com',
  };
  for (const [code, host] of Object.entries(hosts)) {
    const links = [
      `https://${host}/alerts?a=b#c`,
      `http://${host}/`,
      `https://${host}.example.com/`,
      `https://${host}@example.com/`,
      `https://example.com\\@${host}/`,
      `https://example.com/${host}`,
      `https://${host}:8443/`,
      `https://${host}/\n`,
      `javascript://${host}/`,
      `https://${code === 'E1' ? hosts.E2 : hosts.E1}/`,
      null,
    ];
    assert.deepEqual(links.filter(SOURCES[code].isConsoleLink), [links[0]]);
  }
});

test('times are read with any number of digits, any offset, or from the epoch', () => {
  for (const time of [
    '2026-03-01T10:00:00.1Z',
    '2026-03-01T10:00:00.100999999Z',
    '2026-03-01 15:30:00.100+0530',
    '1772359200.1',
    1772359200100,
  ]) {
    assert.equal(readTime(time), '2026-03-01T10:00:00.100Z');
  }
  for (const time of ['0001-01-01T00:00:00Z', '2026-13-01T00:00:00Z', '01/02/2026', 0, 1e30, {}]) {
    assert.equal(readTime(time), null);
  }
});

test('the manual’s copy of the Alert schema is current', () => {
  const path = new URL('../../../docs/alert.schema.json', import.meta.url);
  assert.deepEqual(JSON.parse(readFileSync(path, 'utf8')), JSON.parse(JSON.stringify(alertSchema)));
});
