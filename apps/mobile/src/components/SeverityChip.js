import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppTheme, useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** Each has an outline of its own, so that none depends on colour. */
export const SEVERITY_ICONS = {
  critical: 'alert-octagon',
  high: 'alert',
  medium: 'alert-rhombus',
  low: 'arrow-down-box',
  info: 'information-outline',
};

export function SeverityChip({ severity, rated = true, testID }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const tone = useAppTheme().severity[severity];
  // Only critical is filled, so it is the first thing the eye finds in a list.
  const [ground, ink] =
    severity === 'critical' ? [tone.solid, tone.onSolid] : [tone.soft, tone.text];
  return (
    <View style={[styles.chip, { backgroundColor: ground }]} testID={testID}>
      <Icon name={rated ? SEVERITY_ICONS[severity] : 'help-rhombus'} size={15} color={ink} />
      <Text variant="captionStrong" style={{ color: ink }}>
        {t(`severity.${rated ? severity : 'unrated'}`)}
      </Text>
    </View>
  );
}

const themed = ({ space }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    paddingLeft: 6,
    paddingRight: space.s,
    paddingVertical: 2,
    borderRadius: 6,
  },
});
