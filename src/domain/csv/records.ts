import Papa from 'papaparse';
import type { CsvRecord, CsvRefusal } from '../../types/csv';
import type { CsvHeader } from './header';

/** About 1,000 ordinary rows. It is also the limit on the length of one record. */
const CHUNK_LENGTH = 64 * 1024;

/** The start of a record. */
interface TextPosition {
  index: number;
  lineNumber: number;
}

interface RecordChunk {
  records: CsvRecord[];
  nextPosition: TextPosition;
}

/** Removes NUL padding, and surrounding whitespace unless `recordText` has it inside quotes. */
function cleanCell(cell: string, recordText: string): string {
  const trimmedCell = cell.replaceAll('\0', '').trim();
  const hasQuotedPadding =
    trimmedCell !== cell && recordText.includes(`"${cell.replaceAll('"', '""')}"`);
  return hasQuotedPadding ? cell.replaceAll('\0', '') : trimmedCell;
}

/** Parses the complete records in one chunk of `text`, so that the caller can yield between chunks. */
export function parseRecordChunk(
  text: string,
  { delimiter, newline }: CsvHeader,
  position: TextPosition,
): RecordChunk | CsvRefusal {
  // Joined files have a BOM inside. Papa would remove a leading one, and shift every cursor.
  const chunkText = text
    .slice(position.index, position.index + CHUNK_LENGTH)
    .replace(/^\uFEFF/, ' ');
  const steps: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(chunkText, { delimiter, newline, step: step => steps.push(step) });

  let { lineNumber } = position;
  if (position.index + CHUNK_LENGTH < text.length) {
    const incompleteStep = steps.pop();
    if (steps.length === 0) {
      return { refusalCause: incompleteStep?.errors[0] ? 'unclosedQuote' : 'notCsv', lineNumber };
    }
  }

  const records: CsvRecord[] = [];
  let parsedLength = 0;
  for (const { data, errors, meta } of steps) {
    // After a quoting error Papa reads the following rows as one cell, so none of them is reliable.
    if (errors.length > 0) {
      return { refusalCause: 'unclosedQuote', lineNumber };
    }
    const recordText = chunkText.slice(parsedLength, meta.cursor);
    const cells = data.map(cell => cleanCell(cell, recordText));
    if (cells.some(Boolean)) {
      records.push({ lineNumber, cells, hasLineEnd: recordText.endsWith(newline) });
    }
    lineNumber += recordText.split(newline).length - 1;
    parsedLength = meta.cursor;
  }
  return { records, nextPosition: { index: position.index + parsedLength, lineNumber } };
}
