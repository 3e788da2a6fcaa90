import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  fonts,
  typography,
  useTheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses tabular figures, for amounts and times. */
  isNumeric?: boolean;
}

export const Text = memo(function TextView({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
});
