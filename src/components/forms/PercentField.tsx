import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parsePercentInput } from '../../domain/percent';
import { TextField, type TextFieldProps } from './TextField';

/** Holds text, which `parsePercentInput` reads, and shows its error as it is typed. */
export function PercentField(props: Omit<TextFieldProps, 'errorMessage'>): ReactElement {
  const { t } = useTranslation();
  const { error } = parsePercentInput(props.value);
  return (
    <TextField
      placeholder="0"
      suffix="%"
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      errorMessage={error === null ? undefined : t(`common.percentErrors.${error}`)}
    />
  );
}
