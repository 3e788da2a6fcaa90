import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useState, useSyncExternalStore } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';
import { useCoverBackground } from './ModalBackground';

export interface OverlayProps {
  isOpen: boolean;
  onClose(): void;
}

interface Overlay {
  /** False until the first opening. A closed gluestack overlay would slow the opening of its screen. */
  hasOpened: boolean;
  isActive: boolean;
  /** Makes the overlay inert during its exit animation and while another screen covers its own. */
  rootProps: {
    'aria-hidden': boolean;
    isKeyboardDismissable: boolean;
    pointerEvents: 'auto' | 'none';
    style: ViewStyle;
  };
  motionProps: { transition: { type: 'timing'; duration: number } };
}

/** Like `useIsFocused`, but true outside a screen, as for an overlay inside another overlay. */
function useIsOwnerFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removers = [
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => removers.forEach(removeListener => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Behaviour that sheets and dialogs share. */
export function useOverlay(isOpen: boolean): Overlay {
  const duration = useAnimationDuration();
  // A notification or a deep link can push a screen under the overlay, which then waits with its input.
  const isOwnerFocused = useIsOwnerFocused();
  const isActive = isOpen && isOwnerFocused;
  useCoverBackground(isActive);

  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }

  return {
    hasOpened,
    isActive,
    rootProps: {
      'aria-hidden': !isActive,
      isKeyboardDismissable: isActive,
      pointerEvents: isActive ? 'auto' : 'none',
      style: isOpen && !isOwnerFocused ? styles.hidden : styles.visible,
    },
    motionProps: { transition: { type: 'timing', duration } },
  };
}

const styles = StyleSheet.create({
  visible: { ...StyleSheet.absoluteFill },
  hidden: { ...StyleSheet.absoluteFill, opacity: 0 },
});
