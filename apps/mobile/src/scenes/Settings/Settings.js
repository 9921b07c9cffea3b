import { Screen } from '~/components/Screen';
import { NotificationSettings } from '~/containers/NotificationSettings';

import { Account } from './Account';
import { Privacy } from './Privacy';
import { ThemeChoice } from './ThemeChoice';

export function Settings() {
  return (
    <Screen testID="settings">
      <Account />
      <NotificationSettings />
      <ThemeChoice />
      <Privacy />
    </Screen>
  );
}
