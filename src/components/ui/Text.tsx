import mapValues from 'lodash-es/mapValues';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  createThemedStyles,
  fonts,
  typography,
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
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        colorStyles[color],
        weight && styles[weight],
        align && styles[align],
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
});

const useColorStyles = createThemedStyles(colors => mapValues(colors, color => ({ color })));

const styles = StyleSheet.create({
  ...typography,
  ...mapValues(fonts, fontFamily => ({ fontFamily })),
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});
