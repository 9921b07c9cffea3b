import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { useLoad } from '~/hooks/useLoad';
import { useConnections } from '~/stores/connections';

import { Editor } from './Editor';

export function ConnectionForm({ route }) {
  const { t } = useTranslation('personal');
  const { source, connectionId } = route.params;
  // As it was on opening: a poll or a delete must not redraw the form.
  const [connection] = useState(() =>
    useConnections.getState().connections.find(({ id }) => id === connectionId),
  );
  const readKeys = useCallback(
    async () => (connectionId && (await backend().readConnectionKeys(connectionId))) || {},
    [connectionId],
  );
  const { data: keys, error, reload } = useLoad(readKeys);

  if (keys) return <Editor source={source} connection={connection} keys={keys} />;
  return (
    <Screen>
      {error ? (
        <EmptyState
          icon="lock"
          title={t('link:keychainLocked')}
          action={{ label: t('retry'), onPress: reload }}
        />
      ) : (
        <EmptyState busy title={t('loading')} />
      )}
    </Screen>
  );
}
