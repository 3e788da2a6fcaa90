import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconButton } from '../../components/ui/IconButton';
import { useAppSelector } from '../../state/hooks';
import type { ScreenProps } from '../../types/navigation';
import type { TransactionFilter } from '../../types/transaction';
import { AmountMaskScope } from '../wallet/components/AmountMaskScope';
import { ShowAmountsButton } from '../wallet/components/ShowAmountsButton';
import { FilterBar } from './components/FilterBar';
import { HistoryList } from './components/HistoryList';

/** A search scans the whole history, and the database queue cannot cancel a superseded one. */
const SEARCH_DEBOUNCE_MS = 150;

export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const areAmountsHidden = useAppSelector(state => state.display.areAmountsHidden);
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
          <>
            {areAmountsHidden && <ShowAmountsButton />}
            <IconButton
              variant="header"
              icon="share-outline"
              label={t('history.export')}
              onPress={() => navigation.navigate('CsvExport', { filter })}
            />
          </>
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
      <AmountMaskScope>
        <HistoryList filter={filter} onClearFilter={clearFilter} />
      </AmountMaskScope>
    </Screen>
  );
}
