import { Typography } from '@mui/material';
import { readCredentials } from '@secops/core/sources/credentials.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { PasswordInput, SelectInput, TextInput } from 'react-admin';

/** The form keeps each source's fields apart, so that one vendor is never sent another's secret. */
export const credentialsPath = (source) => `keys.${source}`;

function validatorFor(source, name, { mayBeBlank }) {
  return (value) =>
    mayBeBlank && !value ? undefined : readCredentials(source, { [name]: value }).errors?.[name];
}

function CredentialInput({ source, name, saved }) {
  const { properties, required } = sourceOf(source).credentialSchema;
  const field = properties[name];
  const kept = saved && field.writeOnly;
  const common = {
    source: `${credentialsPath(source)}.${name}`,
    label: field.title,
    helperText: kept ? 'Leave it blank to keep what is stored' : field.description,
    isRequired: !kept && required.includes(name),
    validate: validatorFor(source, name, { mayBeBlank: kept }),
  };
  if (field.enum) {
    const choices = field.enum.map((id) => ({ id, name: id }));
    return <SelectInput {...common} isRequired choices={choices} defaultValue={field.default} />;
  }
  if (field.writeOnly)
    return <PasswordInput {...common} size="medium" autoComplete="new-password" />;
  return <TextInput {...common} autoComplete="off" placeholder={field.examples?.[0]} />;
}

/** A source's credential fields and the permissions to give them. `saved`: its secrets are stored. */
export function CredentialInputs({ source, saved = false }) {
  const { credentialSchema, permissions } = sourceOf(source);
  return (
    <>
      <Typography component="h2" variant="subtitle2">
        Grant only what your team needs
      </Typography>
      <Typography component="ul" variant="body2" sx={{ mb: 2 }}>
        {permissions.map(({ need, grant }) => (
          <li key={need}>
            {need}: <code>{grant}</code>
          </li>
        ))}
      </Typography>
      {Object.keys(credentialSchema.properties).map((name) => (
        <CredentialInput key={`${source}.${name}`} source={source} name={name} saved={saved} />
      ))}
    </>
  );
}
