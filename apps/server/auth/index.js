import { repeat } from '../repeat.js';
import { followAccessChanges, recheckSocket } from './accessChanges.js';
import { accountRoutes } from './accountRoutes.js';
import { apiKeyRoutes } from './apiKeyRoutes.js';
import { associationRoutes } from './associationRoutes.js';
import { limitRequests } from './attempts.js';
import { linkRoutes } from './linkRoutes.js';
import { sealedMethods } from './methods.js';
import { sessionRoutes } from './sessionRoutes.js';
import { signInRoutes } from './signInRoutes.js';
import { sealedProviders } from './ssoProviders.js';
import { ssoSettingsRoutes } from './ssoSettingsRoutes.js';
import { sealedTickets, TICKET_MS } from './tickets.js';

async function pruneExpired({ db, clock }) {
  for (const table of ['signInTickets', 'signInAttempts', 'invitations', 'sessions']) {
    await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
  }
}

export const auth = {
  sealedColumns: [sealedMethods, sealedProviders, sealedTickets],

  async routes(app, ctx) {
    accountRoutes(app, ctx);
    sessionRoutes(app, ctx);
    apiKeyRoutes(app, ctx);
    ssoSettingsRoutes(app, ctx);
    associationRoutes(app, ctx);
    await app.register(async (anonymous) => {
      anonymous.addHook('preHandler', limitRequests(ctx));
      signInRoutes(anonymous, ctx);
      linkRoutes(anonymous, ctx);
    });
  },

  // A change announced between the handshake and the joining of rooms would be missed.
  onSocket: recheckSocket,

  start(ctx) {
    const unfollow = followAccessChanges(ctx);
    const pruning = repeat(ctx, 'Pruning sign-ins', TICKET_MS, () => pruneExpired(ctx));
    return () => {
      unfollow();
      return pruning.stop();
    };
  },
};
