import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

interface FieldBinding {
  ref: RefCallBack;
  value: string;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Returns the props that bind a `TextField` to a form value. `validateText` returns the error message, if any. */
export function useFieldBinding<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPathByValue<Values, string>,
  validateText: (text: string) => string | undefined,
): FieldBinding {
  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return {
    ref: field.ref,
    value: field.value,
    errorMessage: fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
