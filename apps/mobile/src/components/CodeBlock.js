import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThemedStyles } from '~/theme';

import { copyText } from './copyText';
import { IconAction } from './IconAction';
import { Text } from './Text';
import { VendorText } from './VendorText';

// More than any phone fits on one line, so a cut here is never seen.
const LONGEST_LINE = 120;

/** A command line or an id, with a copy button. It is cut after `lines` if given, and folds otherwise. */
export function CodeBlock({ text, lines, copyLabel, testID }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  return (
    <View style={styles.block}>
      <View style={styles.code}>
        {lines ? (
          <Text variant="mono" numberOfLines={lines} testID={testID}>
            {revealControls(text.slice(0, lines * LONGEST_LINE))}
          </Text>
        ) : (
          <VendorText variant="mono" limit={300} testID={testID}>
            {text}
          </VendorText>
        )}
      </View>
      <IconAction
        icon="content-copy"
        label={copyLabel ?? t('copyCommand')}
        onPress={() => copyText(text)}
      />
    </View>
  );
}

const themed = ({ colors, space }) => ({
  block: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: space.s,
    backgroundColor: colors.surfaceVariant,
  },
  code: { flex: 1, alignSelf: 'center', paddingVertical: space.s, paddingLeft: space.m },
});
