import { useTranslation } from 'react-i18next';

import { Card } from '~/components/Card';
import { Text } from '~/components/Text';
import { Unfolding } from '~/components/Unfolding';

import { Entry } from './Entry';
import { when } from './when';

const BLOCKS_AT_FIRST = 4;

export function OnCallNow({ groups }) {
  const { t } = useTranslation('onCall');
  const linesOf = ({ onCall }) =>
    onCall.length === 0
      ? [t('now.nobody')]
      : onCall.map(({ displayName: name, until }) => t('until', { name, when: when(until) }));

  return (
    <Card title={t('now.title')} testID="on-call-now">
      {groups.length === 0 ? <Text tone="muted">{t('now.noGroups')}</Text> : null}
      {groups.map((group) => (
        <Entry
          key={group.id}
          name={group.name}
          badge={group.isMember && { tone: 'primary', label: t('now.mine') }}
          lines={linesOf(group)}
        />
      ))}
    </Card>
  );
}

export function MyBlocks({ blocks }) {
  const { t } = useTranslation('onCall');
  return (
    <Card title={t('blocks.title')} testID="on-call-blocks">
      {blocks.length === 0 ? <Text tone="muted">{t('blocks.none')}</Text> : null}
      <Unfolding
        items={blocks}
        first={BLOCKS_AT_FIRST}
        renderItem={({ id, groupName, startsAt, endsAt }) => (
          <Entry
            key={id}
            name={t('blocks.from', { when: when(startsAt) })}
            lines={[t('until', { name: groupName, when: when(endsAt) })]}
          />
        )}
      />
    </Card>
  );
}
