import { openContext } from '../context.js';
import { createRecovery } from '../members/invitations.js';
import { changeAs } from '../members/changes.js';
import { findMemberByEmail, named } from '../members/queries.js';
import { OperatorError } from '../OperatorError.js';
import { readSettings } from '../settings.js';

async function noSuchMember(db, email) {
  const admins = await db
    .selectFrom('members')
    .select('email')
    .where('role', '=', 'admin')
    .execute();
  return new OperatorError(
    admins.length > 0
      ? `No member has the address ${email}. Admins: ${admins.map((row) => row.email).join(', ')}.`
      : 'This database has no organisation. Run this with the SECOPS_* settings of the server.',
  );
}

/** Prints a link with which a locked-out member chooses a new way to sign in. */
export async function recover(email) {
  const settings = readSettings();
  settings.publicUrl ??= `${settings.tlsCert ? 'https' : 'http'}://localhost:${settings.port}`;
  const ctx = await openContext(settings);
  try {
    const member = await findMemberByEmail(ctx.db, email);
    if (!member) throw await noSuchMember(ctx.db, email);
    const operator = { name: 'Command line', orgId: member.orgId };
    const { url } = await changeAs(ctx, operator, async (trx, record) => {
      await record('recovery_create', named(member));
      return createRecovery(trx, ctx, member);
    });
    console.log(url);
  } finally {
    await ctx.close();
  }
}
