import { sourceOf } from '@secops/core/sources/registry.js';
import { allowedStatuses } from '@secops/core/triage/permissions.js';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '~/components/ChoiceRow';
import { Sheet } from '~/components/Sheet';
import { STATUS_ICONS } from '~/components/StatusLabel';
import { TapGuard } from '~/components/TapGuard';

export function StatusSheet({ alert, onSend, onClose }) {
  const { t } = useTranslation('acting');

  function choose(status) {
    onClose();
    if (allowedStatuses(alert).includes(status)) onSend({ status });
  }

  return (
    <Sheet visible title={t('common:action.status')} onClose={onClose} testID="status-sheet">
      <TapGuard>
        {sourceOf(alert.source).statuses.map((status) => (
          <ChoiceRow
            key={status}
            icon={STATUS_ICONS[status]}
            label={t(`common:status.${status}`)}
            hint={t(`statusHint.${status}`)}
            selected={status === alert.status}
            onPress={() => choose(status)}
            testID={`status-choice-${status.replace('_', '-')}`}
          />
        ))}
      </TapGuard>
    </Sheet>
  );
}
