import { isAtLeast } from '@secops/core/alerts/severity.js';

import { toast } from '~/components/toast';

import { wordMessage } from './wording';

const MAX_LENGTH = 90;

/** Stands in for a notification where the system shows none. */
export function showInApp(message) {
  const { heading, body } = wordMessage(message);
  const letters = [...`${heading}: ${body}`];
  const text = letters.slice(0, MAX_LENGTH).join('') + (letters.length > MAX_LENGTH ? '…' : '');
  toast(text, isAtLeast(message.severity, 'high') ? 'warning' : 'neutral');
}
