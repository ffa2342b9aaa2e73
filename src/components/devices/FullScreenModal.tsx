import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface FullScreenModalProps {
  label: string;
  /** Called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. With no children it is invisible and absorbs taps. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
