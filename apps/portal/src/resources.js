import People from '@mui/icons-material/People';

import { MemberList } from './members/MemberList.jsx';

/** react-admin Resource props, in the order of the menu. */
export const resources = [
  { name: 'members', options: { label: 'Members' }, icon: People, list: MemberList },
];
