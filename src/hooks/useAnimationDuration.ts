import { useReducedMotion } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme';

/** Returns the duration of a transition in ms, which is under one frame with reduced motion. */
export function useAnimationDuration(): number {
  return useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
}
