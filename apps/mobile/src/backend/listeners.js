import { reportFailure } from './lifecycle';

export function createListeners() {
  const listeners = new Set();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    tell(value) {
      for (const listener of [...listeners]) {
        try {
          listener(value);
        } catch (error) {
          reportFailure(error);
        }
      }
    },
  };
}

/** Who is looking at which alert. `tell()` without ids means that any of them may have changed. */
export function createAlertListeners() {
  const listeners = createListeners();
  return {
    add: (id, listener) => listeners.add((ids) => (!ids || ids.includes(id)) && listener()),
    tell: listeners.tell,
  };
}
