import { Alert, Box, Button, Checkbox, FormControlLabel, Link, TextField } from '@mui/material';
import { useNotify } from 'react-admin';
import { Link as RouterLink, useNavigate } from 'react-router';
import { TIME_FILTERS } from '../logs/LogFilters.jsx';
import { toInstant } from '../logs/Time.jsx';
import { ConfirmedButton } from './ConfirmedButton.jsx';
import { endpointPath, useCommand } from './requests.js';
import { SecretDialog } from './SecretDialog.jsx';

function TestOutcome({ delivery: { id, state, lastStatus, lastError }, onClose }) {
  const delivered = state === 'delivered';
  return (
    <Alert severity={delivered ? 'success' : 'error'} onClose={onClose}>
      {delivered
        ? `The test event was delivered (${lastStatus}). `
        : `The test event failed. ${lastError} `}
      <Link color="inherit" component={RouterLink} to={`/deliveries/${id}/show`}>
        See the request and response
      </Link>
    </Alert>
  );
}

export function EndpointActions({ endpoint }) {
  const notify = useNotify();
  const navigate = useNavigate();
  const path = endpointPath(endpoint.id);
  const enabled = endpoint.state === 'enabled';
  const disabled = endpoint.state === 'disabled';

  const reportQueued = ({ queued }) =>
    notify(
      queued === 0
        ? 'There was nothing to send.'
        : `Queued ${queued} ${queued === 1 ? 'delivery' : 'deliveries'}.`,
    );
  const test = useCommand('POST', `${path}/test`);
  const change = useCommand('PATCH', path);
  const replay = useCommand('POST', `${path}/replay`, reportQueued);
  const backfill = useCommand('POST', `${path}/backfill`, reportQueued);
  const rotate = useCommand('POST', `${path}/rotate`);
  const remove = useCommand('DELETE', path, () => navigate('/webhooks', { replace: true }));

  return (
    <>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1 }}>
        <Button variant="contained" disabled={test.isPending} onClick={() => test.mutate()}>
          {test.isPending ? 'Waiting for the answer…' : 'Send test event'}
        </Button>
        <Button
          variant="outlined"
          disabled={change.isPending}
          onClick={() => change.mutate({ state: enabled ? 'paused' : 'enabled' })}
        >
          {enabled ? 'Pause' : 'Enable'}
        </Button>
        <Button variant="outlined" component={RouterLink} to={`/webhooks/${endpoint.id}`}>
          Edit
        </Button>
        <ConfirmedButton
          label="Replay failed"
          question="Send failed deliveries again?"
          command={replay}
          disabled={disabled}
          toRequest={({ from, to }) => ({ from: toInstant(from), to: toInstant(to) })}
        >
          Each keeps its id and body. Leave the times empty to replay all that failed.
          {TIME_FILTERS.map((field) => (
            <TextField key={field.name} {...field} slotProps={{ inputLabel: { shrink: true } }} />
          ))}
        </ConfirmedButton>
        <ConfirmedButton
          label="Send open alerts"
          question="Send the alerts that are open now?"
          command={backfill}
          disabled={disabled}
        >
          Each open alert that passes this endpoint’s filters is sent as a new event, even if the
          receiver has had it before.
        </ConfirmedButton>
        <ConfirmedButton
          label="Rotate secret"
          question="Replace the signing secret?"
          command={rotate}
          toRequest={({ immediate }) => ({ immediate: Boolean(immediate) })}
        >
          Requests are signed with both secrets for 24 hours, so the receiver can move over.
          <FormControlLabel
            control={<Checkbox name="immediate" />}
            label="Stop using the old secret at once"
          />
        </ConfirmedButton>
        <ConfirmedButton
          label="Delete"
          question={`Delete ${endpoint.label}?`}
          command={remove}
          color="error"
        >
          Its backlog and delivery log go with it. The audit trail is kept.
        </ConfirmedButton>
      </Box>
      {test.data && <TestOutcome delivery={test.data} onClose={test.reset} />}
      {rotate.data && <SecretDialog secret={rotate.data.secret} onClose={rotate.reset} />}
    </>
  );
}
