import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import { toLocalTimestamp } from '../../../domain/localTime';
import { sumAmounts } from '../../../domain/split';
import { sumOutstandingAmounts } from '../../../domain/splitPayments';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useFormatter } from '../../../i18n/FormatterContext';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import type { SplitRecord } from '../../../types/split';

/** The date, total and amount outstanding of a saved split, inside the header. */
export function SplitSummary({ split }: { split: SplitRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWeekdayDate } = useFormatter();
  const isShortWindow = useIsShortWindow();
  const outstandingAmount = sumOutstandingAmounts(split.shares);
  return (
    <View style={styles.summary}>
      <Text
        variant="label"
        weight="medium"
        color="onHeaderMuted"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatWeekdayDate(toLocalTimestamp(split.createdAt))} ·{' '}
        {t('split.personCount', { count: split.people.length })}
      </Text>
      <FittedAmount variant={isShortWindow ? 'display' : 'hero'} color="onHeader" align="center">
        {formatMoney(sumAmounts(split.shares))}
      </FittedAmount>
      {outstandingAmount === 0 ? (
        <Badge icon="checkmark-circle" label={t('split.settled')} />
      ) : (
        <Badge
          tone="warning"
          icon="time"
          label={t('split.outstanding', { amount: formatMoney(outstandingAmount) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2, marginTop: -spacing.sm },
});
