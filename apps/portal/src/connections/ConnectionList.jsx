import { Typography } from '@mui/material';
import { DataTable, DateField, EditButton, List, SelectField } from 'react-admin';

import { RoutingWarnings } from '../groups/RoutingWarnings.jsx';
import { Health } from './Health.jsx';
import { SOURCE_CHOICES } from './sourceChoices.js';

const REFRESH_MS = 5000;

export function ConnectionList() {
  return (
    <>
      <RoutingWarnings />
      <List empty={false} queryOptions={{ refetchInterval: REFRESH_MS }}>
        <DataTable
          rowClick="edit"
          empty={
            <Typography sx={{ p: 2 }}>
              No source is connected. Choose Create to connect the first.
            </Typography>
          }
        >
          <DataTable.Col source="label" label="Name" disableSort />
          <DataTable.Col label="Source">
            <SelectField source="source" choices={SOURCE_CHOICES} />
          </DataTable.Col>
          <DataTable.Col source="region" disableSort />
          <DataTable.Col label="Health" field={Health} />
          <DataTable.Col label="Last sync">
            <DateField source="lastSyncedAt" showTime emptyText="Never" />
          </DataTable.Col>
          <DataTable.Col label="Actions" field={EditButton} />
        </DataTable>
      </List>
    </>
  );
}
