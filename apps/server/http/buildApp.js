import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { LIMITS } from '../limits.js';
import { enforceAccess } from './access.js';
import { ApiError, notFound } from './ApiError.js';
import { sendError } from './errors.js';
import { describeApi } from './openApi.js';
import { validateStrictly } from './validation.js';

export async function buildApp(ctx, { certificate, turnAway }) {
  const { trustedProxies, publicUrl } = ctx.settings;
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    https: certificate,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: LIMITS.requestSeconds * 1000,
    routerOptions: { maxParamLength: LIMITS.idLength },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('route'), request, reply));
  validateStrictly(app);

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // Single sign-on in the web build opens the provider in a pop-up.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
  });
  await app.register(rateLimit, { global: false });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const reason = turnAway(request.raw);
    if (reason) throw new ApiError(403, 'not_allowed', reason);
  });
  app.addHook('onResponse', async (request, reply) => {
    if (request.actor) ctx.lastRequestAt = performance.now();
    const fields = { req: request, res: reply, ms: reply.elapsedTime, actor: request.actor?.id };
    const routine = reply.statusCode < 400 && ['GET', 'HEAD'].includes(request.method);
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? '',
      status: reply.statusCode,
    };
    ctx.instruments?.requests.observe(labels, reply.elapsedTime / 1000);
    request.log[routine ? 'debug' : 'info'](fields, 'Request');
  });

  const routes = enforceAccess(app, ctx);
  await describeApi(app);
  for (const feature of ctx.features) {
    if (feature.routes)
      await app.register(async (scope) => void (await feature.routes(scope, ctx)));
  }
  return { app, routes };
}
