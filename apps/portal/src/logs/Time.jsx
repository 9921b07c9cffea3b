const format = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'medium' });

export function Time({ value, otherwise = 'Never' }) {
  return value ? <time dateTime={value}>{format.format(new Date(value))}</time> : otherwise;
}

/** A datetime-local input holds the browser's time; the API takes UTC. */
export function toInstant(localTime) {
  const date = new Date(localTime);
  return Number.isNaN(date.getTime()) ? undefined : date.toISOString();
}
