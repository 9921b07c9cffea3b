const NO_SPACES = '^[!-~]+$';

export const plainField = (title, description, rules) => ({
  type: 'string',
  title,
  description,
  maxLength: 256,
  pattern: NO_SPACES,
  ...rules,
});

export const secretField = (title, description, rules) =>
  plainField(title, description, { writeOnly: true, ...rules });

/** The first cloud is the default. */
export const cloudField = (description, clouds) => ({
  type: 'string',
  title: 'Cloud',
  description,
  enum: Object.keys(clouds),
  default: Object.keys(clouds)[0],
});

export const credentialSchema = (properties, required) => ({
  type: 'object',
  properties,
  required,
  additionalProperties: false,
});
