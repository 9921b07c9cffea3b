import AddIcon from '@mui/icons-material/Add';
import { Button, Link, Typography } from '@mui/material';
import { Link as RouterLink } from 'react-router';
import { Loaded } from '../logs/Loaded.jsx';
import { Panel, Panels } from '../logs/Panel.jsx';
import { PlainTable } from '../logs/PlainTable.jsx';
import { Time } from '../logs/Time.jsx';
import { useRoute } from './requests.js';
import { DisabledWarning, EndpointStatus } from './Status.jsx';

const COLUMNS = {
  Name: ({ id, label }) => (
    <Link component={RouterLink} to={`/webhooks/${id}/show`}>
      {label}
    </Link>
  ),
  Host: ({ host }) => host,
  Health: (endpoint) => <EndpointStatus endpoint={endpoint} />,
  Backlog: ({ backlog }) => backlog.toLocaleString(),
  'Failed deliveries': ({ failedCount }) => failedCount.toLocaleString(),
  'Attempts in 24 hours': ({ last24h }) =>
    `${last24h.succeeded} succeeded, ${last24h.failed} failed`,
  'Last success': ({ lastSuccessAt }) => <Time value={lastSuccessAt} />,
};

export function EndpointList() {
  const query = useRoute('/webhooks');
  return (
    <Panels title="Webhooks">
      {query.data?.items.map((endpoint) => (
        <DisabledWarning
          key={endpoint.id}
          endpoint={endpoint}
          action={
            <Button color="inherit" component={RouterLink} to={`/webhooks/${endpoint.id}/show`}>
              Open
            </Button>
          }
        />
      ))}
      <Panel
        heading="Endpoints"
        actions={
          <Button
            variant="contained"
            startIcon={<AddIcon />}
            component={RouterLink}
            to="/webhooks/create"
          >
            Add endpoint
          </Button>
        }
      >
        <Loaded query={query}>
          {({ items }) =>
            items.length > 0 ? (
              <PlainTable label="Endpoints" columns={COLUMNS} records={items} />
            ) : (
              <Typography>
                No endpoints yet. Add one to post every new alert, signed, to a SIEM, a chat channel
                or your own automation.
              </Typography>
            )
          }
        </Loaded>
      </Panel>
    </Panels>
  );
}
