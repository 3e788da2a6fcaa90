import { useEffect, useMemo, useRef, useState, type ComponentProps } from 'react';
import { Dimensions } from 'react-native';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnimationDuration } from '../../hooks/useAnimationDuration';

// In dp.
const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 96;

/** A release counts as if the drag had continued for this long, so that a short flick is a swipe. */
const MOMENTUM_SECONDS = 0.05;

interface SwipeLeft {
  gesture: PanGesture;
  /** Style of the `Animated.View` that follows the finger. */
  offsetStyle: ComponentProps<typeof Animated.View>['style'];
  /** True from the start of a drag until the row is back at rest. */
  isDisplaced: boolean;
}

/**
 * Slides a row off the screen and calls `onSwipe`. FlashList recycles rows, so a new `recordId`
 * resets it. Gesture Handler's Swipeable would mount six animated views and two gestures per row.
 */
export function useSwipeLeft(recordId: string, onSwipe: () => Promise<void>): SwipeLeft {
  const duration = useAnimationDuration();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const [isDisplaced, setIsDisplaced] = useState(false);
  const onSwipeRef = useRef(onSwipe);
  // A touch can outlast its record, and its release would then remove the row's next record.
  const isTouchStaleRef = useRef(false);

  useEffect(() => {
    onSwipeRef.current = onSwipe;
  });

  useEffect(() => {
    isTouchStaleRef.current = true;
    offset.set(0);
    setIsDisplaced(false);
  }, [offset, recordId]);

  // A new configuration is sent to the native handler, so a recycled row keeps the same one.
  const config = useMemo((): PanGestureConfig => {
    function handleTouchStart(): void {
      isTouchStaleRef.current = false;
    }

    async function handleRelease(isSwipe: boolean): Promise<void> {
      if (isSwipe && !isTouchStaleRef.current) {
        offset.set(withTiming(-Dimensions.get('window').width, { duration }));
        await onSwipeRef.current();
      }
      // A swiped row is still listed when its removal failed.
      offset.set(
        withTiming(0, { duration }, isFinished => {
          if (isFinished) {
            scheduleOnRN(setIsDisplaced, false);
          }
        }),
      );
    }

    return {
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onBegin: () => {
        'worklet';
        scheduleOnRN(handleTouchStart);
      },
      onActivate: () => {
        'worklet';
        scheduleOnRN(setIsDisplaced, true);
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        offset.set(Math.min(translationX, 0));
      },
      onDeactivate: ({ canceled, translationX, velocityX }) => {
        'worklet';
        const distance = -(translationX + velocityX * MOMENTUM_SECONDS);
        scheduleOnRN(handleRelease, !canceled && distance > SWIPE_DISTANCE);
      },
    };
  }, [duration, offset]);

  return { gesture: usePanGesture(config), offsetStyle, isDisplaced };
}
