import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/forms/SearchField';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { ListRow } from '../../../components/lists/ListRow';
import { RadioRow } from '../../../components/lists/RadioRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PALETTE } from '../../../domain/palette';
import { useListNotesInfiniteQuery } from '../../../state/api/notesApi';
import { spacing } from '../../../theme';
import type { NoteSummary } from '../../../types/note';
import { toLocalTimestamp } from '../../../domain/localTime';
import { useFormatter } from '../../../i18n/FormatterContext';

/** A fixed height keeps the search field still while the results change. */
const LIST_HEIGHT = 380;

interface NotePickerProps {
  selectedId: string | null;
  onSelect(noteId: string | null): void;
}

export function NotePicker({ selectedId, onSelect }: NotePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const [searchQuery, setSearchQuery] = useState('');
  const notesQuery = useListNotesInfiniteQuery(searchQuery.trim());
  const isSearching = searchQuery.trim() !== '';

  function renderNote({ item }: { item: NoteSummary }): ReactElement {
    return (
      <RadioRow
        isSelected={item.id === selectedId}
        icon={item.itemCount > 0 ? 'checkbox' : 'document-text'}
        iconTint={PALETTE.amber}
        title={item.title || t('reminders.note.untitled')}
        subtitle={formatRelativeDate(toLocalTimestamp(item.updatedAt))}
        onPress={() => onSelect(item.id)}
      />
    );
  }

  const unlinkRow = (
    <ListRow
      icon="unlink"
      iconTint={PALETTE.red}
      title={t('reminders.note.unlink')}
      titleColor="danger"
      onPress={() => onSelect(null)}
    />
  );
  const emptyState = (
    <EmptyState
      isCompact
      icon="document-text-outline"
      badgeIcon={isSearching ? 'search' : 'link'}
      title={t(isSearching ? 'reminders.note.noResultsTitle' : 'reminders.note.emptyTitle')}
      message={t(isSearching ? 'reminders.note.noResultsMessage' : 'reminders.note.emptyMessage')}
    />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          variant="surface"
          label={t('reminders.note.search')}
          value={searchQuery}
          onChangeText={setSearchQuery}
        />
      </View>
      <View style={styles.list}>
        <FlashList
          data={notesQuery.data?.pages.flat()}
          renderItem={renderNote}
          keyExtractor={note => note.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={selectedId !== null && !isSearching ? unlinkRow : null}
          ListEmptyComponent={
            notesQuery.data ? emptyState : <QueryFallback queries={[notesQuery]} />
          }
          onEndReached={notesQuery.hasNextPage ? notesQuery.fetchNextPage : undefined}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  list: { flexShrink: 1, height: LIST_HEIGHT },
});
