import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../../components/layout/QueryFallback';
import { useContentPadding } from '../../../components/layout/useContentPadding';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { useFormatter } from '../../../i18n/FormatterContext';
import {
  useListPastRemindersInfiniteQuery,
  type ReminderOverview,
} from '../../../state/api/remindersApi';
import { spacing } from '../../../theme';
import { useReminderDeletion } from '../hooks/useReminderDeletion';
import { useReminderToggle } from '../hooks/useReminderToggle';
import { buildListItems, type ReminderListItem } from '../reminderListItems';
import { PastToggle } from './PastToggle';
import { ReminderRow } from './ReminderRow';

const GROUP_TITLE_KEYS = {
  today: 'common.today',
  tomorrow: 'common.tomorrow',
  later: 'reminders.later',
} as const;

/** A banner or reminder that appears at the top must come into view. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ReminderListProps {
  overview: ReminderOverview;
  header: ReactElement | null;
  onEdit(id: string): void;
}

export function ReminderList({ overview, header, onEdit }: ReminderListProps): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const padding = useContentPadding();
  const toggleReminder = useReminderToggle(onEdit);
  const deleteReminder = useReminderDeletion();
  const [isPastExpanded, setIsPastExpanded] = useState(false);
  const pastQuery = useListPastRemindersInfiniteQuery(undefined, { skip: !isPastExpanded });
  const pastPages = isPastExpanded ? pastQuery.data?.pages : undefined;
  const items = useMemo(
    () => buildListItems(overview, pastPages?.flat() ?? [], today),
    [overview, pastPages, today],
  );

  function renderItem({ item }: { item: ReminderListItem }): ReactElement {
    switch (item.type) {
      case 'heading':
        return (
          <SectionTitle
            title={t(GROUP_TITLE_KEYS[item.group])}
            style={[styles.heading, !item.isFirst && styles.laterHeading]}
          />
        );
      case 'pastToggle':
        return (
          <PastToggle
            pastCount={overview.pastCount}
            isExpanded={isPastExpanded}
            onPress={() => setIsPastExpanded(!isPastExpanded)}
          />
        );
      case 'row':
        return (
          <ReminderRow
            reminder={item.reminder}
            group={item.group}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onEdit={onEdit}
            onToggle={toggleReminder}
            onDelete={deleteReminder}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={pastQuery.isError ? <QueryFallback queries={[pastQuery]} /> : null}
      onEndReached={isPastExpanded && pastQuery.hasNextPage ? pastQuery.fetchNextPage : undefined}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  laterHeading: { marginTop: spacing.lg },
});
