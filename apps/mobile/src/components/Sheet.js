import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme, useThemedStyles } from '~/theme';

import { useHeaderBottom } from './headerBottom';
import { IconAction, IconInk } from './IconAction';
import { Overlay } from './Overlay';
import { moveReaderTo } from './screenReader';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

// Reanimated skips this when the system asks for reduced motion.
const RISE = FadeInDown.duration(160);

/** A bottom sheet that stays above the keyboard. Focus moves to its title, and back on closing. */
export function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, testID, children }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const { space } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bannerBottom = useHeaderBottom(({ y, banner }) => (banner ? y : 0));
  const heading = useRef(null);

  return (
    <Overlay label={title} onClose={onClose} onShow={() => moveReaderTo(heading.current)}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: bannerBottom || insets.top + space.xl }]}
      >
        <Animated.View
          entering={RISE}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
          testID={testID}
        >
          <IconInk value={null}>
            <View style={styles.top}>
              <Text ref={heading} variant="title" heading style={styles.title}>
                {title}
              </Text>
              <IconAction icon="close" label={t('close')} onPress={onClose} testID="sheet-close" />
            </View>
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </IconInk>
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </KeyboardAvoidingView>
      <ToastHost />
    </Overlay>
  );
}

const themed = ({ colors, space }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  // After the sheet in the tree, so that focus lands in the sheet first.
  outside: { position: 'absolute', inset: 0 },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  title: { flex: 1 },
  content: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.s },
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    gap: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
});
