import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { DiscardDialog } from './DiscardDialog';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

const [ChangeListenerContext, useChangeListener] =
  createRequiredContext<(hasChanges: boolean) => void>('ChangeListenerContext');

/**
 * A bottom sheet that asks before discarding changes. Its child is a component that owns the form
 * state and renders `SheetForm`: state held outside the portal arrives late and moves the caret.
 */
export function FormSheet({
  onClose,
  children,
  ...frameProps
}: Omit<SheetFrameProps, 'isDraggable'>): ReactElement {
  const [hasChanges, setHasChanges] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(false);
  const dialog = useDisclosure();

  // Each opening mounts a new form, also during the exit animation of the previous one.
  if (frameProps.isOpen !== wasOpen) {
    setWasOpen(frameProps.isOpen);
    setOpenCount(frameProps.isOpen ? openCount + 1 : openCount);
  }

  return (
    <>
      <SheetFrame {...frameProps} onClose={frameProps.isOpen && hasChanges ? dialog.open : onClose}>
        <ChangeListenerContext key={openCount} value={setHasChanges}>
          {children}
        </ChangeListenerContext>
      </SheetFrame>
      <DiscardDialog {...dialog.props} onDiscard={onClose} />
    </>
  );
}

interface SheetFormProps {
  hasChanges: boolean;
  /** The main action. It stays below the scrolling fields and above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function SheetForm({ hasChanges, footer, children }: SheetFormProps): ReactElement {
  const reportChanges = useChangeListener();
  useEffect(() => reportChanges(hasChanges), [reportChanges, hasChanges]);
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
