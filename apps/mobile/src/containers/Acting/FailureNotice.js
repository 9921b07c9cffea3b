import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Notice } from '~/components/Notice';
import { dismissFailure, useActions } from '~/stores/actions';
import { useHosts } from '~/stores/hosts';

import { failureTitle } from './announcements';

const MOST_OF_THE_WINDOW = 0.25;

/** The last failed action on any of `targets`. It stays until it is dismissed or tried again. */
export function FailureNotice({ targets, only }) {
  const { t } = useTranslation('acting');
  const { height } = useWindowDimensions();
  const failures = useActions((state) => state.failures);
  const target = targets.find((id) => failures[id] && (!only || failures[id].action === only));
  const hostname = useHosts((state) => state.hosts[target]?.hostname);
  if (!target) return null;

  return (
    <ScrollView
      style={{ flexGrow: 0, maxHeight: height * MOST_OF_THE_WINDOW }}
      keyboardShouldPersistTaps="handled"
    >
      <Notice
        tone="danger"
        title={[failureTitle(failures[target]), revealControls(hostname)]
          .filter(Boolean)
          .join(' · ')}
        message={revealControls(failures[target].message)}
        action={{ label: t('dismiss'), onPress: () => dismissFailure(target) }}
        testID="action-failure"
      />
    </ScrollView>
  );
}
