import type { PickedFile } from '../../adapters/files';
import { decodeCsv } from '../../domain/csv/decode';
import { findHeader } from '../../domain/csv/header';
import {
  MAX_CSV_BYTE_COUNT,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_ROW_COUNT,
} from '../../domain/csv/limits';
import { parseRecordChunk } from '../../domain/csv/records';
import type { CsvRecord, CsvRefusal, CsvTable } from '../../types/csv';
import type { ProgressListener } from '../../types/progress';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/** Splits a file into its header and records, or returns why it cannot be imported. */
export async function readCsvFile(
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<CsvTable | CsvRefusal> {
  if (file.byteCount > MAX_CSV_BYTE_COUNT) {
    return { refusalCause: 'tooLarge' };
  }
  const text = decodeCsv(await file.readBytes());
  if (typeof text !== 'string') {
    return text;
  }
  const header = findHeader(text);
  if (header === null) {
    return { refusalCause: 'noHeader' };
  }
  if (header.columnNames.filter(Boolean).length > MAX_CSV_COLUMN_COUNT) {
    return { refusalCause: 'tooManyColumns' };
  }

  const records: CsvRecord[] = [];
  let position = { index: header.endIndex, lineNumber: header.lineNumber + 1 };
  while (position.index < text.length) {
    const chunk = parseRecordChunk(text, header, position);
    if ('refusalCause' in chunk) {
      return chunk;
    }
    records.push(...chunk.records);
    if (records.length > MAX_CSV_ROW_COUNT) {
      return { refusalCause: 'tooManyRows' };
    }
    position = chunk.nextPosition;
    onProgress?.(position.index / text.length);
    await yieldToEventLoop();
  }
  return records.length === 0
    ? { refusalCause: 'noRows' }
    : { columnNames: header.columnNames, records };
}
