import type { Decimals } from '../types/settings';
import { MAX_AMOUNT, parseUnboundedAmount, roundMinorUnits } from './money';
import { formatDecimalText, formatMinorUnits, SEPARATORS, type MoneyFormat } from './numberFormat';

export type AmountError = 'required' | 'invalid' | 'negative' | 'zero' | 'tooLarge';

export type AmountResult = { amount: number; error: null } | { amount: null; error: AmountError };

interface AmountRules {
  decimals: Decimals;
  /** Accepts zero, and reads blank text as zero. */
  isOptional?: boolean;
}

/** Validates the text of an amount field and rounds it to `decimals`. */
export function parseAmountInput(text: string, rules: AmountRules): AmountResult {
  if (text.trim() === '') {
    return rules.isOptional ? { amount: 0, error: null } : { amount: null, error: 'required' };
  }
  return checkAmountLimits(parseUnboundedAmount(text), rules);
}

/** Validates and rounds minor units. Null stands for input that is not a number. */
export function checkAmountLimits(exactAmount: number | null, rules: AmountRules): AmountResult {
  if (exactAmount === null) {
    return { amount: null, error: 'invalid' };
  }
  if (exactAmount < 0) {
    return { amount: null, error: 'negative' };
  }
  if (exactAmount > MAX_AMOUNT) {
    return { amount: null, error: 'tooLarge' };
  }
  const amount = roundMinorUnits(exactAmount, rules.decimals);
  return amount === 0 && !rules.isOptional
    ? { amount: null, error: 'zero' }
    : { amount, error: null };
}

/** Returns the amount of text that has passed `parseAmountInput`. Blank text is zero. */
export function readValidAmount(text: string, decimals: Decimals): number {
  const { amount, error } = parseAmountInput(text, { decimals, isOptional: true });
  if (amount === null) {
    throw new Error(`Amount text was not validated: text=${text}, error=${error}`);
  }
  return amount;
}

/** Returns the text that an amount field shows for `amount`. */
export function toAmountInput(amount: number, format: MoneyFormat): string {
  return formatMinorUnits(amount, { ...format, currencySymbol: '' });
}

function splitEdit(
  previousText: string,
  nextText: string,
): { prefix: string; insertion: string; suffix: string } {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const suffixIndex = nextText.length - suffixLength;
  return {
    prefix: nextText.slice(0, prefixLength),
    insertion: nextText.slice(prefixLength, suffixIndex),
    suffix: nextText.slice(suffixIndex),
  };
}

/** Applies the rule for pasted text to typed text: a separator before three digits is grouping. */
function removeTypedGrouping(plainText: string): string {
  return plainText.replace(/^([1-9]\d*)\.(\d{3})$/, '$1$2');
}

function regroupPastedText(text: string, format: MoneyFormat): string {
  const amount = parseUnboundedAmount(text);
  if (amount !== null && Number.isSafeInteger(amount)) {
    return toAmountInput(amount, format);
  }
  // During fast typing the native field appends to text that is not regrouped yet, as in "2,50000".
  const digits = text.replaceAll(SEPARATORS[format.language].group, '');
  const hasStaleGrouping = /^\d+$/.test(digits) && /\d{5}$/.test(text);
  return hasStaleGrouping ? formatDecimalText(digits, format.language) : text;
}

/**
 * Regroups the digits of an amount field after one edit. Text that is not a number is returned
 * unchanged, so that validation can report it and nothing typed is lost.
 */
export function regroupAmountInput(
  previousText: string,
  nextText: string,
  format: MoneyFormat,
): string {
  const { prefix, insertion, suffix } = splitEdit(previousText, nextText);
  const isKeystroke = /^(\d*|[.,])$/.test(insertion);
  if (!isKeystroke) {
    return regroupPastedText(nextText, format);
  }

  const { group, decimal } = SEPARATORS[format.language];
  const toPlainText = (text: string): string => text.replaceAll(group, '').replace(decimal, '.');
  // A number pad shows the separator of the device region, so either one starts the fraction. That
  // holds at 0 decimals too, where ignoring the key would read "25.000,00" as 2,500,000.
  const editedText = toPlainText(prefix) + insertion.replace(',', '.') + toPlainText(suffix);
  const plainText = suffix === '' ? removeTypedGrouping(editedText) : editedText;
  if (/^\d*(\.\d{0,2})?$/.test(plainText)) {
    return formatDecimalText(
      plainText.replace(/^0+(?=\d)/, '').replace(/^\./, '0.'),
      format.language,
    );
  }
  const isExcessFraction = insertion !== '' && /^[\d.]+$/.test(plainText);
  return isExcessFraction ? previousText : nextText;
}
