import { SOURCE_CODES } from '#core/alerts/ids.js';
import { isoTime } from '#core/clock.js';
import { hasRole } from '#core/triage/permissions.js';
import { route } from '../http/route.js';
import { object } from '../http/schemas.js';
import { selectDevices } from '../paging/devices.js';
import { describeBlock, readTeamAt, selectBlocks } from './blocks.js';
import { readTeam } from './groups.js';
import { ruleFor, summariseRouting } from './routing.js';

const MY_BLOCKS_SHOWN = 50;

function whoIsOnCall({ blocks }) {
  return [...Map.groupBy(blocks, (block) => block.memberId)].map(([id, own]) => ({
    id,
    displayName: own[0].displayName,
    until: isoTime(Math.max(...own.map((block) => block.endsAt))),
  }));
}

export function overviewRoutes(app, { db, clock }) {
  app.get('/oncall', route('viewer', 'My shifts, and who is on call now'), async ({ actor }) => {
    const now = clock.now();
    const { groups } = await readTeamAt(db, actor.orgId, now);
    const mine = await selectBlocks(db, actor.orgId, now)
      .where('memberId', '=', actor.id)
      .limit(MY_BLOCKS_SHOWN)
      .execute();
    return {
      onCall: groups.some((group) => group.onCallIds.includes(actor.id)),
      mine: mine.map(describeBlock),
      groups: groups.map((group) => ({
        id: group.id,
        name: group.name,
        sources: group.sources,
        isMember: group.memberIds.includes(actor.id),
        onCall: whoIsOnCall(group),
      })),
    };
  });

  app.get('/routing', route('admin', 'Whom each source would page now'), async ({ actor }) => {
    const { orgId } = actor;
    const { members, groups } = await readTeamAt(db, orgId, clock.now());
    const devices = await selectDevices(db, orgId, clock.now()).execute();
    const reachable = new Set(devices.map((device) => device.memberId));
    const connections = await db
      .selectFrom('connections')
      .select('source')
      .where('orgId', '=', orgId)
      .execute();
    return summariseRouting({
      groups,
      people: new Map(
        members.map(({ id, displayName }) => [
          id,
          { id, displayName, hasDevice: reachable.has(id) },
        ]),
      ),
      connectedSources: connections.map((connection) => connection.source),
    });
  });

  app.get(
    '/assignees',
    route('viewer', "Members who can take a source's alerts", {
      querystring: object({ source: { enum: SOURCE_CODES } }),
    }),
    async ({ actor, query }) => {
      const { members, groups } = await readTeam(db, actor.orgId);
      const covering = groups.filter((group) => ruleFor(group, query.source));
      const able = members.filter((member) => hasRole(member.role, 'member'));
      const team = able.filter(({ id }) => covering.some((group) => group.memberIds.includes(id)));
      const items = (team.length > 0 ? team : able)
        .map(({ id, displayName, email }) => ({ id, displayName, email }))
        .sort((a, b) => a.displayName.localeCompare(b.displayName));
      return { items };
    },
  );
}
