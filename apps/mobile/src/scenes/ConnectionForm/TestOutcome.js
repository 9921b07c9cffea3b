import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';

export function TestOutcome({ outcome }) {
  const { t } = useTranslation('personal');
  if (!outcome) return null;
  const { status, problem, warnings } = outcome;
  const passedTone = warnings.length > 0 ? 'warning' : 'success';
  return (
    <Notice
      tone={problem ? 'danger' : passedTone}
      title={t(`form.outcome.${status}`)}
      message={revealControls(problem?.message ?? warnings.join(' '))}
      testID="connection-form-outcome"
    />
  );
}
