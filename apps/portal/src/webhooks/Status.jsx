import { Alert, AlertTitle, Chip } from '@mui/material';
import { capitalised } from './labels.js';

const COLOURS = {
  healthy: 'success',
  delivered: 'success',
  failing: 'error',
  failed: 'error',
  down: 'error',
  disabled: 'error',
};

const DISABLED_BECAUSE = { gone: 'It answered 410 Gone.', failing: 'It failed for five days.' };

export function Status({ value }) {
  return <Chip size="small" label={capitalised(value)} color={COLOURS[value]} />;
}

export function EndpointStatus({ endpoint: { state, health } }) {
  return <Status value={state === 'enabled' ? health : state} />;
}

export function DisabledWarning({ endpoint, action }) {
  if (endpoint.state !== 'disabled') return null;
  return (
    <Alert severity="error" action={action}>
      <AlertTitle>{endpoint.label} is disabled</AlertTitle>
      {DISABLED_BECAUSE[endpoint.disabledReason]} Nothing is sent to it, and its events are kept.
      Mend the receiver, enable the endpoint, then replay what failed.
    </Alert>
  );
}
