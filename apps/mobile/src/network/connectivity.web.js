// Where a browser has navigator.connection, netinfo listens only to that and can miss going offline.
export function watchConnectivity(listener) {
  const report = () => listener(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) addEventListener(event, report);
  report();
  return () => events.forEach((event) => removeEventListener(event, report));
}
