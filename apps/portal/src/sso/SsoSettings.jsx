import { Alert, Box, LinearProgress, Paper, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Title, useNotify } from 'react-admin';

import { api } from '../api.js';
import { requiredField } from '../forms/fields.js';
import { StepForm } from '../forms/StepForm.jsx';
import { ConfirmButton } from '../shell/ConfirmButton.jsx';

const secret = { type: 'password', autoComplete: 'new-password' };
const keptSecret = { validate: undefined, helperText: 'Leave blank to keep the saved secret.' };

const fieldsFor = ({ configured }) => [
  requiredField('issuer', 'Issuer', { type: 'url', helperText: 'Such as https://id.example.com' }),
  requiredField('clientId', 'Client ID', { autoComplete: 'off' }),
  requiredField('clientSecret', 'Client secret', { ...secret, ...(configured && keptSecret) }),
  {
    name: 'domains',
    label: 'E-mail domains',
    helperText: 'Separated by commas. Leave blank to offer it to every address.',
  },
];

export function SsoSettings() {
  const notify = useNotify();
  const { data, error, refetch } = useQuery({ queryKey: ['sso'], queryFn: () => api('/sso') });

  async function save({ issuer, clientId, clientSecret, domains }) {
    const json = {
      issuer: issuer.trim(),
      clientId: clientId.trim(),
      clientSecret: clientSecret || undefined,
      domains: domains.split(/[\s,]+/).filter(Boolean),
    };
    await api('/sso', { method: 'PUT', json });
    await refetch();
    notify('Single sign-on is saved.');
  }

  return (
    <Stack component={Paper} spacing={2} sx={{ p: 3, maxWidth: 600 }}>
      <Title title="Single sign-on" />
      {error && <Alert severity="error">{error.message}</Alert>}
      {!data && !error && <LinearProgress aria-label="Loading" />}
      {data && (
        <>
          <Typography sx={{ overflowWrap: 'anywhere' }}>
            Register a confidential web client with your OpenID Connect provider, with the redirect
            URI <code>{data.redirectUri}</code>
          </Typography>
          <StepForm
            key={JSON.stringify(data)}
            fields={fieldsFor(data)}
            values={{
              issuer: data.issuer ?? '',
              clientId: data.clientId ?? '',
              domains: (data.domains ?? []).join(', '),
            }}
            submitLabel="Save"
            onSubmit={save}
          />
          {data.configured && (
            <Box>
              <ConfirmButton
                label="Turn off"
                title="Turn off single sign-on?"
                content="Members with no other way to sign in will need a recovery link."
                action={() => api('/sso', { method: 'DELETE' })}
              />
            </Box>
          )}
        </>
      )}
    </Stack>
  );
}
