import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Draws the first few of `items` and more on request, so that a huge list costs nothing unasked. */
export function Unfolding({ items, first, step = 20, renderItem, testID }) {
  const { t } = useTranslation('detail');
  const [asked, setAsked] = useState(first);
  // A button that hides a single item saves nothing.
  const shown = items.length === asked + 1 ? items.length : asked;
  const hidden = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {hidden > 0 ? (
        <Touchable onPress={() => setAsked(asked + step)} testID={testID}>
          <Text variant="captionStrong" tone="primary">
            {hidden > step
              ? t('showMoreOf', { count: step, hidden })
              : t('showMore', { count: hidden })}
          </Text>
        </Touchable>
      ) : null}
    </>
  );
}
