import { randomBytes } from 'node:crypto';
import { createSession } from '../auth/sessions.js';
import { addMember } from '../members/addMember.js';
import { createOrganisation } from '../members/createOrganisation.js';
import { apiClient } from './client.js';

/** A signed-in member: the member's fields, `token`, `sessionId`, and `api` to call as them. */
export async function addPerson({ ctx, url }, orgId, role, fields = {}) {
  const tag = randomBytes(4).toString('hex');
  const defaults = { email: `${role}-${tag}@example.com`, displayName: `Test ${role}` };
  return ctx.write(async (trx) => {
    const member = await addMember(trx, ctx, { orgId, role, ...defaults, ...fields });
    const { id: sessionId, token } = await createSession(trx, ctx, member);
    return { ...member, sessionId, token, api: apiClient(url, token) };
  });
}

/** An organisation with a signed-in `admin`, `member` and `viewer`. */
export async function addOrganisation(server, name = 'Example Corp') {
  const { ctx } = server;
  const organisation = await ctx.write((trx) => createOrganisation(trx, ctx, { name }));
  for (const role of ['admin', 'member', 'viewer']) {
    organisation[role] = await addPerson(server, organisation.id, role);
  }
  return organisation;
}
