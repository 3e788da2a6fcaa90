import type { CategoryKind } from '../../types/category';
import type { ColumnMapping, CsvRecord, RowIssue } from '../../types/csv';
import { MAX_AMOUNT, parseUnboundedAmount, toMinorUnits } from '../money';
import { getCell } from './columns';

/** The fields that can hold a row's amount. The first with a value wins. */
const AMOUNT_FIELDS = ['transferAmount', 'income', 'expense', 'amount'] as const;

const MAX_AMOUNT_TEXT_LENGTH = 64;

/** A bank's "25,000.00-". The dash of "25.000,-" follows a separator, and means zero hundredths. */
const TRAILING_MINUS = /^([\d.,]*\d)-$/;

/** A bank's "25,000.00 DB" and "25,000.00 CR". */
const DEBIT_CREDIT_SUFFIX = /(\d) *(db|dr|cr)$/i;

/** "25rb", "12,5k" and "1,5 jt". A "K" after a space or after hundredths may be a bank's "kredit". */
const ABBREVIATIONS = [
  { pattern: /^(\D*\d+(?:[.,]\d)?)k$/i, multiplier: 1000 },
  { pattern: /^(\D*\d+(?:[.,]\d{1,2})?) ?(?:rb|ribu)$/i, multiplier: 1000 },
  { pattern: /^(\D*\d+(?:[.,]\d{1,2})?) ?(?:jt|juta)$/i, multiplier: 1_000_000 },
];

/** Blank, or the dash with which accounting formats show zero. */
const NO_AMOUNT = /^(?:rp\.?|\$)?\s*[-–—]?$/i;

/**
 * A formula's result such as 33333.3333, or a printed double such as 1.25E7. Exponents above 10 are
 * excluded: Excel writes those after dropping all but six digits.
 */
const FLOATING_POINT_NUMBER = /^-?(?:\d{1,12}[.,]\d{4,20}|\d(?:[.,]\d{1,20})?e\+?(?:0?\d|10))$/i;

/** "25.0000" and "1.500000" are as likely mistyped grouping as padded decimals. */
const MISPLACED_GROUPING = /^-?\d{1,3}[.,]\d{2,}00$/;

export interface AmountCell {
  field: (typeof AMOUNT_FIELDS)[number];
  text: string;
  signedAmount: number;
}

function parseAbbreviatedAmount(text: string): number | null {
  for (const { pattern, multiplier } of ABBREVIATIONS) {
    const amount = parseUnboundedAmount(pattern.exec(text)?.[1] ?? '');
    if (amount !== null) {
      return amount * multiplier;
    }
  }
  return null;
}

/** Returns signed minor units: 0 for a cell without an amount, and null for one that is not a number. */
export function parseAmountCell(cellText: string): number | null {
  const trimmedText = cellText.trim();
  if (trimmedText === '') {
    return 0;
  }
  if (trimmedText.length > MAX_AMOUNT_TEXT_LENGTH) {
    return null;
  }
  const text = trimmedText.replace(DEBIT_CREDIT_SUFFIX, '$1').replace(TRAILING_MINUS, '-$1');
  if (NO_AMOUNT.test(text)) {
    return 0;
  }
  if (FLOATING_POINT_NUMBER.test(text)) {
    return MISPLACED_GROUPING.test(text) ? null : toMinorUnits(text.replace(',', '.'));
  }
  return parseUnboundedAmount(text) ?? parseAbbreviatedAmount(text);
}

/** Returns the type that an amount states with "DB", "CR" or a plus sign. */
export function findMarkedType(amountText: string): CategoryKind | null {
  const suffix = DEBIT_CREDIT_SUFFIX.exec(amountText.trim())?.[2];
  if (suffix !== undefined) {
    return suffix.toLowerCase() === 'cr' ? 'income' : 'expense';
  }
  return /^\D*\+/.test(amountText) ? 'income' : null;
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
