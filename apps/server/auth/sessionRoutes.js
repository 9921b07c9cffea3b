import { isoTime } from '#core/clock.js';
import { notFound } from '../http/ApiError.js';
import { route, routeById, wholeList } from '../http/route.js';
import { changeAs } from '../members/changes.js';
import { requireSession, visibleTo } from './sessionGuards.js';
import { endSessions } from './sessions.js';

const describeSession = (row, actor) => ({
  id: row.id,
  memberId: row.memberId,
  memberName: row.displayName,
  client: row.client,
  method: row.method,
  address: row.address,
  createdAt: isoTime(row.createdAt),
  lastUsedAt: isoTime(row.lastUsedAt),
  expiresAt: isoTime(row.expiresAt),
  current: row.id === actor.sessionId,
});

export function sessionRoutes(app, ctx) {
  const selectSessions = (db, actor) =>
    db
      .selectFrom('sessions')
      .innerJoin('members', 'members.id', 'sessions.memberId')
      .selectAll('sessions')
      .select('members.displayName')
      .where('sessions.orgId', '=', actor.orgId)
      .where('expiresAt', '>', ctx.clock.now())
      .$call(visibleTo(actor, 'memberId'));

  const endSession = (actor, id, action) =>
    changeAs(ctx, actor, async (trx, record) => {
      const { memberId, displayName } = await selectSessions(trx, actor)
        .where('sessions.id', '=', id)
        .executeTakeFirstOrThrow(() => notFound('session'));
      await endSessions(trx, ctx, memberId, { only: id });
      await record(action, { id: memberId, name: displayName }, { sessionId: id });
    });

  app.get(
    '/sessions',
    route('viewer', 'List my sessions; an admin gets all'),
    async ({ actor }) => {
      const rows = await selectSessions(ctx.db, actor).orderBy('sessions.id', 'desc').execute();
      return wholeList(rows.map((row) => describeSession(row, actor)));
    },
  );

  app.delete('/sessions/:id', routeById('viewer', 'End a session'), async (request, reply) => {
    await endSession(request.actor, request.params.id, 'session_revoke');
    reply.code(204);
  });

  app.post('/auth/sign-out', route('viewer', 'End this session'), async ({ actor }, reply) => {
    requireSession(actor);
    await endSession(actor, actor.sessionId, 'sign_out');
    reply.code(204);
  });
}
