import { useState } from 'react';

import { post } from '../api.js';
import { emailField, roleField } from '../forms/fields.js';
import { FormButton } from '../forms/FormButton.jsx';
import { ShownOnce } from '../shell/ShownOnce.jsx';

export function InviteButton() {
  const [made, setMade] = useState(null);
  return (
    <>
      <FormButton
        label="Invite someone"
        variant="contained"
        fields={[{ ...emailField, autoComplete: 'off' }, roleField]}
        values={{ role: 'member' }}
        submitLabel="Make link"
        onSubmit={async (entered) => setMade(await post('/invitations', entered))}
      />
      {made && (
        <ShownOnce
          label="Invitation link"
          value={made.url}
          advice={`No mail is sent: pass it privately to ${made.email}. It works once, within 7 days.`}
          onDone={() => setMade(null)}
        />
      )}
    </>
  );
}
