import { getAlerts, listAlerts, queryAlertIds, updateAlerts } from './alerts.js';
import { FALCON_CLOUDS, issueToken, needing } from './auth.js';
import { falconError } from './envelope.js';
import { actOnDevices, getDevices, getOnlineState, queryDeviceIds } from './hosts.js';

const ROUTES = [
  ['token', 'POST', '/oauth2/token', issueToken],
  ['list', 'POST', '/alerts/combined/alerts/v1', needing('Alerts: Read', listAlerts)],
  ['list', 'GET', '/alerts/queries/alerts/v2', needing('Alerts: Read', queryAlertIds)],
  ['get', 'POST', '/alerts/entities/alerts/v2', needing('Alerts: Read', getAlerts)],
  ['write', 'PATCH', '/alerts/entities/alerts/v3', needing('Alerts: Write', updateAlerts)],
  ['host', 'GET', '/devices/entities/devices/v2', needing('Hosts: Read', getDevices)],
  ['host', 'POST', '/devices/entities/devices/v2', needing('Hosts: Read', getDevices)],
  ['host', 'GET', '/devices/entities/online-state/v1', needing('Hosts: Read', getOnlineState)],
  ['host', 'GET', '/devices/queries/devices/v1', needing('Hosts: Read', queryDeviceIds)],
  [
    'contain',
    'POST',
    '/devices/entities/devices-actions/v2',
    needing('Hosts: Write', actOnDevices),
  ],
];

export const falcon = {
  serves: (host) => FALCON_CLOUDS.has(host),
  sourceOf: () => 'E1',
  routes: ROUTES.map(([name, method, path, handle]) => ({
    name,
    method,
    path: new RegExp(`^${path}$`),
    handle,
  })),
  error: falconError,
  errorIn200: () => ({ ...falconError(403, 'access denied, authorization failed'), status: 200 }),
  // The hint is a point in time, in epoch seconds.
  throttled: (retryAfterMs, now) =>
    falconError(429, 'API rate limit exceeded.', {
      'X-Ratelimit-Remaining': 0,
      'X-Ratelimit-Retryafter': Math.ceil((now + retryAfterMs) / 1000),
    }),
};
