import { SEVERITIES, isAtLeast } from '#core/alerts/severity.js';

/** How far back a person's pages count towards a storm. */
export const STORM_WINDOW_MS = 2 * 60_000;
/** The longest that an alert waits in a bundle. */
export const BUNDLE_WAIT_MS = 30_000;
const PAGES_BEFORE_BUNDLING = 3;

/** 0 is the most severe. */
export const rankOf = (severity) => SEVERITIES.indexOf(severity);

/**
 * Splits one person's new alerts into those paged at once and those bundled. Only pages at least as
 * severe count against an alert, so no amount of lesser noise delays it.
 */
export function splitStorm(alerts, recentSeverities) {
  const sent = [...recentSeverities];
  const atOnce = [];
  const bundled = [];
  const bySeverity = Map.groupBy(alerts, (alert) => alert.severity);
  for (const severity of SEVERITIES) {
    let room = PAGES_BEFORE_BUNDLING - sent.filter((other) => isAtLeast(other, severity)).length;
    for (const alert of bySeverity.get(severity) ?? []) {
      if (room-- > 0) {
        atOnce.push(alert);
        sent.push(severity);
      } else {
        bundled.push(alert);
      }
    }
  }
  return { atOnce, bundled };
}
