import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconButton } from '../../components/ui/IconButton';
import type { ScreenProps } from '../../types/navigation';
import type { TransactionFilter } from '../../types/transaction';
import { FilterBar } from './components/FilterBar';
import { HistoryList } from './components/HistoryList';

/** A search scans the whole history, and the database queue cannot cancel a superseded one. */
const SEARCH_DEBOUNCE_MS = 150;

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TransactionFilter>(route.params?.filter ?? {});
  const [searchText, setSearchText] = useState(filter.searchQuery ?? '');
  const searchQuery = searchText.trim() || undefined;

  useEffect(() => {
    if (searchQuery === filter.searchQuery) {
      return undefined;
    }
    const timer = setTimeout(() => setFilter({ ...filter, searchQuery }), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filter, searchQuery]);

  const clearFilter = useCallback(() => {
    setSearchText('');
    setFilter({});
  }, []);

  return (
    <Screen>
      <ScreenHeader
        title={t('history.title')}
        actions={
          <IconButton
            variant="header"
            icon="share-outline"
            label={t('history.export')}
            onPress={() => navigation.navigate('CsvExport', { filter })}
          />
        }
      >
        <SearchField
          label={t('history.search')}
          value={searchText}
          autoFocus={route.params?.isSearchFocused}
          onChangeText={setSearchText}
        />
      </ScreenHeader>
      <FilterBar filter={filter} onChange={setFilter} />
      <HistoryList filter={filter} onClearFilter={clearFilter} />
    </Screen>
  );
}
