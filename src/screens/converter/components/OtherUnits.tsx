import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import {
  convertUnit,
  getUnit,
  listUnitIds,
  type UnitId,
  type UnitPair,
} from '../../../domain/units';
import { useUnitFormatter } from '../hooks/useUnitFormatter';

interface OtherUnitsProps extends UnitPair {
  /** Decimal text, in the unit `from`. */
  value: string;
  onSelect(unitId: UnitId): void;
}

/** The value in each unit of its category other than `from` and `to`. */
export function OtherUnits({ value, from, to, onSelect }: OtherUnitsProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnitName, formatQuantity } = useUnitFormatter();
  const unitIds = listUnitIds(getUnit(from).category).filter(id => id !== from && id !== to);
  return (
    <>
      <SectionTitle title={t('converter.alsoEquals')} />
      <RowGroup>
        {unitIds.map(unitId => (
          <ListRow
            key={unitId}
            title={formatUnitName(unitId)}
            titleColor="textMuted"
            amount={formatQuantity(convertUnit(value, from, unitId), unitId)}
            onPress={() => onSelect(unitId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
