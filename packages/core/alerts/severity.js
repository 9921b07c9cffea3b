/** Most severe first. */
export const SEVERITIES = ['critical', 'high', 'medium', 'low', 'info'];

const BAND_FLOORS = { critical: 90, high: 70, medium: 40, low: 10, info: 0 };

// An alert nobody rated must not sink to the bottom of the list.
const UNRATED_SCORE = 55;

/** The three severity fields of an Alert, from a 0-100 score or null when the vendor gave none. */
export function rateSeverity(score) {
  const severityRated = Number.isFinite(score);
  const severityScore = severityRated
    ? Math.min(100, Math.max(0, Math.round(score)))
    : UNRATED_SCORE;
  const severity = SEVERITIES.find((band) => severityScore >= BAND_FLOORS[band]);
  return { severity, severityScore, severityRated };
}

export function isAtLeast(severity, minimum) {
  return SEVERITIES.indexOf(severity) <= SEVERITIES.indexOf(minimum);
}

/** Our band or the vendor's own word, whichever is more severe: Falcon's High starts at 60. */
export function pagingSeverity({ severity, vendorSeverity }) {
  const vendorWord = vendorSeverity?.toLowerCase();
  return SEVERITIES.find((band) => band === severity || band === vendorWord);
}

/** High enough to wake someone. */
export function isUrgent(alert) {
  return isAtLeast(pagingSeverity(alert), 'high');
}
