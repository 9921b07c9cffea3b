let current = null;

/** The one interface that screens use to read and act, whatever the mode. */
export function backend() {
  if (!current) throw new Error('No mode has been started.');
  return current;
}

/** A stopped backend stays here until the next one starts, for screens that are still closing. */
export function setBackend(next) {
  current = next;
}
