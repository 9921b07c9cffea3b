import { TopToolbar } from 'react-admin';

import { ROLE_NAMES } from '../forms/fields.js';
import { dateTime } from '../shell/dateTime.js';
import { RecordTable } from '../shell/RecordTable.jsx';
import { InviteButton } from './InviteButton.jsx';

const columns = {
  'E-mail': (link) => link.email,
  Kind: (link) => (link.kind === 'recovery' ? 'Recovery' : 'Invitation'),
  Role: (link) => ROLE_NAMES[link.role],
  Expires: (link) => dateTime(link.expiresAt),
};

const removal = {
  label: 'Revoke',
  title: (link) => `Revoke the link for ${link.email}?`,
  content: 'It stops working at once.',
};

export const InvitationList = () => (
  <RecordTable
    resource="invitations"
    columns={columns}
    removal={removal}
    empty="No links are open. Invite someone to make one."
    actions={
      <TopToolbar>
        <InviteButton />
      </TopToolbar>
    }
  />
);
