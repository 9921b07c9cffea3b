import { QueryClient } from '@tanstack/react-query';
import { Admin, CustomRoutes, Resource } from 'react-admin';
import { Route } from 'react-router';

import { authProvider } from './authProvider.js';
import { dataProvider } from './dataProvider.js';
import { resources } from './resources.js';
import { PortalLayout } from './shell/PortalLayout.jsx';
import { darkTheme, lightTheme } from './shell/theme.js';
import { JoinPage } from './signIn/JoinPage.jsx';
import { SignInPage } from './signIn/SignInPage.jsx';
import { SsoReturnPage } from './signIn/SsoReturnPage.jsx';

// A refusal is shown at once, and a write made offline fails instead of going out later.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});

export const App = () => (
  <Admin
    title="Security Operations Alerts"
    authProvider={authProvider}
    dataProvider={dataProvider}
    queryClient={queryClient}
    layout={PortalLayout}
    loginPage={SignInPage}
    theme={lightTheme}
    darkTheme={darkTheme}
    disableTelemetry
    requireAuth
  >
    {resources.map((resource) => (
      <Resource key={resource.name} {...resource} />
    ))}
    <CustomRoutes noLayout>
      <Route path="/setup" element={<JoinPage />} />
      <Route path="/join" element={<JoinPage />} />
      <Route path="/sso" element={<SsoReturnPage />} />
    </CustomRoutes>
  </Admin>
);
