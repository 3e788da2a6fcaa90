import Big from 'big.js';

type PercentError = 'invalid' | 'outOfRange';

type PercentResult = { percent: number; error: null } | { percent: null; error: PercentError };

const PERCENT_TEXT = /^([-−]?)(\d*)(?:[.,](\d*))?\s*%?$/;

/** Validates the text of a percent field. Either separator is decimal, and blank text is 0. */
export function parsePercentInput(text: string): PercentResult {
  const match = PERCENT_TEXT.exec(text.trim());
  if (match === null) {
    return { percent: null, error: 'invalid' };
  }
  const [, sign, wholeText, fractionText = ''] = match;
  const percent = Number(`0${wholeText}.${fractionText}`);
  return sign || percent > 100 ? { percent: null, error: 'outOfRange' } : { percent, error: null };
}

/** Returns `percent` percent of `amount` exactly. Multiplication never rounds, unlike `Big.div`. */
export function applyPercent(amount: Big.BigSource, percent: number): Big {
  return Big(amount).times(percent).times('0.01');
}
