import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { TransactionRow } from '../../../components/lists/TransactionRow';
import { isFiltered } from '../../../domain/transactions';
import {
  MAX_HISTORY_PAGE_COUNT,
  useGetFilterTotalsQuery,
  useListHistoryInfiniteQuery,
} from '../../../state/api/historyApi';
import { spacing } from '../../../theme';
import type { TransactionFilter } from '../../../types/transaction';
import { useOpenTransaction } from '../../wallet/hooks/useOpenTransaction';
import type { HistoryItem } from '../historyItems';
import { useHistoryItems } from '../hooks/useHistoryItems';
import { DayHeading } from './DayHeading';
import { EmptyHistory } from './EmptyHistory';
import { FilterTotalsCard } from './FilterTotalsCard';

/** Distance from either end of the list at which the adjacent page loads, in list heights. */
const PREFETCH_THRESHOLD = 2;

const getItemKey = (item: HistoryItem): string => item.key;
const getItemType = (item: HistoryItem): string => item.kind;

function isNearStart(list: FlashListRef<HistoryItem>): boolean {
  return list.getAbsoluteLastScrollOffset() <= list.getWindowSize().height * PREFETCH_THRESHOLD;
}

interface HistoryListProps {
  filter: TransactionFilter;
  onClearFilter(): void;
}

export const HistoryList = memo(function HistoryListView({
  filter,
  onClearFilter,
}: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const openTransaction = useOpenTransaction();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const totalsQuery = useGetFilterTotalsQuery(filter);
  const pagesQuery = useListHistoryInfiniteQuery(filter);
  const { data, hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage } = pagesQuery;
  const items = useHistoryItems(data?.pages);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [filter]);

  // Unlike onEndReached, onStartReached does not fire again when a refetch changes the data.
  useEffect(() => {
    if (hasPreviousPage && listRef.current && isNearStart(listRef.current)) {
      fetchPreviousPage();
    }
  }, [data, hasPreviousPage, fetchPreviousPage]);

  const renderItem: ListRenderItem<HistoryItem> = useCallback(
    ({ item }) => {
      switch (item.kind) {
        case 'day':
          return <DayHeading dayStart={item.dayStart} net={item.net} />;
        case 'row':
          return (
            <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
              <TransactionRow
                transaction={item.transaction}
                isGroupedByDay
                onPress={openTransaction}
              />
            </GroupedRow>
          );
        case 'padding':
          return null;
      }
    },
    [openTransaction],
  );

  // While a new filter loads, the previous rows stay, but the previous empty state does not.
  const isLoading = items.length === 0 && !pagesQuery.currentData;
  if (isLoading || !totalsQuery.data || pagesQuery.isError || totalsQuery.isError) {
    return <QueryFallback queries={[pagesQuery, totalsQuery]} />;
  }
  if (items.length === 0) {
    return <EmptyHistory isFiltered={isFiltered(filter)} onClearFilter={onClearFilter} />;
  }
  return (
    <FlashList
      ref={listRef}
      aria-label={t('history.title')}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListHeaderComponent={<FilterTotalsCard totals={totalsQuery.data} />}
      // Needed only once pages are dropped. Before that it would hide a new first row above the viewport.
      maintainVisibleContentPosition={{
        disabled: data?.pages.length !== MAX_HISTORY_PAGE_COUNT && !hasPreviousPage,
      }}
      onStartReached={() => hasPreviousPage && fetchPreviousPage()}
      onStartReachedThreshold={PREFETCH_THRESHOLD}
      onEndReached={() => hasNextPage && fetchNextPage()}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: spacing.xs }}
    />
  );
});
