import { useTranslation } from 'react-i18next';

import { BigButton } from './BigButton';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before a step that loses something. It closes itself, then calls `onConfirm`. */
export function QuestionSheet({ message, confirmLabel, onConfirm, onClose, children, ...props }) {
  const { t } = useTranslation();
  function confirm() {
    onClose();
    onConfirm();
  }
  const footer = (
    <>
      <BigButton tone="danger" label={confirmLabel} onPress={confirm} testID="question-confirm" />
      <BigButton outlined label={t('back')} onPress={onClose} testID="question-back" />
    </>
  );
  return (
    <Sheet {...props} onClose={onClose} footer={footer}>
      {children}
      <Text>{message}</Text>
    </Sheet>
  );
}
