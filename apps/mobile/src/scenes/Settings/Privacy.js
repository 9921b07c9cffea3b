import { useTranslation } from 'react-i18next';

import { Card } from '~/components/Card';
import { ChoiceRow } from '~/components/ChoiceRow';
import { Text } from '~/components/Text';
import { canReportCrashes } from '~/sentry';
import { usePreferences } from '~/stores/preferences';
import { useSession } from '~/stores/session';

export function Privacy() {
  const { t } = useTranslation('settings');
  const { crashReports, set } = usePreferences();
  const inDemo = useSession((state) => state.mode === 'demo');
  return (
    <Card title={t('privacy.title')}>
      <ChoiceRow
        multiple
        label={t('privacy.crashReports')}
        hint={t('privacy.contents')}
        selected={crashReports}
        onPress={() => set({ crashReports: !crashReports })}
        testID="settings-crash-reports"
      />
      {inDemo || !canReportCrashes() ? (
        <Text variant="caption" tone="muted">
          {t(inDemo ? 'privacy.demo' : 'privacy.unconfigured')}
        </Text>
      ) : null}
    </Card>
  );
}
