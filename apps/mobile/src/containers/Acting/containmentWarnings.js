import { splitId } from '@secops/core/alerts/ids.js';
import { revealControls } from '@secops/core/alerts/safeText.js';

import { i18n } from '~/i18n';

// Defender hears in full from a healthy machine about once a day.
const SILENT_AFTER_MS = 26 * 3_600_000;

const shortName = (name) => name.toLowerCase().split('.')[0];

/**
 * What to weigh before confirming, gravest first, as `{key, tone, words}` for the acting namespace.
 * `listed` is the host as the alert names it, and `host` the best copy there is.
 */
export function containmentWarnings({ action, host, listed, fresh, settled }) {
  const isolating = action === 'isolate';
  const renamed = listed.hostname && shortName(listed.hostname) !== shortName(host.hostname);
  const silent = fresh && Date.now() - Date.parse(host.lastSeenAt) > SILENT_AFTER_MS;
  const vendorNote = `warning.vendor.${splitId(host.id).source}`;

  return [
    isolating &&
      /domain.?controller/i.test(host.role ?? '') && {
        key: 'warning.domainController',
        tone: 'danger',
      },
    renamed && {
      key: 'warning.renamed',
      tone: 'warning',
      words: { name: revealControls(listed.hostname) },
    },
    settled && !fresh && { key: 'warning.unread', tone: 'warning' },
    silent && { key: 'warning.silent', tone: 'warning' },
    isolating && i18n.exists(`acting:${vendorNote}`) && { key: vendorNote, tone: 'warning' },
  ].filter(Boolean);
}
