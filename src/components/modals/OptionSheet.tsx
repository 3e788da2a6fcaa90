import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { RadioRow } from '../lists/RadioRow';
import { Sheet } from './Sheet';
import type { OverlayProps } from './useOverlay';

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
  /** A first row that closes the sheet to create another option, such as "New category". */
  creation?: { title: string; onPress(): void };
}

/** A single choice: one tap selects and closes. */
export function OptionSheet<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
  creation,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps} isList>
      {creation && (
        <ListRow
          title={creation.title}
          titleColor="primary"
          icon="add"
          onPress={() => {
            sheetProps.onClose();
            creation.onPress();
          }}
        />
      )}
      {options.map(({ value, ...rowProps }) => (
        <RadioRow
          key={value}
          {...rowProps}
          isSelected={value === selectedValue}
          onPress={() => {
            sheetProps.onClose();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
