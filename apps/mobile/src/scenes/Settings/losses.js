import { revealControls } from '@secops/core/alerts/safeText.js';

const ISOLATED = ['containing', 'contained'];

const listOf = (names) => revealControls(names.join(', '));

/** What leaving a mode costs, a sentence each, the hardest to undo first. */
export function lossesOf({ mode, connections, hosts }, t) {
  if (mode === 'demo') return [t('lost.demo')];
  if (mode === 'org') return [t('lost.pages'), t('lost.cache')];

  const synced = connections.filter(({ syncEnabled }) => syncEnabled).map(({ label }) => label);
  const isolated = hosts
    .filter(({ containment }) => ISOLATED.includes(containment))
    .map(({ hostname }) => hostname);
  return [
    isolated.length > 0 && t('lost.isolated', { names: listOf(isolated) }),
    connections.length > 0 && t('lost.keys', { count: connections.length }),
    synced.length > 0 && t('lost.synced', { names: listOf(synced) }),
    t('lost.history'),
    t('lost.cache'),
  ].filter(Boolean);
}
