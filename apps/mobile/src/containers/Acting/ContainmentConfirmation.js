import { splitId } from '@secops/core/alerts/ids.js';
import { revealControls } from '@secops/core/alerts/safeText.js';
import { containmentActions } from '@secops/core/triage/permissions.js';
import { MAX_REASON_LENGTH } from '@secops/core/triage/requests.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { containmentOf } from '~/components/ContainmentLabel';
import { Field } from '~/components/Field';
import { Notice } from '~/components/Notice';
import { Text } from '~/components/Text';
import { HostFacts } from '~/containers/HostFacts';
import { useWatchedHost } from '~/hooks/useWatchedHost';

import { Confirmation } from './Confirmation';
import { CONTAINMENT_LOOKS } from './ContainmentButtons';
import { containmentWarnings } from './containmentWarnings';
import { HostChoice } from './HostChoice';

const TITLE_IN_REASON = 200;

/** Answers `{hostId, hostname, reason}`. Of several hosts none is preselected. */
export function ContainmentConfirmation({ hosts, ...props }) {
  const { action, alert, onAnswer } = props;
  // Even the last eligible host of several is chosen by hand: it may not be the one on screen.
  const [chosen, setChosen] = useState((alert?.hosts ?? hosts).length === 1 ? hosts[0] : null);
  return chosen ? (
    <HostConfirmation listed={chosen} {...props} />
  ) : (
    <HostChoice action={action} hosts={hosts} onChoose={setChosen} onClose={() => onAnswer(null)} />
  );
}

function HostConfirmation({ action, listed, connectionId, alert, onAnswer }) {
  const { t } = useTranslation('acting');
  const { host: read, fresh, settled } = useWatchedHost(connectionId, listed.id);
  const host = read ?? listed;
  const name = host.hostname ?? splitId(host.id).nativeId;
  const [reason, setReason] = useState(() =>
    t(`${action}.reason`, {
      context: alert && 'alert',
      title: alert && revealControls(alert.title).slice(0, TITLE_IN_REASON),
    }),
  );

  const needless = fresh && !containmentActions('member', host).includes(action);
  const warnings = needless ? [] : containmentWarnings({ action, host, listed, fresh, settled });
  const button = {
    ...CONTAINMENT_LOOKS[action],
    label: settled ? t(`common:action.${action}`) : t('host.reading'),
    busy: !settled,
    disabled: needless,
  };

  return (
    <Confirmation
      title={t(`${action}.title`)}
      prompt={t(`${action}.prompt`, { name: revealControls(name) })}
      name={name}
      button={button}
      onPassed={() => onAnswer({ hostId: host.id, hostname: host.hostname ?? undefined, reason })}
      onCancel={() => onAnswer(null)}
    >
      <Text variant="title" tone={button.tone} selectable testID="confirm-host-name">
        {revealControls(name)}
      </Text>
      {needless ? (
        <Notice message={t(`already.${containmentOf(host)}`)} testID="confirm-needless" />
      ) : null}
      {warnings.map(({ key, tone, words }) => (
        <Notice key={key} tone={tone} message={t(key, words)} testID="confirm-warning" />
      ))}
      <HostFacts host={host} connectionId={connectionId} />
      {needless ? null : (
        <Field
          label={t('reason.label')}
          hint={t('reason.hint')}
          value={reason}
          onChangeText={setReason}
          maxLength={MAX_REASON_LENGTH}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          testID="confirm-reason"
        />
      )}
    </Confirmation>
  );
}
