import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/Notice';
import { AdminNotices } from '~/containers/AdminNotices';
import { PermissionNotice } from '~/containers/PermissionNotice';
import { connectionName } from '~/hooks/useConnectionName';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';
import { useThemedStyles } from '~/theme';

import { isCutOff, isFailing } from './freshness';
import { useConnectionHealth } from './useConnectionHealth';
import { useLastSync } from './useLastSync';

/** Everything that makes the list less than the whole truth, worst first. */
export function ListNotices({ server, refresh, onShowSources }) {
  const styles = useThemedStyles(themed);
  return (
    <View style={styles.notices}>
      <LinkNotice refresh={refresh} />
      <SourceNotices onShowSources={onShowSources} />
      <PermissionNotice />
      <OverflowNotice />
      <ServerNotice server={server} refresh={refresh} />
      <AdminNotices />
    </View>
  );
}

function LinkNotice({ refresh }) {
  const { t } = useTranslation('list');
  const link = useLink();
  const lastSync = useLastSync(link.lastSyncedAt);
  if (link.online && !link.problem) return null;
  return (
    <Notice
      tone="warning"
      icon={link.online ? 'cloud-alert-outline' : 'wifi-off'}
      title={link.online ? link.problem.message : t('notice.offline')}
      message={isCutOff(link) ? `${t('notice.savedAlerts')} ${lastSync}` : null}
      action={{ label: t('retry'), onPress: refresh.run, busy: refresh.busy }}
      testID="alert-list-link-notice"
    />
  );
}

function SourceNotices({ onShowSources }) {
  const { t } = useTranslation('list');
  const connections = useConnectionHealth();
  const online = useLink((state) => state.online);
  // Without a network every source is unreachable, and the offline notice has said so.
  const failing = online ? connections.filter(isFailing) : [];
  const garbled = connections.filter(({ unreadableCount }) => unreadableCount > 0);
  const lastSync = useLastSync(failing[0]?.lastSyncedAt);
  const names = (some) => some.map(connectionName).join(', ');
  const action = { label: t('notice.details'), onPress: onShowSources };

  const outage =
    failing.length === 1
      ? {
          title: t('notice.oneDown', {
            name: names(failing),
            state: t(`freshness.state.${failing[0].health}`),
          }),
          message: `${t('notice.missing')} ${lastSync}`,
        }
      : {
          title: t('notice.manyDown', { count: failing.length }),
          message: t('notice.missingFrom', { names: names(failing) }),
        };

  return (
    <>
      {failing.length > 0 ? (
        <Notice tone="danger" {...outage} action={action} testID="alert-list-source-notice" />
      ) : null}
      {garbled.length > 0 ? (
        <Notice
          tone="warning"
          icon="file-alert-outline"
          title={t('freshness.unreadable', {
            count: garbled.reduce((sum, { unreadableCount }) => sum + unreadableCount, 0),
          })}
          action={action}
          testID="alert-list-unreadable-notice"
        />
      ) : null}
    </>
  );
}

function OverflowNotice() {
  const { t } = useTranslation('list');
  const truncated = useLink((state) => state.truncated);
  const org = useSession((state) => state.mode === 'org');
  if (!truncated) return null;
  return (
    <Notice
      tone="warning"
      icon="database-alert-outline"
      title={t('notice.truncated')}
      message={t(org ? 'notice.truncatedOrg' : 'notice.truncatedLocal')}
      testID="alert-list-overflow-notice"
    />
  );
}

function ServerNotice({ server, refresh }) {
  const { t } = useTranslation('list');
  if (server.capped) return <Notice message={t('notice.askCapped')} />;
  if (!server.error) return null;
  return (
    <Notice
      tone="warning"
      title={t('notice.askFailed')}
      message={server.error}
      action={{ label: t('retry'), onPress: refresh.run, busy: refresh.busy }}
    />
  );
}

const themed = ({ space }) => ({ notices: { gap: 6, paddingHorizontal: space.m } });
