import { notFound } from '../http/ApiError.js';
import { route } from '../http/route.js';

/** The files by which iOS and Android learn that the app may use this server's passkeys. */
export function associationRoutes(app, { settings: { iosAppId, androidApp } }) {
  app.get(
    '/.well-known/apple-app-site-association',
    route('public', 'Associates the iOS app, for passkeys'),
    async () => {
      if (!iosAppId) throw notFound('iOS app. Set SECOPS_IOS_APP');
      return { webcredentials: { apps: [iosAppId] } };
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    route('public', 'Associates the Android app, for passkeys'),
    async () => {
      if (!androidApp) throw notFound('Android app. Set SECOPS_ANDROID_APP');
      const relation = ['handle_all_urls', 'get_login_creds'].map(
        (name) => `delegate_permission/common.${name}`,
      );
      const target = {
        namespace: 'android_app',
        package_name: androidApp.packageName,
        sha256_cert_fingerprints: androidApp.fingerprints,
      };
      return [{ relation, target }];
    },
  );
}
