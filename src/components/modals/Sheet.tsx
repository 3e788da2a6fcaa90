import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import {
  Actionsheet,
  ActionsheetBackdrop,
  ActionsheetContent,
  ActionsheetDragIndicatorWrapper,
} from '../gluestack';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { useOverlay } from './useOverlay';

export interface OverlayProps {
  isOpen: boolean;
  onClose(): void;
}

interface SheetProps extends OverlayProps {
  title: string;
  /** Replaces the title text; `title` remains the accessibility label. */
  heading?: ReactNode;
  /** Removes the gutters and gaps, for children that are `ListRow`s. */
  isList?: boolean;
  /**
   * Rendered in a portal, one effect after the parent and outside its navigation context. Keep the
   * state of a text field in a component inside the sheet, or its caret jumps.
   */
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  heading,
  isList,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rootProps, motionProps, bottomInset } = useOverlay(isOpen);
  return (
    <Actionsheet {...rootProps} isOpen={isOpen} onClose={onClose}>
      <ActionsheetBackdrop {...motionProps} />
      <ActionsheetContent
        {...motionProps}
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.sheet}
      >
        <ActionsheetDragIndicatorWrapper style={styles.dragArea}>
          <View style={styles.dragIndicator} />
        </ActionsheetDragIndicatorWrapper>
        <View style={styles.header}>
          <View style={styles.title}>
            {heading ?? (
              <Text variant="title" role="heading" numberOfLines={2}>
                {title}
              </Text>
            )}
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginBottom: bottomInset }}
          contentContainerStyle={isList ? styles.list : styles.content}
        >
          {children}
        </ScrollView>
      </ActionsheetContent>
    </Actionsheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: { maxHeight: '92%', backgroundColor: colors.surface },
  dragArea: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  dragIndicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  list: { paddingBottom: spacing.sm },
}));
