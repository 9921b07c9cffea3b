import { Alert, Divider, Typography } from '@mui/material';
import { useState } from 'react';

import { post } from '../api.js';
import { ActionButton } from '../forms/ActionButton.jsx';
import { codeField, emailField, requiredField } from '../forms/fields.js';
import { StepForm } from '../forms/StepForm.jsx';
import { enterPortal, sessionHasEnded } from '../session.js';
import { EntryPage } from './EntryPage.jsx';
import { signInWithPasskey } from './passkeys.js';
import { leaveForProvider } from './singleSignOn.js';
import { StandIns } from './StandIns.jsx';

const client = 'portal';
const passwordField = requiredField('password', 'Password', {
  type: 'password',
  autoComplete: 'current-password',
});

function Methods({ email, methods, onBack }) {
  const [ticket, setTicket] = useState(null);
  if (ticket) {
    return (
      <StepForm
        key="code"
        fields={[codeField]}
        submitLabel="Sign in"
        onSubmit={async ({ code }) =>
          enterPortal(await post('/auth/otp', { ticket, code, client }))
        }
        onCancel={() => setTicket(null)}
      />
    );
  }
  return (
    <>
      <Typography sx={{ overflowWrap: 'anywhere' }}>{email}</Typography>
      <ActionButton action={async () => enterPortal(await signInWithPasskey(email))}>
        Use a passkey
      </ActionButton>
      {methods.includes('sso') && (
        <ActionButton
          action={async () => leaveForProvider(await post('/auth/sso/start', { email, client }))}
        >
          Use single sign-on
        </ActionButton>
      )}
      <Divider>or</Divider>
      <StepForm
        fields={[passwordField]}
        submitLabel="Continue"
        onSubmit={async ({ password }) =>
          setTicket((await post('/auth/password', { email, password })).ticket)
        }
        onCancel={onBack}
      />
    </>
  );
}

export function SignInPage() {
  const [{ email, methods }, setStart] = useState({ email: '' });
  return (
    <EntryPage title="Sign in">
      {methods ? (
        <Methods email={email} methods={methods} onBack={() => setStart({ email })} />
      ) : (
        <>
          {sessionHasEnded() && (
            <Alert severity="info">Your session has ended. Sign in again.</Alert>
          )}
          <StepForm
            fields={[emailField]}
            values={{ email }}
            submitLabel="Continue"
            onSubmit={async (entered) =>
              setStart({ ...entered, ...(await post('/auth/start', entered)) })
            }
          />
          <StandIns />
        </>
      )}
    </EntryPage>
  );
}
