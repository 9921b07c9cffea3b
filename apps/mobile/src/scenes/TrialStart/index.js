import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { billing, PLANS } from '~/billing';
import { BigButton } from '~/components/BigButton';
import { Card } from '~/components/Card';
import { FactLine } from '~/components/FactLine';
import { Icon } from '~/components/Icon';
import { QuestionSheet } from '~/components/QuestionSheet';
import { Screen } from '~/components/Screen';
import { Text } from '~/components/Text';
import { openScreen } from '~/navigation/links';
import { useConnections } from '~/stores/connections';
import { useSession } from '~/stores/session';
import { useThemedStyles } from '~/theme';

const BENEFITS = { list: 'shield-alert', act: 'lan-disconnect', keys: 'key-variant' };

async function begin() {
  await billing.startTrial();
  openScreen('Tabs', { screen: 'Connections' });
}

export function TrialStart() {
  const { t } = useTranslation('personal');
  const styles = useThemedStyles(themed);
  const switchMode = useSession((state) => state.switchMode);
  // Keys may already have arrived from another device, and leaving deletes them there too.
  const hasSyncedKeys = useConnections((state) => state.connections.length > 0);
  const [asking, setAsking] = useState(false);

  const footer = (
    <>
      <BigButton label={t('trial.begin')} onPress={begin} testID="trial-start-begin" />
      <BigButton
        outlined
        label={t('trial.leave')}
        onPress={() => (hasSyncedKeys ? setAsking(true) : switchMode())}
        testID="trial-start-leave"
      />
    </>
  );

  return (
    <Screen footer={footer} testID="trial-start-screen">
      <Card title={t('trial.headline')}>
        {Object.entries(BENEFITS).map(([name, icon]) => (
          <View key={name} style={styles.benefit}>
            <Icon name={icon} size={24} tone="primary" />
            <Text style={styles.words}>{t(`trial.benefit.${name}`)}</Text>
          </View>
        ))}
      </Card>
      <Card title={t('trial.afterwards')}>
        {PLANS.map((plan) => (
          <FactLine key={plan} label={t(`plan.${plan}.name`)} value={t(`plan.${plan}.terms`)} />
        ))}
        <Text variant="caption" tone="muted">
          {t('trial.samePlans')} {t('noCharge')}
        </Text>
      </Card>
      <QuestionSheet
        visible={asking}
        title={t('trial.leave')}
        message={t('trial.leaveSynced')}
        confirmLabel={t('trial.leaveConfirm')}
        onConfirm={switchMode}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

const themed = ({ space }) => ({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
