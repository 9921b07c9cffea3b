import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { Providers } from '~/app/Providers';
import { ToastHost } from '~/components/ToastHost';

function Surroundings({ children }) {
  return (
    <Providers>
      <NavigationContainer>{children}</NavigationContainer>
      <ToastHost />
    </Providers>
  );
}

/** Renders with the theme, translations, safe area, navigation and toasts that a screen expects. */
export const renderInApp = (ui) => render(ui, { wrapper: Surroundings });
