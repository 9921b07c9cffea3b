import { nameSchema } from '#core/accounts/rules.js';
import { isoTime } from '#core/clock.js';
import { ROLES } from '#core/triage/permissions.js';
import { announceAccessChange } from '../auth/accessChanges.js';
import { ApiError, notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { object } from '../http/schemas.js';
import { selectDevices } from '../paging/devices.js';
import { changeAs } from './changes.js';
import { getMember, listMembers, named } from './queries.js';

async function describeMembers(ctx, orgId) {
  const methods = await ctx.db
    .selectFrom('signInMethods')
    .select(['memberId', 'kind'])
    .distinct()
    .where('orgId', '=', orgId)
    .orderBy('kind')
    .execute();
  const methodsOf = Map.groupBy(methods, (method) => method.memberId);
  const devices = await selectDevices(ctx.db, orgId, ctx.clock.now()).execute();
  const devicesOf = Map.groupBy(devices, (device) => device.memberId);
  return (await listMembers(ctx.db, orgId)).map(({ id, email, displayName, role, createdAt }) => ({
    id,
    email,
    displayName,
    role,
    createdAt: isoTime(createdAt),
    methods: methodsOf.get(id)?.map((method) => method.kind) ?? [],
    deviceCount: devicesOf.get(id)?.length ?? 0,
  }));
}

async function describeMember(ctx, orgId, id) {
  const member = (await describeMembers(ctx, orgId)).find((each) => each.id === id);
  if (!member) throw notFound('member');
  return member;
}

async function giveUpAdmin(trx, member) {
  const members = await listMembers(trx, member.orgId);
  if (!members.some(({ id, role }) => role === 'admin' && id !== member.id)) {
    throw new ApiError(409, 'last_admin', 'This is the only admin. Make another admin first.');
  }
  // A link made earlier would be a way back in.
  await trx.deleteFrom('invitations').where('createdBy', '=', member.id).execute();
}

export function memberRoutes(app, ctx) {
  app.get('/members', route('admin', 'List members'), async ({ actor }) =>
    wholeList(await describeMembers(ctx, actor.orgId)),
  );

  app.get('/members/:id', routeById('admin', 'Read a member'), ({ actor, params }) =>
    describeMember(ctx, actor.orgId, params.id),
  );

  app.patch(
    '/members/:id',
    routeById('admin', "Change a member's role or name", {
      body: object({ role: { enum: ROLES }, displayName: nameSchema }),
    }),
    async ({ actor, params, body }) => {
      await changeAs(ctx, actor, async (trx, record) => {
        const member = await getMember(trx, actor.orgId, params.id);
        const from = { role: member.role, displayName: member.displayName };
        const to = {
          role: body.role ?? member.role,
          displayName: body.displayName?.trim() ?? member.displayName,
        };
        if (from.role === 'admin' && to.role !== 'admin') await giveUpAdmin(trx, member);
        await trx.updateTable('members').set(to).where('id', '=', member.id).execute();
        await record('member_update', named(member), { from, to });
        announceAccessChange(trx, ctx, member.id);
      });
      return describeMember(ctx, actor.orgId, params.id);
    },
  );

  app.delete(
    '/members/:id',
    routeById('admin', 'Remove a member, with their sessions, devices, keys and shifts'),
    ({ actor, params }, reply) =>
      changeAs(ctx, actor, async (trx, record) => {
        const member = await getMember(trx, actor.orgId, params.id);
        if (member.role === 'admin') await giveUpAdmin(trx, member);
        await trx.deleteFrom('members').where('id', '=', member.id).execute();
        await record('member_remove', named(member), { email: member.email, role: member.role });
        announceAccessChange(trx, ctx, member.id);
        reply.code(204);
      }),
  );
}
