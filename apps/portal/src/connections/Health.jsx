import { Chip, Typography } from '@mui/material';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { useRecordContext } from 'react-admin';

const STATES = {
  untested: { label: 'Waiting for first sync', color: 'default' },
  ok: { label: 'Syncing', color: 'success' },
  throttled: { label: 'Slowed by the vendor', color: 'default' },
  auth_failed: { label: 'Keys refused', color: 'error' },
  unreachable: { label: 'Unreachable', color: 'error' },
};

export function Health() {
  const { status, problem, retryAt, unreadableCount } = useRecordContext();
  const notes = [
    problem && revealControls(problem.message),
    retryAt && `Next try at ${new Date(retryAt).toLocaleTimeString()}.`,
    unreadableCount > 0 && `Records that could not be read: ${unreadableCount}.`,
  ];
  return (
    <>
      <Chip size="small" {...STATES[problem?.kind === 'throttled' ? 'throttled' : status]} />
      <Typography variant="body2">{notes.filter(Boolean).join(' ')}</Typography>
    </>
  );
}
