import { registerRootComponent } from 'expo';

import { App } from '~/app/App';
import { startBackgroundChecks } from '~/background';
import { startNotifications } from '~/notifications';
import { startCrashReports } from '~/sentry';

startCrashReports();
startNotifications();
startBackgroundChecks();
registerRootComponent(App);
