import { DateTime } from 'luxon';
import { Create, required, SelectInput, SimpleForm, TextInput } from 'react-admin';

import { GroupInput, TimeZoneInput, useGroupMembers } from './scheduleInputs.jsx';

const instant = (wallTime, zone) => DateTime.fromISO(wallTime, { zone }).toUTC().toISO();

const toBlock = ({ groupId, userId, timeZone, from, until }) => ({
  groupId,
  userId,
  startsAt: instant(from, timeZone),
  endsAt: instant(until, timeZone),
});

const afterStart = (until, { from }) => (until <= from ? 'Must be after the start' : undefined);

// react-admin's DateTimeInput would read the time in the browser's zone, not the chosen one.
const WallTimeInput = (props) => (
  <TextInput type="datetime-local" slotProps={{ inputLabel: { shrink: true } }} {...props} />
);

function MemberInput() {
  return (
    <SelectInput
      source="userId"
      label="Member"
      choices={useGroupMembers()}
      translateChoice={false}
      validate={required()}
    />
  );
}

export function BlockCreate() {
  return (
    <Create title="Put someone on call" redirect="list" transform={toBlock}>
      <SimpleForm sx={{ maxWidth: 640 }} warnWhenUnsavedChanges>
        <GroupInput />
        <MemberInput />
        <TimeZoneInput />
        <WallTimeInput source="from" validate={required()} />
        <WallTimeInput source="until" validate={[required(), afterStart]} />
      </SimpleForm>
    </Create>
  );
}
