import { useIsFocused } from '@react-navigation/native';
import { alertsSharingIndicators } from '@secops/core/alerts/related.js';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '~/components/AlertCard';
import { Card } from '~/components/Card';
import { Chip } from '~/components/Chip';
import { copyText } from '~/components/copyText';
import { Icon } from '~/components/Icon';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { Unfolding } from '~/components/Unfolding';
import { VendorText } from '~/components/VendorText';
import { openAlert } from '~/navigation/links';
import { useAlerts } from '~/stores/alerts';
import { useThemedStyles } from '~/theme';

const LONGEST_SHOWN = 300;

/** A tap copies an indicator. None is ever a link: it may be the attacker's own address. */
export function Indicators({ alert }) {
  const { t } = useTranslation('detail');
  const rows = useAlerts((state) => state.all());
  const sharers = useMemo(() => alertsSharingIndicators(alert, rows), [alert, rows]);
  const [openValue, setOpenValue] = useState(null);
  const focused = useIsFocused();
  if (alert.indicators.length === 0) return null;

  const opened = alert.indicators.findIndex(({ value }) => value === openValue);
  function follow({ id }) {
    setOpenValue(null);
    openAlert(id);
  }

  return (
    <Card title={t('indicators.title')} testID="alert-detail-indicators">
      <View>
        <Unfolding
          items={alert.indicators}
          first={5}
          renderItem={(indicator, index) => (
            <Indicator
              key={index}
              {...indicator}
              sharedWith={sharers[index].length}
              onShowSharers={() => setOpenValue(indicator.value)}
            />
          )}
        />
      </View>
      {opened >= 0 && focused ? (
        <Sheet
          visible
          title={t('indicators.sharers')}
          onClose={() => setOpenValue(null)}
          testID="indicator-sheet"
        >
          <VendorText variant="mono">{openValue}</VendorText>
          <Unfolding
            items={sharers[opened]}
            first={10}
            renderItem={(row) => (
              <AlertCard key={row.id} alert={row} onPress={follow} testID="related-alert" />
            )}
          />
        </Sheet>
      ) : null}
    </Card>
  );
}

function Indicator({ type, value, sharedWith, onShowSharers }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const kind = t(`indicators.type.${type}`);
  const shown = revealControls(
    value.length > LONGEST_SHOWN ? `${value.slice(0, LONGEST_SHOWN)}…` : value,
  );
  return (
    <View style={styles.indicator} testID="indicator">
      <Touchable
        aria-label={t('indicators.copy', { kind, value: shown })}
        onPress={() => copyText(value)}
        style={styles.copy}
        testID="indicator-copy"
      >
        <View style={styles.words}>
          <Text variant="caption" tone="muted">
            {kind}
          </Text>
          <Text variant="mono">{shown}</Text>
        </View>
        <Icon name="content-copy" />
      </Touchable>
      {sharedWith > 0 ? (
        <Chip
          icon="link-variant"
          label={t('indicators.shared', { count: sharedWith })}
          onPress={onShowSharers}
          style={styles.shared}
          testID="indicator-shared"
        />
      ) : null}
    </View>
  );
}

const themed = ({ colors, space }) => ({
  indicator: {
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  copy: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingRight: space.m },
  words: { flex: 1 },
  shared: { alignSelf: 'flex-start' },
});
