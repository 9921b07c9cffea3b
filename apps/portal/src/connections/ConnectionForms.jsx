import { Box, Typography } from '@mui/material';
import { sourceOf } from '@secops/core/sources/registry.js';
import {
  Create,
  Edit,
  required,
  SelectInput,
  SimpleForm,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { useWatch } from 'react-hook-form';

import { EditToolbar } from '../forms/EditToolbar.jsx';
import { validateName } from '../groups/validateName.js';
import { ConnectionTest } from './ConnectionTest.jsx';
import { CredentialInputs } from './CredentialInputs.jsx';
import { Health } from './Health.jsx';
import { SOURCE_CHOICES } from './sourceChoices.js';

const FORM_WIDTH = { maxWidth: 640 };

// Health changes with each poll, and a fresh read would clear keys pasted from another window.
const READ_ONCE = { refetchOnWindowFocus: false };

const toEdit = ({ source, label, keys }) => ({ label, credentials: keys[source] });
const toNew = (values) => ({ source: values.source, ...toEdit(values) });

function ChosenSource() {
  const source = useWatch({ name: 'source' });
  if (!source) return null;
  return (
    <>
      <CredentialInputs source={source} />
      <ConnectionTest source={source} />
    </>
  );
}

export function ConnectionCreate() {
  return (
    <Create title="Connect a source" redirect="list" transform={toNew}>
      <SimpleForm sx={FORM_WIDTH} warnWhenUnsavedChanges>
        <SelectInput source="source" choices={SOURCE_CHOICES} validate={required()} />
        <TextInput source="label" label="Name" validate={validateName} />
        <ChosenSource />
      </SimpleForm>
    </Create>
  );
}

function SavedConnectionForm() {
  const { id, source, label, credentials } = useRecordContext();
  // The list's copy of the record, shown while the whole one loads, has no credentials.
  if (!credentials) return null;
  const toolbar = (
    <EditToolbar
      question={`Disconnect ${label}?`}
      consequence="Its keys and alerts are removed from this server. Nothing changes at the vendor."
    />
  );
  return (
    <SimpleForm
      sx={FORM_WIDTH}
      toolbar={toolbar}
      defaultValues={{ keys: { [source]: credentials } }}
      warnWhenUnsavedChanges
    >
      <Box sx={{ mb: 2 }}>
        <Typography gutterBottom>{sourceOf(source).name}</Typography>
        <Health />
      </Box>
      <TextInput source="label" label="Name" validate={validateName} />
      <CredentialInputs source={source} saved />
      <ConnectionTest source={source} id={id} />
    </SimpleForm>
  );
}

export function ConnectionEdit() {
  return (
    <Edit title="Edit connection" transform={toEdit} queryOptions={READ_ONCE}>
      <SavedConnectionForm />
    </Edit>
  );
}
