import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useContentPadding } from '../../components/layout/useContentPadding';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { SwipeToDelete } from '../../components/lists/SwipeToDelete';
import { EmptyState } from '../../components/ui/EmptyState';
import { useListSplitsInfiniteQuery } from '../../state/api/splitsApi';
import type { ScreenProps } from '../../types/navigation';
import { SplitRow } from './components/SplitRow';
import { useSplitDeletion } from './hooks/useSplitDeletion';

export function SplitHistoryScreen({ navigation }: ScreenProps<'SplitHistory'>): ReactElement {
  const { t } = useTranslation();
  const padding = useContentPadding();
  const deleteSplitWithUndo = useSplitDeletion();
  const query = useListSplitsInfiniteQuery();
  const splits = useMemo(() => query.data?.pages.flat(), [query.data]);

  return (
    <Screen>
      <ScreenHeader title={t('split.history.title')} />
      {splits === undefined && <QueryFallback queries={[query]} />}
      {splits?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon="people-outline"
            badgeIcon="receipt"
            title={t('split.history.emptyTitle')}
            message={t('split.history.emptyMessage')}
            action={{ label: t('tools.splitBill'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      )}
      {splits && splits.length > 0 && (
        <FlashList
          data={splits}
          keyExtractor={split => split.id}
          contentContainerStyle={padding}
          // By default, undoing the deletion of the first row would insert it above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => query.hasNextPage && query.fetchNextPage()}
          ListFooterComponent={query.isError ? <QueryFallback queries={[query]} /> : null}
          renderItem={({ item: split, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === splits.length - 1}>
              <SwipeToDelete recordId={split.id} onDelete={() => deleteSplitWithUndo(split)}>
                {accessibilityProps => <SplitRow {...accessibilityProps} split={split} />}
              </SwipeToDelete>
            </GroupedRow>
          )}
        />
      )}
    </Screen>
  );
}
