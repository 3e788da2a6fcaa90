import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../../theme';
import { memoWithStableHandlers } from '../memoWithStableHandlers';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Tabs inside the gradient header. */
export const SegmentedControl = memoWithStableHandlers(function SegmentedControlView<
  Value extends string,
>({ options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'headerInk' : 'onHeader'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.field + 2,
    backgroundColor: colors.headerPanel,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - 2,
  },
  selected: { backgroundColor: colors.onHeader },
}));
