import { Link } from '@mui/material';
import { WEBHOOK_EVENTS } from '@secops/core/webhooks/endpointSchema.js';
import { Link as RouterLink } from 'react-router';
import { Loaded } from '../logs/Loaded.jsx';
import { LogFilters, TIME_FILTERS, useLogFilter } from '../logs/LogFilters.jsx';
import { LogTable } from '../logs/LogTable.jsx';
import { Panel, Panels } from '../logs/Panel.jsx';
import { Time } from '../logs/Time.jsx';
import { DELIVERY_LABELS } from './labels.js';
import { useRoute } from './requests.js';
import { Status } from './Status.jsx';

const EVENT_TYPES = Object.fromEntries(
  [...WEBHOOK_EVENTS, 'webhook.test'].map((type) => [type, type]),
);

const COLUMNS = {
  Time: ({ createdAt }) => <Time value={createdAt} />,
  Event: ({ id, eventType }) => (
    <Link component={RouterLink} to={`/deliveries/${id}/show`}>
      {eventType}
    </Link>
  ),
  Endpoint: ({ endpointLabel }) => endpointLabel,
  Alert: ({ alertId }) => alertId,
  State: ({ state }) => <Status value={state} />,
  Attempts: ({ attemptCount }) => attemptCount,
  'Last answer': ({ lastError, lastStatus }) => lastError ?? lastStatus,
};

export function DeliveryTable(props) {
  return <LogTable path="/webhooks/deliveries" label="Deliveries" columns={COLUMNS} {...props} />;
}

export function DeliveryLog() {
  const endpoints = useRoute('/webhooks', { refetchInterval: false });
  const names = (endpoints.data?.items ?? []).map(({ id, label }) => [id, label]);
  const fields = [
    { name: 'endpointId', label: 'Endpoint', choices: Object.fromEntries(names) },
    { name: 'state', label: 'State', choices: DELIVERY_LABELS },
    { name: 'eventType', label: 'Event type', choices: EVENT_TYPES },
    { name: 'alertId', label: 'Alert id' },
    { name: 'eventId', label: 'Event id (webhook-id)' },
    ...TIME_FILTERS,
  ];
  const filter = useLogFilter(fields);

  return (
    <Panels title="Deliveries">
      <Panel heading="Delivery log">
        <Loaded query={endpoints}>{() => <LogFilters key={names.length} fields={fields} />}</Loaded>
        <DeliveryTable
          filter={filter}
          empty="No deliveries match. Clear a filter, or send a test event from an endpoint."
        />
      </Panel>
    </Panels>
  );
}
