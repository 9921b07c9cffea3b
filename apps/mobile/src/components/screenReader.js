import { AccessibilityInfo } from 'react-native';

export function moveReaderTo(element) {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

export function speak(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
