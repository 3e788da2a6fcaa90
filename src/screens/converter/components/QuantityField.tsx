import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { Chip } from '../../../components/ui/Chip';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import { getUnit, listUnitIds, type UnitId, type UnitPair } from '../../../domain/units';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { ColorToken } from '../../../theme';
import { useUnitFormatter } from '../hooks/useUnitFormatter';

/** The number shrinks to this many dp per character before the unit moves to its own line. */
const MIN_CHARACTER_WIDTH = 13;

interface QuantityFieldProps {
  side: keyof UnitPair;
  decimalText: string | null;
  color: ColorToken;
  unitId: UnitId;
  onUnitChange(unitId: UnitId): void;
}

export function QuantityField({
  side,
  decimalText,
  color,
  unitId,
  onUnitChange,
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnitLabel, formatValue, formatQuantity } = useUnitFormatter();
  const { fontScale } = useWindowDimensions();
  const unitSheet = useDisclosure();
  const valueText = formatValue(decimalText);
  const minValueWidth = valueText.length * MIN_CHARACTER_WIDTH * fontScale;
  const unitTitle = t(`converter.${side}.unit`);
  const unitOptions = listUnitIds(getUnit(unitId).category).map(value => ({
    value,
    title: formatUnitLabel(value),
  }));

  return (
    <WrapRow style={styles.field}>
      <View style={[styles.value, { flexBasis: minValueWidth }]}>
        <FittedAmount
          variant="hero"
          color={color}
          aria-label={`${t(`converter.${side}.value`)}, ${formatQuantity(decimalText, unitId)}`}
        >
          {valueText}
        </FittedAmount>
      </View>
      <Chip
        label={formatUnitLabel(unitId)}
        accessibilityLabel={`${unitTitle}, ${formatUnitLabel(unitId)}`}
        trailingIcon="chevron-down"
        onPress={unitSheet.open}
      />
      <OptionSheet
        {...unitSheet.props}
        title={unitTitle}
        options={unitOptions}
        selectedValue={unitId}
        onSelect={onUnitChange}
      />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'flex-end', rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1 },
});
