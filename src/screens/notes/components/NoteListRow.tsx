import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SwipeToDelete } from '../../../components/lists/SwipeToDelete';
import { getDayRange, toLocalTimestamp } from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';
import { radii, shadows, spacing } from '../../../theme';
import type { NoteSummary } from '../../../types/note';
import { NoteCard } from './NoteCard';

interface NoteListRowProps {
  note: NoteSummary;
  reminderLabel: string | undefined;
  onOpen(noteId: string): void;
  onDelete(noteId: string): Promise<void>;
}

function NoteListRowContent({
  note,
  reminderLabel,
  onOpen,
  onDelete,
}: NoteListRowProps): ReactElement {
  const { today, formatRelativeDate, formatTime } = useFormatter();
  const updatedAt = toLocalTimestamp(note.updatedAt);
  const date = formatRelativeDate(updatedAt);
  const isToday = getDayRange(updatedAt).start === today;

  return (
    <SwipeToDelete recordId={note.id} onDelete={() => onDelete(note.id)} style={styles.frame}>
      {accessibilityProps => (
        <NoteCard
          {...accessibilityProps}
          note={note}
          caption={isToday ? `${date}, ${formatTime(updatedAt)}` : date}
          reminderLabel={reminderLabel}
          onPress={() => onOpen(note.id)}
        />
      )}
    </SwipeToDelete>
  );
}

export const NoteListRow = memo(NoteListRowContent);

const styles = StyleSheet.create({
  frame: { marginBottom: spacing.md, borderRadius: radii.card, boxShadow: shadows.card },
});
