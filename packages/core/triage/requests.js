import { STATUSES } from '../alerts/status.js';
import { ActionError } from './ActionError.js';

export const MAX_COMMENT_LENGTH = 2000;
export const MAX_REASON_LENGTH = 500;
export const MAX_ASSIGNEE_LENGTH = 254;
export const CONTAINMENT_ACTIONS = ['isolate', 'release'];
export const BULK_ACTIONS = ['ack', 'status'];

const NEEDS = {
  ack: null,
  status: 'status',
  assign: 'assignee',
  comment: 'body',
  isolate: 'hostId',
  release: 'hostId',
  archive: null,
  unarchive: null,
};

export const ACTIONS = Object.keys(NEEDS);

export const actionRequestSchema = {
  title: 'ActionRequest',
  type: 'object',
  required: ['action'],
  additionalProperties: false,
  properties: {
    action: { enum: ACTIONS },
    status: { enum: STATUSES, description: 'For status' },
    assignee: {
      type: ['string', 'null'],
      maxLength: MAX_ASSIGNEE_LENGTH,
      description: 'For assign; null takes the assignee off',
    },
    body: { type: 'string', maxLength: MAX_COMMENT_LENGTH, description: 'For comment' },
    hostId: { type: 'string', description: 'For isolate and release: the confirmed host' },
    hostname: { type: 'string', description: 'The name that was shown with the confirmed host' },
    reason: { type: 'string', maxLength: MAX_REASON_LENGTH },
    requestId: {
      type: 'string',
      pattern: '^[\\w-]{8,64}$',
      description: 'Requests that share one act once',
    },
  },
};

const invalid = (message) => new ActionError('invalid', message);

/** The request with its text trimmed, once it holds what its action needs. */
export function readRequest(request) {
  const { action } = request;
  if (!ACTIONS.includes(action)) throw invalid(`action must be one of ${ACTIONS.join(', ')}.`);
  const needed = NEEDS[action];
  if (needed && request[needed] === undefined) throw invalid(`${action} needs "${needed}".`);

  const tidy = { ...request };
  for (const field of ['assignee', 'body', 'reason']) {
    const text = request[field]?.trim() || null;
    const { maxLength } = actionRequestSchema.properties[field];
    if (text && [...text].length > maxLength) {
      throw invalid(`${field} is longer than ${maxLength} characters.`);
    }
    if (text?.includes('\0')) throw invalid(`${field} holds a NUL character.`);
    tidy[field] = text;
  }
  if (action === 'comment' && !tidy.body) throw invalid('A comment cannot be empty.');
  return tidy;
}
