import { useNavigation } from '@react-navigation/native';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';

import { useServerData } from '~/hooks/useServerData';
import { Notice } from '~/components/Notice';
import { useSession } from '~/stores/session';

/** Tells an organisation's admin when alerts are going nowhere. Otherwise it draws nothing. */
export function AdminNotices() {
  const isAdmin = useSession(({ mode, profile }) => mode === 'org' && profile?.role === 'admin');
  return isAdmin ? <Gaps /> : null;
}

function Gaps() {
  const { t } = useTranslation('onCall');
  const navigation = useNavigation();
  const warnings = useServerData('routing').data?.warnings ?? [];
  const endpoints = useServerData('webhooks').data?.items ?? [];

  const sources = [...new Set(warnings.map(({ source }) => sourceOf(source).shortName))];
  const disabled = endpoints.filter(({ state }) => state === 'disabled');
  const gaps = [
    sources.length > 0 && t('notice.nobody', { count: sources.length, source: sources[0] }),
    disabled.length > 0 &&
      t('notice.disabled', { count: disabled.length, label: disabled[0].label }),
  ].filter(Boolean);
  if (gaps.length === 0) return null;

  return (
    <Notice
      tone="warning"
      message={gaps.join(' ')}
      action={{
        label: t('notice.review'),
        onPress: () => navigation.navigate('OnCall'),
        testID: 'alert-list-admin-review',
      }}
      testID="alert-list-admin-notice"
    />
  );
}
