import type { ReactElement } from 'react';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { Chip } from '../../../components/ui/Chip';
import { getUnit, listUnitIds, type UnitId } from '../../../domain/units';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useUnitFormatter } from '../hooks/useUnitFormatter';

interface UnitChipProps {
  title: string;
  unitId: UnitId;
  onChange(unitId: UnitId): void;
}

/** Shows a unit, and opens the list of the units in its category. */
export const UnitChip = memoWithStableHandlers(function UnitChipView({
  title,
  unitId,
  onChange,
}: UnitChipProps): ReactElement {
  const { formatUnitLabel } = useUnitFormatter();
  const sheet = useDisclosure();
  const label = formatUnitLabel(unitId);
  const options = listUnitIds(getUnit(unitId).category).map(value => ({
    value,
    title: formatUnitLabel(value),
  }));
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={options}
        selectedValue={unitId}
        onSelect={onChange}
      />
    </>
  );
});
