import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme, useThemedStyles } from '~/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { useToast } from './toast';

const SHOWN_MS = 3500;
const FAILURE_SHOWN_MS = 9000;
const ICONS = { success: 'check-circle', danger: 'alert-circle', warning: 'alert' };

/** One sits at the root and one in each open sheet, since a modal covers the root. */
export function ToastHost() {
  const styles = useThemedStyles(themed);
  const { tones, space } = useAppTheme();
  const insets = useSafeAreaInsets();
  const id = useId();
  const current = useToast((state) => (state.hosts.at(-1) === id ? state.current : null));

  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  useEffect(() => {
    if (!current) return undefined;
    const shownMs = current.tone === 'danger' ? FAILURE_SHOWN_MS : SHOWN_MS;
    const timer = setTimeout(() => useToast.setState({ current: null }), shownMs);
    return () => clearTimeout(timer);
  }, [current]);

  const tone = current && tones[current.tone];
  return (
    <View role="status" style={[styles.layer, { top: insets.top + space.xs }]}>
      {current ? (
        <View style={[styles.toast, { backgroundColor: tone.solid }]} testID="toast">
          <Icon name={ICONS[current.tone] ?? 'information'} color={tone.onSolid} />
          <Text variant="label" style={[styles.message, { color: tone.onSolid }]}>
            {current.message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const themed = ({ colors, radius, space, target }) => ({
  // At the top and untouchable, so that it never covers or swallows a tap on the action bar.
  layer: { position: 'absolute', left: space.s, right: space.s, pointerEvents: 'none' },
  toast: {
    minHeight: target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius,
    boxShadow: `0 2px 8px ${colors.backdrop}`,
  },
  message: { flex: 1 },
});
