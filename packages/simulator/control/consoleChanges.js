import { isoTime } from '#core/clock.js';
import {
  archiveFinding,
  commentOnGraphAlert,
  editCloudAlert,
  editFalconAlert,
  editGraphAlert,
} from '../state/edits.js';

// What a colleague can do in each vendor's console, as `(record, {now, author, ...change})`.

const falcon = (alert, context, actions) => {
  const parameters = Object.entries(actions).map(([name, value]) => ({ name, value }));
  return editFalconAlert(alert, parameters, context);
};
const falconAssignment = (assignee) => {
  if (assignee === null) return { unassign: 'true' };
  return assignee.includes('@') ? { assign_to_user_id: assignee } : { assign_to_name: assignee };
};
const falconSets = (actions) => (alert, context) => falcon(alert, context, actions);
const graphSets = (fields) => (alert, context) => editGraphAlert(alert, fields, context.now);
const cloudSets = (status) => (alert) => editCloudAlert(alert, { status });
const archive = (finding) => archiveFinding(finding, true);
const unarchive = (finding) => archiveFinding(finding, false);

export const CONSOLE_CHANGES = {
  E1: {
    start: falconSets({ update_status: 'in_progress' }),
    close: falconSets({ update_status: 'closed' }),
    dismiss: falconSets({ update_status: 'closed', add_tag: 'false_positive' }),
    reopen: falconSets({ update_status: 'reopened' }),
    assign: (alert, context) => falcon(alert, context, falconAssignment(context.assignee)),
    comment: (alert, context) => falcon(alert, context, { append_comment: context.body }),
    edit: (alert, context) => falcon({ ...alert, ...context.fields }, context, {}),
  },
  E2: {
    start: graphSets({ status: 'inProgress' }),
    close: graphSets({ status: 'resolved' }),
    dismiss: graphSets({ status: 'resolved', classification: 'falsePositive' }),
    reopen: graphSets({ status: 'new' }),
    assign: (alert, { assignee, now }) => editGraphAlert(alert, { assignedTo: assignee }, now),
    comment: (alert, context) => commentOnGraphAlert(alert, context.body, context),
    edit: (alert, { fields = {}, now }) => editGraphAlert(alert, fields, now),
  },
  C1: {
    start: cloudSets('InProgress'),
    close: cloudSets('Resolved'),
    dismiss: cloudSets('Dismissed'),
    reopen: cloudSets('Active'),
    edit: (alert, { fields }) => editCloudAlert(alert, fields),
  },
  C2: {
    archive,
    unarchive,
    close: archive,
    reopen: unarchive,
    recur: (finding, { now }) => ({
      ...finding,
      updatedAt: isoTime(now),
      service: {
        ...finding.service,
        archived: false,
        count: (finding.service?.count ?? 1) + 1,
        eventLastSeen: isoTime(now),
      },
    }),
    edit: (finding, { fields, now }) => ({ ...finding, ...fields, updatedAt: isoTime(now) }),
  },
};
