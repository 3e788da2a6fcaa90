import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { MAX_NEW_CATEGORY_COUNT, MAX_NEW_WALLET_COUNT } from '../../../domain/csv/limits';
import { getRoundingStep } from '../../../domain/money';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { ImportPlan } from '../../../types/csv';
import { useCountValues } from '../hooks/useCountValues';
import { CountHeading } from './CountHeading';

const DISPLAYED_TYPES = ['income', 'expense', 'transfer'] as const;

/** The count, period and totals of the rows to add, or the reason why there are none. */
export function PlanSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatMoney, formatRange } = useFormatter();
  const getCountValues = useCountValues();
  const { transactions, totals, range, exceededLimit } = plan;
  const roundingStep = getRoundingStep(moneyFormat.decimals);
  const hasRoundedAmount = useMemo(
    () => transactions.some(({ amount }) => amount % roundingStep !== 0),
    [transactions, roundingStep],
  );

  if (exceededLimit !== null) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('csv.review.limitTitle')}
        message={t(`csv.review.limits.${exceededLimit}`, {
          walletCount: MAX_NEW_WALLET_COUNT,
          categoryCount: MAX_NEW_CATEGORY_COUNT,
        })}
      />
    );
  }
  if (range === null) {
    return (
      <Banner
        icon="information-circle"
        title={t('csv.review.nothingNewTitle')}
        message={t('csv.review.nothingNewMessage')}
      />
    );
  }
  return (
    <>
      <Card>
        <CountHeading
          caption={`${t('csv.review.ready')} · ${formatRange(range)}`}
          transactionCount={transactions.length}
        />
        <View style={styles.totals}>
          {DISPLAYED_TYPES.filter(type => totals[type].count > 0).map(type => (
            <WrapRow key={type} accessible>
              <Text color="textMuted">{t(`common.transactionTypes.${type}`)}</Text>
              <Badge tone="neutral" label={getCountValues(totals[type].count).countText} />
              <Text variant="row" color={type} align="right" isNumeric style={styles.amount}>
                {formatMoney(totals[type].amount)}
              </Text>
            </WrapRow>
          ))}
        </View>
      </Card>
      {hasRoundedAmount && (
        <Banner
          icon="information-circle"
          title={t('csv.review.roundingTitle')}
          message={t('csv.review.roundingMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
  amount: { flexGrow: 1 },
});
