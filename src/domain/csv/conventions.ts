import type { CategoryKind } from '../../types/category';
import type {
  Convention,
  CsvTable,
  DateOrder,
  FileConventions,
  ImportOptions,
} from '../../types/csv';
import { DAY_MS } from '../localTime';
import { findMarkedType, parseAmountCell } from './amounts';
import { getCell } from './columns';
import { parseDateTime } from './dates';

const MONTH_COUNT = 12;
const HALF_YEAR_MS = 183 * DAY_MS;
const LEAP_YEAR = 2000;
const NUMERIC_DATE_IN_CELL = /^\D*((\d{1,2})[-/.](\d{1,2})(?:[-/.]\d{2,4}|$))/;
const YEARLESS_DATE = /^\D*\d{1,2}(?:[-/.]\d{1,2}|[-/.\s]*[a-z]+)$/i;
const NEGATIVE_MARK = /[-−–(]/;

/** The order is decided when some date allows only one order and no date allows only the other. */
function detectDateOrder(
  { records }: CsvTable,
  { mapping, dateOrder }: ImportOptions,
): Convention<DateOrder> | null {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | undefined;
  let provingText: string | undefined;
  for (const record of records) {
    const match = NUMERIC_DATE_IN_CELL.exec(getCell(record, mapping.date));
    const first = Number(match?.[2]);
    const second = Number(match?.[3]);
    if (match === null || first === second || Math.min(first, second) > MONTH_COUNT) {
      continue;
    }
    if (Math.max(first, second) > MONTH_COUNT) {
      provenOrders.add(first > second ? 'dayFirst' : 'monthFirst');
      provingText ??= match[1];
    } else {
      ambiguousText ??= match[1];
    }
  }

  const exampleText = ambiguousText ?? provingText;
  const [provenOrder = null] = provenOrders.size === 1 ? provenOrders : [];
  return exampleText === undefined ? null : { value: dateOrder ?? provenOrder, exampleText };
}

/** A spreadsheet saves a typed "25/12" as it displays it, which is without the year. */
function detectYear(
  { records }: CsvTable,
  { mapping, year }: ImportOptions,
  dateOrder: DateOrder,
): Convention<number> | null {
  const dateTexts = records
    .map(record => getCell(record, mapping.date))
    .filter(text => /\d/.test(text));
  const yearlessTexts = dateTexts.filter(text => YEARLESS_DATE.test(text));
  const dates = yearlessTexts.flatMap(text => parseDateTime(text, dateOrder, LEAP_YEAR) ?? []);
  // A jump such as December to January may start another year, and then no single answer is right.
  const hasJump = dates.some(
    (date, index) => Math.abs(date - (dates[index - 1] ?? date)) > HALF_YEAR_MS,
  );
  return dates.length > dateTexts.length / 2 && !hasJump
    ? { value: year ?? null, exampleText: yearlessTexts[0] ?? '' }
    : null;
}

/** Beside negative amounts, positive ones are income. Alone, they are as likely a list of expenses. */
function detectPositiveType(
  { records }: CsvTable,
  { mapping, positiveType }: ImportOptions,
): Convention<CategoryKind> | null {
  if ((mapping.type ?? mapping.income ?? mapping.expense) !== undefined) {
    return null;
  }
  const amountTexts = records.map(record => getCell(record, mapping.amount));
  const exampleText = amountTexts.find(text => !findMarkedType(text) && parseAmountCell(text));
  const hasNegativeAmount = amountTexts.some(
    text => NEGATIVE_MARK.test(text) && (parseAmountCell(text) ?? 0) < 0,
  );
  return exampleText === undefined
    ? null
    : { value: positiveType ?? (hasNegativeAmount ? 'income' : null), exampleText };
}

/** Decides the file-wide conventions from the user's answers in `options`, or else from the rows. */
export function detectConventions(table: CsvTable, options: ImportOptions): FileConventions {
  const dateOrder = detectDateOrder(table, options);
  return {
    dateOrder,
    year: detectYear(table, options, dateOrder?.value ?? 'dayFirst'),
    positiveType: detectPositiveType(table, options),
  };
}

export function hasUndecidedConvention({
  dateOrder,
  year,
  positiveType,
}: FileConventions): boolean {
  return [dateOrder, year, positiveType].some(convention => convention?.value === null);
}
