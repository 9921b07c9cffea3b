/** Returns a function that posts items to `port` in arrays, gathering them until `schedule` runs. */
export function gatheringPoster(port, schedule) {
  let gathered = [];
  function flush() {
    port.postMessage(gathered);
    gathered = [];
  }
  return (item) => gathered.push(item) === 1 && schedule(flush);
}
