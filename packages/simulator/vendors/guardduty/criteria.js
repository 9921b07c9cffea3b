import { isIdList, isObject } from '../../http/body.js';
import { invalidParameter } from './errors.js';

const MAX_VALUES = 50;
const NUMBER_FIELDS = ['severity', 'createdAt', 'updatedAt'];
const TEXT_FIELDS = [
  'id',
  'type',
  'accountId',
  'region',
  'resource.resourceType',
  'resource.instanceDetails.instanceId',
  'service.archived',
];

const isTextList = (value) => isIdList(value) && value.length <= MAX_VALUES;
const is32Bit = (value) => (value | 0) === value;
const OPERATORS = new Map([
  ['equals', ['in', isTextList]],
  ['notEquals', ['notIn', isTextList]],
  ['greaterThan', ['gt', Number.isSafeInteger]],
  ['greaterThanOrEqual', ['ge', Number.isSafeInteger]],
  ['lessThan', ['lt', Number.isSafeInteger]],
  ['lessThanOrEqual', ['le', Number.isSafeInteger]],
  ['eq', ['in', isTextList]],
  ['neq', ['notIn', isTextList]],
  ['gt', ['gt', is32Bit]],
  ['gte', ['ge', is32Bit]],
  ['lt', ['lt', is32Bit]],
  ['lte', ['le', is32Bit]],
]);

function termOf(field, operator, value) {
  const [op, accepts] = OPERATORS.get(operator) ?? [];
  const isNumeric = NUMBER_FIELDS.includes(field);
  const fieldFits = isNumeric || (TEXT_FIELDS.includes(field) && Array.isArray(value));
  if (!fieldFits || !accepts?.(value)) throw invalidParameter('findingCriteria');
  return { field, op, value: isNumeric && Array.isArray(value) ? value.map(Number) : value };
}

function entriesOf(value) {
  if (!isObject(value)) throw invalidParameter('findingCriteria');
  return Object.entries(value);
}

export function filterOf(findingCriteria = {}) {
  if (entriesOf(findingCriteria).some(([key]) => key !== 'criterion')) {
    throw invalidParameter('findingCriteria');
  }
  return {
    all: entriesOf(findingCriteria.criterion ?? {}).flatMap(([field, condition]) =>
      entriesOf(condition).map(([operator, value]) => termOf(field, operator, value)),
    ),
  };
}

/** The default order is undocumented, so here it is the one that helps a client least. */
export function sortOf(sortCriteria) {
  const { attributeName: field, orderBy = 'DESC' } = sortCriteria ?? { attributeName: 'id' };
  if (![...NUMBER_FIELDS, 'id', 'type'].includes(field) || !['ASC', 'DESC'].includes(orderBy)) {
    throw invalidParameter('sortCriteria');
  }
  return { field, descending: orderBy === 'DESC' };
}
