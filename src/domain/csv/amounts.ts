import type { ColumnMapping, CsvRecord, RowIssue } from '../../types/csv';
import { MAX_AMOUNT, parseUnboundedAmount, toMinorUnits } from '../money';
import { getCell } from './columns';

/** The fields that can hold a row's amount. The first with a value wins. */
const AMOUNT_FIELDS = ['transferAmount', 'income', 'expense', 'amount'] as const;

const MAX_AMOUNT_TEXT_LENGTH = 64;

/** A bank's "25,000.00-". The dash of "25.000,-" follows a separator, and means zero hundredths. */
const TRAILING_MINUS = /^([\d.,]*\d)-$/;

/** Blank, or the dash with which accounting formats show zero. */
const NO_AMOUNT = /^(?:rp\.?|\$)?\s*[-–—]?$/i;

/**
 * A formula's result such as 33333.3333, or a printed double such as 1.25E7. Exponents above 10 are
 * excluded: Excel writes those after dropping all but six digits.
 */
const FLOATING_POINT_NUMBER = /^-?(?:\d{1,12}[.,]\d{4,20}|\d(?:[.,]\d{1,20})?e\+?(?:0?\d|10))$/i;

export interface AmountCell {
  field: (typeof AMOUNT_FIELDS)[number];
  text: string;
  signedAmount: number;
}

/** Returns signed minor units: 0 for a cell without an amount, and null for one that is not a number. */
export function parseAmountCell(cellText: string): number | null {
  const text = cellText.trim().replace(TRAILING_MINUS, '-$1');
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) {
    return null;
  }
  if (NO_AMOUNT.test(text)) {
    return 0;
  }
  return FLOATING_POINT_NUMBER.test(text)
    ? toMinorUnits(text.replace(',', '.'))
    : parseUnboundedAmount(text);
}

export function readAmount(record: CsvRecord, mapping: ColumnMapping): AmountCell | RowIssue {
  for (const field of AMOUNT_FIELDS) {
    const text = getCell(record, mapping[field]);
    const signedAmount = parseAmountCell(text);
    if (signedAmount === 0) {
      continue;
    }
    if (signedAmount === null) {
      return { record, cause: 'invalidAmount', cellText: text };
    }
    if (Math.abs(signedAmount) > MAX_AMOUNT) {
      return { record, cause: 'amountTooLarge', cellText: text };
    }
    if (field === 'income' && parseAmountCell(getCell(record, mapping.expense)) !== 0) {
      return { record, cause: 'twoAmounts' };
    }
    return { field, text, signedAmount };
  }
  return { record, cause: 'missingAmount' };
}
