import Big from 'big.js';

/** Parses plain decimal text such as "-12.5", with no grouping or exponent. Returns null for any other text. */
export function parseDecimalText(text: string): Big | null {
  return /^-?(\d+\.?|\d*\.\d+)$/.test(text) ? Big(text) : null;
}
