import { useEffect, useRef, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';

/** Outlasts the reload of a list, so that only a row whose removal failed expands again. */
const EXPAND_DELAY_MS = 500;

interface RowCollapse {
  /** Props of the `Animated.View` around the row. */
  rowProps: Pick<ComponentProps<typeof Animated.View>, 'onLayout' | 'style'>;
  /** Shrinks the row to no height, and then calls `removeRecord`. */
  collapseRow(removeRecord: () => unknown): Promise<void>;
}

/** Animates the removal of a row. FlashList recycles rows, so a new `recordId` resets it. */
export function useRowCollapse(recordId: string): RowCollapse {
  const duration = useAnimationDuration();
  const measuredHeightRef = useRef(0);
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    marginBottom: -height.get() * progress.get(),
    opacity: 1 - progress.get(),
    transform: [{ scaleY: 1 - progress.get() }],
  }));

  useEffect(() => progress.set(0), [progress, recordId]);

  async function collapseRow(removeRecord: () => unknown): Promise<void> {
    height.set(measuredHeightRef.current);
    progress.set(withTiming(1, { duration }));
    await new Promise<void>(resolve => setTimeout(resolve, duration));
    await removeRecord();
    progress.set(withDelay(EXPAND_DELAY_MS, withTiming(0, { duration }), ReduceMotion.Never));
  }

  return {
    rowProps: {
      onLayout: event => {
        measuredHeightRef.current = event.nativeEvent.layout.height;
      },
      style: [styles.row, animatedStyle],
    },
    collapseRow,
  };
}

const styles = StyleSheet.create({
  row: { transformOrigin: 'top' },
});
