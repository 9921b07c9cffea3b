import { nameSchema } from '#core/accounts/rules.js';
import { isoTime } from '#core/clock.js';
import { requireSession, visibleTo } from '../auth/sessionGuards.js';
import { endSessions } from '../auth/sessions.js';
import { hashToken } from '../auth/tokens.js';
import { insertMany } from '../db/insertMany.js';
import { notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { object } from '../http/schemas.js';
import { changeAs } from '../members/changes.js';
import { selectDevices } from './devices.js';
import { announcePages } from './transport.js';

const PLATFORM_NAMES = { ios: 'iPhone', android: 'Android phone', web: 'Browser' };
const registrationSchema = object(
  {
    token: { type: 'string', minLength: 16, maxLength: 512 },
    platform: { enum: Object.keys(PLATFORM_NAMES) },
    name: nameSchema,
  },
  ['token', 'platform'],
);

const describeDevice = (row) => ({
  id: row.id,
  memberId: row.memberId,
  memberName: row.displayName,
  name: row.name,
  platform: row.platform,
  createdAt: isoTime(row.createdAt),
  lastSeenAt: isoTime(row.lastUsedAt),
});

export function deviceRoutes(app, ctx) {
  const selectVisible = (db, actor) =>
    selectDevices(db, actor.orgId, ctx.clock.now()).$call(visibleTo(actor, 'devices.memberId'));
  const getDevice = (db, actor, id) =>
    selectVisible(db, actor)
      .where('devices.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('device'));

  /** A session has one device and a token one owner. A member's known device keeps its receipts. */
  async function register(trx, record, actor, { token, platform, name }) {
    const { id: memberId, orgId, sessionId } = actor;
    const tokenHash = hashToken(token);
    const rivals = await trx
      .selectFrom('devices')
      .selectAll()
      .where('orgId', '=', orgId)
      .where((eb) => eb.or({ sessionId, tokenHash }))
      .execute();
    const known = rivals.find((rival) => rival.memberId === memberId);
    for (const { id } of rivals.filter((rival) => rival !== known)) {
      await trx.deleteFrom('devices').where('id', '=', id).execute();
    }
    const device = {
      id: known?.id ?? ctx.newId('dev'),
      orgId,
      memberId,
      sessionId,
      tokenHash,
      platform,
      name: name?.trim() ?? PLATFORM_NAMES[platform],
      createdAt: known?.createdAt ?? ctx.clock.now(),
    };
    await insertMany(trx, 'devices', [device], { key: ['id'] });
    if (!known) await record('device_register', device, { platform });
    return device.id;
  }

  app.get('/devices', route('viewer', 'List my devices; an admin gets all'), async ({ actor }) => {
    const rows = await selectVisible(ctx.db, actor).orderBy('devices.id').execute();
    return wholeList(rows.map(describeDevice));
  });

  app.post(
    '/devices',
    route('viewer', "Register this session's device for pages", { body: registrationSchema }),
    async ({ actor, body }) => {
      requireSession(actor);
      return changeAs(ctx, actor, async (trx, record) => {
        const id = await register(trx, record, actor, body);
        announcePages(trx, ctx, [actor.id]);
        return describeDevice(await getDevice(trx, actor, id));
      });
    },
  );

  app.delete(
    '/devices/:id',
    routeById('viewer', 'Remove a device and sign it out'),
    ({ actor, params }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const device = await getDevice(trx, actor, params.id);
        await endSessions(trx, ctx, device.memberId, { only: device.sessionId });
        await record('device_remove', device, { member: device.displayName });
        reply.code(204);
      }),
  );
}
