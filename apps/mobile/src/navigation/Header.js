import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeaderBottom } from '~/components/headerBottom';
import { IconAction, IconInk } from '~/components/IconAction';
import { Text } from '~/components/Text';
import { useSession } from '~/stores/session';
import { cappedText, useAppTheme, useLargeText, useThemedStyles } from '~/theme';

const TITLE_GROWTH = 1.4;

/** The bar over every screen. It carries the demo banner, so that no screen can be without it. */
export function Header({ navigation, options, back }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const { colors, type } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  const demo = useSession((state) => state.mode === 'demo');
  const { style: titleSize, ...titleCap } = cappedText(type.title, TITLE_GROWTH);

  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && useHeaderBottom.setState({ y: layout.height, banner: demo });

  return (
    <View onLayout={measure} style={[styles.header, { paddingTop: top }]}>
      <IconInk value={colors.onHeader}>
        <View style={[styles.bar, { marginLeft: left, marginRight: right }]}>
          {options.headerLeft?.({ tintColor: colors.onHeader }) ??
            (back ? (
              <IconAction
                icon="arrow-left"
                label={t('back')}
                onPress={navigation.goBack}
                testID="nav-header-back"
              />
            ) : null)}
          <Text
            heading
            aria-level={1}
            numberOfLines={1}
            style={[titleSize, styles.title]}
            {...titleCap}
          >
            {options.title}
          </Text>
          {options.headerRight?.({ tintColor: colors.onHeader })}
        </View>
      </IconInk>
      {demo ? <DemoBanner /> : null}
    </View>
  );
}

function DemoBanner() {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  return (
    <View accessible style={styles.banner} testID="demo-banner">
      <Text variant="micro" style={styles.bannerText}>
        {t('demo.badge')}
      </Text>
      {large ? null : (
        <Text variant="micro" style={styles.bannerText}>
          {t('demo.banner')}
        </Text>
      )}
    </View>
  );
}

const themed = ({ colors, space, tones }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, paddingHorizontal: space.m, color: colors.onHeader },
  banner: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: 2,
    backgroundColor: tones.warning.solid,
  },
  bannerText: { flexShrink: 1, color: tones.warning.onSolid },
});
