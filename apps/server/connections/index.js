import { orgRoom } from '../realtime/rooms.js';
import { SEALED_CREDENTIALS } from './credentials.js';
import { startPolling } from './polling.js';
import { listConnections } from './queries.js';
import { connectionRoutes } from './routes.js';

export const connectionsFeature = {
  routes: connectionRoutes,
  start: startPolling,
  sealedColumns: [SEALED_CREDENTIALS],

  async onChange(trx, ctx, orgId, { connections = [], removeConnection }) {
    const shows = (patch) => !('sync' in patch) || 'lastCheckedAt' in patch;
    if (!ctx.io || !(removeConnection || connections.some(shows))) return;
    const list = await listConnections(trx, orgId);
    ctx.afterCommit(trx, () => ctx.io.to(orgRoom(orgId)).emit('connections', list));
  },
};
