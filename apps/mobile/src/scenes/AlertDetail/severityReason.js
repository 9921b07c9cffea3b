import { revealControls } from '@secops/core/alerts/safeText.js';
import { pagingSeverity } from '@secops/core/alerts/severity.js';
import { sourceOf } from '@secops/core/sources/registry.js';

/** Why the alert has its severity, with the vendor's own word for it. */
export function severityReason(alert, t) {
  const { severity, severityScore: score, severityRated, vendorSeverity } = alert;
  const words = {
    score,
    band: t(`common:severity.${severity}`),
    source: sourceOf(alert.source).shortName,
    word: revealControls(vendorSeverity),
  };
  if (!severityRated) return t('reason.unrated', { ...words, context: vendorSeverity && 'word' });

  const vendorSays = pagingSeverity(alert) === severity ? 'reason.vendor' : 'reason.vendorHigher';
  return [t('reason.score', words), vendorSeverity && t(vendorSays, words)]
    .filter(Boolean)
    .join(' ');
}
