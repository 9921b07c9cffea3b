import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAge } from '~/components/Age';
import { Card } from '~/components/Card';
import { SeverityChip } from '~/components/SeverityChip';
import { StatusLabel } from '~/components/StatusLabel';
import { Text } from '~/components/Text';
import { VendorText } from '~/components/VendorText';
import { useConnectionName } from '~/hooks/useConnectionName';
import { useLargeText, useThemedStyles } from '~/theme';

import { Essentials } from './Essentials';
import { severityReason } from './severityReason';

const SHORT_TITLE = 56;

/** The first screen. `row` is an Alert or its list row; `alert` is missing until it has loaded. */
export function Headline({ row, alert }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  const connection = useConnectionName(row.source, row.connectionId);
  const age = useAge(row.detectedAt);
  const repeats = alert?.occurrenceCount > 1 && t('repeats', { count: alert.occurrenceCount });

  return (
    <Card testID="alert-detail-headline">
      <View style={styles.badges}>
        <SeverityChip
          severity={row.severity}
          rated={row.severityRated}
          testID="alert-detail-severity"
        />
        <StatusLabel status={row.status} testID="alert-detail-status" />
      </View>
      <View style={styles.naming}>
        <VendorText
          heading
          variant={large || row.title.length > SHORT_TITLE ? 'heading' : 'title'}
          limit={130}
          testID="alert-detail-title"
        >
          {row.title}
        </VendorText>
        <Text variant="caption" tone="muted">
          {[connection, age, repeats].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {alert ? <Essentials alert={alert} /> : null}
      <Text variant="caption" tone="muted" style={styles.reason} testID="alert-detail-reason">
        {severityReason(row, t)}
      </Text>
    </Card>
  );
}

const themed = ({ colors, space }) => ({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
  naming: { gap: 2 },
  reason: { paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.outlineVariant },
});
