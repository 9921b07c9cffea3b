import { Counter, Gauge } from 'prom-client';
import { selectEndpoints } from './endpoints.js';
import { backlogOf } from './statistics.js';

/** Registers the webhook metrics, and returns the function that counts saved outcomes. */
export function registerMetrics(ctx) {
  const registers = [ctx.metrics];
  let reading = null;

  async function readAll() {
    const rows = await selectEndpoints(ctx.db).select(['id', 'orgId', 'state']).execute();
    return Promise.all(rows.map(async (row) => ({ ...row, ...(await backlogOf(ctx.db, row.id)) })));
  }

  function perEndpoint(name, help, valueOf) {
    new Gauge({
      name,
      help,
      registers,
      labelNames: ['org', 'endpoint'],
      async collect() {
        // The gauges of one scrape share one reading.
        const endpoints = await (reading ??= readAll().finally(() => (reading = null)));
        this.reset();
        for (const one of endpoints) this.set({ org: one.orgId, endpoint: one.id }, valueOf(one));
      },
    });
  }

  perEndpoint('secops_webhook_backlog', 'Deliveries that are pending', (one) => one.backlog);
  perEndpoint(
    'secops_webhook_oldest_pending_seconds',
    'Age of the oldest pending event, or 0',
    ({ oldestPendingAt }) => (oldestPendingAt ? (ctx.clock.now() - oldestPendingAt) / 1000 : 0),
  );
  perEndpoint('secops_webhook_disabled', '1 while an endpoint is disabled', ({ state }) =>
    Number(state === 'disabled'),
  );

  const attempts = new Counter({
    name: 'secops_webhook_attempts_total',
    help: 'Requests made by this process',
    registers,
    labelNames: ['result'],
  });
  return (outcomes) => {
    const made = outcomes.filter(({ attempt }) => attempt);
    const failed = made.filter(({ error }) => error).length;
    attempts.inc({ result: 'ok' }, made.length - failed);
    attempts.inc({ result: 'failed' }, failed);
  };
}
