import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { cappedText, useAppTheme, useThemedStyles } from '~/theme';

import { TABS } from './routes';

// Five labels share the width of a small phone.
const LABEL_GROWTH = 1.15;
const MAX_BADGE = 99;
// VoiceOver has no word for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const useNoBadge = () => 0;
const kebab = (name) => name.replace(/(?!^)[A-Z]/g, '-$&').toLowerCase();

/** Sizes itself to its labels, where the stock bar has a fixed height that clips them. */
export function TabBar({ state, navigation, insets }) {
  const styles = useThemedStyles(themed);

  function open(route, active) {
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!active && !press.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, at) => (
        <Tab
          key={route.key}
          {...TABS.find(({ name }) => name === route.name)}
          active={at === state.index}
          onPress={() => open(route, at === state.index)}
        />
      ))}
    </View>
  );
}

function Tab({ name, title, icon, useBadge = useNoBadge, active, onPress }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const small = cappedText(useAppTheme().type.micro, LABEL_GROWTH);
  const count = useBadge();
  const badge = count > MAX_BADGE ? `${MAX_BADGE}+` : count;
  const tone = active ? 'primary' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={active}
      aria-label={badge ? `${t(title)}, ${badge}` : t(title)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(title)}
      onPress={onPress}
      style={styles.tab}
      testID={`nav-tab-${kebab(name)}`}
    >
      <View style={[styles.pill, active && styles.activePill]}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <Text {...small} tone={tone} numberOfLines={1}>
        {t(title)}
      </Text>
      {/* After the label, so that the visible words come in the order that they are spoken. */}
      {badge ? (
        <Text {...small} style={[small.style, styles.badge]}>
          {badge}
        </Text>
      ) : null}
    </Touchable>
  );
}

const themed = ({ colors, space, tones }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: space.xs },
  pill: { width: 52, paddingVertical: 3, alignItems: 'center', borderRadius: 14 },
  activePill: { backgroundColor: tones.primary.soft },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: space.xs,
    paddingHorizontal: 5,
    borderRadius: 9,
    overflow: 'hidden',
    color: tones.danger.onSolid,
    backgroundColor: tones.danger.solid,
  },
});
