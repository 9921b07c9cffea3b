import { Modal } from 'react-native';

/** A layer over the whole app that keeps focus inside it, and closes on Back or Escape. */
export function Overlay({ label, onShow, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
      onShow={onShow}
    >
      {children}
    </Modal>
  );
}
