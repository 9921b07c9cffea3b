export default {
  name: 'Security Operations Alerts',
  slug: 'secops-alerts',
  version: '0.1.0',
  scheme: 'secopsalerts',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'en' },
  experiments: { baseUrl: '/app' },
};
