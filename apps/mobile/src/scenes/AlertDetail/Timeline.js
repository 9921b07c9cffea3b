import { sourceOf } from '@secops/core/sources/registry.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '~/components/Card';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { useDraft } from '~/stores/drafts';

import { CommentBubble, DraftBubble } from './CommentBubble';
import { TimelineEvent } from './TimelineEvent';

const LATEST = 12;
const EARLIER_STEP = 30;

/** Oldest first, like a conversation. A long one opens on its latest entries. */
export function Timeline({ alert, entries, onResumeDraft }) {
  const { t } = useTranslation('detail');
  const [asked, setAsked] = useState(LATEST);
  const draft = useDraft(alert.id);
  const source = sourceOf(alert.source).shortName;
  const earlier = Math.min(EARLIER_STEP, entries.length - asked);

  return (
    <Card title={t('timeline.title')} testID="alert-detail-timeline">
      {earlier > 0 ? (
        <Touchable onPress={() => setAsked(asked + EARLIER_STEP)}>
          <Text variant="captionStrong" tone="primary">
            {t('timeline.earlier', { count: earlier })}
          </Text>
        </Touchable>
      ) : null}
      {entries.slice(-asked).map((entry) => {
        const Entry = entry.kind === 'comment' ? CommentBubble : TimelineEvent;
        return <Entry key={entry.id} entry={entry} source={source} />;
      })}
      {draft && onResumeDraft ? <DraftBubble text={draft} onPress={onResumeDraft} /> : null}
    </Card>
  );
}
