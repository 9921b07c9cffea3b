import { hasRole } from '#core/triage/permissions.js';
import { lockOrganisation } from '../db/lockOrganisation.js';
import { ApiError } from '../http/ApiError.js';

/** A write transaction that holds the organisation, so that what it checks stays true. */
export const changeOrganisation = (ctx, orgId, work) =>
  ctx.write(async (trx) => {
    await lockOrganisation(trx, ctx, orgId);
    return work(trx);
  });

// A request is let in before its body arrives, so an admin could hold one open past their demotion.
async function requireUnchanged(trx, { id, role }) {
  const member = await trx
    .selectFrom('members')
    .select('role')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!member || !hasRole(member.role, role)) {
    throw new ApiError(403, 'not_allowed', 'Your access has just changed.');
  }
}

/**
 * Runs a change that `actor` asked for, and audits it in the same transaction. `work` gets the
 * transaction and `record(action, target, detail)`, where target is `{ id, name }`.
 */
export const changeAs = (ctx, actor, work) =>
  changeOrganisation(ctx, actor.orgId, async (trx) => {
    if (actor.id) await requireUnchanged(trx, actor);
    return work(trx, (action, { id, name }, detail) =>
      ctx.audit(trx, actor.orgId, { actor, action, targetId: id, targetName: name, detail }),
    );
  });
