import { Typography } from '@mui/material';
import { DataTable, List } from 'react-admin';

import { api } from '../api.js';
import { ConfirmButton } from './ConfirmButton.jsx';

/**
 * A resource's records, each with a button that deletes it. `columns` maps headings to renderers;
 * `removal` is `{ label, title(record), content }`.
 */
export function RecordTable({ resource, columns, removal, empty, actions = false }) {
  const removeButton = (record) => (
    <ConfirmButton
      {...removal}
      title={removal.title(record)}
      action={() => api(`/${resource}/${record.id}`, { method: 'DELETE' })}
    />
  );
  return (
    <List resource={resource} actions={actions} empty={false}>
      <DataTable rowClick={false} empty={<Typography sx={{ p: 2 }}>{empty}</Typography>}>
        {Object.entries({ ...columns, [removal.label]: removeButton }).map(([label, render]) => (
          <DataTable.Col key={label} label={label} render={render} />
        ))}
      </DataTable>
    </List>
  );
}
