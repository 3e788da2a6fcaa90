import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends Omit<SheetFrameProps, 'isDraggable'> {
  /** Removes the gutters and gaps, for children that are `ListRow`s. */
  isList?: boolean;
}

/** A scrolling bottom sheet. Use `FormSheet` for one with text fields. */
export function Sheet({ isList, children, ...frameProps }: SheetProps): ReactElement {
  return (
    <SheetFrame {...frameProps} isDraggable>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isList ? styles.list : styles.content}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  list: { paddingBottom: spacing.sm },
});
