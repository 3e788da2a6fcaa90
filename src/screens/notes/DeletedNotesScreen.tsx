import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useContentPadding } from '../../components/layout/useContentPadding';
import { Dialog } from '../../components/modals/Dialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { HOUR_MS } from '../../domain/localTime';
import { getRemainingDays, NOTE_RETENTION_DAYS } from '../../domain/notes';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDisclosure } from '../../hooks/useDisclosure';
import {
  useListDeletedNotesInfiniteQuery,
  usePurgeDeletedNotesMutation,
} from '../../state/api/notesApi';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import type { DeletedNoteSummary } from '../../types/note';
import { DeletedNoteMenu } from './components/DeletedNoteMenu';
import { NoteCard } from './components/NoteCard';

export function DeletedNotesScreen({ navigation }: ScreenProps<'DeletedNotes'>): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const now = useCurrentTime(HOUR_MS);
  const notesQuery = useListDeletedNotesInfiniteQuery();
  const [purgeDeletedNotes] = usePurgeDeletedNotesMutation();
  const [selectedNote, setSelectedNote] = useState<DeletedNoteSummary | null>(null);
  const menu = useDisclosure();
  const purgeDialog = useDisclosure();
  const { data, hasNextPage, fetchNextPage } = notesQuery;
  const notes = useMemo(() => data?.pages.flat() ?? [], [data]);
  const retentionMessage = t('notes.trash.retention', { dayCount: NOTE_RETENTION_DAYS });

  function renderNote({ item }: { item: DeletedNoteSummary }): ReactElement {
    return (
      <View style={styles.row}>
        <NoteCard
          note={item}
          caption={t('notes.trash.daysLeft', { count: getRemainingDays(item.deletedAt, now) })}
          onPress={() => {
            setSelectedNote(item);
            menu.open();
          }}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      <Text variant="caption" color="textSubtle" style={styles.retention}>
        {retentionMessage}
      </Text>
      <TextButton label={t('notes.trash.purgeAll')} color="danger" onPress={purgeDialog.open} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="trash-outline"
      badgeIcon="checkmark"
      title={t('notes.trash.emptyTitle')}
      message={retentionMessage}
      action={{ label: t('notes.trash.backToNotes'), onPress: navigation.goBack }}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('notes.trash.title')} />
      <FlashList
        data={notes}
        renderItem={renderNote}
        keyExtractor={note => note.id}
        ListHeaderComponent={notes.length > 0 ? header : null}
        ListEmptyComponent={data ? emptyState : <QueryFallback queries={[notesQuery]} />}
        onEndReached={() => hasNextPage && fetchNextPage()}
        contentContainerStyle={[styles.content, padding]}
      />
      {selectedNote && <DeletedNoteMenu {...menu.props} note={selectedNote} />}
      <Dialog
        {...purgeDialog.props}
        title={t('notes.trash.purgeAllTitle')}
        message={t('notes.trash.purgeAllMessage')}
        confirmLabel={t('notes.trash.purge')}
        isDestructive
        onConfirm={() => purgeDeletedNotes()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  retention: { flex: 1 },
  row: { paddingBottom: spacing.md },
});
