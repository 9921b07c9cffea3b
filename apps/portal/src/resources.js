import AccountCircle from '@mui/icons-material/AccountCircle';
import Key from '@mui/icons-material/Key';
import Login from '@mui/icons-material/Login';
import ManageAccounts from '@mui/icons-material/ManageAccounts';
import PersonAdd from '@mui/icons-material/PersonAdd';
import Smartphone from '@mui/icons-material/Smartphone';
import People from '@mui/icons-material/People';

import { AccountPage } from './account/AccountPage.jsx';
import { ApiKeyList } from './apiKeys/ApiKeyList.jsx';
import { audit } from './audit/index.js';
import { connections } from './connections/index.js';
import { DeviceList } from './devices/DeviceList.jsx';
import { groups } from './groups/index.js';
import { InvitationList } from './invitations/InvitationList.jsx';
import { blocks, rotas } from './oncall/index.js';
import { SessionList } from './sessions/SessionList.jsx';
import { SsoSettings } from './sso/SsoSettings.jsx';
import { deliveries, webhooks } from './webhooks/index.js';
import { MemberList } from './members/MemberList.jsx';

/** react-admin Resource props, in the order of the menu. */
export const resources = [
  { name: 'members', options: { label: 'Members' }, icon: People, list: MemberList },
  { name: 'invitations', options: { label: 'Invitations' }, icon: PersonAdd, list: InvitationList },
  connections,
  groups,
  blocks,
  rotas,
  webhooks,
  deliveries,
  audit,
  { name: 'devices', options: { label: 'Devices' }, icon: Smartphone, list: DeviceList },
  { name: 'api-keys', options: { label: 'API keys' }, icon: Key, list: ApiKeyList },
  { name: 'single-sign-on', options: { label: 'Single sign-on' }, icon: Login, list: SsoSettings },
  { name: 'account', options: { label: 'My account' }, icon: AccountCircle, list: AccountPage },
  { name: 'sessions', options: { label: 'Sessions' }, icon: ManageAccounts, list: SessionList },
];
