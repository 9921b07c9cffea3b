import { randomUUID } from 'node:crypto';
import { json, Refusal } from '../../http/reply.js';

const NAME_BY_STATUS = { 403: 'AccessDeniedException', 429: 'TooManyRequestsException' };

const awsError = (status, name, message, bodyType = name) =>
  json(
    status,
    { message, __type: bodyType },
    { 'x-amzn-ErrorType': name, 'x-amzn-RequestId': randomUUID() },
  );

export function errorForStatus(status, message) {
  const general = status >= 500 ? 'InternalServerErrorException' : 'BadRequestException';
  return awsError(status, NAME_BY_STATUS[status] ?? general, message);
}

export const denied = (name, message) => new Refusal(awsError(403, name, message));

// The header and the body name different errors, as GuardDuty's do.
export const rejected = (reason) =>
  new Refusal(
    awsError(
      400,
      'BadRequestException',
      `The request is rejected because ${reason}.`,
      'InvalidInputException',
    ),
  );

export const invalidParameter = (name) => rejected(`the parameter ${name} has an invalid value`);
