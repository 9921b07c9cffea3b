import { Alert, Button } from '@mui/material';
import { SOURCES } from '@secops/core/sources/registry.js';
import { Link, useParams } from 'react-router';
import { Loaded } from '../logs/Loaded.jsx';
import { Panel, Panels } from '../logs/Panel.jsx';
import { Time } from '../logs/Time.jsx';
import { AttemptsChart } from './AttemptsChart.jsx';
import { DeliveryTable } from './DeliveryLog.jsx';
import { EndpointActions } from './EndpointActions.jsx';
import { Facts } from './Facts.jsx';
import { capitalised, FORMAT_LABELS } from './labels.js';
import { endpointPath, useRoute } from './requests.js';
import { DisabledWarning, EndpointStatus } from './Status.jsx';

const timeIfAny = (value) => value && <Time value={value} />;

const healthOf = (endpoint) => ({
  Health: <EndpointStatus endpoint={endpoint} />,
  Backlog: endpoint.backlog.toLocaleString(),
  'Oldest waiting event': timeIfAny(endpoint.oldestPendingAt),
  'Failed deliveries': endpoint.failedCount.toLocaleString(),
  'Last success': <Time value={endpoint.lastSuccessAt} />,
  'Failing since': timeIfAny(endpoint.failingSince),
  'Asked to wait until': timeIfAny(endpoint.throttledUntil),
  'Last failure': timeIfAny(endpoint.lastFailureAt),
  'Last error': endpoint.lastError,
});

const settingsOf = (endpoint) => ({
  Host: endpoint.host,
  Events: endpoint.events.join(', '),
  Format: FORMAT_LABELS[endpoint.format],
  'Raw record': endpoint.includeRaw ? 'Included' : 'Left out',
  'Minimum severity': capitalised(endpoint.minSeverity),
  Sources: endpoint.sources.map((code) => SOURCES[code].name).join(', ') || 'All',
  Connections:
    endpoint.connectionIds.length > 0 ? `${endpoint.connectionIds.length} chosen` : 'All',
  'Extra headers': endpoint.headerNames.join(', ') || 'None',
  'Requests at once': endpoint.concurrency,
  'Old secret signs until': timeIfAny(endpoint.previousSecretExpiresAt),
});

export function EndpointPage() {
  const { id } = useParams();
  const query = useRoute(endpointPath(id));

  return (
    <Panels title="Webhooks">
      <Loaded query={query}>
        {(endpoint) => (
          <>
            <DisabledWarning endpoint={endpoint} />
            {endpoint.state === 'paused' && (
              <Alert severity="info">Paused. Events wait in the backlog until you enable it.</Alert>
            )}
            <Panel heading={endpoint.label}>
              <Facts facts={healthOf(endpoint)} />
              <EndpointActions key={id} endpoint={endpoint} />
            </Panel>
            <AttemptsChart endpointId={id} />
            <Panel heading="Settings">
              <Facts facts={settingsOf(endpoint)} />
            </Panel>
            <Panel
              heading="Deliveries"
              actions={
                <Button component={Link} to={`/deliveries?endpointId=${id}`}>
                  Filter deliveries
                </Button>
              }
            >
              <DeliveryTable
                filter={{ endpointId: id }}
                empty="Nothing has been sent yet. Try a test event."
              />
            </Panel>
          </>
        )}
      </Loaded>
    </Panels>
  );
}
