import { Alert, Button, LinearProgress } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSearchParams } from 'react-router';

import { EntryPage } from './EntryPage.jsx';
import { finishSingleSignOn } from './singleSignOn.js';

export function SsoReturnPage() {
  const result = useSearchParams()[0].get('result');
  const { mutate, error } = useMutation({ mutationFn: finishSingleSignOn });
  useEffect(() => mutate(result), [mutate, result]);
  return (
    <EntryPage title="Single sign-on">
      {error ? (
        <Alert severity="error">{error.message}</Alert>
      ) : (
        <LinearProgress aria-label="Signing in" />
      )}
      {error && <Button href="#/">Back to the portal</Button>}
    </EntryPage>
  );
}
