import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnline } from '~/backend/offline';
import { BigButton } from '~/components/BigButton';
import { Field } from '~/components/Field';
import { Notice } from '~/components/Notice';
import { speak } from '~/components/screenReader';
import { Sheet } from '~/components/Sheet';
import { TapGuard } from '~/components/TapGuard';
import { checkOwner, checksByTyping, phraseFor } from '~/deviceCheck';

/**
 * The sheet before every destructive action. Its button runs the device check, and only a pass
 * reaches `onPassed`. `name` is what a browser user types in place of that check.
 */
export function Confirmation({ title, prompt, name, button, onPassed, onCancel, children }) {
  const { t } = useTranslation('acting');
  const [typed, setTyped] = useState('');
  const [verdict, setVerdict] = useState(null);
  const checking = useRef(false);
  const input = useRef(null);

  async function confirm() {
    if (checking.current || button.disabled || button.busy) return;
    checking.current = true;
    const result = isOnline() ? await checkOwner({ prompt, name, typed }) : 'offline';
    if (result === 'passed') return onPassed();

    checking.current = false;
    setVerdict(result);
    if (result === 'mismatch') input.current.focus();
    else speak(explain(result));
  }

  const explain = (result) => t(result === 'offline' ? 'link:offlineWrite' : `check.${result}`);

  function type(text) {
    setTyped(text);
    setVerdict(null);
  }

  const footer = (
    <>
      {verdict && verdict !== 'mismatch' ? (
        <Notice
          tone={verdict === 'cancelled' ? 'neutral' : 'danger'}
          message={explain(verdict)}
          testID="confirm-problem"
        />
      ) : null}
      <TapGuard>
        <BigButton {...button} onPress={confirm} testID="confirm-submit" />
      </TapGuard>
    </>
  );

  return (
    <Sheet visible title={title} onClose={onCancel} footer={footer} testID="confirm-sheet">
      {children}
      {checksByTyping && !button.disabled ? (
        <Field
          ref={input}
          label={t('check.type', { phrase: phraseFor(name) })}
          value={typed}
          onChangeText={type}
          onSubmitEditing={confirm}
          error={verdict === 'mismatch' && explain(verdict)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          testID="confirm-typed"
        />
      ) : null}
    </Sheet>
  );
}
