const { copyFile, mkdir } = require('node:fs/promises');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const SERVICE = 'app.notifee.core.ForegroundService';

/** AsyncStorage holds 6 MB by default, which is about a thousand alerts. */
const withRoomForAlerts = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter((line) => line.key !== key);
    mod.modResults = [...others, { type: 'property', key, value: '256' }];
    return mod;
  });

/** notifee declares a `shortService`, which Android ends after three minutes. A shift is longer. */
const withOnCallService = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE);
    const service = {
      $: {
        'android:name': SERVICE,
        'android:exported': 'false',
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [
        {
          $: {
            'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
            'android:value': "Holds the connection to the team's server while the user is on call",
          },
        },
      ],
    };
    application.service = [...others, service];
    return mod;
  });

const withNotificationIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const folder = join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(folder, { recursive: true });
      await copyFile(
        join(projectRoot, 'assets/notification.png'),
        join(folder, 'notification_icon.png'),
      );
      return mod;
    },
  ]);

module.exports = (config) =>
  withPlugins(config, [withRoomForAlerts, withOnCallService, withNotificationIcon]);
