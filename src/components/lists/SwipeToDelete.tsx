import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { useRowCollapse } from './useRowCollapse';
import { useSwipeLeft } from './useSwipeLeft';

interface SwipeToDeleteProps {
  /** Id of the record. FlashList recycles rows, so the swipe resets when it changes. */
  recordId: string;
  onDelete(): Promise<void>;
  /** Renders the row, which must spread the props that expose the swipe to screen readers. */
  children(accessibilityProps: AccessibilityProps): ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function SwipeToDelete({
  recordId,
  onDelete,
  children,
  style,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rowProps, collapseRow } = useRowCollapse(recordId);
  const { gesture, offsetStyle, isDisplaced } = useSwipeLeft(recordId, () => collapseRow(onDelete));

  return (
    <Animated.View {...rowProps}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={[styles.frame, style]}>
          {isDisplaced && (
            <View style={styles.action}>
              <Icon name="trash" size={22} color="onDanger" />
            </View>
          )}
          <Animated.View style={[styles.row, offsetStyle]}>
            {children({
              accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
              onAccessibilityAction: () => onDelete(),
            })}
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden' },
  row: { backgroundColor: colors.surface },
  action: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
    backgroundColor: colors.danger,
  },
}));
