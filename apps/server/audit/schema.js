import { object } from '../http/schemas.js';

const text = { type: 'string' };
const maybeText = { type: ['string', 'null'] };

export const RESULTS = ['pending', 'ok', 'failed'];

export const recordSchema = {
  title: 'ActionRecord',
  ...object({
    id: text,
    at: text,
    actor: text,
    actorId: maybeText,
    action: text,
    targetId: maybeText,
    targetName: maybeText,
    result: { enum: RESULTS },
    error: maybeText,
    detail: { type: ['object', 'null'] },
  }),
};
