import Papa from 'papaparse';
import { DATE_ORDERS } from '../../types/csv';
import { hasRequiredColumns, matchColumnNames } from './columns';
import { parseDateTime } from './dates';

const SEARCHED_LINE_COUNT = 100;
const SEARCHED_TEXT_LENGTH = 64 * 1024;
const LINE_WITH_END = /[^\r\n]*(?:\r\n|\r|\n|$)/g;

export interface CsvHeader {
  columnNames: string[];
  delimiter: string;
  newline: '\r' | '\n';
  lineNumber: number;
  /** Index in the text of the first character after the header line. */
  endIndex: number;
}

/** Reads each of the first lines as if it were the header. */
function listHeaderCandidates(text: string): CsvHeader[] {
  const lines = text.slice(0, SEARCHED_TEXT_LENGTH).match(LINE_WITH_END) ?? [];
  let endIndex = 0;
  return lines.slice(0, SEARCHED_LINE_COUNT).map((line, index) => {
    // Detect the delimiter on this line alone: on rows with decimal commas, Papa selects the comma.
    const { data, meta } = Papa.parse<string[]>(line.replace(/[\r\n]/g, ''));
    endIndex += line.length;
    return {
      columnNames: data[0] ?? [],
      delimiter: meta.delimiter,
      // Splitting CRLF at the LF also reads a file that mixes both; the CR is trimmed with the cell.
      newline: line.endsWith('\r') ? '\r' : '\n',
      lineNumber: index + 1,
      endIndex,
    };
  });
}

function countNames({ columnNames }: CsvHeader): number {
  return columnNames.filter(name => name.trim() !== '').length;
}

function hasDateCell({ columnNames }: CsvHeader): boolean {
  return columnNames.some(name => DATE_ORDERS.some(order => parseDateTime(name, order) !== null));
}

function isSubheader({ columnNames }: CsvHeader): boolean {
  const { date, income, expense } = matchColumnNames(columnNames);
  // A merged cell leaves the cell below it blank, and a data row has digits.
  const isLabelRow = columnNames[0]?.trim() === '' && !/\d/.test(columnNames.join(''));
  return isLabelRow && date === undefined && income !== undefined && expense !== undefined;
}

/** Joins a header to the line below it, where a merged cell spans "Masuk" and "Keluar". */
function mergeSubheader(header: CsvHeader, subheader: CsvHeader | undefined): CsvHeader {
  if (subheader === undefined || !isSubheader(subheader)) {
    return header;
  }
  const columnNames = header.columnNames.map(
    (name, index) => subheader.columnNames[index]?.trim() || name,
  );
  return { ...header, columnNames, lineNumber: subheader.lineNumber, endIndex: subheader.endIndex };
}

/** Papa opens a quoted field only directly after the delimiter, so `a, "b"` needs the delimiter ", ". */
function hasSpaceAfterDelimiter({ columnNames, delimiter }: CsvHeader, text: string): boolean {
  const firstOpeningQuote = /[,;|\t] ?"/.exec(text)?.[0];
  return (
    firstOpeningQuote === `${delimiter} "` &&
    columnNames.slice(1).every(name => name.startsWith(' '))
  );
}

/**
 * Finds the first line that names a date and an amount column. Failing that, it takes the first of
 * the widest lines, whose columns the user can map. A line that holds a date is never the header.
 */
export function findHeader(text: string): CsvHeader | null {
  const candidates = listHeaderCandidates(text).map((line, index, lines) =>
    mergeSubheader(line, lines[index + 1]),
  );
  const maxNameCount = Math.max(2, ...candidates.map(countNames));
  const header =
    candidates.find(
      candidate =>
        hasRequiredColumns(matchColumnNames(candidate.columnNames)) && !hasDateCell(candidate),
    ) ?? candidates.find(candidate => countNames(candidate) === maxNameCount);
  if (header === undefined || hasDateCell(header)) {
    return null;
  }
  return {
    ...header,
    columnNames: header.columnNames.map(name => name.trim()),
    delimiter: hasSpaceAfterDelimiter(header, text) ? `${header.delimiter} ` : header.delimiter,
  };
}
