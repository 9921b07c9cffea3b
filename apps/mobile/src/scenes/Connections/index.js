import { SOURCES } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { useConnectionHealth } from '~/scenes/AlertList/useConnectionHealth';

import { ConnectionRow } from './ConnectionRow';

export function Connections({ navigation }) {
  const { t } = useTranslation('personal');
  const connections = useConnectionHealth();
  const open = (params) => navigation.navigate('ConnectionForm', params);

  return (
    <Screen testID="connections-screen">
      {Platform.OS === 'web' ? <Notice message={t('connections.web')} /> : null}
      {Object.values(SOURCES).map(({ code: source, name, shortName }) => {
        const own = connections.filter((connection) => connection.source === source);
        return (
          <Card key={source} title={name}>
            {own.map((connection) => (
              <ConnectionRow
                key={connection.id}
                connection={connection}
                onPress={() => open({ source, connectionId: connection.id })}
              />
            ))}
            <BigButton
              outlined
              icon="plus"
              label={t(own.length ? 'connections.addAnother' : 'connections.add', { shortName })}
              onPress={() => open({ source })}
              testID={`connections-add-${source.toLowerCase()}`}
            />
          </Card>
        );
      })}
    </Screen>
  );
}
