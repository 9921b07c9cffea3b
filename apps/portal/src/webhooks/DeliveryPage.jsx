import { Button, Link, Stack, Typography } from '@mui/material';
import { useNotify } from 'react-admin';
import { Link as RouterLink, useParams } from 'react-router';
import { Loaded } from '../logs/Loaded.jsx';
import { Panel, Panels } from '../logs/Panel.jsx';
import { PlainText } from '../logs/PlainText.jsx';
import { Time } from '../logs/Time.jsx';
import { Facts } from './Facts.jsx';
import { deliveryPath, useCommand, useRoute } from './requests.js';
import { Status } from './Status.jsx';

const factsOf = (delivery) => ({
  State: <Status value={delivery.state} />,
  Endpoint: (
    <Link component={RouterLink} to={`/webhooks/${delivery.endpointId}/show`}>
      {delivery.endpointLabel}
    </Link>
  ),
  'Event id': delivery.eventId,
  Alert: delivery.alertId,
  Sequence: delivery.sequence,
  Queued: <Time value={delivery.createdAt} />,
  'Next attempt': delivery.nextAttemptAt && <Time value={delivery.nextAttemptAt} />,
  Finished: delivery.finishedAt && <Time value={delivery.finishedAt} />,
  'Last error': delivery.lastError,
});

const headOf = ({ method, host, headers }) =>
  [`${method} ${host}`, ...Object.entries(headers).map((header) => header.join(': '))].join('\n');

function Attempt({ number, at, durationMs, status, error, response }) {
  return (
    <Stack spacing={0.5}>
      <Typography component="h3" sx={{ fontWeight: 600 }}>
        Attempt {number}: {status ?? 'no answer'}
      </Typography>
      <Typography variant="body2">
        <Time value={at} />, {durationMs} ms. {error}
      </Typography>
      {response && <PlainText label={`Response ${number}`}>{response}</PlainText>}
    </Stack>
  );
}

export function DeliveryPage() {
  const notify = useNotify();
  const path = deliveryPath(useParams().id);
  const query = useRoute(path);
  const replay = useCommand('POST', `${path}/replay`, () => notify('Queued again.'));

  return (
    <Panels title="Deliveries">
      <Loaded query={query}>
        {(delivery) => (
          <>
            <Panel
              heading={delivery.eventType}
              actions={
                <Button
                  variant="contained"
                  disabled={replay.isPending}
                  onClick={() => replay.mutate()}
                >
                  Replay
                </Button>
              }
            >
              <Facts facts={factsOf(delivery)} />
            </Panel>
            <Panel heading="Responses">
              {delivery.attempts.length === 0 && <Typography>It has not been tried.</Typography>}
              {delivery.attempts.toReversed().map((attempt) => (
                <Attempt key={attempt.number} {...attempt} />
              ))}
            </Panel>
            <Panel heading="Request">
              <PlainText label="Request headers">{headOf(delivery.request)}</PlainText>
              <PlainText label="Request body">{delivery.request.body}</PlainText>
            </Panel>
          </>
        )}
      </Loaded>
    </Panels>
  );
}
