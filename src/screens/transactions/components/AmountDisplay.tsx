import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { FieldError } from '../../../components/forms/FieldError';
import { MISSING_AMOUNT_TEXT } from '../../../components/lists/AmountLine';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { checkAmountLimits } from '../../../domain/amountInput';
import {
  evaluateExpression,
  formatExpression,
  hasOperator,
  toExpression,
} from '../../../domain/calculator';
import { parseUnboundedAmount } from '../../../domain/money';
import { useFormatter } from '../../../i18n/FormatterContext';
import { COMPACT_FONT_SCALE, sizes, spacing, typography } from '../../../theme';
import { resolveAmount, type TransactionDraft } from '../transactionDraft';

export function AmountDisplay({ initialAmount }: { initialAmount: number }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const { moneyFormat, formatMoney, formatAmountError } = useFormatter();
  const { decimals, language, currencySymbol } = moneyFormat;
  const { control, clearErrors, setError } = useFormContext<TransactionDraft>();

  function getErrorMessage(expression: string): string | undefined {
    const { error } = resolveAmount(expression, initialAmount, decimals);
    return error === 'invalid' ? t('transactions.divisionByZero') : formatAmountError(error);
  }

  const { field, fieldState } = useController({
    control,
    name: 'expression',
    rules: { validate: getErrorMessage },
  });
  const isCalculation = hasOperator(field.value);
  const isTooLarge = resolveAmount(field.value, initialAmount, decimals).error === 'tooLarge';
  const errorMessage = isTooLarge ? getErrorMessage(field.value) : fieldState.error?.message;
  const expressionText = formatExpression(field.value || '0', language);
  const result = evaluateExpression(field.value, decimals);
  const resultText = result === null ? MISSING_AMOUNT_TEXT : formatMoney(result);
  const amountText = isCalculation ? resultText : currencySymbol + expressionText;

  async function handlePaste(): Promise<void> {
    const signedAmount = parseUnboundedAmount(await clipboard.readText());
    // A bank app copies a debit with a minus sign; here the transaction type gives the direction.
    const { amount, error } = checkAmountLimits(signedAmount && Math.abs(signedAmount), {
      decimals,
    });
    if (amount === null) {
      setError('expression', {
        message: error === 'invalid' ? t('transactions.nothingToPaste') : formatAmountError(error),
      });
    } else {
      field.onChange(field.value.replace(/[\d.]*$/, toExpression(amount, decimals)));
      clearErrors('expression');
    }
  }

  return (
    <View style={styles.display}>
      <View style={styles.status}>
        {isCalculation && (
          <Text
            variant="label"
            weight="medium"
            color="onHeaderMuted"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {expressionText}
          </Text>
        )}
        <FieldError message={errorMessage} color="onHeaderError" />
      </View>
      <View style={styles.amountRow}>
        <Touchable
          label={`${t('common.amount')}, ${amountText}`}
          aria-live="polite"
          onPress={Keyboard.dismiss}
          style={styles.amount}
        >
          <FittedAmount variant="hero" color="onHeader" align="center">
            {amountText}
          </FittedAmount>
        </Touchable>
        <IconButton
          icon="clipboard-outline"
          color="onHeaderMuted"
          label={t('transactions.paste')}
          onPress={handlePaste}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { marginVertical: -spacing.xs },
  status: { alignItems: 'center', minHeight: typography.label.lineHeight },
  amountRow: { flexDirection: 'row', alignItems: 'center' },
  amount: { flex: 1, marginLeft: sizes.touchTarget },
});
