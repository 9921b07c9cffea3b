import { useState } from 'react';
import { TopToolbar } from 'react-admin';

import { post } from '../api.js';
import { nameField, ROLE_NAMES, roleField } from '../forms/fields.js';
import { FormButton } from '../forms/FormButton.jsx';
import { dateTime } from '../shell/dateTime.js';
import { RecordTable } from '../shell/RecordTable.jsx';
import { ShownOnce } from '../shell/ShownOnce.jsx';

const columns = {
  Name: (key) => key.name,
  Role: (key) => ROLE_NAMES[key.role],
  'Acts as': (key) => key.memberName,
  Made: (key) => dateTime(key.createdAt),
  'Last used': (key) => dateTime(key.lastUsedAt),
};

const removal = {
  label: 'Revoke',
  title: (key) => `Revoke ${key.name}?`,
  content: 'Whatever uses this key is refused from now on.',
};

function NewKey() {
  const [made, setMade] = useState(null);
  return (
    <TopToolbar>
      <FormButton
        label="New API key"
        variant="contained"
        fields={[nameField('name', 'Name'), roleField]}
        values={{ role: 'viewer' }}
        submitLabel="Make key"
        onSubmit={async (entered) => setMade(await post('/api-keys', entered))}
      />
      {made && (
        <ShownOnce
          label="API key"
          value={made.key}
          advice="Send it as a Bearer token. It acts in your name, and ends if you are removed."
          onDone={() => setMade(null)}
        />
      )}
    </TopToolbar>
  );
}

export const ApiKeyList = () => (
  <RecordTable
    resource="api-keys"
    columns={columns}
    removal={removal}
    empty="No API keys yet. Make one for a script or an automation tool."
    actions={<NewKey />}
  />
);
