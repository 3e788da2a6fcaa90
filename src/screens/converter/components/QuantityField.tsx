import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WrapRow } from '../../../components/layout/WrapRow';
import { FittedAmount } from '../../../components/ui/FittedAmount';
import type { UnitId, UnitPair } from '../../../domain/units';
import type { ColorToken } from '../../../theme';
import { useUnitFormatter } from '../hooks/useUnitFormatter';
import { UnitChip } from './UnitChip';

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
  const { formatValue, formatQuantity } = useUnitFormatter();
  const { fontScale } = useWindowDimensions();
  const valueText = formatValue(decimalText);
  const minValueWidth = valueText.length * MIN_CHARACTER_WIDTH * fontScale;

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
      <UnitChip title={t(`converter.${side}.unit`)} unitId={unitId} onChange={onUnitChange} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'flex-end', rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1 },
});
