import { hash, timingSafeEqual } from 'node:crypto';
import { sql } from 'kysely';
import { bearerToken } from '../http/access.js';
import { ApiError } from '../http/ApiError.js';
import { registerMetrics } from './metrics.js';

const digest = (text) => hash('sha256', text, 'buffer');
const open = (summary) => ({ config: { access: 'public' }, schema: { summary } });

/** Health, readiness and metrics. */
export const operationsFeature = {
  routes(app, ctx) {
    app.get('/healthz', open('Whether the process answers'), async () => ({ status: 'ok' }));

    app.get(
      '/readyz',
      open('Whether the server has started and can use its database'),
      async () => {
        if (!ctx.ready) throw new ApiError(503, 'not_ready', 'The server is starting or stopping.');
        await sql`select 1`.execute(ctx.db);
        const failure = ctx.database.recentDiskFailure();
        if (failure) throw new ApiError(503, failure.code, failure.message);
        return { status: 'ready' };
      },
    );

    const { metricsToken } = ctx.settings;
    if (!metricsToken) return;
    ctx.instruments = registerMetrics(ctx);
    // Metrics span organisations, so they take the operator's token and not a member's.
    app.get(
      '/metrics',
      open('Prometheus metrics, for SECOPS_METRICS_TOKEN'),
      async (request, reply) => {
        if (!timingSafeEqual(digest(bearerToken(request) ?? ''), digest(metricsToken))) {
          throw new ApiError(401, 'unauthenticated', 'Send the metrics token.');
        }
        return reply.type(ctx.metrics.contentType).send(await ctx.metrics.metrics());
      },
    );
  },

  onChange(trx, ctx, orgId, { events = [] }) {
    ctx.afterCommit(trx, () => {
      for (const { type } of events) ctx.instruments?.events.inc({ type });
    });
  },
};
