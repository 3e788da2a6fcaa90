import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { AlertDialog, AlertDialogBackdrop, AlertDialogContent } from '../gluestack';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useOverlay, type OverlayProps } from './useOverlay';

interface DialogProps extends OverlayProps {
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm(): void;
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasOpened, rootProps, motionProps } = useOverlay(isOpen);

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  if (!hasOpened) {
    return null;
  }
  return (
    <AlertDialog {...rootProps} isOpen={isOpen} onClose={onClose}>
      <AlertDialogBackdrop {...motionProps} />
      <AlertDialogContent {...motionProps} aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
          <View style={styles.actions}>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={handleConfirm}
            />
            <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
          </View>
        </ScrollView>
      </AlertDialogContent>
    </AlertDialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: { width: '100%', maxWidth: 360, maxHeight: '90%', backgroundColor: colors.surface },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
