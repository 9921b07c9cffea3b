const BLUE = '#1864ab';
const FACE_ID = 'Face ID confirms that it is you before a host is isolated or alerts are closed.';

const { SECOPS_APP_ID, SECOPS_APP_DOMAINS, SECOPS_IOS_CRITICAL_ALERTS } = process.env;
const appId = SECOPS_APP_ID || 'com.example.alerts';
const domains = SECOPS_APP_DOMAINS?.split(/[\s,]+/).filter(Boolean) ?? [];

const androidPermissions = (names) => names.map((name) => `android.permission.${name}`);

export default {
  name: 'Security Operations Alerts',
  slug: 'secops-alerts',
  version: '0.1.0',
  scheme: 'secopsalerts',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    ...(domains.length > 0 && {
      associatedDomains: domains.map((domain) => `webcredentials:${domain}`),
    }),
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this unless Apple has granted it to the team.
      ...(SECOPS_IOS_CRITICAL_ALERTS === '1' && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
    infoPlist: {
      CFBundleDisplayName: 'SecOps Alerts',
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    permissions: androidPermissions([
      'POST_NOTIFICATIONS',
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
    ]),
    blockedPermissions: androidPermissions([
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
    ]),
  },
  web: { output: 'single', lang: 'en', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    // Its backup rules also keep the database out of Android's device-to-device transfer.
    ['expo-secure-store', { faceIDPermission: FACE_ID }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    'expo-background-task',
    [
      'expo-build-properties',
      // Relative to android/app. notifee's core library is in no public repository.
      {
        android: {
          extraMavenRepos: ['../../../../node_modules/@notifee/react-native/android/libs'],
        },
      },
    ],
    './plugins/withAndroidNeeds.cjs',
  ],
};
