import type { ReactElement } from 'react';
import { RadioRow } from '../../../components/lists/RadioRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { Option } from '../../../components/modals/OptionSheet';

interface RadioRowsProps<Value> {
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect(value: Value): void;
}

/** A single choice whose options are all visible on the screen. */
export function RadioRows<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: RadioRowsProps<Value>): ReactElement {
  return (
    <RowGroup>
      {options.map(({ value, ...rowProps }) => (
        <RadioRow
          key={value}
          {...rowProps}
          isSelected={value === selectedValue}
          hasRing
          onPress={() => onSelect(value)}
        />
      ))}
    </RowGroup>
  );
}
