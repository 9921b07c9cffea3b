import { Alert, Button, Stack } from '@mui/material';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { useMutation } from '@tanstack/react-query';
import { useFormContext, useWatch } from 'react-hook-form';

import { api } from '../api.js';
import { credentialsPath } from './CredentialInputs.jsx';

function Outcome({ ok, problem, warnings }) {
  if (!ok) return <Alert severity="error">{revealControls(problem.message)}</Alert>;
  return (
    <Alert severity={warnings.length > 0 ? 'warning' : 'success'}>
      The keys work. {revealControls(warnings.join(' '))}
    </Alert>
  );
}

/** Tries what is in the form with one read call. With an `id`, blank secrets are the stored ones. */
export function ConnectionTest({ source, id }) {
  const { trigger } = useFormContext();
  const credentials = useWatch({ name: credentialsPath(source) });
  const typed = JSON.stringify([source, credentials]);
  const test = useMutation({
    gcTime: 0,
    mutationFn: () =>
      id
        ? api(`/connections/${id}/test`, { method: 'POST', json: { credentials } })
        : api('/connections/test', { method: 'POST', json: { source, credentials } }),
  });
  // An answer holds only for the keys that were tried.
  const current = test.variables === typed;

  async function run() {
    if (await trigger(credentialsPath(source))) test.mutate(typed);
  }

  return (
    <Stack spacing={1} sx={{ alignItems: 'flex-start' }}>
      <Button variant="outlined" loading={test.isPending} onClick={run}>
        Test
      </Button>
      {current && test.data ? <Outcome {...test.data} /> : null}
      {current && test.error ? <Alert severity="error">{test.error.message}</Alert> : null}
    </Stack>
  );
}
