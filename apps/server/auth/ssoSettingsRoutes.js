import { invalid } from '../http/ApiError.js';
import { route } from '../http/route.js';
import { object } from '../http/schemas.js';
import { changeAs } from '../members/changes.js';
import { discover, redirectUri } from './sso.js';
import { findProvider, saveProvider } from './ssoProviders.js';

const text = { type: 'string', pattern: '\\S', maxLength: 1000 };
const domain = { type: 'string', pattern: '^\\s*[^\\s@]+\\s*$', maxLength: 253 };
const settingsSchema = object(
  {
    issuer: text,
    clientId: text,
    clientSecret: { ...text, writeOnly: true },
    domains: { type: 'array', items: domain, maxItems: 100, default: [] },
  },
  ['issuer', 'clientId'],
);

function readIssuer(typed) {
  // Given the document's own address, the library would skip its check of the issuer.
  const issuer = typed.trim().replace(/\/\.well-known\/.*/, '');
  const url = URL.parse(issuer);
  if (!url || url.username || url.search || url.pathname.includes('/.well-known/')) {
    throw invalid('issuer must be an address such as https://login.example.com.');
  }
  return issuer;
}

export function ssoSettingsRoutes(app, ctx) {
  const describe = (provider) => ({
    configured: Boolean(provider),
    issuer: provider?.issuer ?? null,
    clientId: provider?.clientId ?? null,
    domains: provider?.domains ?? [],
    redirectUri: redirectUri(ctx),
  });

  app.get('/sso', route('admin', 'Read the single sign-on settings'), async ({ actor }) =>
    describe(await findProvider(ctx, actor.orgId)),
  );

  app.put(
    '/sso',
    route('admin', 'Set the OpenID Connect provider', { body: settingsSchema }),
    async ({ actor, body }) => {
      const issuer = readIssuer(body.issuer);
      const clientId = body.clientId.trim();
      const domains = body.domains.map((each) => each.trim().toLowerCase());
      // The stored secret must never be sent to another issuer.
      const stored = await findProvider(ctx, actor.orgId);
      const kept = stored?.issuer === issuer && stored.clientId === clientId && stored.clientSecret;
      const clientSecret = body.clientSecret?.trim() ?? kept;
      if (!clientSecret) throw invalid('clientSecret is required for a new issuer or client.');

      const provider = { orgId: actor.orgId, issuer, clientId, clientSecret, domains };
      await discover(ctx, provider);
      await changeAs(ctx, actor, async (trx, record) => {
        await saveProvider(trx, ctx, provider);
        await record('sso_update', { name: issuer }, { clientId, domains });
      });
      return describe(provider);
    },
  );

  app.delete('/sso', route('admin', 'Turn single sign-on off'), ({ actor }, reply) =>
    changeAs(ctx, actor, async (trx, record) => {
      const removed = await trx
        .deleteFrom('ssoProviders')
        .where('orgId', '=', actor.orgId)
        .returning('issuer')
        .executeTakeFirst();
      if (removed) await record('sso_remove', { name: removed.issuer });
      reply.code(204);
    }),
  );
}
