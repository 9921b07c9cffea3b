import { Typography } from '@mui/material';
import { DataTable, DateField, DeleteWithConfirmButton, List } from 'react-admin';

import { useMembers } from '../groups/useMembers.js';
import { WEEKDAYS } from './weekdays.js';

export function RotaList() {
  const members = useMembers();
  const nameOf = (id) => members.find((member) => member.id === id)?.displayName ?? 'Not a member';
  const describeHandovers = ({ handovers }) =>
    handovers.map(({ weekday, time, memberIds }) => (
      <div key={`${weekday} ${time}`}>
        {WEEKDAYS[weekday - 1].name} {time}: {memberIds.map(nameOf).join(', then ') || 'Nobody'}
      </div>
    ));

  return (
    <List empty={false}>
      <DataTable
        rowClick={false}
        empty={
          <Typography sx={{ p: 2 }}>
            A rota fills the on-call schedule week by week. Choose Create to add one.
          </Typography>
        }
      >
        <DataTable.Col source="groupName" label="Group" disableSort />
        <DataTable.Col source="timeZone" disableSort />
        <DataTable.Col label="Handovers" render={describeHandovers} />
        <DataTable.Col source="startsOn" label="First week" disableSort />
        <DataTable.Col label="Ends">
          <DateField source="endsAt" />
        </DataTable.Col>
        <DataTable.Col label="Actions">
          <DeleteWithConfirmButton
            mutationMode="pessimistic"
            redirect={false}
            confirmTitle="Delete this rota?"
            confirmContent="Its on-call blocks are deleted with it."
          />
        </DataTable.Col>
      </DataTable>
    </List>
  );
}
