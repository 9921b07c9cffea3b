import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/EmptyState';
import { Notice } from '~/components/Notice';
import { Screen } from '~/components/Screen';
import { markSeen } from '~/notifications/openMessage';
import { useInbox } from '~/stores/inbox';
import { useThemedStyles } from '~/theme';

import { InboxRow } from './InboxRow';

const renderItem = ({ item }) => <InboxRow message={item} />;
const idOf = (message) => message.id;

export function Inbox() {
  const { t } = useTranslation('notifications');
  const styles = useThemedStyles(themed);
  const messages = useInbox((state) => state.messages);
  const unread = messages.filter(({ read }) => !read).map(idOf);

  if (messages.length === 0) {
    return (
      <Screen testID="inbox">
        <EmptyState
          icon="bell-outline"
          title={t('inbox.empty')}
          message={t('inbox.emptyHint')}
          testID="inbox-empty"
        />
      </Screen>
    );
  }

  const readAll = {
    label: t('inbox.readAll'),
    onPress: () => markSeen(unread),
    testID: 'inbox-read-all',
  };
  return (
    <Screen scroll={false} testID="inbox">
      {unread.length > 0 ? (
        <View style={styles.top}>
          <Notice
            icon="bell-badge-outline"
            title={t('inbox.unreadCount', { count: unread.length })}
            action={readAll}
          />
        </View>
      ) : null}
      <FlashList
        data={messages}
        renderItem={renderItem}
        keyExtractor={idOf}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        tabIndex={0}
      />
    </Screen>
  );
}

const themed = ({ space }) => ({
  top: { paddingHorizontal: space.m, paddingTop: space.s },
  list: { paddingHorizontal: space.m, paddingTop: space.s },
});
