import { SOURCE_CODES } from '#core/alerts/ids.js';
import { isAtLeast } from '#core/alerts/severity.js';

// A group here is `{ id, name, sources, memberIds, onCallIds }`, as it stands at one moment.

export const ruleFor = (group, source) => group.sources.find((rule) => rule.source === source);
const pagedIn = (group) => (group.onCallIds.length > 0 ? group.onCallIds : group.memberIds);

/** Who is paged for an alert: each person once, however many of their groups match. */
export function recipientsOf(groups, source, severity) {
  const matching = groups.filter((group) => {
    const rule = ruleFor(group, source);
    return rule && isAtLeast(severity, rule.minSeverity);
  });
  return new Set(matching.flatMap(pagedIn));
}

const WARNINGS = {
  no_group: 'No group covers this source, so its alerts page nobody.',
  no_members: 'The groups that cover this source have no members, so its alerts page nobody.',
  no_devices: 'Nobody who would be paged for this source is signed in to the app.',
};

/** Where each source's alerts would go now. `people` maps a member id to its recipient entry. */
export function summariseRouting({ groups, people, connectedSources }) {
  const sources = SOURCE_CODES.map((source) => ({
    source,
    connected: connectedSources.includes(source),
    groups: groups
      .filter((group) => ruleFor(group, source))
      .map((group) => ({
        id: group.id,
        name: group.name,
        minSeverity: ruleFor(group, source).minSeverity,
        fallback: group.onCallIds.length === 0,
        recipients: pagedIn(group).flatMap((id) => people.get(id) ?? []),
      })),
  }));
  const warnings = sources.flatMap(({ source, connected, groups }) => {
    const reason = connected && whyNobodyIsReached(groups);
    return reason ? { source, reason, message: WARNINGS[reason] } : [];
  });
  return { sources, warnings };
}

function whyNobodyIsReached(groups) {
  if (groups.length === 0) return 'no_group';
  const recipients = groups.flatMap((group) => group.recipients);
  if (recipients.length === 0) return 'no_members';
  return recipients.some((person) => person.hasDevice) ? null : 'no_devices';
}
