import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Text } from '../../../components/ui/Text';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { DayItem } from '../historyItems';

export const DayHeading = memo(function DayHeadingView({
  dayStart,
  net,
}: Pick<DayItem, 'dayStart' | 'net'>): ReactElement {
  const { formatRelativeDate, formatWeekdayDate, formatSignedMoney } = useFormatter();
  const dateText = formatRelativeDate(dayStart, formatWeekdayDate);
  const netText = net === undefined ? null : formatSignedMoney(net);
  return (
    <WrapRow
      accessible
      role="heading"
      aria-label={netText === null ? dateText : `${dateText}, ${netText}`}
      style={styles.heading}
    >
      <Text variant="label" color="textSubtle">
        {dateText}
      </Text>
      <Text variant="label" color="textSubtle" isNumeric>
        {netText}
      </Text>
    </WrapRow>
  );
});

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    rowGap: 0,
    paddingHorizontal: spacing.xs,
    paddingTop: 14,
    paddingBottom: spacing.sm,
  },
});
