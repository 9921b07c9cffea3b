import { ROLES } from '#core/triage/permissions.js';
import { object } from '../http/schemas.js';

const text = { type: 'string' };
const profileSchema = object({
  id: text,
  displayName: text,
  email: text,
  role: { enum: ROLES },
  orgId: text,
  orgName: text,
});

export const meFeature = {
  routes(app, { db }) {
    app.get(
      '/me',
      {
        config: { access: 'viewer', replies: { 200: profileSchema } },
        schema: { summary: 'Who this token belongs to' },
      },
      async ({ actor }) => {
        const { email, orgName } = await db
          .selectFrom('members')
          .innerJoin('organisations', 'organisations.id', 'members.orgId')
          .select(['email', 'organisations.name as orgName'])
          .where('members.id', '=', actor.id)
          .executeTakeFirstOrThrow();
        const { id, name: displayName, role, orgId } = actor;
        return { id, displayName, email, role, orgId, orgName };
      },
    );
  },
};
