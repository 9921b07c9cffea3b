import { Alert, Button, LinearProgress, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSearchParams } from 'react-router';

import { post } from '../api.js';
import { emailField, nameField, ROLE_NAMES } from '../forms/fields.js';
import { StepForm } from '../forms/StepForm.jsx';
import { enterPortal } from '../session.js';
import { Enrolment } from './Enrolment.jsx';
import { EntryPage } from './EntryPage.jsx';

const yourName = nameField('displayName', 'Your name');

const KINDS = {
  setup: {
    title: () => 'Set up your organisation',
    intro: () => 'You will be its first admin.',
    fields: [nameField('orgName', 'Organisation name'), emailField, yourName],
  },
  invite: {
    title: ({ orgName }) => `Join ${orgName}`,
    intro: ({ email, role }) => `You are invited as ${email}, with the role ${ROLE_NAMES[role]}.`,
    fields: [yourName],
  },
  recovery: {
    title: () => 'Recover your account',
    intro: ({ email }) =>
      `This replaces every way that ${email} signs in, and ends their sessions.`,
    fields: [yourName],
  },
};

function Steps({ token, link }) {
  const { title, intro, fields } = KINDS[link.kind];
  const [values, setValues] = useState(() =>
    Object.fromEntries(fields.map(({ name }) => [name, link[name] ?? ''])),
  );
  const [isNamed, setNamed] = useState(false);

  async function saveNames(entered) {
    const { orgName, email } = entered;
    if (link.kind === 'setup') await post('/setup', { token, orgName, email });
    setValues(entered);
    setNamed(true);
  }

  return (
    <EntryPage title={title(link)}>
      <Typography>{intro(link)}</Typography>
      {isNamed ? (
        <>
          <Typography variant="h6" component="h2">
            Choose how to sign in
          </Typography>
          <Enrolment
            base="/invitations"
            identity={{ token, displayName: values.displayName }}
            methods={link.methods}
            onDone={(session) => enterPortal(session)}
          />
          <Button onClick={() => setNamed(false)}>Change my details</Button>
        </>
      ) : (
        <StepForm fields={fields} values={values} submitLabel="Continue" onSubmit={saveNames} />
      )}
    </EntryPage>
  );
}

/** Where set-up, invitation and recovery links lead. */
export function JoinPage() {
  const token = useSearchParams()[0].get('token') ?? '';
  const { data: link, error } = useQuery({
    queryKey: ['link', token],
    queryFn: () => post('/invitations/open', { token }),
    staleTime: Infinity,
  });
  if (link) return <Steps key={token} token={token} link={link} />;
  return (
    <EntryPage title={error ? 'This link did not open' : 'Opening your link'}>
      {error ? (
        <Alert severity="error">{error.message}</Alert>
      ) : (
        <LinearProgress aria-label="Loading" />
      )}
      {error && <Button href="#/">Go to sign-in</Button>}
    </EntryPage>
  );
}
