import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Button } from '../../../components/ui/Button';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { Text } from '../../../components/ui/Text';
import { calculateChecklistTotals } from '../../../domain/checklist';
import { getExpenseNote } from '../../../domain/notes';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import { useDraftSelector } from '../hooks/useNoteDraft';
import type { NoteDraft } from '../NoteDraft';

/** Width of one caption digit. A total too long for the shared line moves the button below it. */
const DIGIT_WIDTH = 8;

export function ChecklistFooter({ draft }: { draft: NoteDraft }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useNavigation();
  const items = useDraftSelector(draft, state => state.content.items);
  const { total, expensedTotal, pendingTotal } = calculateChecklistTotals(items);
  const totalText = formatMoney(total);

  async function handleSaveAsExpense(): Promise<void> {
    // Saving the expense links the stored items, so the ticks are stored first.
    const saveStatus = await draft.flushChanges();
    await draft.refreshExpensedItems();
    const { content } = draft.getState();
    const { pendingTotal: amount, pendingItemIds: itemIds } = calculateChecklistTotals(
      content.items,
    );
    if (saveStatus === 'saved' && amount > 0) {
      navigation.navigate('TransactionEditor', {
        prefill: {
          amount,
          note: getExpenseNote(content, itemIds),
          source: { kind: 'checklist', noteId: draft.id, itemIds },
        },
      });
    }
  }

  return (
    <WrapRow>
      <View accessible style={[styles.totals, { minWidth: totalText.length * DIGIT_WIDTH }]}>
        <Text variant="caption" color="textSubtle">
          {t('notes.tickedOfTotal', { total: totalText })}
        </Text>
        <FittedAmount variant="headline">{formatMoney(pendingTotal)}</FittedAmount>
        {expensedTotal > 0 && (
          <Text variant="caption" color="primary">
            {t('notes.expensedTotal', { total: formatMoney(expensedTotal) })}
          </Text>
        )}
      </View>
      <Button
        label={t('common.saveAsExpense')}
        isDisabled={pendingTotal === 0}
        onPress={handleSaveAsExpense}
        style={styles.button}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  // The totals take the spare width of a shared line, and the button fills a line of its own.
  totals: { flexGrow: 100, flexBasis: 116 },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
