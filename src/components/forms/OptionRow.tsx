import type { ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { OptionSheet, type Option } from '../modals/OptionSheet';

interface OptionRowProps<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTint'
> {
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function OptionRow<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  ...rowProps
}: OptionRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === selectedValue);
  return (
    <>
      <ListRow {...rowProps} value={selectedOption?.title} hasChevron onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title={rowProps.title}
        options={options}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </>
  );
}
