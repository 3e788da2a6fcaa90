import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { PREFETCH_THRESHOLD } from '../../../components/lists/pagination';
import { isFiltered } from '../../../domain/transactions';
import {
  useGetFilterTotalsQuery,
  useListHistoryInfiniteQuery,
} from '../../../state/api/historyApi';
import { spacing } from '../../../theme';
import type { TransactionFilter } from '../../../types/transaction';
import { buildHistoryItems, type HistoryItem } from '../historyItems';
import { DayHeading } from './DayHeading';
import { EmptyHistory } from './EmptyHistory';
import { FilterTotalsCard } from './FilterTotalsCard';
import { HistoryRow } from './HistoryRow';

const getItemKey = (item: HistoryItem): string => item.key;
const getItemType = (item: HistoryItem): string => item.kind;

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  return item.kind === 'day' ? (
    <DayHeading dayStart={item.dayStart} net={item.net} />
  ) : (
    <HistoryRow transaction={item.transaction} isFirst={item.isFirst} isLast={item.isLast} />
  );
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
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const pagesQuery = useListHistoryInfiniteQuery(filter);
  const { data, hasNextPage, fetchNextPage } = pagesQuery;
  const items = useMemo(() => buildHistoryItems(data?.pages ?? []), [data]);
  // The totals scan every match, so they follow the first page, and only when it has a row.
  const hasMatches = Boolean(pagesQuery.currentData?.pages[0]?.transactions.length);
  const totalsQuery = useGetFilterTotalsQuery(filter, { skip: !hasMatches });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  // While a new filter loads, the previous rows stay, but the previous empty state does not.
  const isLoading = items.length === 0 && !pagesQuery.currentData;
  if (isLoading || pagesQuery.isError || totalsQuery.isError) {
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
      ListHeaderComponent={<FilterTotalsCard totals={totalsQuery.currentData} />}
      // The default would hide a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && fetchNextPage()}
      onEndReachedThreshold={PREFETCH_THRESHOLD}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: spacing.xs }}
    />
  );
});
