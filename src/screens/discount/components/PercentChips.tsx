import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { Chip } from '../../../components/ui/Chip';
import { parsePercentInput } from '../../../domain/percent';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../../theme';

interface PercentChipsProps {
  /** Label of the field that the chips fill. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  percents: number[];
  prefix?: string;
}

/** Common values for a percent field. Pressing the selected chip clears the field. */
export const PercentChips = memoWithStableHandlers(function PercentChipsView({
  label,
  value,
  onChangeText,
  percents,
  prefix = '',
}: PercentChipsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const selectedPercent = parsePercentInput(value).percent;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {percents.map(percent => (
        <Chip
          key={percent}
          role="radio"
          label={`${prefix}${percent}%`}
          accessibilityLabel={`${label} ${percent}%`}
          isSelected={percent === selectedPercent}
          onPress={() => onChangeText(percent === selectedPercent ? '' : String(percent))}
          style={[styles.chip, fontScale <= COMPACT_FONT_SCALE && styles.narrowChip]}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // The vertical padding holds the chips' hit slop, which a ScrollView would clip.
  chips: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  chip: { flexGrow: 1, minWidth: sizes.touchTarget - spacing.xs },
  narrowChip: { paddingHorizontal: 2 },
});
