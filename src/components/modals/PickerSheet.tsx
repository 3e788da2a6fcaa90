import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  mode: 'date' | 'time';
  onConfirm(): void;
  onClose(): void;
  children: ReactNode;
}

/** Hosts a date or time picker that the platform draws inline. */
export function PickerSheet({
  mode,
  onConfirm,
  onClose,
  children,
}: PickerSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleDone(): void {
    onConfirm();
    onClose();
  }

  return (
    <Sheet isOpen onClose={onClose} title={t(`common.${mode}`)}>
      {children}
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
}
