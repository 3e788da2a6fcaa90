import type { CategoryKind } from '../../types/category';
import type {
  Convention,
  CsvTable,
  DateOrder,
  FileConventions,
  ImportOptions,
  YearConvention,
} from '../../types/csv';
import { findMarkedType, parseAmountCell } from './amounts';
import { listCells } from './columns';
import { DEFAULT_DATE_ORDER, extractDateText, parseYearlessDate } from './dates';
import { inferYearOffsets } from './yearOffsets';

const MONTH_COUNT = 12;
const NUMERIC_DATE_IN_CELL = /^\D*((\d{1,2})[-/.](\d{1,2})(?:[-/.]\d{2,4}|$))/;
const NEGATIVE_MARK = /[-−–(]/;

interface DateCell {
  cellText: string;
  dateText: string;
}

/** The order is decided when some date allows only one order and no date allows only the other. */
function detectDateOrder(
  dateCells: DateCell[],
  { dateOrder }: ImportOptions,
): Convention<DateOrder> | null {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | undefined;
  let provingText: string | undefined;
  for (const { dateText } of dateCells) {
    const match = NUMERIC_DATE_IN_CELL.exec(dateText);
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
  dateCells: DateCell[],
  { year }: ImportOptions,
  dateOrder: DateOrder,
): YearConvention | null {
  const yearlessCells = dateCells.flatMap(({ cellText, dateText }) => {
    const date = parseYearlessDate(dateText, dateOrder);
    return date === null ? [] : { cellText, date };
  });
  const dateCount = dateCells.filter(({ cellText }) => /\d/.test(cellText)).length;
  const offsets = inferYearOffsets(yearlessCells.map(({ date }) => date));
  if (yearlessCells.length <= dateCount / 2 || offsets === null) {
    return null;
  }
  return {
    value: year ?? null,
    exampleText: yearlessCells[0]?.cellText ?? '',
    offsetsByCellText: new Map(
      yearlessCells.map(({ cellText }, index) => [cellText, offsets[index] ?? 0]),
    ),
  };
}

/** Beside negative amounts, positive ones are income. Alone, they are as likely a list of expenses. */
function detectPositiveType(
  table: CsvTable,
  { mapping, positiveType }: ImportOptions,
): Convention<CategoryKind> | null {
  if ((mapping.type ?? mapping.income ?? mapping.expense) !== undefined) {
    return null;
  }
  const amountTexts = listCells(table, mapping.amount);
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
  const dateCells = listCells(table, options.mapping.date).map(cellText => ({
    cellText,
    dateText: extractDateText(cellText),
  }));
  const dateOrder = detectDateOrder(dateCells, options);
  return {
    dateOrder,
    year: detectYear(dateCells, options, dateOrder?.value ?? DEFAULT_DATE_ORDER),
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
