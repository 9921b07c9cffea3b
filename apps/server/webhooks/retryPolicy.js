export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const RETRY_WINDOW = DAY;

/** An event refused this often stops holding back the later events of its alert. */
export const REFUSALS_BEFORE_OVERTAKING = 3;

const RETRY_DELAYS = [
  5 * SECOND,
  30 * SECOND,
  2 * MINUTE,
  10 * MINUTE,
  30 * MINUTE,
  HOUR,
  2 * HOUR,
  4 * HOUR,
  8 * HOUR,
];
const JITTER = 0.2;

const SHORTEST_PAUSE = SECOND;
const UNSTATED_PAUSE = 10 * SECOND;
// A receiver's word is not enough to keep security alerts from it for longer.
const LONGEST_PAUSE = 15 * MINUTE;

/** When to try again after `step` earlier failures, or null once the deadline has been tried. */
export function nextAttemptAt({ step, deadline, startedAt, now }, random = Math.random) {
  if (startedAt >= deadline) return null;
  if (step >= RETRY_DELAYS.length) return deadline;
  const delay = RETRY_DELAYS[step] * (1 + JITTER * (2 * random() - 1));
  return Math.min(deadline, now + Math.round(delay));
}

/** How long an answer asks the whole endpoint to be left alone; 0 if it does not. */
export function pauseFor({ status, retryAfter }, now) {
  // A bare 503 is what any proxy says about one failed request.
  if (status !== 429 && !(status === 503 && retryAfter != null)) return 0;
  const asked = readRetryAfter(retryAfter?.trim() ?? '', now);
  if (Number.isNaN(asked)) return UNSTATED_PAUSE;
  return Math.ceil(Math.min(LONGEST_PAUSE, Math.max(SHORTEST_PAUSE, asked)));
}

function readRetryAfter(text, now) {
  if (/^\d+(\.\d+)?$/.test(text)) return text * SECOND;
  // Date.parse finds a date in "-1" and "soon 5"; every HTTP date starts with its weekday.
  if (!/^(Mon|Tue|Wed|Thu|Fri|Sat|Sun).*\d\d:\d\d:\d\d/.test(text)) return NaN;
  return Date.parse(text.endsWith('GMT') ? text : `${text} GMT`) - now;
}
