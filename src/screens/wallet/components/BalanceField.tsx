import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../../components/forms/AmountField';
import { Switch } from '../../../components/ui/Switch';
import { Text } from '../../../components/ui/Text';
import { MINUS_SIGN } from '../../../domain/numberFormat';
import { useFormatter } from '../../../i18n/FormatterContext';
import { sizes, spacing } from '../../../theme';
import { parseBalanceInput, type BalanceInput } from '../balanceInput';

const LEADING_MINUS = /^[-−]/;

interface BalanceFieldProps {
  label: string;
  initialBalance: number;
}

/** An amount that may be zero or negative, bound to the `balance` value of the surrounding form. */
export function BalanceField({ label, initialBalance }: BalanceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatAmountError } = useFormatter();
  const { field, fieldState } = useController<{ balance: BalanceInput }, 'balance'>({
    name: 'balance',
    rules: {
      validate: input =>
        formatAmountError(parseBalanceInput(input, initialBalance, moneyFormat).error),
    },
  });
  const { text, isNegative } = field.value;

  function handleTextChange(nextText: string): void {
    field.onChange({
      text: nextText.replace(LEADING_MINUS, ''),
      isNegative: isNegative || LEADING_MINUS.test(nextText),
    });
  }

  return (
    <View>
      <AmountField
        ref={field.ref}
        label={label}
        prefix={(isNegative ? MINUS_SIGN : '') + moneyFormat.currencySymbol}
        value={text}
        errorMessage={fieldState.error?.message}
        selectTextOnFocus
        onChangeText={handleTextChange}
        onBlur={field.onBlur}
      />
      <View style={styles.signRow}>
        <Text variant="label" color="textMuted" aria-hidden style={styles.signLabel}>
          {t('wallet.negative')}
        </Text>
        <Switch
          label={t('wallet.negative')}
          isOn={isNegative}
          onChange={isOn => field.onChange({ text, isNegative: isOn })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  signRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  signLabel: { flex: 1 },
});
