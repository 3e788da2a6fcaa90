import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { PREFETCH_THRESHOLD } from '../../../components/lists/pagination';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { useDeleteNoteMutation } from '../../../state/api/notesApi';
import { spacing } from '../../../theme';
import type { NoteSummary } from '../../../types/note';
import { BackupPrompt } from '../../backup/components/BackupPrompt';
import { useNoteReminders } from '../../reminders/hooks/useNoteReminders';
import { useDeletionToast } from '../hooks/useDeletionToast';
import { NoteListRow } from './NoteListRow';
import { QuickCapture } from './QuickCapture';

type ListEntry = NoteSummary | 'pinned' | 'others';

export type NoteListHandle = FlashListRef<ListEntry>;

interface NoteListProps {
  notes: NoteSummary[];
  isSearching: boolean;
  emptyContent: ReactElement | null;
  onEndReached(): void;
  ref: Ref<NoteListHandle>;
}

function insertSectionTitles(notes: NoteSummary[]): ListEntry[] {
  if (!notes[0]?.pinned) {
    return notes;
  }
  return notes.flatMap((note, index): ListEntry[] =>
    note.pinned === notes[index - 1]?.pinned ? [note] : [note.pinned ? 'pinned' : 'others', note],
  );
}

function getEntryKey(entry: ListEntry): string {
  return typeof entry === 'string' ? entry : entry.id;
}

function getEntryType(entry: ListEntry): string {
  return typeof entry;
}

export const NoteList = memoWithStableHandlers(function NoteListView({
  notes,
  isSearching,
  emptyContent,
  onEndReached,
  ref,
}: NoteListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = useContentPadding();
  const reminders = useNoteReminders();
  const showDeletionToast = useDeletionToast();
  const [deleteNote] = useDeleteNoteMutation();
  const entries = useMemo(() => insertSectionTitles(notes), [notes]);

  const handleOpen = useCallback(
    (noteId: string) => navigation.navigate('NoteEditor', { noteId }),
    [navigation],
  );

  const handleDelete = useCallback(
    async (noteId: string) => {
      const { error } = await deleteNote(noteId);
      if (!error) {
        showDeletionToast(noteId);
      }
    },
    [deleteNote, showDeletionToast],
  );

  const renderEntry = useCallback(
    ({ item }: { item: ListEntry }): ReactElement =>
      typeof item === 'string' ? (
        <SectionTitle title={t(`notes.sections.${item}`)} style={styles.sectionTitle} />
      ) : (
        <NoteListRow
          note={item}
          reminderLabel={reminders.get(item.id)?.timeLabel}
          onOpen={handleOpen}
          onDelete={handleDelete}
        />
      ),
    [t, reminders, handleOpen, handleDelete],
  );

  return (
    <FlashList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={
        <>
          <QuickCapture isHidden={isSearching} />
          {!isSearching && <BackupPrompt style={styles.backupPrompt} />}
        </>
      }
      ListEmptyComponent={emptyContent}
      // The default would scroll a note that is added at the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[styles.content, padding]}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  backupPrompt: { marginBottom: spacing.md },
  sectionTitle: { marginBottom: 0, paddingBottom: spacing.sm },
});
