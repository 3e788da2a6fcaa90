import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { Option } from '../../../components/modals/OptionSheet';
import { Icon } from '../../../components/ui/Icon';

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
        <ListRow
          key={value}
          {...rowProps}
          role="radio"
          aria-checked={value === selectedValue}
          trailing={
            value === selectedValue ? (
              <Icon name="checkmark-circle" size={24} color="primary" />
            ) : (
              <Icon name="ellipse-outline" size={24} color="textSubtle" />
            )
          }
          onPress={() => onSelect(value)}
        />
      ))}
    </RowGroup>
  );
}
