import { Alert } from '@mui/material';
import { SOURCES } from '@secops/core/sources/registry.js';
import { endpointSchema } from '@secops/core/webhooks/endpointSchema.js';
import { useState } from 'react';
import {
  ArrayInput,
  BooleanInput,
  CheckboxGroupInput,
  maxLength,
  maxValue,
  minValue,
  NumberInput,
  RadioButtonGroupInput,
  regex,
  required,
  SaveButton,
  SimpleForm,
  SimpleFormIterator,
  TextInput,
  Toolbar,
  useRefresh,
} from 'react-admin';
import { useNavigate, useParams } from 'react-router';
import { api } from '../api.js';
import { Loaded } from '../logs/Loaded.jsx';
import { Panel, Panels } from '../logs/Panel.jsx';
import { capitalised, FORMAT_LABELS } from './labels.js';
import { endpointPath, useRoute } from './requests.js';
import { SecretDialog } from './SecretDialog.jsx';

const rules = endpointSchema.properties;
const OPTIONS = Object.keys(rules).filter((name) => name !== 'url' && name !== 'headers');

const field = (name) => ({
  source: name,
  label: rules[name].title,
  helperText: rules[name].description,
});
const choices = (ids, nameOf) => ids.map((id) => ({ id, name: nameOf(id) }));
const optionsOf = (read) => Object.fromEntries(OPTIONS.map((name) => [name, read(name)]));

const HEADER_NAME = [
  required(),
  regex(new RegExp(rules.headers.propertyNames.pattern), 'Use letters, digits and dashes.'),
  (name, { headers }) =>
    headers.filter((header) => header.name?.toLowerCase() === name.toLowerCase()).length > 1
      ? 'This header is listed twice.'
      : undefined,
];
const HEADER_VALUE = [
  required(),
  regex(new RegExp(rules.headers.additionalProperties.pattern), 'Use printable ASCII characters.'),
];

/** The server keeps the URL and headers that a request leaves out. */
function toRequest(values) {
  const headers = (values.headers ?? []).map(({ name, value }) => [name, value]);
  return {
    ...optionsOf((name) => values[name] ?? rules[name].default),
    url: values.url?.trim() || undefined,
    label: values.label?.trim() || undefined,
    headers: values.keepHeaders ? undefined : Object.fromEntries(headers),
  };
}

function EndpointForm({ saved, send }) {
  const [problem, setProblem] = useState(null);
  const hasHeaders = saved?.headerNames.length > 0;
  const [keepHeaders, setKeepHeaders] = useState(hasHeaders);
  const connections = useRoute('/connections', { refetchInterval: false }).data?.items ?? [];
  const connectionIds = new Set([
    ...connections.map(({ id }) => id),
    ...(saved?.connectionIds ?? []),
  ]);
  const connectionName = (id) => connections.find((one) => one.id === id)?.label ?? id;

  async function submit(values) {
    setProblem(null);
    await send(toRequest(values)).catch((error) => setProblem(error.message));
  }

  return (
    <SimpleForm
      record={{
        ...optionsOf((name) => saved?.[name] ?? rules[name].default),
        keepHeaders: hasHeaders,
      }}
      onSubmit={submit}
      sx={{ p: 0, maxWidth: 760 }}
      toolbar={
        <Toolbar sx={{ gap: 2 }}>
          <SaveButton alwaysEnable label={saved ? 'Save' : 'Add endpoint'} />
          {problem && <Alert severity="error">{problem}</Alert>}
        </Toolbar>
      }
    >
      <TextInput
        {...field('url')}
        {...(saved
          ? { helperText: `Leave empty to keep the saved address at ${saved.host}.` }
          : { validate: required() })}
        autoComplete="off"
      />
      <TextInput {...field('label')} validate={maxLength(rules.label.maxLength)} />
      <CheckboxGroupInput
        {...field('events')}
        choices={choices(rules.events.items.enum, String)}
        translateChoice={false}
        validate={required('Choose at least one event.')}
      />
      <RadioButtonGroupInput
        {...field('minSeverity')}
        choices={choices(rules.minSeverity.enum, capitalised)}
      />
      <CheckboxGroupInput
        {...field('sources')}
        choices={choices(rules.sources.items.enum, (code) => SOURCES[code].name)}
      />
      {connectionIds.size > 0 && (
        <CheckboxGroupInput
          {...field('connectionIds')}
          choices={choices([...connectionIds], connectionName)}
          translateChoice={false}
        />
      )}
      <RadioButtonGroupInput
        {...field('format')}
        choices={choices(rules.format.enum, (id) => FORMAT_LABELS[id])}
      />
      <BooleanInput {...field('includeRaw')} />
      {hasHeaders && (
        <BooleanInput
          source="keepHeaders"
          label={`Keep the saved headers (${saved.headerNames.join(', ')})`}
          helperText="Switch off to replace or remove them all."
          onChange={(event) => setKeepHeaders(event.target.checked)}
        />
      )}
      {!keepHeaders && (
        <ArrayInput {...field('headers')}>
          <SimpleFormIterator inline disableReordering disableClear>
            <TextInput source="name" label="Header name" validate={HEADER_NAME} />
            <TextInput
              source="value"
              label="Header value"
              validate={HEADER_VALUE}
              autoComplete="off"
            />
          </SimpleFormIterator>
        </ArrayInput>
      )}
      <NumberInput
        {...field('concurrency')}
        step={1}
        validate={[minValue(rules.concurrency.minimum), maxValue(rules.concurrency.maximum)]}
        sx={{ mt: 2, maxWidth: 240 }}
      />
    </SimpleForm>
  );
}

export function AddEndpoint() {
  const navigate = useNavigate();
  const [created, setCreated] = useState(null);
  const send = async (json) => setCreated(await api('/webhooks', { method: 'POST', json }));

  return (
    <Panels title="Webhooks">
      <Panel heading="New endpoint">
        <EndpointForm send={send} />
      </Panel>
      {created && (
        <SecretDialog
          secret={created.secret}
          onClose={() => navigate(`/webhooks/${created.id}/show`, { replace: true })}
        />
      )}
    </Panels>
  );
}

export function EditEndpoint() {
  const { id } = useParams();
  const navigate = useNavigate();
  const refresh = useRefresh();
  const query = useRoute(endpointPath(id), { refetchInterval: false });

  async function send(json) {
    await api(endpointPath(id), { method: 'PATCH', json });
    navigate(`/webhooks/${id}/show`);
    refresh();
  }

  return (
    <Panels title="Webhooks">
      <Panel heading="Edit endpoint">
        <Loaded query={query}>
          {(saved) => query.isFetchedAfterMount && <EndpointForm saved={saved} send={send} />}
        </Loaded>
      </Panel>
    </Panels>
  );
}
