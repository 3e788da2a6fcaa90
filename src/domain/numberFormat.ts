import Big from 'big.js';
import type { Decimals, Language } from '../types/settings';
import { toUnits } from './money';

export interface MoneyFormat {
  language: Language;
  currencySymbol: string;
  decimals: Decimals;
}

export const MINUS_SIGN = '−';

export const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  id: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
};

const COMPACT_SUFFIXES: Record<Language, string[]> = {
  id: ['', ' rb', ' jt', ' M', ' T'],
  en: ['', 'K', 'M', 'B', 'T'],
};

/** Applies the language's separators to plain decimal text such as "-1234.5", without rounding. */
export function formatDecimalText(decimalText: string, language: Language): string {
  const { group, decimal } = SEPARATORS[language];
  const [wholeText = '', fractionText] = decimalText.split('.');
  const groupedText = wholeText.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionText === undefined ? groupedText : groupedText + decimal + fractionText;
}

function formatMagnitude(magnitudeText: string, isNegative: boolean, format: MoneyFormat): string {
  const sign = isNegative && Number(magnitudeText) !== 0 ? MINUS_SIGN : '';
  return sign + format.currencySymbol + formatDecimalText(magnitudeText, format.language);
}

export function formatMinorUnits(amount: number, format: MoneyFormat): string {
  const magnitudeText = toUnits(amount).abs().toFixed(format.decimals, Big.roundHalfUp);
  return formatMagnitude(magnitudeText, amount < 0, format);
}

/** Formats to three significant digits with a short suffix, such as "Rp3.24M" or "Rp3,24 jt". */
export function formatCompactMinorUnits(amount: number, format: MoneyFormat): string {
  const suffixes = COMPACT_SUFFIXES[format.language];
  const magnitude = toUnits(amount).abs().round(format.decimals).prec(3);
  const suffixIndex = Math.min(Math.max(Math.floor(magnitude.e / 3), 0), suffixes.length - 1);
  const magnitudeText = magnitude.div(1000 ** suffixIndex).toFixed();
  return formatMagnitude(magnitudeText, amount < 0, format) + suffixes[suffixIndex];
}
