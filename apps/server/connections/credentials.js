import { readCredentials } from '#core/sources/credentials.js';
import { sourceOf } from '#core/sources/registry.js';
import { invalid } from '../http/ApiError.js';

const boundTo = ({ orgId, id }) => `connection:${orgId}:${id}`;

export const SEALED_CREDENTIALS = { table: 'connections', column: 'credentials', boundTo };

export const sealCredentials = (vault, row, credentials) =>
  vault.seal(JSON.stringify(credentials), boundTo(row));

export const openCredentials = (vault, row) =>
  JSON.parse(vault.open(row.credentials, boundTo(row)));

const fieldsOf = (source) => sourceOf(source).credentialSchema.properties;

export const withoutSecrets = (source, credentials) =>
  Object.fromEntries(
    Object.entries(credentials).filter(([name]) => !fieldsOf(source)[name]?.writeOnly),
  );

/** The credentials as they are stored, or a refusal whose `fields` says what is wrong with each. */
export function checkCredentials(source, input) {
  const { credentials, errors } = readCredentials(source, input);
  const fields = { ...errors };
  for (const name of Object.keys(input)) {
    if (Object.hasOwn(fieldsOf(source), name)) continue;
    fields[name] = `${sourceOf(source).name} has no credential named ${name.slice(0, 100)}`;
  }
  const messages = Object.values(fields);
  if (messages.length > 0) throw invalid(`${messages.join('; ')}.`, { fields });
  return credentials;
}

/**
 * Stored credentials with an edit laid over them. Blank secrets are kept; one new secret replaces
 * them all, so that an old session token does not outlive its key.
 */
export function editCredentials(source, stored, edit) {
  const isSecret = (name) => fieldsOf(source)[name]?.writeOnly;
  const hasNewSecret = Object.entries(edit).some(([name, text]) => isSecret(name) && text?.trim());
  return checkCredentials(
    source,
    hasNewSecret
      ? { ...withoutSecrets(source, stored), ...edit }
      : { ...stored, ...withoutSecrets(source, edit) },
  );
}
