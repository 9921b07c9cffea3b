import DownloadIcon from '@mui/icons-material/Download';
import { Button, Chip } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { downloadCSV, useNotify } from 'react-admin';
import { request } from '../api.js';
import { LogFilters, TIME_FILTERS, useLogFilter } from '../logs/LogFilters.jsx';
import { LogTable } from '../logs/LogTable.jsx';
import { Panel, Panels } from '../logs/Panel.jsx';
import { PlainText } from '../logs/PlainText.jsx';
import { Time } from '../logs/Time.jsx';
import { ACTION_LABELS } from './actionLabels.js';

const RESULT_LABELS = { ok: 'Done', failed: 'Failed', pending: 'Pending' };

const FILTERS = [
  { name: 'action', label: 'Action', choices: ACTION_LABELS },
  { name: 'result', label: 'Result', choices: RESULT_LABELS },
  { name: 'actor', label: 'Actor (exact name)' },
  { name: 'targetId', label: 'Target id' },
  ...TIME_FILTERS,
];

const COLUMNS = {
  Time: ({ at }) => <Time value={at} />,
  Actor: ({ actor }) => actor,
  Action: ({ action }) => ACTION_LABELS[action] ?? action,
  Target: ({ targetName, targetId }) => targetName ?? targetId,
  Result: ({ result }) => (
    <Chip
      size="small"
      label={RESULT_LABELS[result]}
      color={result === 'failed' ? 'error' : 'default'}
    />
  ),
  Detail: ({ error, targetId, detail }) => (
    <>
      {error}
      {(targetId || detail) && (
        <details>
          <summary>Record</summary>
          <PlainText label="Record">{JSON.stringify({ targetId, ...detail }, null, 2)}</PlainText>
        </details>
      )}
    </>
  ),
};

export function AuditTrail() {
  const notify = useNotify();
  const filter = useLogFilter(FILTERS);
  const download = useMutation({
    mutationFn: () => request('/audit.csv', { searchParams: filter }).then((reply) => reply.blob()),
    onSuccess: (csv) => downloadCSV(csv, 'audit'),
    onError: (error) => notify(error.message, { type: 'error' }),
  });

  return (
    <Panels title="Audit trail">
      <Panel
        heading="Who did what"
        actions={
          <Button
            startIcon={<DownloadIcon />}
            disabled={download.isPending}
            onClick={() => download.mutate()}
          >
            Export CSV
          </Button>
        }
      >
        <LogFilters fields={FILTERS} />
        <LogTable
          path="/audit"
          filter={filter}
          label="Audit records"
          columns={COLUMNS}
          empty="No records match. Clear a filter to see more."
        />
      </Panel>
    </Panels>
  );
}
