import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '../../domain/text';
import { TextField, type TextFieldProps } from './TextField';
import { useFieldBinding } from './useFieldBinding';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'maxLength'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The error for blank text. Without it the field is optional. */
  requiredMessage?: string;
  /** Longer text is an error. `maxLength` is not used, because it cuts pasted text silently. */
  maxCharacterCount: number;
}

/** A `TextField` bound to react-hook-form. Both rules apply to the trimmed text. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  maxCharacterCount,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();

  function validateText(text: string): string | undefined {
    const characterCount = countCharacters(text.trim());
    if (characterCount > maxCharacterCount) {
      return t('common.tooLong', { maximum: maxCharacterCount });
    }
    return characterCount === 0 ? requiredMessage : undefined;
  }

  const binding = useFieldBinding(control, name, validateText);
  return <TextField {...fieldProps} {...binding} />;
}
