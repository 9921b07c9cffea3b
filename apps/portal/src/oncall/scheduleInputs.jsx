import { AutocompleteInput, required, SelectInput, useGetList } from 'react-admin';
import { useWatch } from 'react-hook-form';

import { useMembers } from '../groups/useMembers.js';

const LOCAL_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const ZONES = [...new Set([LOCAL_ZONE, 'UTC', ...Intl.supportedValuesOf('timeZone')])].map(
  (id) => ({ id, name: id }),
);

export function TimeZoneInput() {
  return (
    <AutocompleteInput
      source="timeZone"
      choices={ZONES}
      translateChoice={false}
      defaultValue={LOCAL_ZONE}
      validate={required()}
    />
  );
}

export function GroupInput() {
  const { data = [] } = useGetList('groups');
  return (
    <SelectInput
      source="groupId"
      label="Group"
      choices={data}
      translateChoice={false}
      validate={required()}
    />
  );
}

/** The members of the group that the form's GroupInput names, as choices. */
export function useGroupMembers() {
  const groupId = useWatch({ name: 'groupId' });
  const group = useGetList('groups').data?.find(({ id }) => id === groupId);
  return useMembers().filter(({ id }) => group?.memberIds.includes(id));
}
