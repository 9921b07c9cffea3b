import { SOURCES } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { useAppTheme, useLargeText, useThemedStyles } from '~/theme';

export function Welcome() {
  const { t } = useTranslation('mode');
  const styles = useThemedStyles(themed);
  const { colors } = useAppTheme();
  const large = useLargeText();
  return (
    <View style={styles.welcome}>
      {large ? null : <Icon name="shield-alert" size={72} color={colors.onHeader} />}
      <Text variant="title" heading aria-level={1} style={styles.words}>
        {t('name')}
      </Text>
      <Text style={styles.words}>{t('promise')}</Text>
      {large ? null : (
        <View style={styles.sources}>
          {Object.values(SOURCES).map(({ code, shortName }) => (
            <Text key={code} variant="micro" style={[styles.words, styles.source]}>
              {shortName}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const themed = ({ colors, space }) => ({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  words: { color: colors.onHeader, textAlign: 'center' },
  sources: {
    maxWidth: 280,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.s,
    marginTop: space.s,
  },
  source: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: space.m,
    borderWidth: 1,
    borderColor: colors.onHeader,
  },
});
