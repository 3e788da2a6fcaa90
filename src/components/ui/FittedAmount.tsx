import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { typography } from '../../theme';
import { Text, type TextProps } from './Text';

// Upper bounds of the bundled font's advance widths, in em.
const DIGIT_WIDTH = 0.66;
const SEPARATOR_WIDTH = 0.36;
const WIDE_LETTER_WIDTH = 1.05;

interface FittedAmountProps extends Pick<
  TextProps,
  'variant' | 'color' | 'weight' | 'align' | 'aria-label'
> {
  children: string;
}

function estimateWidthInEm(text: string): number {
  const separatorCount = text.replace(/[^., ]/g, '').length;
  const wideLetterCount = text.replace(/[^MWmw]/g, '').length;
  const otherCount = text.length - separatorCount - wideLetterCount;
  return (
    separatorCount * SEPARATOR_WIDTH +
    wideLetterCount * WIDE_LETTER_WIDTH +
    otherCount * DIGIT_WIDTH
  );
}

/** A number on one line that shrinks to the width of its parent, which must not depend on the text. */
export function FittedAmount({
  children,
  variant = 'row',
  ...textProps
}: FittedAmountProps): ReactElement {
  const [availableWidth, setAvailableWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typography[variant];
  const fittingScale = availableWidth / (estimateWidthInEm(children) * fontSize);
  const scale = availableWidth === 0 ? 1 : Math.min(fontScale, fittingScale);

  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <Text
        {...textProps}
        variant={variant}
        isNumeric
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 1) }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
