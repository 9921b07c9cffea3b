import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { ToastHost } from '~/components/ToastHost';
import { Navigator } from '~/navigation/Navigator';
import { ScreenBoundary } from '~/navigation/ScreenBoundary';
import { useSession } from '~/stores/session';
import { FONT_FILES } from '~/theme/typography';

import { Providers } from './Providers';

preventAutoHideAsync();

export function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const restored = useSession((state) => state.ready);
  // Alerts in the system's typeface are better than no alerts.
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    useSession.getState().restore();
  }, []);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return (
    <Providers>
      <StatusBar style="light" />
      <ScreenBoundary>{ready ? <Navigator /> : null}</ScreenBoundary>
      <ToastHost />
    </Providers>
  );
}
