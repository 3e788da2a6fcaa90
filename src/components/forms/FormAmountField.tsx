import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { parseAmountInput } from '../../domain/amountInput';
import { useFormatter } from '../../i18n/FormatterContext';
import { AmountField } from './AmountField';
import type { TextFieldProps } from './TextField';
import { useFieldBinding } from './useFieldBinding';

interface FormAmountFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Accepts zero and blank text. */
  isOptional?: boolean;
}

/** An `AmountField` bound to react-hook-form. Read the submitted text with `readValidAmount`. */
export function FormAmountField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...fieldProps
}: FormAmountFieldProps<Values>): ReactElement {
  const { moneyFormat, formatAmountError } = useFormatter();

  function validateText(text: string): string | undefined {
    return formatAmountError(
      parseAmountInput(text, { decimals: moneyFormat.decimals, isOptional }).error,
    );
  }

  const binding = useFieldBinding(control, name, validateText);
  return <AmountField {...fieldProps} {...binding} />;
}
