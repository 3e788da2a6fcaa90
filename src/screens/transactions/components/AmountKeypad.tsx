import { useRef, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Keypad, type KeypadKey } from '../../../components/ui/Keypad';
import { applyKey, BACKSPACE_KEY } from '../../../domain/calculator';
import { SEPARATORS } from '../../../domain/numberFormat';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { TransactionDraft } from '../transactionDraft';

/** The keys that begin a number. "000" only extends one. */
const NUMBER_START_KEY = /^[\d.]$/;

const createDigitKeys = (digits: string): KeypadKey[] => Array.from(digits, value => ({ value }));

/** The calculator keys. They give way to the system keyboard while a text field has the focus. */
export function AmountKeypad(): ReactElement | null {
  const { t } = useTranslation();
  const { decimals, language } = useFormatter().moneyFormat;
  const { clearErrors, getValues, setValue } = useFormContext<TransactionDraft>();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // As on a calculator, a number typed first replaces the stored or prefilled amount.
  const replaceableExpressionRef = useRef<string | null>(getValues('expression'));
  if (isKeyboardVisible) {
    return null;
  }

  function setExpression(expression: string): void {
    replaceableExpressionRef.current = null;
    setValue('expression', expression, { shouldDirty: true });
    clearErrors('expression');
  }

  function handleKeyPress(key: string): void {
    const expression = getValues('expression');
    const isReplacement =
      expression === replaceableExpressionRef.current && NUMBER_START_KEY.test(key);
    setExpression(applyKey(isReplacement ? '' : expression, key));
  }

  const rows: KeypadKey[][] = [
    [...createDigitKeys('123'), { value: '÷', label: t('transactions.divide'), isAccented: true }],
    [
      ...createDigitKeys('456'),
      { value: '×', label: t('transactions.multiply'), isAccented: true },
    ],
    [
      ...createDigitKeys('789'),
      { value: '−', label: t('transactions.subtract'), isAccented: true },
    ],
    [
      decimals === 0
        ? { value: '000' }
        : { value: '.', text: SEPARATORS[language].decimal, label: t('common.decimalSeparator') },
      { value: '0' },
      { value: BACKSPACE_KEY, icon: 'backspace-outline', label: t('common.backspace') },
      { value: '+', label: t('transactions.add'), isAccented: true },
    ],
  ];
  return (
    <Keypad
      rows={rows}
      onKeyPress={handleKeyPress}
      onKeyLongPress={key => (key === BACKSPACE_KEY ? setExpression('') : handleKeyPress(key))}
    />
  );
}
