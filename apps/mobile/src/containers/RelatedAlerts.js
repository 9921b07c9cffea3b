import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '~/components/AlertCard';
import { Text } from '~/components/Text';
import { Unfolding } from '~/components/Unfolding';
import { openAlert } from '~/navigation/links';
import { useThemedStyles } from '~/theme';

const open = (alert) => openAlert(alert.id);

/** The groups from core's `relatedAlerts`, each headed by its link. `others`: beside an alert. */
export function RelatedAlerts({ groups, first, others = false }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  return groups.map(({ link, alerts }) => (
    <View key={link} style={styles.group} testID={`related-${link}`}>
      <View style={styles.heading}>
        <Text variant="heading" heading>
          {t(`related.${link}`, { total: alerts.length, context: others ? 'others' : '' })}
        </Text>
        {link === 'instance' || link === 'dns' ? (
          <Text variant="caption" tone="muted">
            {t(`related.why.${link}`)}
          </Text>
        ) : null}
      </View>
      <Unfolding
        items={alerts}
        first={first}
        renderItem={(alert) => (
          <AlertCard key={alert.id} alert={alert} onPress={open} testID="related-alert" />
        )}
      />
    </View>
  ));
}

const themed = ({ space }) => ({
  group: { gap: space.s },
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs },
});
