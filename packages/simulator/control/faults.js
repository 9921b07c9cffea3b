/** The faults waiting to happen. Each counts the requests it could apply to on its own. */
export function createFaults(clock) {
  let faults = [];
  let lastId = 0;

  function add({ skip = 0, forMs, times = forMs ? 'always' : 1, ...fault }) {
    lastId += 1;
    faults.push({ ...fault, id: lastId, skip, times, endsAt: clock.now() + (forMs ?? Infinity) });
    return lastId;
  }

  /** Uses up and returns the faults of `types` that are due for this request, `most` at most. */
  function take({ source, route }, types, most = 1) {
    faults = faults.filter((fault) => fault.times !== 0 && fault.endsAt > clock.now());
    const due = [];
    for (const fault of faults) {
      const applies =
        types.includes(fault.type) &&
        (fault.source ?? source) === source &&
        (fault.route ?? route) === route;
      if (!applies) continue;
      if (fault.skip > 0) fault.skip -= 1;
      else if (due.length < most) due.push(fault);
    }
    for (const fault of due) if (fault.times !== 'always') fault.times -= 1;
    return due;
  }

  function clear(id) {
    faults = id == null ? [] : faults.filter((fault) => fault.id !== id);
  }

  return { add, take, clear };
}
