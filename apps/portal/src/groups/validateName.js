import { required } from 'react-admin';

import { nameField } from '../forms/fields.js';

const { validate } = nameField();

/** The portal's rule for names, in the form that react-admin's inputs take. */
export const validateName = [
  required(),
  (text) => (validate(text) === true ? undefined : validate(text)),
];
