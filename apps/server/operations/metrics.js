import { collectDefaultMetrics, Counter, Gauge, Histogram } from 'prom-client';
import { toConnection } from '../store/view.js';

/** Registers the server's own metrics. Features add theirs to `ctx.metrics`. */
export function registerMetrics(ctx) {
  const registers = [ctx.metrics];
  collectDefaultMetrics({ register: ctx.metrics });

  const perConnection = (name, help, valueOf) =>
    new Gauge({
      name,
      help,
      registers,
      labelNames: ['org', 'connection', 'source'],
      async collect() {
        const rows = await ctx.db.selectFrom('connections').selectAll().execute();
        this.reset();
        for (const row of rows) {
          const labels = { org: row.orgId, connection: row.id, source: row.source };
          this.set(labels, valueOf(toConnection(row), row));
        }
      },
    });

  perConnection(
    'secops_sync_lag_seconds',
    'Time since the last whole sync, or since the connection was added',
    ({ lastSyncedAt }, { createdAt }) =>
      (ctx.clock.now() - (lastSyncedAt ? Date.parse(lastSyncedAt) : createdAt)) / 1000,
  );
  perConnection('secops_connection_up', '1 if the last poll succeeded', ({ status, problem }) =>
    Number(status === 'ok' && !problem),
  );
  new Gauge({
    name: 'secops_sockets',
    help: 'Sockets connected to this process',
    registers,
    collect() {
      this.set(ctx.io.sockets.sockets.size);
    },
  });

  return {
    events: new Counter({
      name: 'secops_events_total',
      help: 'Events committed by this process, such as alert.created',
      labelNames: ['type'],
      registers,
    }),
    requests: new Histogram({
      name: 'secops_request_seconds',
      help: 'Time to answer an HTTP request',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
      registers,
    }),
  };
}
