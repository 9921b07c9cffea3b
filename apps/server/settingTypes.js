// Parsers for settings. Each throws an Error whose message completes "NAME must be …".
import { isIP } from 'node:net';

function expect(holds, wanted) {
  if (!holds) throw new Error(wanted);
}

export const wholeNumber = (min, max) => (text) => {
  const number = Number(text);
  expect(/^\d+$/.test(text) && number >= min && number <= max, `a whole number, ${min} to ${max}`);
  return number;
};

export const oneOf = (choices) => (text) => {
  expect(choices.includes(text), `one of ${choices.join(', ')}`);
  return text;
};

export function ipAddress(text) {
  expect(isIP(text), 'an IP address, such as 127.0.0.1 or 0.0.0.0');
  return text;
}

/** A comma-separated list, as CIDR strings. A bare address is a range of one. */
export function addressRanges(text) {
  return text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map((range) => {
      const [, address, prefix] = range.match(/^([^/%]+)(?:\/(\d{1,3}))?$/) ?? [];
      const bits = { 4: 32, 6: 128 }[isIP(address ?? '')];
      expect(
        bits && Number(prefix ?? bits) <= bits,
        `a list of address ranges such as 10.0.0.0/8, which "${range}" is not`,
      );
      return `${address}/${Number(prefix ?? bits)}`;
    });
}

export function origin(text) {
  const url = URL.parse(text);
  expect(
    url && ['http:', 'https:'].includes(url.protocol) && url.href === `${url.origin}/`,
    'an address with no path, such as https://alerts.example.com',
  );
  return url.origin;
}

export function postgresUrl(text) {
  expect(
    /^postgres(ql)?:\/\//.test(text),
    'a PostgreSQL URL, such as postgres://user:password@db.example.com/secops',
  );
  return text;
}

export function key32(text) {
  const key = Buffer.from(text, /^[0-9a-f]{64}$/i.test(text) ? 'hex' : 'base64');
  expect(
    key.length === 32 && /^[\w+/-]+=?$/.test(text),
    '32 bytes in base64 or hex, such as `openssl rand -base64 32` prints',
  );
  return key;
}

export function secretText(text) {
  expect(text.length >= 16, 'at least 16 characters long');
  return text;
}
