import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '~/stores/session';
import { useAppTheme } from '~/theme';

import { FocusFence } from './FocusFence';
import { Header } from './Header';
import { createLinking } from './linking';
import { navigationRef, openHeldScreen } from './links';
import { STACK, TABS } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { useStage } from './stage';
import { TabBar } from './TabBar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const header = (props) => (
  <FocusFence>
    <Header {...props} />
  </FocusFence>
);
const tabBar = (props) => <TabBar {...props} />;
const screenLayout = ({ children }) => (
  <FocusFence>
    <ScreenBoundary>{children}</ScreenBoundary>
  </FocusFence>
);

export function Navigator() {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const stage = useStage();
  const reducedMotion = useReducedMotion();
  const [linking] = useState(createLinking);

  useEffect(openHeldScreen, [stage]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme.navigation}
      linking={linking}
      onReady={openHeldScreen}
      onStateChange={openHeldScreen}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{
          header,
          headerMode: 'screen',
          ...(reducedMotion && { animation: 'none' }),
          // Without these two, a browser mounts every row of a list that another screen covers.
          cardStyle: { flex: 1 },
          detachPreviousScreen: false,
        }}
      >
        {stage === 'app' ? (
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        ) : null}
        {STACK.filter(({ stages }) => stages.includes(stage)).map((route) => (
          <Stack.Screen
            key={route.name}
            navigationKey={stage}
            name={route.name}
            component={route.component}
            options={{ title: t(route.title), ...route.options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function Tabs() {
  const { t } = useTranslation();
  const mode = useSession((state) => state.mode);
  const role = useSession((state) => state.profile?.role);
  return (
    <Tab.Navigator tabBar={tabBar} screenLayout={screenLayout} screenOptions={{ header }}>
      {TABS.filter(({ when }) => when?.({ mode, role }) ?? true).map((route) => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          options={{ title: t(route.title) }}
        />
      ))}
    </Tab.Navigator>
  );
}
