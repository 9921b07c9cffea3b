import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme, useThemedStyles } from '~/theme';

import { useHeaderBottom } from './headerBottom';

/** A page under the header. With `scroll={false}` it is unpadded, for a list that scrolls itself. */
export function Screen({ scroll = true, footer, refreshControl, testID, children }) {
  const styles = useThemedStyles(themed);
  const { space } = useAppTheme();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const clearOfHomeBar = { paddingBottom: space.m + (aboveTabs ? 0 : insets.bottom) };
  const headerBottom = useHeaderBottom((state) => state.y);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerBottom}
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
      testID={testID}
    >
      {scroll ? (
        <ScrollView
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer ? <View style={[styles.footer, clearOfHomeBar]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const themed = ({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: space.m, gap: space.m },
  footer: {
    padding: space.m,
    gap: space.s,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
});
