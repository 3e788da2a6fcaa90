import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { sizes, spacing, type ColorToken } from '../../../theme';

export interface Figure {
  label: string;
  value: string;
  color: ColorToken;
  onPress?(): void;
}

interface FigureRowProps {
  figures: Figure[];
  /** Uses the header's text colours in place of each figure's own. */
  isOnHeader?: boolean;
}

/** Labelled totals side by side. One that does not fit moves to the next line. */
export function FigureRow({ figures, isOnHeader }: FigureRowProps): ReactElement {
  const valueVariant = useIsShortWindow() ? 'caption' : 'label';
  return (
    <WrapRow style={styles.row}>
      {figures.map(({ label, value, color, onPress }) => {
        const accessibilityLabel = `${label}, ${value}`;
        const content = (
          <>
            <Text variant="caption" color={isOnHeader ? 'onHeaderMuted' : 'textSubtle'}>
              {label}
            </Text>
            <Text
              variant={valueVariant}
              weight="bold"
              color={isOnHeader ? 'onHeader' : color}
              isNumeric
            >
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable key={label} label={accessibilityLabel} onPress={onPress} style={styles.figure}>
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible aria-label={accessibilityLabel} style={styles.figure}>
            {content}
          </View>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: spacing.xs },
  figure: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
});
