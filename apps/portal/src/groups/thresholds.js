import { SEVERITIES } from '@secops/core/alerts/severity.js';

function describe(severity) {
  if (severity === SEVERITIES.at(0)) return 'Critical only';
  if (severity === SEVERITIES.at(-1)) return 'Every alert';
  return `${severity[0].toUpperCase()}${severity.slice(1)} and above`;
}

/** What each minimum severity lets through, in words. */
export const THRESHOLDS = Object.fromEntries(SEVERITIES.map((band) => [band, describe(band)]));
