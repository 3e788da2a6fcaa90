import type { ReactElement, ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { Icon } from '../ui/Icon';
import { Sheet, type OverlayProps } from './Sheet';

export interface Option<Value> extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconTint'
> {
  value: Value;
}

interface OptionSheetProps<Value> extends OverlayProps {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | null | undefined;
  onSelect(value: Value): void;
  /** Rows after the options, such as "New category". */
  children?: ReactNode;
}

/** A single choice: one tap selects and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isList>
      {options.map(({ value, ...rowProps }) => (
        <ListRow
          key={value}
          {...rowProps}
          role="radio"
          aria-checked={value === selectedValue}
          trailing={
            value === selectedValue && <Icon name="checkmark-circle" size={22} color="primary" />
          }
          onPress={() => {
            sheetProps.onClose();
            onSelect(value);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
