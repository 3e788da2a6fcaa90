import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createThemedStyles, radii, useTheme } from '../../theme';
import { Progress } from '../gluestack';

interface ProgressBarProps {
  label: string;
  /** May exceed 100: the bar stops at full width and its accessibility value does not. */
  percent: number;
  /** Fill colour; green by default. */
  tint?: string;
}

export function ProgressBar({ label, percent, tint }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${Math.min(percent, 100)}%`, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Progress
      value={percent}
      aria-label={label}
      aria-valuetext={`${Math.round(percent)}%`}
      tabIndex={-1}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: tint ?? colors.barNormal }, widthStyle]}
      />
    </Progress>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
