import { Typography } from '@mui/material';
import { sourceOf } from '@secops/core/sources/registry.js';
import { DataTable, EditButton, List } from 'react-admin';

import { RoutingWarnings } from './RoutingWarnings.jsx';
import { THRESHOLDS } from './thresholds.js';
import { useMembers } from './useMembers.js';

function describeSources({ sources }) {
  if (sources.length === 0) return 'Nothing';
  return sources.map(({ source, minSeverity }) => (
    <div key={source}>
      {sourceOf(source).shortName}: {THRESHOLDS[minSeverity]}
    </div>
  ));
}

export function GroupList() {
  const members = useMembers();
  function describeMembers({ everyone, memberIds }) {
    if (everyone) return 'All members';
    if (memberIds.length === 0) return 'Nobody';
    const own = members.filter(({ id }) => memberIds.includes(id));
    return own.map(({ displayName }) => displayName).join(', ');
  }

  return (
    <>
      <RoutingWarnings />
      <List empty={false}>
        <DataTable
          rowClick="edit"
          empty={
            <Typography sx={{ p: 2 }}>
              Nobody is paged without a group. Choose Create to add one.
            </Typography>
          }
        >
          <DataTable.Col source="name" disableSort />
          <DataTable.Col label="Members" render={describeMembers} />
          <DataTable.Col label="Paged for" render={describeSources} />
          <DataTable.Col label="Actions" field={EditButton} />
        </DataTable>
      </List>
    </>
  );
}
