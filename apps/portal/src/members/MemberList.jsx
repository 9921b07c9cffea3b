import { useState } from 'react';
import { TopToolbar } from 'react-admin';

import { METHOD_NAMES } from '../account/methodNames.js';
import { api, post } from '../api.js';
import { nameField, ROLE_NAMES, roleField } from '../forms/fields.js';
import { FormButton } from '../forms/FormButton.jsx';
import { InviteButton } from '../invitations/InviteButton.jsx';
import { ConfirmButton } from '../shell/ConfirmButton.jsx';
import { RecordTable } from '../shell/RecordTable.jsx';
import { ShownOnce } from '../shell/ShownOnce.jsx';

function Manage({ id, displayName, role }) {
  const [recovery, setRecovery] = useState(null);
  return (
    <>
      <FormButton
        label="Edit"
        title={`Edit ${displayName}`}
        fields={[nameField('displayName', 'Name'), roleField]}
        values={{ displayName, role }}
        submitLabel="Save"
        onSubmit={(json) => api(`/members/${id}`, { method: 'PATCH', json })}
      />
      <ConfirmButton
        label="Make recovery link"
        color="primary"
        title={`Make a recovery link for ${displayName}?`}
        content="Whoever uses it replaces all their ways to sign in, and ends their sessions."
        action={async () => setRecovery(await post(`/members/${id}/recovery`))}
      />
      {recovery && (
        <ShownOnce
          label="Recovery link"
          value={recovery.url}
          advice={`Pass it privately to ${displayName}. It works once, within 24 hours.`}
          onDone={() => setRecovery(null)}
        />
      )}
    </>
  );
}

const columns = {
  Name: (member) => member.displayName,
  'E-mail': (member) => member.email,
  Role: (member) => ROLE_NAMES[member.role],
  'Signs in with': ({ methods }) =>
    methods.map((kind) => METHOD_NAMES[kind]).join(', ') || 'Nothing',
  Devices: (member) => member.deviceCount,
  Manage: (member) => <Manage {...member} />,
};

const removal = {
  label: 'Remove',
  title: (member) => `Remove ${member.displayName}?`,
  content:
    'Their sessions end, and their devices, API keys and shifts are deleted. Their audit rows stay.',
};

export const MemberList = () => (
  <RecordTable
    resource="members"
    columns={columns}
    removal={removal}
    actions={
      <TopToolbar>
        <InviteButton />
      </TopToolbar>
    }
  />
);
