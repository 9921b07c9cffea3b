import { Button, TextField, Typography } from '@mui/material';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';

import { post } from '../api.js';
import { ActionButton } from '../forms/ActionButton.jsx';
import { codeField, newPasswordField } from '../forms/fields.js';
import { StepForm } from '../forms/StepForm.jsx';
import { makePasskey } from './passkeys.js';
import { leaveForProvider } from './singleSignOn.js';

function PasswordEnrolment({ base, identity, onDone, onCancel }) {
  const [begun, setBegun] = useState(null);
  if (!begun) {
    return (
      <StepForm
        fields={[newPasswordField]}
        submitLabel="Continue"
        onSubmit={async (entered) =>
          setBegun(await post(`${base}/password`, { ...identity, ...entered }))
        }
        onCancel={onCancel}
      />
    );
  }
  const { ticket, secret, uri } = begun;
  return (
    <>
      <Typography>
        Scan this with an authenticator app, or type the key into it. Then enter the code that it
        shows.
      </Typography>
      <QRCodeSVG value={uri} size={200} marginSize={4} title="QR code for your authenticator app" />
      <TextField label="Secret key" value={secret} slotProps={{ htmlInput: { readOnly: true } }} />
      <StepForm
        fields={[codeField]}
        submitLabel="Finish"
        onSubmit={async ({ code }) => onDone(await post(`${base}/otp`, { ticket, code }))}
        onCancel={() => setBegun(null)}
      />
    </>
  );
}

/** Adds a way to sign in: under `/invitations` for the holder of a link, or under `/me`. */
export function Enrolment({ base, identity, methods, returnTo, onDone }) {
  const [byPassword, setByPassword] = useState(false);
  if (byPassword) {
    const leave = () => setByPassword(false);
    const finish = (reply) => {
      onDone(reply);
      leave();
    };
    return <PasswordEnrolment base={base} identity={identity} onDone={finish} onCancel={leave} />;
  }
  return (
    <>
      <ActionButton action={async () => onDone(await makePasskey(base, identity))}>
        Make a passkey
      </ActionButton>
      {methods.includes('sso') && (
        <ActionButton
          action={async () => leaveForProvider(await post(`${base}/sso`, identity), returnTo)}
        >
          Link single sign-on
        </ActionButton>
      )}
      <Button variant="outlined" onClick={() => setByPassword(true)}>
        Set a password and one-time code
      </Button>
    </>
  );
}
