import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS } from '../../theme';
import { useCoverBackground } from './ModalBackground';

export interface OverlayProps {
  isOpen: boolean;
  onClose(): void;
}

interface Overlay {
  /** Makes the overlay inert during its exit animation. */
  rootProps: { 'aria-hidden': boolean; pointerEvents: 'auto' | 'none' };
  motionProps: { transition: { type: 'timing'; duration: number } };
  /** Height of the keyboard, or else of the bottom safe area. */
  bottomInset: number;
}

/** Behaviour that sheets and dialogs share. */
export function useOverlay(isOpen: boolean): Overlay {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  useCoverBackground(isOpen);
  return {
    rootProps: { 'aria-hidden': !isOpen, pointerEvents: isOpen ? 'auto' : 'none' },
    motionProps: {
      transition: { type: 'timing', duration: isMotionReduced ? 1 : ANIMATION_DURATION_MS },
    },
    bottomInset: Math.max(keyboardHeight, insets.bottom),
  };
}
