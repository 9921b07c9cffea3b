import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { toast } from '~/components/toast';
import { useSession } from '~/stores/session';
import { useThemedStyles } from '~/theme';

import { ModeCard } from './ModeCard';
import { Welcome } from './Welcome';

const MODES = [
  { mode: 'org', icon: 'account-group', tone: 'primary' },
  { mode: 'personal', icon: 'key-variant', tone: 'success' },
  { mode: 'demo', icon: 'play', tone: 'warning' },
];

export function ModeSelect() {
  const { t } = useTranslation('mode');
  const styles = useThemedStyles(themed);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const unreadable = useSession((state) => state.unreadable);
  const [chosen, setChosen] = useState(null);

  async function choose(mode) {
    setChosen(mode);
    try {
      await useSession.getState().chooseMode(mode);
    } catch {
      toast(t('failed'), 'danger');
      setChosen(null);
    }
  }

  return (
    <View style={[styles.page, { paddingTop: top }]} testID="mode-select-screen">
      <ScrollView bounces={false} contentContainerStyle={styles.scroll} tabIndex={0}>
        <Welcome />
        <View
          style={[styles.sheet, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
        >
          <View style={styles.choices}>
            {unreadable ? (
              <Notice
                tone="danger"
                message={t('unreadable')}
                action={{ label: t('retry'), onPress: () => useSession.getState().restore() }}
              />
            ) : null}
            <Text variant="heading" heading>
              {t('question')}
            </Text>
            {MODES.map(({ mode, ...look }) => (
              <ModeCard
                key={mode}
                {...look}
                title={t(`${mode}.title`)}
                description={t(`${mode}.description`)}
                busy={chosen === mode}
                disabled={chosen !== null}
                onPress={() => choose(mode)}
                testID={`mode-select-${mode}`}
              />
            ))}
            <Text variant="caption" tone="muted" style={styles.footnote}>
              {t('footnote')}
            </Text>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const themed = ({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.header },
  scroll: { flexGrow: 1 },
  sheet: {
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    backgroundColor: colors.background,
  },
  choices: { padding: space.l, paddingTop: space.xl, gap: space.m },
  footnote: { textAlign: 'center' },
});
