import { isoTime } from '#core/clock.js';

// How a record changes at each vendor, whether the API or the console asks. Each function returns
// the new record and moves only the times that the vendor moves.

const listOf = (value) => (Array.isArray(value) ? value : []);
const withTags = (alert, keep, added = []) => ({
  ...alert,
  tags: [...new Set([...listOf(alert.tags).filter(keep), ...added])],
});
const unassigned = ({ assigned_to_name, assigned_to_uid, assigned_to_uuid, ...alert }) => alert;

/** Listed in the order that Falcon applies them: removals come before additions. */
export const FALCON_ACTIONS = {
  remove_tag: (alert, tag) => withTags(alert, (held) => held !== tag),
  remove_tags_by_prefix: (alert, prefix) =>
    withTags(alert, (held) => !String(held).startsWith(prefix)),
  add_tag: (alert, tag) => withTags(alert, () => true, [tag]),
  update_status: (alert, status) => ({ ...alert, status }),
  unassign: unassigned,
  assign_to_name: (alert, name) => ({ ...unassigned(alert), assigned_to_name: name }),
  assign_to_uuid: (alert, uuid) => ({ ...unassigned(alert), assigned_to_uuid: uuid }),
  // Falcon fills in the name from its own directory, so it differs from what was sent.
  assign_to_user_id: (alert, email) => ({
    ...unassigned(alert),
    assigned_to_uid: email,
    assigned_to_name: email
      .split('@')[0]
      .replace(/[._]/g, ' ')
      .replace(/\b\w/g, (letter) => letter.toUpperCase()),
  }),
  show_in_ui: (alert, shown) => ({ ...alert, show_in_ui: shown === 'true' }),
  append_comment: (alert, value, { author, now }) => ({
    ...alert,
    comments: [
      ...listOf(alert.comments),
      { falcon_user_id: author, timestamp: isoTime(now), value },
    ],
  }),
};

export function editFalconAlert(alert, parameters, context) {
  let edited = alert;
  for (const [action, apply] of Object.entries(FALCON_ACTIONS)) {
    for (const { name, value } of parameters) {
      if (name === action) edited = apply(edited, value, context);
    }
  }
  return { ...edited, updated_timestamp: isoTime(context.now) };
}

export function editGraphAlert(alert, fields, now) {
  const edited = { ...alert, ...fields, lastUpdateDateTime: isoTime(now) };
  if (fields.status) edited.resolvedDateTime = fields.status === 'resolved' ? isoTime(now) : null;
  return edited;
}

export function commentOnGraphAlert(alert, comment, { author, now }) {
  const added = { comment, createdByDisplayName: author, createdDateTime: isoTime(now) };
  return editGraphAlert(alert, { comments: [...listOf(alert.comments), added] }, now);
}

export const editCloudAlert = (alert, properties) => ({
  ...alert,
  properties: { ...alert.properties, ...properties },
});

export const archiveFinding = (finding, archived) => ({
  ...finding,
  service: { ...finding.service, archived },
});
