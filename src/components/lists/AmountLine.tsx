import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WrapRow } from '../layout/WrapRow';
import { Text, type TextProps } from '../ui/Text';

/** Shown in place of a result that the input does not determine. */
export const MISSING_AMOUNT_TEXT = '—';

interface AmountLineProps {
  label: string;
  /** A formatted amount, or null when there is no result. */
  amountText: string | null;
  labelProps?: TextProps;
  amountProps?: TextProps;
}

/** One line of a receipt, read as one element. The amount moves to its own line when it does not fit. */
export function AmountLine({
  label,
  amountText,
  labelProps,
  amountProps,
}: AmountLineProps): ReactElement {
  const text = amountText ?? MISSING_AMOUNT_TEXT;
  return (
    <WrapRow accessible aria-label={`${label}, ${text}`} style={styles.line}>
      <Text color="textMuted" {...labelProps} style={styles.label}>
        {label}
      </Text>
      <Text weight="semibold" isNumeric {...amountProps}>
        {text}
      </Text>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
