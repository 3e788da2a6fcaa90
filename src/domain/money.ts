import Big from 'big.js';
import type { Decimals } from '../types/settings';

/** The minor unit is one hundredth at every `decimals` setting, so changing it rewrites no row. */
export const MINOR_UNITS_PER_UNIT = 100;
export const MAX_AMOUNT = 999_999_999_999 * MINOR_UNITS_PER_UNIT;

const CURRENCY = '(?:rp\\.?|idr|usd|eur|sgd|myr|aud|gbp|jpy|rm|(?:us|s|a)?\\$|[€£¥₹₱฿₫₩])';
const CURRENCY_PREFIX = new RegExp(`^([-+(]?)\\s*${CURRENCY}\\s*`, 'i');
const CURRENCY_SUFFIX = new RegExp(`\\s*${CURRENCY}(\\)?)$`, 'i');
const CURRENCY_ANYWHERE = new RegExp(CURRENCY, 'i');
const CURRENCY_CODES = new Map([
  ['RP', 'IDR'],
  ['RM', 'MYR'],
  ['$', 'USD'],
  ['US$', 'USD'],
  ['S$', 'SGD'],
  ['A$', 'AUD'],
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['¥', 'JPY'],
]);
const UNSIGNED_NUMBER = /^(\d*|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}|-))?$/;

export function toMinorUnits(units: Big.BigSource): number {
  return Big(units).times(MINOR_UNITS_PER_UNIT).round(0, Big.roundHalfUp).toNumber();
}

export function toUnits(minorUnits: number): Big {
  return Big(minorUnits).div(MINOR_UNITS_PER_UNIT);
}

/** Returns the smallest displayable amount, in minor units. */
export function getRoundingStep(decimals: Decimals): number {
  return decimals === 0 ? MINOR_UNITS_PER_UNIT : 1;
}

/** Rounds half up to a multiple of the smallest displayable amount. */
export function roundMinorUnits(minorUnits: Big.BigSource, decimals: Decimals): number {
  const step = getRoundingStep(decimals);
  return Big(minorUnits).div(step).round(0, Big.roundHalfUp).times(step).toNumber();
}

/**
 * Parses typed, pasted or imported text as signed minor units of any magnitude.
 * A separator before exactly three digits is grouping; one before one or two final digits is decimal.
 */
export function parseUnboundedAmount(text: string): number | null {
  const signedText = text
    .trim()
    .replace(/[−–]/g, '-')
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '$1')
    .replace(/^\((.*)\)$/, '-$1');
  const match = UNSIGNED_NUMBER.exec(signedText.replace(/^[-+]\s*/, ''));
  if (match === null || !/\d/.test(signedText)) {
    return null;
  }

  const [, wholeText = '', groupSeparator, decimalSeparator, fractionText = ''] = match;
  if (groupSeparator !== undefined && groupSeparator === decimalSeparator) {
    return null;
  }
  const hundredths = fractionText.replace('-', '').padEnd(2, '0');
  const magnitude = Number(wholeText.replace(/\D/g, '') + hundredths);
  return signedText.startsWith('-') && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns signed minor units, or null when `text` is not a number or exceeds `MAX_AMOUNT`. */
export function parseAmount(text: string): number | null {
  const amount = parseUnboundedAmount(text);
  return amount !== null && Math.abs(amount) <= MAX_AMOUNT ? amount : null;
}

/** Returns the currency symbol or code in the text of an amount, or '' when it has none. */
export function findCurrencyLabel(amountText: string): string {
  return CURRENCY_ANYWHERE.exec(amountText)?.[0] ?? '';
}

/** Returns the key under which the spellings of one currency, such as "Rp." and "idr", are equal. */
export function toCurrencyCode(currencyLabel: string): string {
  const label = currencyLabel.trim().replace(/\.$/, '').toUpperCase();
  return CURRENCY_CODES.get(label) ?? label;
}
