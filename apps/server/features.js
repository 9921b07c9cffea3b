import { alertsFeature } from './alerts/index.js';
import { auditFeature } from './audit/index.js';
import { auth } from './auth/index.js';
import { connectionsFeature } from './connections/index.js';
import { hostsFeature } from './hosts/index.js';
import { meFeature } from './me/index.js';
import { members } from './members/index.js';
import { onCall } from './oncall/index.js';
import { operationsFeature } from './operations/index.js';
import { paging } from './paging/index.js';
import { storeFeature } from './store/index.js';
import { webFeature } from './web/index.js';
import { webhooks } from './webhooks/index.js';

/**
 * The parts of the server. Each is an object with any of these:
 *
 * setup(ctx)                                add services to ctx; commands run this too
 * routes(app, ctx)                          each route declares `config.access`
 * onSocket(socket, ctx)                     a signed-in socket, with `socket.data.actor`
 * start(ctx)                                begin timed work, once listening; returns its async stop
 * onOrganisationCreated(trx, ctx, orgId)
 * onChange(trx, ctx, orgId, changeSet)      inside the transaction that stores the change set
 * sealedColumns                             [{ table, column, key = ['id'], boundTo(row) }]
 */
export const FEATURES = [
  storeFeature,
  webhooks,
  auth,
  members,
  onCall,
  paging,
  meFeature,
  alertsFeature,
  hostsFeature,
  connectionsFeature,
  auditFeature,
  operationsFeature,
  webFeature,
];
