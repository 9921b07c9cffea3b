import { lockOrganisation } from '../db/lockOrganisation.js';

/** A write transaction that holds the organisation, so that what it checks stays true. */
export const changeOrganisation = (ctx, orgId, work) =>
  ctx.write(async (trx) => {
    await lockOrganisation(trx, ctx, orgId);
    return work(trx);
  });

/**
 * Runs a change that `actor` asked for, and audits it in the same transaction. `work` gets the
 * transaction and `record(action, target, detail)`, where target is `{ id, name }`.
 */
export const changeAs = (ctx, actor, work) =>
  changeOrganisation(ctx, actor.orgId, (trx) =>
    work(trx, (action, { id, name }, detail) =>
      ctx.audit(trx, actor.orgId, { actor, action, targetId: id, targetName: name, detail }),
    ),
  );
