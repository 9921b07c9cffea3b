import { sourceOf } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';

import { useServerData } from '~/hooks/useServerData';
import { Card } from '~/components/Card';
import { Text } from '~/components/Text';

import { Entry } from './Entry';
import { Outdated } from './Outdated';

function describeGroup({ name, minSeverity, fallback, recipients }, t) {
  const people = recipients.map(({ displayName, hasDevice }) =>
    hasDevice ? displayName : t('routing.noDevice', { name: displayName }),
  );
  const floor = t('routing.floor', { severity: t(`severity.${minSeverity}`) });
  return t(fallback ? 'routing.fallback' : 'routing.group', {
    group: minSeverity === 'info' ? name : `${name} ${floor}`,
    people: people.join(', ') || t('routing.empty'),
  });
}

export function Routing() {
  const { t } = useTranslation('onCall');
  const routing = useServerData('routing');
  const { sources = [], warnings = [] } = routing.data ?? {};

  function entryFor({ source, connected, groups }) {
    if (!connected)
      return { badge: { tone: 'neutral', label: t('routing.notConnected') }, lines: [] };
    const own = warnings.filter((warning) => warning.source === source);
    return {
      badge: own.length > 0 && { tone: 'danger', label: t('routing.nobody') },
      lines: [
        ...own.map(({ message }) => message),
        ...groups.map((group) => describeGroup(group, t)),
      ],
    };
  }

  return (
    <Card title={t('routing.title')} testID="on-call-routing">
      <Text variant="caption" tone="muted">
        {t(routing.data || routing.error ? 'routing.hint' : 'loading')}
      </Text>
      <Outdated of={routing} />
      {sources.map((route) => (
        <Entry
          key={route.source}
          name={sourceOf(route.source).name}
          {...entryFor(route)}
          testID={`on-call-routing-${route.source.toLowerCase()}`}
        />
      ))}
    </Card>
  );
}
