import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated from 'react-native-reanimated';
import { createThemedStyles, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { useRowCollapse } from './useRowCollapse';

const DELETE_THRESHOLD = 96;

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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { rowProps, collapseRow } = useRowCollapse(recordId);
  const [draggedRecordId, setDraggedRecordId] = useState<string | null>(null);
  const isDragged = draggedRecordId === recordId;

  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  async function handleSwipeEnd(): Promise<void> {
    await collapseRow(onDelete);
    // The row is still listed when the deletion failed.
    swipeableRef.current?.close();
  }

  return (
    <Animated.View {...rowProps}>
      <Swipeable
        ref={swipeableRef}
        rightThreshold={DELETE_THRESHOLD}
        onSwipeableOpenStartDrag={() => setDraggedRecordId(recordId)}
        onSwipeableWillOpen={handleSwipeEnd}
        onSwipeableClose={() => setDraggedRecordId(null)}
        containerStyle={style}
        childrenContainerStyle={styles.row}
        renderRightActions={() => (
          <View style={[styles.action, isDragged && styles.visibleAction]}>
            {isDragged && <Icon name="trash" size={22} color="onDanger" />}
          </View>
        )}
      >
        {children({
          accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
          onAccessibilityAction: () => onDelete(),
        })}
      </Swipeable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.surface },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
  },
  // Behind a row at rest, the colour would show in the antialiased edge of each rounded corner.
  visibleAction: { backgroundColor: colors.danger },
}));
