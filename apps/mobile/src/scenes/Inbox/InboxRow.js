import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAge } from '~/components/Age';
import { Icon } from '~/components/Icon';
import { RowFrame } from '~/components/RowFrame';
import { SEVERITY_ICONS } from '~/components/SeverityChip';
import { Text } from '~/components/Text';
import { openMessage } from '~/notifications/openMessage';
import { wordMessage } from '~/notifications/wording';
import { useAppTheme, useThemedStyles } from '~/theme';

const KIND_ICONS = { test: 'bell-ring-outline', source_down: 'cloud-alert-outline' };

export function InboxRow({ message }) {
  const { t } = useTranslation('notifications');
  const styles = useThemedStyles(themed);
  const { text: color } = useAppTheme().severity[message.severity];
  const age = useAge(message.receivedAt);
  const { heading, body } = wordMessage(message);
  const unread = message.read ? null : t('inbox.unread');

  return (
    <View style={styles.row}>
      <RowFrame
        label={[heading, unread, age, body].filter(Boolean).join(', ')}
        alarming={!message.read && message.severity === 'critical'}
        onPress={() => openMessage(message)}
        testID="inbox-row"
      >
        <View style={styles.line}>
          <Icon
            name={KIND_ICONS[message.kind] ?? SEVERITY_ICONS[message.severity]}
            size={16}
            color={color}
          />
          <Text variant="captionStrong" style={[styles.heading, { color }]}>
            {heading}
          </Text>
          {unread ? (
            <Text variant="captionStrong" tone="primary">
              {unread}
            </Text>
          ) : null}
          <Text variant="caption" tone="muted">
            {age}
          </Text>
        </View>
        <Text variant={message.read ? 'body' : 'label'} numberOfLines={3}>
          {body}
        </Text>
      </RowFrame>
    </View>
  );
}

const themed = ({ space }) => ({
  row: { paddingBottom: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  heading: { flexGrow: 1, flexShrink: 1 },
});
