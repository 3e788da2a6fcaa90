import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useIsLocked } from '../../hooks/useIsLocked';
import type { DateTimePickerProps } from '../views';

export function DateTimePicker({ mode, value, onSelect, onClose }: DateTimePickerProps): null {
  const isLocked = useIsLocked();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: true,
      onValueChange: (_event, date) => {
        onSelect(date.getTime());
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  // The system dialog is its own window, which would stay above the lock screen.
  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, isLocked]);

  return null;
}
