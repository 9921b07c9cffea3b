import { revealControls } from '@secops/core/alerts/safeText.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

// Folding away a few words would take more room than showing them.
const FOLD_SLACK = 1.25;

/** Text that an attacker may have written. Beyond about `limit` characters it folds. */
export function VendorText({ children: text, limit = 400, ...props }) {
  const { t } = useTranslation('detail');
  const [open, setOpen] = useState(false);
  const folds = text.length > limit * FOLD_SLACK;
  const shown = folds && !open ? `${text.slice(0, limit).replace(/[\ud800-\udbff]$/, '')}…` : text;
  const words = (
    <Text selectable {...props}>
      {revealControls(shown)}
    </Text>
  );
  if (!folds) return words;

  return (
    <View>
      {words}
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.toggle}>
        <Text variant="captionStrong" tone="primary">
          {t(open ? 'showLess' : 'showAll')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginBottom: -8 } });
