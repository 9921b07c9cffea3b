import { Screen } from '~/components/Screen';

import { Account } from './Account';
import { Privacy } from './Privacy';
import { ThemeChoice } from './ThemeChoice';

export function Settings() {
  return (
    <Screen testID="settings">
      <Account />
      <ThemeChoice />
      <Privacy />
    </Screen>
  );
}
