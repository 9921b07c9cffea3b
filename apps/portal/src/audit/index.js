import HistoryIcon from '@mui/icons-material/History';
import { AuditTrail } from './AuditTrail.jsx';

export const audit = {
  name: 'audit',
  options: { label: 'Audit trail' },
  icon: HistoryIcon,
  list: AuditTrail,
};
