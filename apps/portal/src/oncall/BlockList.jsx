import { Chip, Typography } from '@mui/material';
import { DataTable, DateField, DeleteWithConfirmButton, List } from 'react-admin';

import { RoutingWarnings } from '../groups/RoutingWarnings.jsx';

const WITH_ZONE = {
  weekday: 'short',
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
};

const describeMember = ({ displayName, startsAt }) => (
  <>
    {displayName}{' '}
    {Date.parse(startsAt) <= Date.now() ? (
      <Chip size="small" color="success" label="On call now" />
    ) : null}
  </>
);

export function BlockList() {
  return (
    <>
      <RoutingWarnings />
      <List empty={false}>
        <DataTable
          rowClick={false}
          empty={
            <Typography sx={{ p: 2 }}>
              Nobody is on call, so groups page all their members. Add a block or a rota.
            </Typography>
          }
        >
          <DataTable.Col label="Member" render={describeMember} />
          <DataTable.Col source="groupName" label="Group" disableSort />
          <DataTable.Col label="From">
            <DateField source="startsAt" showTime options={WITH_ZONE} />
          </DataTable.Col>
          <DataTable.Col label="Until">
            <DateField source="endsAt" showTime options={WITH_ZONE} />
          </DataTable.Col>
          <DataTable.Col label="Entered as" render={({ rotaId }) => (rotaId ? 'Rota' : 'Block')} />
          <DataTable.Col label="Actions">
            <DeleteWithConfirmButton
              mutationMode="pessimistic"
              redirect={false}
              confirmTitle="Delete this block?"
              confirmContent="While nobody in a group is on call, all its members are paged."
            />
          </DataTable.Col>
        </DataTable>
      </List>
    </>
  );
}
