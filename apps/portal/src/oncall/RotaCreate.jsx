import { Typography } from '@mui/material';
import { DateTime } from 'luxon';
import {
  ArrayInput,
  AutocompleteArrayInput,
  Create,
  DateInput,
  maxValue,
  minValue,
  NumberInput,
  required,
  SelectInput,
  SimpleForm,
  SimpleFormIterator,
  TextInput,
} from 'react-admin';

import { GroupInput, TimeZoneInput, useGroupMembers } from './scheduleInputs.jsx';
import { WEEKDAYS } from './weekdays.js';

const newRota = () => ({
  startsOn: DateTime.now().toISODate(),
  weeks: 26,
  handovers: [{ weekday: 1, time: '09:00', memberIds: [] }],
});

const toRota = ({ handovers, ...rota }) => ({
  ...rota,
  handovers: handovers.map((handover) => ({ ...handover, memberIds: handover.memberIds ?? [] })),
});

function TurnsInput() {
  return (
    <AutocompleteArrayInput
      source="memberIds"
      label="Members, in turn"
      helperText="One a week, in the order chosen. Empty means nobody."
      choices={useGroupMembers()}
      translateChoice={false}
    />
  );
}

export function RotaCreate() {
  return (
    <Create title="Add a weekly rota" redirect="list" transform={toRota}>
      <SimpleForm sx={{ maxWidth: 640 }} defaultValues={newRota} warnWhenUnsavedChanges>
        <GroupInput />
        <TimeZoneInput />
        <DateInput
          source="startsOn"
          size="medium"
          label="First week"
          helperText="Any day of that Monday-to-Sunday week"
          validate={required()}
        />
        <NumberInput
          source="weeks"
          size="medium"
          validate={[required(), minValue(1), maxValue(104)]}
        />
        <Typography variant="body2" gutterBottom>
          A shift runs from one handover to the next. One handover makes a plain weekly rotation.
        </Typography>
        <ArrayInput source="handovers" validate={required()}>
          <SimpleFormIterator disableReordering disableClear>
            <SelectInput source="weekday" label="Day" choices={WEEKDAYS} validate={required()} />
            <TextInput
              source="time"
              type="time"
              slotProps={{ inputLabel: { shrink: true } }}
              validate={required()}
            />
            <TurnsInput />
          </SimpleFormIterator>
        </ArrayInput>
      </SimpleForm>
    </Create>
  );
}
