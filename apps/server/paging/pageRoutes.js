import { Histogram } from 'prom-client';
import { requireSession } from '../auth/sessionGuards.js';
import { insertMany } from '../db/insertMany.js';
import { route, wholeList } from '../http/route.js';
import { idSchema, object } from '../http/schemas.js';
import { changeOrganisation } from '../members/changes.js';
import { getMember } from '../members/queries.js';
import { deviceOf, noDevice, selectDevices } from './devices.js';
import { describePage, listWaiting, newPage, pageRecord, PAGES_AT_ONCE } from './pages.js';
import { storePages } from './send.js';
import { rankOf } from './storm.js';
import { announcePages } from './transport.js';

const confirmationSchema = object(
  { ids: { type: 'array', items: idSchema, minItems: 1, maxItems: PAGES_AT_ONCE } },
  ['ids'],
);

/** Notes that the device has these pages. Returns those that no other device had confirmed. */
async function confirm(trx, ctx, actor, ids) {
  const { orgId } = actor;
  const device = await deviceOf(trx, actor);
  const own = (query) =>
    query.where('memberId', '=', actor.id).where('id', 'in', ids).where('state', '!=', 'held');
  const pages = await trx.selectFrom('pages').select('id').$call(own).execute();
  const receipts = pages.map(({ id }) => ({ orgId, pageId: id, deviceId: device.id }));
  await insertMany(trx, 'pageReceipts', receipts, { key: ['pageId', 'deviceId'], update: [] });

  const delivered = await trx
    .updateTable('pages')
    .set({ deliveredAt: ctx.clock.now() })
    .$call(own)
    .where('deliveredAt', 'is', null)
    .returningAll()
    .execute();
  const detail = { device: device.name };
  const records = delivered.map((page) => ({ actor, ...pageRecord('page_deliver', page, detail) }));
  await ctx.audit(trx, orgId, records);
  // More may wait behind the ones that were offered.
  announcePages(trx, ctx, [actor.id]);
  return delivered;
}

export function pageRoutes(app, ctx) {
  const latency = new Histogram({
    name: 'secops_page_latency_seconds',
    help: 'From making a page to its first confirmation by a device',
    labelNames: ['kind'],
    buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 15, 35, 60, 300, 900, 3600],
    registers: [ctx.metrics],
  });

  app.get('/pages', route('viewer', "List this device's unconfirmed pages"), async ({ actor }) =>
    wholeList(await listWaiting(ctx.db, await deviceOf(ctx.db, actor))),
  );

  app.post(
    '/pages/confirm',
    route('viewer', 'Confirm that this device has these pages', { body: confirmationSchema }),
    async ({ actor, body }, reply) => {
      const delivered = await changeOrganisation(ctx, actor.orgId, (trx) =>
        confirm(trx, ctx, actor, body.ids),
      );
      for (const page of delivered) {
        const seconds = (page.deliveredAt - page.createdAt) / 1000;
        latency.observe({ kind: describePage(page).kind }, seconds);
      }
      reply.code(204);
    },
  );

  app.post('/pages/test', route('viewer', 'Send me a test page'), async ({ actor }, reply) => {
    requireSession(actor);
    return changeOrganisation(ctx, actor.orgId, async (trx) => {
      await selectDevices(trx, actor.orgId, ctx.clock.now())
        .where('devices.memberId', '=', actor.id)
        .executeTakeFirstOrThrow(noDevice);
      const member = await getMember(trx, actor.orgId, actor.id);
      const fields = { kind: 'test', severityRank: rankOf('high'), title: 'Test page' };
      const page = newPage(ctx, member, fields);
      await storePages(trx, ctx, [page], [member]);
      reply.code(201);
      return describePage(page);
    });
  });
}
