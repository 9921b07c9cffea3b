import { DataTable, List } from 'react-admin';

export const MemberList = () => (
  <List>
    <DataTable>
      <DataTable.Col source="displayName" label="Name" disableSort />
      <DataTable.Col source="email" label="E-mail" disableSort />
      <DataTable.Col source="role" disableSort />
    </DataTable>
  </List>
);
