import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDayRange } from '../../domain/localTime';
import { PALETTE } from '../../domain/palette';
import { useIsInFuture } from '../../hooks/useIsInFuture';
import { useFormatter } from '../../i18n/FormatterContext';
import type { TransactionSummary } from '../../types/transaction';
import { ListRow } from './ListRow';

interface TransactionRowProps {
  transaction: TransactionSummary;
  /** True under a heading that already names the day: the row then shows only the time. */
  isGroupedByDay?: boolean;
  onPress(transactionId: string): void;
}

export const TransactionRow = memo(function TransactionRowView({
  transaction,
  isGroupedByDay,
  onPress,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const isUpcoming = useIsInFuture(transaction.occurredAt);
  const { today, formatMoney, formatSignedMoney, formatRelativeDate, formatTime } = useFormatter();
  const { type, amount, walletName, categoryName, localOccurredAt } = transaction;
  const note = transaction.note.replace(/\s+/g, ' ').trim();

  const [title = '', ...details] = (
    type === 'transfer'
      ? [
          `${walletName} → ${transaction.toWalletName}`,
          note || t('common.transactionTypes.transfer'),
        ]
      : [note, categoryName ?? '', walletName]
  ).filter(Boolean);
  const isDayKnown = isGroupedByDay || getDayRange(localOccurredAt).start === today;
  details.push(isDayKnown ? formatTime(localOccurredAt) : formatRelativeDate(localOccurredAt));
  if (isUpcoming) {
    details.unshift(t('common.upcoming'));
  }

  return (
    <ListRow
      icon={transaction.categoryIcon ?? 'swap-horizontal'}
      iconTint={transaction.categoryColor ?? PALETTE.blue}
      title={title}
      subtitle={details.join(' · ')}
      amount={
        type === 'transfer'
          ? formatMoney(amount)
          : formatSignedMoney(type === 'income' ? amount : -amount)
      }
      amountColor={type}
      onPress={() => onPress(transaction.id)}
    />
  );
});
