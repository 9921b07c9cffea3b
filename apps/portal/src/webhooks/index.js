import OutboxIcon from '@mui/icons-material/Outbox';
import WebhookIcon from '@mui/icons-material/Webhook';
import { DeliveryLog } from './DeliveryLog.jsx';
import { DeliveryPage } from './DeliveryPage.jsx';
import { AddEndpoint, EditEndpoint } from './EndpointForm.jsx';
import { EndpointList } from './EndpointList.jsx';
import { EndpointPage } from './EndpointPage.jsx';

export const webhooks = {
  name: 'webhooks',
  options: { label: 'Webhooks' },
  icon: WebhookIcon,
  list: EndpointList,
  create: AddEndpoint,
  edit: EditEndpoint,
  show: EndpointPage,
};

export const deliveries = {
  name: 'deliveries',
  options: { label: 'Deliveries' },
  icon: OutboxIcon,
  list: DeliveryLog,
  show: DeliveryPage,
};
