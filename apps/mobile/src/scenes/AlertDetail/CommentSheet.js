import { sourceOf } from '@secops/core/sources/registry.js';
import { MAX_COMMENT_LENGTH as max } from '@secops/core/triage/requests.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BigButton } from '~/components/BigButton';
import { Field } from '~/components/Field';
import { Sheet } from '~/components/Sheet';
import { TapGuard } from '~/components/TapGuard';
import { FailureNotice } from '~/containers/Acting';
import { useActions } from '~/stores/actions';
import { useDraft, useDrafts } from '~/stores/drafts';

/** The text lives in the drafts store, so closing the sheet or a failed send loses nothing. */
export function CommentSheet({ alert, onSend, onClose }) {
  const { t } = useTranslation('acting');
  const draft = useDraft(alert.id);
  const write = useDrafts((state) => state.write);
  const busy = useActions((state) => Boolean(state.running[alert.id]));
  const [tried, setTried] = useState(false);

  const body = draft.trim();
  const { length } = [...body];
  const tooLong = length > max && t('comment.tooLong', { count: length - max, max });

  async function send() {
    setTried(true);
    if (length === 0 || tooLong || !(await onSend({ body }))?.record) return;
    write(alert.id, '');
    onClose();
  }

  const footer = (
    <>
      <FailureNotice targets={[alert.id]} only="comment" />
      <TapGuard>
        <BigButton
          icon="send"
          label={t('comment.send')}
          busy={busy}
          onPress={send}
          testID="comment-submit"
        />
      </TapGuard>
    </>
  );

  return (
    <Sheet
      visible
      title={t('comment.title')}
      onClose={onClose}
      footer={footer}
      testID="comment-sheet"
    >
      <Field
        multiline
        autoFocus
        label={t('comment.label')}
        hint={t('comment.hint', { source: sourceOf(alert.source).shortName, length, max })}
        error={tooLong || (tried && length === 0 && t('comment.empty'))}
        value={draft}
        // Words added while it is on its way would be cleared along with it.
        onChangeText={(text) => busy || write(alert.id, text)}
        testID="comment-text"
      />
    </Sheet>
  );
}
