import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { useListNotesInfiniteQuery } from '../../state/api/notesApi';
import { NoteList, type NoteListHandle } from './components/NoteList';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<NoteListHandle>(null);
  const [searchText, setSearchText] = useState('');
  // Deferred, so that the typed character shows before the results render.
  const searchQuery = useDeferredValue(searchText.trim());
  const notesQuery = useListNotesInfiniteQuery(searchQuery);
  const { data, currentData, isError, hasNextPage, fetchNextPage } = notesQuery;
  // `data` holds the results of the previous search until those of the current one arrive.
  const pages = (isError ? currentData : data)?.pages;
  const notes = useMemo(() => pages?.flat() ?? [], [pages]);
  const isSearching = searchQuery !== '';
  const hasNoNotes = !isSearching && currentData !== undefined && notes.length === 0;

  function handleSearch(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderEmptyContent(): ReactElement {
    if (hasNoNotes && !isError) {
      return (
        <EmptyState
          icon="document-text-outline"
          badgeIcon="pencil"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
          action={{
            label: t('app.primaryActions.Notes'),
            icon: 'add',
            onPress: () => navigation.navigate('NoteEditor'),
          }}
        />
      );
    }
    if (isSearching && pages) {
      return (
        <EmptyState
          icon="document-text-outline"
          badgeIcon="search"
          title={t('notes.noResultsTitle')}
          message={t('notes.noResultsMessage')}
          action={{ label: t('notes.showAll'), onPress: () => setSearchText('') }}
        />
      );
    }
    return <QueryFallback queries={[notesQuery]} />;
  }

  return (
    <Screen>
      <TabHeader
        title={t('app.tabs.Notes')}
        actions={
          <IconButton
            variant="header"
            icon="trash-outline"
            label={t('notes.trash.title')}
            onPress={() => navigation.navigate('DeletedNotes')}
          />
        }
      >
        {!hasNoNotes && (
          <SearchField label={t('notes.search')} value={searchText} onChangeText={handleSearch} />
        )}
      </TabHeader>
      <NoteList
        ref={listRef}
        notes={notes}
        isSearching={isSearching}
        emptyContent={notes.length === 0 ? renderEmptyContent() : null}
        onEndReached={() => hasNextPage && fetchNextPage()}
      />
    </Screen>
  );
}
