import { useTranslation } from 'react-i18next';
import { MISSING_AMOUNT_TEXT } from '../../../components/lists/AmountLine';
import { MINUS_SIGN } from '../../../domain/numberFormat';
import { getUnit, type UnitId } from '../../../domain/units';
import { useFormatter } from '../../../i18n/FormatterContext';

interface UnitFormatter {
  /** "Gram" or "Ons (100 g)" */
  formatUnitName(unitId: UnitId): string;
  /** "Gram (g)" or "Ons (100 g)" */
  formatUnitLabel(unitId: UnitId): string;
  /** "2,500" */
  formatValue(decimalText: string | null): string;
  /** "2,500 g" */
  formatQuantity(decimalText: string | null, unitId: UnitId): string;
}

export function useUnitFormatter(): UnitFormatter {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const getSymbol = (unitId: UnitId): string => t(`converter.units.${unitId}.symbol`);

  function formatName(unitId: UnitId, defaultDetail?: string): string {
    const name = t(`converter.units.${unitId}.name`);
    const detail = getUnit(unitId).statedSize ?? defaultDetail;
    return detail === undefined ? name : `${name} (${detail})`;
  }

  const formatValue = (decimalText: string | null): string =>
    decimalText === null
      ? MISSING_AMOUNT_TEXT
      : formatDecimal(decimalText).replace('-', MINUS_SIGN);

  return {
    formatUnitName: unitId => formatName(unitId),
    formatUnitLabel: unitId => formatName(unitId, getSymbol(unitId)),
    formatValue,
    formatQuantity: (decimalText, unitId) =>
      decimalText === null
        ? MISSING_AMOUNT_TEXT
        : `${formatValue(decimalText)} ${getSymbol(unitId)}`,
  };
}
