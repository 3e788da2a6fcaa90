import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  Actionsheet,
  ActionsheetBackdrop,
  ActionsheetContent,
  ActionsheetDragIndicatorWrapper,
} from '../gluestack';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SheetBody } from './SheetBody';
import { hideSuccessToast } from './toasts';
import { useOverlay, type OverlayProps } from './useOverlay';

/** Taller than a keyboard. */
const MAX_GAP_HEIGHT = 480;

export interface SheetFrameProps extends OverlayProps {
  title: string;
  /** Replaces the title text; `title` remains the accessibility label. */
  heading?: ReactNode;
  /** A drag moves the sheet off screen before `onClose`, so a sheet that may refuse to close has none. */
  isDraggable?: boolean;
  /** Rendered in a portal: one effect after the parent, and outside its navigation and form contexts. */
  children: ReactNode;
}

/** The backdrop, panel and title bar of `Sheet` and `FormSheet`. */
export function SheetFrame({
  isOpen,
  onClose,
  title,
  heading,
  isDraggable,
  children,
}: SheetFrameProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasOpened, isActive, rootProps, motionProps } = useOverlay(isOpen);

  useEffect(() => {
    if (isOpen) {
      // Toasts draw above sheets, so the confirmation of an earlier action would cover a field.
      hideSuccessToast();
    }
  }, [isOpen]);

  if (!hasOpened) {
    return null;
  }
  return (
    <Actionsheet {...rootProps} isOpen={isOpen} trapFocus={isActive} onClose={onClose}>
      <ActionsheetBackdrop {...motionProps} />
      <ActionsheetContent
        {...motionProps}
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.sheet}
      >
        {isDraggable && (
          <ActionsheetDragIndicatorWrapper style={styles.dragArea}>
            <View style={styles.dragIndicator} />
          </ActionsheetDragIndicatorWrapper>
        )}
        <View style={styles.header}>
          <View style={styles.title}>
            {heading ?? (
              <Text variant="title" role="heading" numberOfLines={3}>
                {title}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <SheetBody hasKeyboard={!isDraggable}>{children}</SheetBody>
        <View style={styles.gapFiller} />
      </ActionsheetContent>
    </Actionsheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: { maxHeight: '92%', backgroundColor: colors.surface },
  dragArea: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 56,
    left: 56,
    alignItems: 'center',
    height: 56,
    paddingTop: spacing.sm,
  },
  dragIndicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  // gluestack positions a sheet by its top edge, so one that shrinks leaves a gap until it has moved.
  gapFiller: {
    position: 'absolute',
    top: '100%',
    right: 0,
    left: 0,
    height: MAX_GAP_HEIGHT,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
