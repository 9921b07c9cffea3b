import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { isAtLeast } from '@secops/core/alerts/severity.js';
import { AppState, Linking, Platform } from 'react-native';

import { reportFailure } from '~/backend/lifecycle';
import { i18n } from '~/i18n';
import { usePreferences } from '~/stores/preferences';

import { showInApp } from './showInApp';
import { wordMessage } from './wording';

const isAndroid = Platform.OS === 'android';

// Android fixes a channel's behaviour when it is made, so each behaviour has its own.
const CHANNELS = {
  override: { importance: AndroidImportance.HIGH, sound: 'default', bypassDnd: true },
  urgent: { importance: AndroidImportance.HIGH, sound: 'default' },
  silent: { importance: AndroidImportance.LOW, vibration: false },
};

function channelFor({ severity }) {
  if (severity === 'critical' && usePreferences.getState().quietOverride) return 'override';
  return isAtLeast(severity, 'high') ? 'urgent' : 'silent';
}

const createChannel = (id) =>
  notifee.createChannel({ id, name: i18n.t(`notifications:channel.${id}`), ...CHANNELS[id] });

// Android reads a notification's text as HTML, and an alert's title may be an attacker's.
const asText = (text) => (isAndroid ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text);

function iosOptions(channel, settings) {
  if (channel === 'silent') return { interruptionLevel: 'passive' };
  if (channel === 'urgent') return { sound: 'default', interruptionLevel: 'active' };
  const critical = settings.ios?.criticalAlert === IOSNotificationSetting.ENABLED;
  return { sound: 'default', critical, interruptionLevel: critical ? 'critical' : 'timeSensitive' };
}

/** The system's notifications. */
export const tray = {
  /** Whether the user has turned off the notifications that wake them. */
  async isBlocked() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.DENIED) return true;
    return notifee.isChannelBlocked('urgent');
  },

  askPermission: () =>
    notifee.requestPermission({ criticalAlert: usePreferences.getState().quietOverride }),

  openSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),

  /** Android lets only the user exempt a channel from Do Not Disturb, on that channel's page. */
  async allowQuietOverride() {
    await tray.askPermission();
    if (isAndroid) await notifee.openNotificationSettings(await createChannel('override'));
  },

  /** Resolves to whether the user could see it. */
  async show(message) {
    const channel = channelFor(message);
    const settings = await notifee.getNotificationSettings();
    const allowed = settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    if (!allowed || (await notifee.isChannelBlocked(channel))) {
      const watching = AppState.currentState === 'active';
      if (watching) showInApp(message);
      return watching;
    }

    const { id, kind, alertId } = message;
    const { heading, body } = wordMessage(message);
    await createChannel(channel);
    await notifee.displayNotification({
      id,
      title: asText(heading),
      body: asText(body),
      data: alertId ? { kind, alertId } : { kind },
      android: {
        channelId: channel,
        importance: CHANNELS[channel].importance,
        ...(channel !== 'silent' && { sound: 'default' }),
        showTimestamp: true,
        smallIcon: 'notification_icon',
        pressAction: { id: 'default', launchActivity: 'default' },
      },
      ios: iosOptions(channel, settings),
    });
    return true;
  },

  dismiss: (ids) => notifee.cancelDisplayedNotifications(ids),
  dismissAll: () => notifee.cancelAllNotifications(),

  /** A tap that launches the app is reported by one route or two, so `listener` may hear it twice. */
  onTap(listener) {
    const tell = (notification) =>
      notification?.data?.kind && listener({ id: notification.id, ...notification.data });
    const onEvent = async ({ type, detail }) => {
      if (type === EventType.PRESS) tell(detail.notification);
    };
    const askForLaunchTap = () =>
      notifee
        .getInitialNotification()
        .then((initial) => tell(initial?.notification))
        .catch(reportFailure);

    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    askForLaunchTap();
    // On Android this code may have been running, without a screen, since before the tap.
    AppState.addEventListener('change', (state) => state === 'active' && askForLaunchTap());
  },
};
