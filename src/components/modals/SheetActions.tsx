import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface SheetActionsProps {
  primary: ComponentProps<typeof Button>;
  deleteLabel: string;
  /** Omitted when there is nothing to delete. */
  onDelete?(): void;
}

/** The footer of a `SheetForm` that edits one record. */
export function SheetActions({ primary, deleteLabel, onDelete }: SheetActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      {onDelete && (
        <IconButton icon="trash-outline" color="danger" label={deleteLabel} onPress={onDelete} />
      )}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  primary: { flex: 1 },
});
