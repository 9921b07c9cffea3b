import { viaGateway } from '@secops/core/sources/gateway.js';
import { SourceError } from '@secops/core/sources/SourceError.js';
import { i18n } from '~/i18n';
import { fixedServerUrl } from './fixedServer';
import { findSandbox } from './sandbox';

/** Vendors refuse calls from a browser, so the web build reaches only the sandbox's simulator. */
export async function openVendorFetch() {
  const sandbox = await findSandbox(fixedServerUrl()).catch(() => null);
  if (!sandbox) {
    throw new SourceError('unreachable', i18n.t('link:noSimulator'), { reason: 'no_simulator' });
  }
  return viaGateway((url, init) => fetch(url, init), sandbox.simulatorUrl);
}
