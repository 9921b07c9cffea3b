import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { ChoiceRow } from '~/components/ChoiceRow';
import { usePreferences } from '~/stores/preferences';

const ICONS = { system: 'theme-light-dark', light: 'white-balance-sunny', dark: 'weather-night' };

export function ThemeChoice() {
  const { t } = useTranslation('settings');
  const { theme: chosen, set } = usePreferences();
  return (
    <Card title={t('theme.title')}>
      <View role="radiogroup" aria-label={t('theme.title')}>
        {Object.entries(ICONS).map(([theme, icon]) => (
          <ChoiceRow
            key={theme}
            icon={icon}
            label={t(`theme.${theme}`)}
            selected={theme === chosen}
            onPress={() => set({ theme })}
            testID={`settings-theme-${theme}`}
          />
        ))}
      </View>
    </Card>
  );
}
