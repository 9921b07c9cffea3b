import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_MS = 400;

/**
 * Ignores touches for a moment after it appears and after `layout` changes, so that the second
 * half of a double tap cannot land on a button that has just moved under the thumb.
 */
export function TapGuard({ layout = '', style, children }) {
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(layout), GUARD_MS);
    return () => {
      clearTimeout(timer);
      setSettled(null);
    };
  }, [layout]);

  return <View style={[style, settled !== layout && styles.deaf]}>{children}</View>;
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
