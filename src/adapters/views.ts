import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientViewProps {
  /** Colours at the top left and bottom right corners. */
  colors: [string, string];
  style?: StyleProp<ViewStyle>;
}

/** The picker is open while it is mounted. It calls `onSelect` on confirmation, then `onClose`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** An instant, shown in the device's time zone. The fields outside `mode` are preserved. */
  value: number;
  onSelect(value: number): void;
  onClose(): void;
}
