import { sourceOf } from './registry.js';

// Copying from a console or a chat brings spaces and zero-width characters along.
const PASTE_PADDING = /^[\s\u200b-\u200f\u2060]+|[\s\u200b-\u200f\u2060]+$/g;
const LONGEST_PASTE = 10_000;

/**
 * Trims what the user typed, fills defaults and checks it against the source's credential schema.
 * `source` is a code or a registry entry. No message repeats a value, since it may be a secret.
 *
 * The schema is read here and not compiled with ajv, which needs `eval`: the web builds forbid it.
 */
export function readCredentials(source, input) {
  const { credentialSchema } = typeof source === 'string' ? sourceOf(source) : source;
  const credentials = {};
  const errors = {};
  for (const [name, field] of Object.entries(credentialSchema.properties)) {
    const value = tidy(input?.[name]) ?? field.default;
    const fault = faultIn(value, field, credentialSchema.required.includes(name));
    if (fault) errors[name] = `${field.title} ${fault}`;
    if (typeof value === 'string') credentials[name] = value;
  }
  return { credentials, errors: Object.keys(errors).length > 0 ? errors : null };
}

function tidy(value) {
  if (typeof value !== 'string' || value.length > LONGEST_PASTE) return value;
  return value.replace(PASTE_PADDING, '') || null;
}

function faultIn(value, field, required) {
  if (value === undefined) return required ? 'is required' : null;
  if (typeof value !== 'string') return 'must be text';
  if (field.enum) return field.enum.includes(value) ? null : `must be ${field.enum.join(', ')}`;
  if (value.length > field.maxLength) return `is longer than ${field.maxLength} characters`;
  if (new RegExp(field.pattern).test(value)) return null;
  return field.examples
    ? `should look like ${field.examples[0]}`
    : 'holds a space or an unexpected character: copy it again';
}
