import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Icon } from '~/components/Icon';
import { i18n } from '~/i18n';
import { usePreferences } from '~/stores/preferences';
import { isLargeText, LargeTextContext, ThemeContext } from '~/theme';
import { themes } from '~/theme/themes';

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

export function Providers({ children }) {
  const system = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const chosen = usePreferences((state) => state.theme);
  const theme = themes[chosen] ?? themes[system] ?? themes.light;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <GestureHandlerRootView role="main" style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <LargeTextContext value={isLargeText(fontScale)}>{children}</LargeTextContext>
            </PaperProvider>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
