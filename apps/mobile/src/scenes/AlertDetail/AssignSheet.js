import { revealControls } from '@secops/core/alerts/safeText.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { MAX_ASSIGNEE_LENGTH } from '@secops/core/triage/requests.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { BigButton } from '~/components/BigButton';
import { ChoiceRow } from '~/components/ChoiceRow';
import { EmptyState } from '~/components/EmptyState';
import { Field } from '~/components/Field';
import { Notice } from '~/components/Notice';
import { Sheet } from '~/components/Sheet';
import { TapGuard } from '~/components/TapGuard';
import { Text } from '~/components/Text';
import { Unfolding } from '~/components/Unfolding';
import { FailureNotice } from '~/containers/Acting';
import { useLoad } from '~/hooks/useLoad';
import { useActions } from '~/stores/actions';
import { useSession } from '~/stores/session';

const SEARCH_ABOVE = 8;

/** An organisation's members, or a name to type where there is no organisation. */
export function AssignSheet({ alert, onSend, onClose }) {
  const { t } = useTranslation('acting');
  const read = useCallback(
    async () => ({ members: await backend().listAssignees(alert.source) }),
    [alert.source],
  );
  const { data, error, reload } = useLoad(read);
  if (data?.members === null) return <NameSheet alert={alert} onSend={onSend} onClose={onClose} />;

  function choose(assignee) {
    onClose();
    onSend({ assignee });
  }

  return (
    <Sheet visible title={t('common:action.assign')} onClose={onClose} testID="assign-sheet">
      {error ? (
        <Notice
          tone="danger"
          message={error.code === 'offline' ? t('link:offlineWrite') : error.message}
          action={{ label: t('retry'), onPress: reload }}
        />
      ) : null}
      {!data && !error ? <EmptyState busy message={t('loading')} /> : null}
      {data ? <Members members={data.members} current={alert.assignee} onChoose={choose} /> : null}
    </Sheet>
  );
}

function Members({ members, current, onChoose }) {
  const { t } = useTranslation('acting');
  const myId = useSession((state) => state.profile?.id);
  const [query, setQuery] = useState('');

  const namesOf = ({ displayName, email }) => [displayName.toLowerCase(), email.toLowerCase()];
  const found = members
    .filter((member) => namesOf(member).some((name) => name.includes(query.trim().toLowerCase())))
    .sort((one, other) => (other.id === myId) - (one.id === myId));

  function renderMember(member) {
    const name = revealControls(member.displayName);
    return (
      <ChoiceRow
        key={member.id}
        icon="account-circle-outline"
        label={member.id === myId ? t('assign.me', { name }) : name}
        hint={member.email}
        selected={namesOf(member).includes(current?.toLowerCase())}
        onPress={() => onChoose(member.email)}
        testID="assign-member"
      />
    );
  }

  return (
    <>
      {members.length > SEARCH_ABOVE ? (
        <Field
          label={t('assign.search')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : null}
      {found.length === 0 ? (
        <Text tone="muted">{t(query ? 'assign.noMatch' : 'assign.empty')}</Text>
      ) : null}
      <TapGuard>
        <Unfolding items={found} first={30} step={50} renderItem={renderMember} />
        {current ? (
          <ChoiceRow
            icon="account-off-outline"
            label={t('assign.nobody')}
            onPress={() => onChoose(null)}
            testID="assign-nobody"
          />
        ) : null}
      </TapGuard>
    </>
  );
}

function NameSheet({ alert, onSend, onClose }) {
  const { t } = useTranslation('acting');
  const [name, setName] = useState(alert.assignee ?? '');
  const [missing, setMissing] = useState(false);
  const busy = useActions((state) => Boolean(state.running[alert.id]));

  // The sheet stays open on a failure, so that the name need not be typed again.
  async function send(assignee) {
    setMissing(assignee === '');
    if (assignee !== '' && (await onSend({ assignee }))?.record) onClose();
  }

  const label = t('common:action.assign');
  const footer = (
    <>
      <FailureNotice targets={[alert.id]} only="assign" />
      <TapGuard>
        <BigButton
          icon="account-arrow-left-outline"
          label={label}
          busy={busy}
          onPress={() => send(name.trim())}
          testID="assign-submit"
        />
      </TapGuard>
    </>
  );

  return (
    <Sheet visible title={label} onClose={onClose} footer={footer} testID="assign-sheet">
      <Field
        label={t('assign.analyst')}
        hint={t('assign.analystHint', { source: sourceOf(alert.source).shortName })}
        error={missing && t('assign.analystMissing')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => send(name.trim())}
        maxLength={MAX_ASSIGNEE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        testID="assign-name"
      />
      {alert.assignee ? (
        <TapGuard>
          <BigButton
            outlined
            icon="account-off-outline"
            label={t('assign.remove')}
            disabled={busy}
            onPress={() => send(null)}
            testID="assign-nobody"
          />
        </TapGuard>
      ) : null}
    </Sheet>
  );
}
