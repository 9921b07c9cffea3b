const BUSY_PAGE_SIZE = 25;

/**
 * The adapter, with its pages cut small whenever `isBusy()`. Each page is one commit, and a commit
 * holds the event loop: small ones keep requests quick, and large ones store a storm sooner.
 */
export function paced(adapter, isBusy) {
  async function* listAlerts(since) {
    for await (const page of adapter.listAlerts(since)) {
      let { alerts, unreadable } = page;
      while (alerts.length > BUSY_PAGE_SIZE && isBusy()) {
        yield { ...page, alerts: alerts.slice(0, BUSY_PAGE_SIZE), unreadable };
        [alerts, unreadable] = [alerts.slice(BUSY_PAGE_SIZE), []];
      }
      yield { ...page, alerts, unreadable };
    }
  }
  return { ...adapter, listAlerts };
}
