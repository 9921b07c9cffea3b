const stacks = new WeakMap();

/** Like `t.after`, but last first, so that a server stops before its database is dropped. */
export function cleanUp(t, step) {
  if (!stacks.has(t)) {
    const steps = [];
    stacks.set(t, steps);
    t.after(async () => {
      while (steps.length) await steps.pop()();
    });
  }
  stacks.get(t).push(step);
}

/** Stands in for a test's `t` in a `before` hook or a benchmark. `close` runs the clean-up. */
export function createScope() {
  const hooks = [];
  return {
    after: (hook) => hooks.push(hook),
    async close() {
      while (hooks.length) await hooks.pop()();
    },
  };
}
