import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { readCredentials } from '@secops/core/sources/credentials.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { toast } from '~/components/toast';

const resolverFor = (source) => (values) => {
  const { credentials, errors } = readCredentials(source, values.credentials);
  if (!errors) return { values: { ...values, credentials }, errors: {} };
  const faults = Object.entries(errors).map(([name, message]) => [
    name,
    { type: 'validate', message },
  ]);
  return { values: {}, errors: { credentials: Object.fromEntries(faults) } };
};

function startingValues(source, connection, keys) {
  const fields = Object.entries(sourceOf(source).credentialSchema.properties);
  return {
    label: connection?.label ?? '',
    syncEnabled: connection?.syncEnabled ?? false,
    credentials: Object.fromEntries(
      fields.map(([name, field]) => [name, keys[name] ?? field.default ?? '']),
    ),
  };
}

/** The form's state. `question` is `{name, onConfirm}` while the user is being asked something. */
export function useConnectionForm({ source, connection, keys }) {
  const { t } = useTranslation('personal');
  const navigation = useNavigation();
  const { control, formState, handleSubmit, subscribe } = useForm({
    defaultValues: startingValues(source, connection, keys),
    resolver: resolverFor(source),
  });
  const [busy, setBusy] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const [question, setQuestion] = useState(null);
  const [finished, setFinished] = useState(false);

  usePreventRemove(formState.isDirty && !finished, ({ data }) =>
    setQuestion({ name: 'discard', onConfirm: () => navigation.dispatch(data.action) }),
  );

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  // A verdict is about the keys that were tested.
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => setOutcome(null) }),
    [subscribe],
  );

  async function run(name, work) {
    setBusy(name);
    setOutcome(null);
    try {
      await work();
    } catch (error) {
      setOutcome({ status: 'error', problem: error, warnings: [] });
    }
    setBusy(null);
  }

  async function check({ credentials }) {
    const result = await backend().testConnection({ source, credentials });
    setOutcome(result);
    return result;
  }

  async function store(values, warnings = []) {
    await backend().saveConnection({ id: connection?.id, source, ...values });
    toast([t('form.saved'), ...warnings].join(' '), warnings.length ? 'warning' : 'success');
    setFinished(true);
  }

  async function checkThenStore(values) {
    const { status, warnings } = await check(values);
    if (status === 'ok') return store(values, warnings);
    setQuestion({ name: 'saveAnyway', onConfirm: () => run('save', () => store(values)) });
  }

  async function remove() {
    await backend().deleteConnection(connection.id);
    toast(t('form.deleted'));
    setFinished(true);
  }

  return {
    control,
    busy,
    outcome,
    question,
    closeQuestion: () => setQuestion(null),
    test: handleSubmit((values) => run('test', () => check(values))),
    save: handleSubmit((values) => run('save', () => checkThenStore(values))),
    askToDelete: () => setQuestion({ name: 'delete', onConfirm: () => run('delete', remove) }),
  };
}
