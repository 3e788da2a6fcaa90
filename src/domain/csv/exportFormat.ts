import memoize from 'lodash-es/memoize';
import Papa from 'papaparse';
import type { CsvSeparator, CsvTransaction } from '../../types/csv';
import { DAY_MS, toLocalDate } from '../localTime';
import { MINOR_UNITS_PER_UNIT } from '../money';

const COLUMN_NAMES = ['date', 'time', 'type', 'amount', 'wallet', 'to_wallet', 'category', 'note'];
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const DIALECTS: Record<CsvSeparator, { delimiter: string; decimalSeparator: string }> = {
  comma: { delimiter: ',', decimalSeparator: '.' },
  semicolon: { delimiter: ';', decimalSeparator: ',' },
};

// Papa's default pattern misses multi-line text. Matching leading apostrophes makes the escape reversible.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/**
 * Import takes U+FFFD for a decoding error, so one that was pasted into a note is written as
 * "[U+FFFD]". Text that already looks like this gets one more plus, which makes the escape reversible.
 */
function escapeReplacementCharacters(text: string): string {
  return text.replace(/\uFFFD|\[U(\++)FFFD\]/g, '[U+$1FFFD]');
}

/** Reverses the two escapes of export: the apostrophe before a formula, and that of U+FFFD. */
export function unescapeText(text: string): string {
  const hasFormulaEscape = text.startsWith("'") && FORMULA_START.test(text);
  return (hasFormulaEscape ? text.slice(1) : text).replace(
    /\[U\+(\+*)FFFD\]/g,
    (_match, plusSigns: string) => (plusSigns ? `[U${plusSigns}FFFD]` : '\uFFFD'),
  );
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTimeCell(localTimestamp: number): string {
  const date = new Date(localTimestamp);
  return `${formatTwoDigits(date.getUTCHours())}:${formatTwoDigits(date.getUTCMinutes())}`;
}

function formatTextCell(text: string | null, delimiter: string): string {
  return Papa.unparse([[text]], {
    delimiter,
    escapeFormulae: FORMULA_START,
    // Import trims unquoted cells, and Papa by itself quotes a surrounding space but not a tab.
    quotes: text !== text?.trim(),
  });
}

function formatAmountCell(amount: number, decimalSeparator: string): string {
  const hundredths = amount % MINOR_UNITS_PER_UNIT;
  const wholeText = String((amount - hundredths) / MINOR_UNITS_PER_UNIT);
  return hundredths === 0 ? wholeText : wholeText + decimalSeparator + formatTwoDigits(hundredths);
}

export function formatCsvHeader(separator: CsvSeparator): string {
  return BYTE_ORDER_MARK + COLUMN_NAMES.join(DIALECTS[separator].delimiter) + LINE_END;
}

/** Formats one or more transactions as complete lines. */
export function formatCsvRows(transactions: CsvTransaction[], separator: CsvSeparator): string {
  const { delimiter, decimalSeparator } = DIALECTS[separator];
  // Dates and names repeat, so each is formatted once. Only users' text can need quotes.
  const formatDate = memoize((dayIndex: number) => toLocalDate(dayIndex * DAY_MS, 0));
  const formatName = memoize((name: string | null) => formatTextCell(name, delimiter));
  const lines = transactions.map(transaction =>
    [
      formatDate(Math.floor(transaction.localOccurredAt / DAY_MS)),
      formatTimeCell(transaction.localOccurredAt),
      transaction.type,
      formatAmountCell(transaction.amount, decimalSeparator),
      formatName(transaction.walletName),
      formatName(transaction.toWalletName),
      formatName(transaction.categoryName),
      formatTextCell(transaction.note, delimiter),
    ].join(delimiter),
  );
  return escapeReplacementCharacters(lines.join(LINE_END)) + LINE_END;
}
