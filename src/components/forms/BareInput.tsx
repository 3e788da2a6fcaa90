import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, typography, useTheme } from '../../theme';
import { getCaretProps } from './getCaretProps';

export interface BareInputProps extends TextInputProps {
  /** The accessibility label. */
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame, for fields that a card or a row surrounds. */
export function BareInput({ label, style, ...props }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textSubtle}
      {...getCaretProps(colors.primary)}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
}));
