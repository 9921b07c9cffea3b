import notifee, { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '~/i18n';

const ID = 'on-call';

let finish = null;

/** Android's foreground service. While it runs the system leaves the app and its socket alive. */
export const onCallService = {
  available: Platform.OS === 'android',

  /** `prepare` runs when the service starts, which may be in a process with no screen. */
  define(prepare) {
    notifee.registerForegroundService(() => {
      prepare();
      return new Promise((resolve) => (finish = resolve));
    });
  },

  async start() {
    const t = i18n.getFixedT(null, 'notifications');
    await notifee.createChannel({
      id: ID,
      name: t('channel.onCall'),
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: ID,
      title: t('onCall.running'),
      body: t('onCall.runningBody'),
      android: {
        channelId: ID,
        asForegroundService: true,
        ongoing: true,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default', launchActivity: 'default' },
      },
    });
  },

  async stop() {
    await notifee.stopForegroundService();
    finish?.();
  },
};
