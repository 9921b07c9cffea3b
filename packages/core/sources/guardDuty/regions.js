import { linkTest } from '../records/links.js';

// The region becomes part of a host name, so its shape is checked. AWS adds regions every year.
export const REGION = /^[a-z]{2,4}(-[a-z]+)+-\d+$/;

export function apiHostOf(region) {
  if (region.startsWith('cn-')) return `guardduty.${region}.amazonaws.com.cn`;
  if (region.startsWith('eusc-')) return `guardduty.${region}.amazonaws.eu`;
  return `guardduty.${region}.amazonaws.com`;
}

/** Null where the console's address is not known. */
export function consoleHostOf(region) {
  if (!REGION.test(region) || region.startsWith('eusc-')) return null;
  if (region.startsWith('cn-')) return 'console.amazonaws.cn';
  if (region.startsWith('us-gov-')) return 'console.amazonaws-us-gov.com';
  return `${region}.console.aws.amazon.com`;
}

export const isConsoleLink = linkTest(
  /^([a-z0-9-]+\.)?console\.(aws\.amazon\.com|amazonaws-us-gov\.com|amazonaws\.cn)$/,
);
