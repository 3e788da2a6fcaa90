import type { ReactElement } from 'react';
import { regroupAmountInput } from '../../domain/amountInput';
import { useFormatter } from '../../i18n/FormatterContext';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  onChangeText(text: string): void;
}

/** Holds text, which `parseAmountInput` validates and `toAmountInput` initialises. */
export function AmountField({ onChangeText, ...props }: AmountFieldProps): ReactElement {
  const { moneyFormat, formatMoney } = useFormatter();
  return (
    <TextField
      placeholder={formatMoney(0)}
      prefix={moneyFormat.currencySymbol}
      inputMode={moneyFormat.decimals === 0 ? 'numeric' : 'decimal'}
      {...props}
      onChangeText={text => onChangeText(regroupAmountInput(props.value, text, moneyFormat))}
    />
  );
}
