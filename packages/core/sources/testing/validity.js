import assert from 'node:assert/strict';
import Ajv from 'ajv';
import { alertSchema, hostSchema } from '../../alerts/schema.js';

const ajv = new Ajv({ allowUnionTypes: true });

function checker(schema) {
  const validate = ajv.compile(schema);
  return (value) => {
    assert.ok(validate(value), ajv.errorsText(validate.errors));
    return value;
  };
}

/** Each returns its argument, having asserted that it matches the schema. */
export const validAlert = checker(alertSchema);
export const validHost = checker(hostSchema);

/** Asserts the fields that `expected` names, and no others. */
export function assertHas(actual, expected) {
  const picked = Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]]));
  assert.deepEqual(picked, expected);
}
