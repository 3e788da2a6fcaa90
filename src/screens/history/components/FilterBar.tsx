import sortBy from 'lodash-es/sortBy';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { OptionSheet } from '../../../components/modals/OptionSheet';
import type { OverlayProps } from '../../../components/modals/useOverlay';
import { Chip } from '../../../components/ui/Chip';
import { useFormatter } from '../../../i18n/FormatterContext';
import { spacing } from '../../../theme';
import type { TransactionFilter } from '../../../types/transaction';
import { useFilterOptions } from '../hooks/useFilterOptions';
import { PeriodSheet } from './PeriodSheet';

const OPTION_FIELDS = ['type', 'walletId', 'categoryId'] as const;
const FIELDS = ['range', ...OPTION_FIELDS] as const;

type FilterField = (typeof FIELDS)[number];

interface FilterBarProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();
  const optionsByField = useFilterOptions(filter.type);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [openField, setOpenField] = useState<FilterField | null>(null);

  function getValueLabel(field: FilterField): string | undefined {
    return field === 'range'
      ? filter.range && formatRange(filter.range)
      : optionsByField[field].find(option => option.value === filter[field])?.title;
  }

  function getSheetProps(field: FilterField): OverlayProps & { title: string } {
    return {
      title: t(`history.filters.${field}`),
      isOpen: openField === field,
      onClose: () => setOpenField(null),
    };
  }

  function openSheet(field: FilterField): void {
    Keyboard.dismiss();
    setOpenField(field);
  }

  function renderChip(field: FilterField): ReactElement {
    const name = t(`history.filters.${field}`);
    if (filter[field] === undefined) {
      return (
        <Chip
          key={field}
          label={name}
          trailingIcon="chevron-down"
          onPress={() => openSheet(field)}
        />
      );
    }
    const value = getValueLabel(field) ?? name;
    return (
      <Chip
        key={field}
        label={value}
        accessibilityLabel={t('history.removeFilter', { value })}
        trailingIcon="close"
        isSelected
        onPress={() => onChange({ ...filter, [field]: undefined })}
      />
    );
  }

  // Applied filters come first and are scrolled into view, so that none narrows the list unseen.
  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => scrollRef.current?.scrollTo({ x: 0, animated: false })}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {sortBy(FIELDS, field => filter[field] === undefined).map(renderChip)}
      </ScrollView>
      <PeriodSheet {...getSheetProps('range')} onSelect={range => onChange({ ...filter, range })} />
      {OPTION_FIELDS.map(field => (
        <OptionSheet
          key={field}
          {...getSheetProps(field)}
          options={optionsByField[field]}
          selectedValue={filter[field]}
          onSelect={value => onChange({ ...filter, [field]: value })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
