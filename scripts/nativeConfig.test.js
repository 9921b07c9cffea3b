import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { before, test } from 'node:test';
import { promisify } from 'node:util';

const ROOT = resolve(import.meta.dirname, '..');
const APP = join(ROOT, 'apps/mobile');
const CRITICAL_ALERTS = 'com.apple.developer.usernotifications.critical-alerts';
const DOMAINS = 'com.apple.developer.associated-domains';

/** The native files as `expo prebuild` would write them. */
async function introspect(settings) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP,
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    },
  );
  const config = JSON.parse(stdout);
  return { config, ...config._internal.modResults };
}

let config, ios, android;
before(async () => ({ config, ios, android } = await introspect()));

const application = () => android.manifest.manifest.application[0];
const gradleProperty = (name) => android.gradleProperties.find(({ key }) => key === name)?.value;

test('the icon and the splash screen are our own', () => {
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  for (const file of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image]) {
    assert.ok(existsSync(join(APP, file)), file);
  }
  assert.equal(ios.infoPlist.UILaunchStoryboardName, 'SplashScreen');
});

test('both platforms open secopsalerts:// links', () => {
  const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(schemes.includes('secopsalerts'));
  assert.match(JSON.stringify(application().activity), /"android:scheme":"secopsalerts"/);
});

test('iOS asks only for Face ID, and may check for alerts in the background', () => {
  const { infoPlist } = ios;
  const asked = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked, ['NSFaceIDUsageDescription']);
  assert.match(infoPlist.NSFaceIDUsageDescription, /before a host is isolated/);
  assert.ok(infoPlist.UIBackgroundModes.includes('processing'));
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('saved alerts stay out of backups, and have room on Android', () => {
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  assert.equal(application().$['android:allowBackup'], 'false');
  assert.match(application().$['android:dataExtractionRules'], /secure_store/);
  assert.equal(gradleProperty('AsyncStorage_db_size_in_MB'), '256');
});

test('Android asks for what paging needs, and for no overlay or storage', () => {
  const named = (removed) =>
    android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(named(false), [
    'ACCESS_NOTIFICATION_POLICY',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  assert.deepEqual(named(true), [
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Gradle can find notifee's core, whose service may last a shift", () => {
  const [{ url }] = JSON.parse(gradleProperty('android.extraMavenRepos'));
  assert.ok(existsSync(resolve(APP, 'android/app', url, 'app/notifee/core')));
  const service = application().service.find(({ $ }) => /notifee/.test($['android:name']));
  assert.equal(service.$['android:foregroundServiceType'], 'specialUse');
});

test('the app id, passkey domains and critical alerts come from settings', async () => {
  assert.deepEqual(
    [ios.entitlements[DOMAINS], ios.entitlements[CRITICAL_ALERTS]],
    [undefined, undefined],
  );
  const own = await introspect({
    SECOPS_APP_ID: 'com.example.soc',
    SECOPS_APP_DOMAINS: 'alerts.example.com, soc.example',
    SECOPS_IOS_CRITICAL_ALERTS: '1',
  });
  assert.deepEqual(own.ios.entitlements[DOMAINS], [
    'webcredentials:alerts.example.com',
    'webcredentials:soc.example',
  ]);
  assert.equal(own.ios.entitlements[CRITICAL_ALERTS], true);
  assert.equal(own.config.android.package, 'com.example.soc');
});
