import { useEffect, useEffectEvent } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** Not a Modal: iOS will not present one while another is being dismissed. */
export function Overlay({ onShow, children }) {
  const shown = useEffectEvent(onShow);
  useEffect(() => {
    shown();
  }, []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}
