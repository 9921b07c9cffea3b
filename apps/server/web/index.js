import { existsSync } from 'node:fs';
import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { ApiError, notFound } from '../http/ApiError.js';

const HIDDEN = { config: { access: 'public' }, schema: { hide: true } };

// Bundlers put a content hash in every file name under these folders.
const HASHED = /^(_expo|assets)\//;

function policyFor({ scripts = '', connections = '' }) {
  return [
    "default-src 'self'",
    `script-src 'self' ${scripts}`,
    `connect-src 'self' ${connections}`,
    // Both UI libraries write their styles into the page.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

function serveSite(app, prefix, root, policy) {
  function sendPage(request, reply) {
    if (!existsSync(join(root, 'index.html'))) {
      throw new ApiError(404, 'not_found', `The web build for ${prefix} is missing.`);
    }
    reply.header('content-security-policy', policy).header('cache-control', 'no-cache');
    return reply.sendFile('index.html', root);
  }

  app.get(prefix, HIDDEN, (request, reply) =>
    reply.redirect(`${prefix}/${request.url.slice(prefix.length)}`),
  );
  app.get(`${prefix}/*`, HIDDEN, (request, reply) => {
    const path = request.params['*'];
    const mayBeFile = /^[\w@+][\w@+./-]*\.(?!html$)\w+$/.test(path) && !path.includes('..');
    if (mayBeFile && existsSync(join(root, path))) {
      const lifetime = HASHED.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
      return reply.header('cache-control', lifetime).sendFile(path, root);
    }
    if (HASHED.test(path)) throw notFound('file');
    // Any other path is a screen, and an alert's id may well look like a file name.
    return sendPage(request, reply);
  });
}

/** The app's web build at /app and the portal at /portal. */
export const webFeature = {
  async routes(app, { settings }) {
    await app.register(serveStatic, { serve: false, cacheControl: false });
    // ajv compiles schemas with `new Function`. In a sandbox, Personal mode calls the simulator.
    const appPolicy = policyFor({ scripts: "'unsafe-eval'", connections: settings.simulatorUrl });
    serveSite(app, '/app', settings.appDir, appPolicy);
    serveSite(app, '/portal', settings.portalDir, policyFor({}));
    app.get('/', HIDDEN, (request, reply) => reply.redirect('/app/'));
  },
};
