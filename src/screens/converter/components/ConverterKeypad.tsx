import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { memoWithStableHandlers } from '../../../components/memoWithStableHandlers';
import { Keypad, type KeypadKey } from '../../../components/ui/Keypad';
import { BACKSPACE_KEY } from '../../../domain/calculator';
import { CLEAR_KEY, HALF_KEY, SIGN_KEY } from '../../../domain/converterInput';
import { SEPARATORS } from '../../../domain/numberFormat';
import { useFormatter } from '../../../i18n/FormatterContext';

const COPY_KEY = 'copy';

interface ConverterKeypadProps {
  /** Shows the sign key in place of the key for a half. */
  hasSignKey: boolean;
  onEdit(key: string): void;
  onCopy(): void;
}

export const ConverterKeypad = memoWithStableHandlers(function ConverterKeypadView({
  hasSignKey,
  onEdit,
  onCopy,
}: ConverterKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter().moneyFormat;
  const backspaceKey: KeypadKey = {
    value: BACKSPACE_KEY,
    icon: 'backspace-outline',
    label: t('common.backspace'),
  };
  const clearKey = { value: CLEAR_KEY, label: t('converter.keys.clear') };
  const signKey = { value: SIGN_KEY, label: t('converter.keys.sign') };
  const halfKey = { value: HALF_KEY, label: t('converter.keys.half') };
  const rows: KeypadKey[][] = [
    [{ value: '1' }, { value: '2' }, { value: '3' }, backspaceKey],
    [{ value: '4' }, { value: '5' }, { value: '6' }, clearKey],
    [{ value: '7' }, { value: '8' }, { value: '9' }, hasSignKey ? signKey : halfKey],
    [
      { value: '00' },
      { value: '0' },
      { value: '.', text: SEPARATORS[language].decimal, label: t('common.decimalSeparator') },
      { value: COPY_KEY, icon: 'copy-outline', label: t('converter.keys.copy'), isAccented: true },
    ],
  ];
  return <Keypad rows={rows} onKeyPress={key => (key === COPY_KEY ? onCopy() : onEdit(key))} />;
});
