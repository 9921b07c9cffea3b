import { Typography } from '@mui/material';
import {
  AutocompleteArrayInput,
  BooleanInput,
  Create,
  Edit,
  SelectInput,
  SimpleForm,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';

import { SOURCE_CHOICES } from '../connections/sourceChoices.js';
import { EditToolbar } from '../forms/EditToolbar.jsx';
import { THRESHOLDS } from './thresholds.js';
import { useMembers } from './useMembers.js';
import { validateName } from './validateName.js';

const NEVER = 'never';
const THRESHOLD_CHOICES = [
  ...Object.entries(THRESHOLDS)
    .map(([id, name]) => ({ id, name }))
    .reverse(),
  { id: NEVER, name: 'Never' },
];

function thresholdsOf(group) {
  const of = (id) =>
    group ? (group.sources.find(({ source }) => source === id)?.minSeverity ?? NEVER) : 'info';
  return Object.fromEntries(SOURCE_CHOICES.map(({ id }) => [id, of(id)]));
}

const toGroup = ({ name, everyone, memberIds, thresholds }) => ({
  name,
  everyone,
  // Naming members would make it a chosen list again.
  ...(!everyone && { memberIds: memberIds ?? [] }),
  sources: Object.entries(thresholds)
    .filter(([, minSeverity]) => minSeverity !== NEVER)
    .map(([source, minSeverity]) => ({ source, minSeverity })),
});

function MembersInput() {
  const members = useMembers();
  if (useWatch({ name: 'everyone' })) return null;
  return <AutocompleteArrayInput source="memberIds" label="Members" choices={members} />;
}

function GroupForm() {
  const group = useRecordContext();
  const saved = group?.id ? group : null;
  const toolbar = saved ? (
    <EditToolbar
      question={`Delete ${saved.name}?`}
      consequence="Its rotas and on-call blocks are deleted with it."
    />
  ) : undefined;
  return (
    <SimpleForm
      sx={{ maxWidth: 640 }}
      toolbar={toolbar}
      defaultValues={{ everyone: false, memberIds: [], thresholds: thresholdsOf(saved) }}
      warnWhenUnsavedChanges
    >
      <TextInput source="name" validate={validateName} />
      <BooleanInput source="everyone" label="All members, now and later" />
      <MembersInput />
      <Typography component="h2" variant="subtitle2" gutterBottom>
        Page this group for
      </Typography>
      {SOURCE_CHOICES.map(({ id, name }) => (
        <SelectInput
          key={id}
          source={`thresholds.${id}`}
          label={name}
          choices={THRESHOLD_CHOICES}
          helperText={false}
          isRequired
        />
      ))}
    </SimpleForm>
  );
}

export function GroupCreate() {
  return (
    <Create title="Add a group" redirect="list" transform={toGroup}>
      <GroupForm />
    </Create>
  );
}

export function GroupEdit() {
  return (
    <Edit title="Edit group" transform={toGroup}>
      <GroupForm />
    </Edit>
  );
}
