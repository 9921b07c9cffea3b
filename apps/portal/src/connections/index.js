import icon from '@mui/icons-material/Power';

import { ConnectionCreate, ConnectionEdit } from './ConnectionForms.jsx';
import { ConnectionList } from './ConnectionList.jsx';

export const connections = {
  name: 'connections',
  options: { label: 'Connections' },
  icon,
  recordRepresentation: 'label',
  list: ConnectionList,
  create: ConnectionCreate,
  edit: ConnectionEdit,
};
