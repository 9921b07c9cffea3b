import icon from '@mui/icons-material/Groups';

import { GroupCreate, GroupEdit } from './GroupForms.jsx';
import { GroupList } from './GroupList.jsx';

export const groups = {
  name: 'groups',
  options: { label: 'Groups' },
  icon,
  list: GroupList,
  create: GroupCreate,
  edit: GroupEdit,
};
