import { hasRole } from '#core/triage/permissions.js';
import { authenticate } from '../auth/authenticate.js';
import { ApiError } from './ApiError.js';

const ACCESS_LEVELS = ['public', 'viewer', 'member', 'admin'];

export const bearerToken = (request) =>
  request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? null;

function limitRate(app, { requestsPerMinute }) {
  if (!requestsPerMinute) return async () => {};
  const check = app.createRateLimit({
    max: requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ actor, ip }) => actor?.apiKeyId ?? actor?.id ?? ip,
  });
  return async (request, reply) => {
    const { isExceeded, ttlInSeconds } = await check(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new ApiError(429, 'rate_limited', `Over ${requestsPerMinute} requests a minute.`);
  };
}

async function refuse(ctx, request) {
  const { actor, method, params, routeOptions } = request;
  const { access, actionOf } = routeOptions.config;
  const message = `This needs the ${access} role, and yours is ${actor.role}.`;
  if (!['GET', 'HEAD'].includes(method)) {
    await ctx.audit(ctx.db, actor.orgId, {
      actor,
      action: actionOf?.(request) ?? 'refused',
      targetId: params.id,
      result: 'failed',
      error: message,
      detail: { refused: true, route: `${method} ${routeOptions.url}` },
    });
  }
  throw new ApiError(403, 'not_allowed', message);
}

/**
 * Holds every route to the `config.access` that it must declare, and sets `request.actor`.
 * Returns the table of routes, which fills as they are added.
 */
export function enforceAccess(app, ctx) {
  const routes = [];
  const countRequest = limitRate(app, ctx.settings);
  app.decorateRequest('actor', null);

  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (!ACCESS_LEVELS.includes(config?.access)) {
      throw new Error(`${method} ${url} must declare config.access`);
    }
    routes.push({ method, url, access: config.access, schema });
  });

  app.addHook('onRequest', async (request, reply) => {
    const guarded = !request.is404 && request.routeOptions.config.access !== 'public';
    const token = guarded && bearerToken(request);
    if (token) request.actor = await authenticate(ctx, token);
    await countRequest(request, reply);
    if (guarded && !request.actor) {
      throw new ApiError(401, 'unauthenticated', 'Sign in, or send a valid API key.');
    }
  });

  // After the body is read, so that the audit trail can say which action was refused.
  app.addHook('preValidation', async (request) => {
    const { actor, routeOptions } = request;
    if (actor && !hasRole(actor.role, routeOptions.config.access)) await refuse(ctx, request);
  });

  return routes;
}
