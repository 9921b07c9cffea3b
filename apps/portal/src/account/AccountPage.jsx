import {
  Alert,
  LinearProgress,
  List,
  ListItem,
  ListItemText,
  Paper,
  Stack,
  Typography,
} from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Title, useGetIdentity, useNotify } from 'react-admin';

import { api } from '../api.js';
import { ROLE_NAMES } from '../forms/fields.js';
import { ConfirmButton } from '../shell/ConfirmButton.jsx';
import { dateTime } from '../shell/dateTime.js';
import { Enrolment } from '../signIn/Enrolment.jsx';
import { METHOD_NAMES } from './methodNames.js';

const Method = ({ id, kind, createdAt, lastUsedAt }) => (
  <ListItem disableGutters>
    <ListItemText
      primary={METHOD_NAMES[kind]}
      secondary={`Added: ${dateTime(createdAt)}. Last used: ${dateTime(lastUsedAt)}.`}
    />
    <ConfirmButton
      label="Remove"
      title="Remove this way to sign in?"
      content={`${METHOD_NAMES[kind]}, added ${dateTime(createdAt)}, stops working at once.`}
      action={() => api(`/me/methods/${id}`, { method: 'DELETE' })}
    />
  </ListItem>
);

export function AccountPage() {
  const { identity: me } = useGetIdentity();
  const notify = useNotify();
  const { data, error, refetch } = useQuery({
    queryKey: ['methods'],
    queryFn: () => api('/me/methods'),
  });
  function onAdded() {
    notify('Added. You can sign in with it now.');
    refetch();
  }
  return (
    <Stack component={Paper} spacing={2} sx={{ p: 3, maxWidth: 600 }}>
      <Title title="My account" />
      {me && (
        <Typography>
          {me.displayName} ({me.email}), {ROLE_NAMES[me.role]} at {me.orgName}. Alerts are in{' '}
          <a href="/app/" style={{ color: 'inherit' }}>
            the app
          </a>
          .
        </Typography>
      )}
      <Typography variant="h6" component="h2">
        Ways to sign in
      </Typography>
      {error && <Alert severity="error">{error.message}</Alert>}
      {!data && !error && <LinearProgress aria-label="Loading" />}
      {data && (
        <>
          <List disablePadding>
            {data.items.map((method) => (
              <Method key={method.id} {...method} />
            ))}
          </List>
          <Typography color="textSecondary">
            You can change these within 15 minutes of signing in.
          </Typography>
          <Enrolment base="/me" methods={data.available} returnTo="/account" onDone={onAdded} />
        </>
      )}
    </Stack>
  );
}
