import type { CategoryKind } from '../../types/category';
import type {
  Convention,
  CsvTable,
  DateOrder,
  FileConventions,
  ImportOptions,
} from '../../types/csv';
import { findMarkedType, parseAmountCell } from './amounts';
import { getCell } from './columns';

const MONTH_COUNT = 12;
const YEAR_LAST_DATE_IN_CELL = /^\D*((\d{1,2})[-/.](\d{1,2})[-/.]\d{2,4})/;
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
    const match = YEAR_LAST_DATE_IN_CELL.exec(getCell(record, mapping.date));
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
  return {
    dateOrder: detectDateOrder(table, options),
    positiveType: detectPositiveType(table, options),
  };
}

export function hasUndecidedConvention({ dateOrder, positiveType }: FileConventions): boolean {
  return dateOrder?.value === null || positiveType?.value === null;
}
