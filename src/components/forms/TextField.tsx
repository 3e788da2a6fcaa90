import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, fonts, radii, spacing, typography, useTheme } from '../../theme';
import { Input, InputField } from '../gluestack';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Text } from '../ui/Text';
import { FieldError } from './FieldError';
import { getCaretProps } from './getCaretProps';

// gluestack declares the ref of InputField as its props type, although it forwards the TextInput.
const TypedInputField = InputField as unknown as ComponentType<
  TextInputProps & { ref: Ref<TextInput> }
>;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  errorMessage?: string;
  /** Shown before a non-empty value, such as a currency symbol. */
  prefix?: string;
  /** Shown after the value, such as a percent sign. */
  suffix?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export const TextField = memoWithStableHandlers(function TextFieldView({
  label,
  errorMessage,
  prefix,
  suffix,
  style,
  ref,
  autoFocus,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(errorMessage);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  // gluestack dismisses the keyboard in a sheet's mount effect, so the focus is requested after it.
  useEffect(() => {
    const timer = autoFocus ? setTimeout(() => inputRef.current?.focus()) : undefined;
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={[styles.container, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        <Text variant="caption" color="textSubtle" aria-hidden>
          {label}
        </Text>
        <Input isInvalid={isInvalid} style={styles.line}>
          {prefix !== undefined && inputProps.value !== '' && (
            <Text variant="input" weight="semibold">
              {prefix}
            </Text>
          )}
          <TypedInputField
            aria-label={label}
            placeholderTextColor={colors.textSubtle}
            {...getCaretProps(colors.primary)}
            returnKeyType="done"
            {...inputProps}
            ref={inputRef}
            // While this is set, Android selects all again at the next layout, which typing can cause.
            selectTextOnFocus={selectTextOnFocus && !isFocused}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={StyleSheet.flatten([styles.input, inputProps.value === '' && styles.emptyInput])}
          />
          {suffix !== undefined && (
            <Text variant="input" color="textSubtle">
              {suffix}
            </Text>
          )}
        </Input>
      </Pressable>
      <FieldError message={errorMessage} />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  container: { gap: spacing.xs },
  frame: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  line: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typography.input.lineHeight,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: typography.input.fontSize,
  },
  emptyInput: { fontFamily: fonts.regular },
}));
