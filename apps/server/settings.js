import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { androidApp, iosAppId } from './auth/appSettings.js';
import { OperatorError } from './OperatorError.js';
import {
  addressRanges,
  ipAddress,
  key32,
  oneOf,
  origin,
  postgresUrl,
  secretText,
  wholeNumber,
} from './settingTypes.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const builtApp = (name) => fileURLToPath(new URL(`../${name}/dist`, import.meta.url));

/** Every setting, as [variable, parser, default]. One with no default is null when unset. */
const SETTINGS = {
  // Holds the SQLite database and the master key file.
  dataDir: ['SECOPS_DATA_DIR', resolve, 'data'],
  // Use this PostgreSQL database in place of SQLite. Any number of servers may share it.
  databaseUrl: ['SECOPS_DATABASE_URL', postgresUrl],
  // Encrypts stored secrets. Unset, a key is made on first start and kept in the data folder.
  masterKey: ['SECOPS_MASTER_KEY', key32],

  // The address to listen on. Off loopback it needs a certificate or a trusted proxy.
  host: ['SECOPS_HOST', ipAddress, '127.0.0.1'],
  // 0 picks a free port.
  port: ['SECOPS_PORT', wholeNumber(0, 65535), '8080'],
  // The address that people use. Links and passkeys are bound to it. Unset, it is localhost.
  publicUrl: ['SECOPS_PUBLIC_URL', origin],
  // PEM files, to serve https directly.
  tlsCert: ['SECOPS_TLS_CERT', resolve],
  tlsKey: ['SECOPS_TLS_KEY', resolve],
  // Proxies that end TLS in front of the server, and whose X-Forwarded-* headers are believed.
  trustedProxies: ['SECOPS_TRUSTED_PROXY', addressRanges, ''],
  // For each member, API key or anonymous address, on each process. 0 turns the limit off.
  requestsPerMinute: ['SECOPS_REQUESTS_PER_MINUTE', wholeNumber(0, 10_000_000), '6000'],

  // The phone builds that may use this server's passkeys: TEAMID.bundle.id for iOS, and for Android
  // the package name followed by the SHA-256 fingerprints of its signing certificates.
  iosAppId: ['SECOPS_IOS_APP', iosAppId],
  androidApp: ['SECOPS_ANDROID_APP', androidApp],

  // How often each connection is polled.
  pollSeconds: ['SECOPS_POLL_SECONDS', wholeNumber(1, 3600), '30'],
  // How far back a new connection imports closed alerts. Unset, it imports all of them.
  importDays: ['SECOPS_IMPORT_DAYS', wholeNumber(1, 36_500)],
  // How long a closed alert is kept. 0 keeps it for ever.
  retentionDays: ['SECOPS_RETENTION_DAYS', wholeNumber(0, 36_500), '365'],

  // Private address ranges that webhooks may be sent to.
  webhookAllow: ['SECOPS_WEBHOOK_ALLOW', addressRanges, ''],
  // The limit on one delivery attempt, from connecting to the last byte of the answer.
  webhookTimeoutSeconds: ['SECOPS_WEBHOOK_TIMEOUT_SECONDS', wholeNumber(1, 120), '15'],
  // How long a finished delivery, with its body and attempts, can be read and replayed.
  webhookRetentionDays: ['SECOPS_WEBHOOK_RETENTION_DAYS', wholeNumber(1, 3650), '30'],

  // The bearer token for /metrics. Unset, there is no such route.
  metricsToken: ['SECOPS_METRICS_TOKEN', secretText],
  logLevel: ['SECOPS_LOG_LEVEL', oneOf(LOG_LEVELS), 'info'],
  // The web builds served at /app and /portal.
  appDir: ['SECOPS_APP_DIR', resolve, builtApp('mobile')],
  portalDir: ['SECOPS_PORTAL_DIR', resolve, builtApp('portal')],
};

export const SETTING_VARIABLES = Object.values(SETTINGS).map(([variable]) => variable);

/** Reads one value. The message never repeats it, since it may be a secret. */
export function parseSetting(name, parse, text) {
  try {
    return parse(text);
  } catch (error) {
    throw new OperatorError(`${name} must be ${error.message}.`);
  }
}

export function readSettings(env = process.env) {
  const settings = { sandbox: false };
  for (const [key, [variable, parse, fallback]] of Object.entries(SETTINGS)) {
    const text = env[variable]?.trim() || fallback;
    settings[key] = text === undefined ? null : parseSetting(variable, parse, text);
  }
  return settings;
}
