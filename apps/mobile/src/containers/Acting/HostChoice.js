import { splitId } from '@secops/core/alerts/ids.js';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '~/components/ChoiceRow';
import { Sheet } from '~/components/Sheet';
import { TapGuard } from '~/components/TapGuard';
import { Unfolding } from '~/components/Unfolding';

const ID_PREFIX = 8;

export function HostChoice({ action, hosts, onChoose, onClose }) {
  const { t } = useTranslation('acting');

  // Names are not unique, so each row also shows the start of the host's id.
  function renderHost(host) {
    const { nativeId } = splitId(host.id);
    const hint = [host.os, nativeId.slice(0, ID_PREFIX)].filter(Boolean).join(' · ');
    return (
      <ChoiceRow
        key={host.id}
        icon="monitor"
        label={revealControls(host.hostname ?? nativeId)}
        hint={revealControls(hint)}
        onPress={() => onChoose(host)}
        testID="host-choice-row"
      />
    );
  }

  return (
    <Sheet visible title={t(`${action}.choose`)} onClose={onClose} testID="host-choice-sheet">
      <TapGuard>
        <Unfolding items={hosts} first={30} step={50} renderItem={renderHost} />
      </TapGuard>
    </Sheet>
  );
}
