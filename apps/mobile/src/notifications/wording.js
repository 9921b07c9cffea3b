import { revealControls } from '@secops/core/alerts/safeText.js';

import { i18n } from '~/i18n';

const t = i18n.getFixedT(null, 'notifications');

/** What a message says, in a notification and in the inbox alike. */
export function wordMessage({ kind, severity, count, title }) {
  const words = {
    count,
    severity: t(`common:severity.${severity}`),
    title: revealControls(title ?? ''),
  };
  const say = (part) => t([`${part}.${kind}`, `${part}.alert`], words);
  return { heading: say('heading'), body: say('body') };
}
