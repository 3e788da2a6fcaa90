import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import { findMappedField, listColumns, remapColumn } from '../../../domain/csv/columns';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { CSV_FIELDS, type ColumnMapping, type CsvTable } from '../../../types/csv';
import { FIELD_ICONS } from '../fieldIcons';

const FIELD_CHOICES = ['ignored', ...CSV_FIELDS] as const;

interface ColumnRowsProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

/** Each column of the file with an example value and the field that it is read as. */
export function ColumnRows({ table, mapping, onChange }: ColumnRowsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const [editedIndex, setEditedIndex] = useState(0);
  const columns = useMemo(() => listColumns(table), [table]);

  function getColumnTitle(index: number): string {
    return table.columnNames[index] || t('csv.review.unnamedColumn', { number: index + 1 });
  }

  function editColumn(index: number): void {
    setEditedIndex(index);
    sheet.open();
  }

  return (
    <>
      <SectionTitle title={t('csv.review.columns')} />
      <RowGroup>
        {columns.map(({ index, exampleText }) => {
          const field = findMappedField(mapping, index) ?? 'ignored';
          return (
            <ListRow
              key={index}
              {...FIELD_ICONS[field]}
              title={getColumnTitle(index)}
              subtitle={exampleText || undefined}
              value={t(`csv.fields.${field}`)}
              hasChevron
              onPress={() => editColumn(index)}
            />
          );
        })}
      </RowGroup>
      <OptionSheet
        {...sheet.props}
        title={t('csv.review.columnQuestion', { name: getColumnTitle(editedIndex) })}
        options={FIELD_CHOICES.map(value => ({
          ...FIELD_ICONS[value],
          value,
          title: t(`csv.fields.${value}`),
        }))}
        selectedValue={findMappedField(mapping, editedIndex) ?? 'ignored'}
        onSelect={field =>
          onChange(remapColumn(mapping, editedIndex, field === 'ignored' ? null : field))
        }
      />
    </>
  );
}
