import type { Adapters } from '../../adapters/Adapters';
import type { TextFile } from '../../adapters/files';
import { listExportPage } from '../../database/repositories/csvTransactions';
import { formatCsvHeader, formatCsvRows } from '../../domain/csv/exportFormat';
import { toLocalDate } from '../../domain/localTime';
import type { CsvSeparator } from '../../types/csv';
import type { TransactionFilter } from '../../types/transaction';

const PAGE_SIZE = 1000;

/** Exports the transactions that match `filter`. `onRowCount` receives the number written so far. */
export async function createCsvFile(
  { database, clock }: Adapters,
  { filter, separator }: { filter: TransactionFilter; separator: CsvSeparator },
  onRowCount?: (rowCount: number) => void,
): Promise<TextFile> {
  const textParts = [formatCsvHeader(separator)];
  let rowCount = 0;
  let page = await listExportPage(database, filter, null, PAGE_SIZE);
  while (page.length > 0) {
    textParts.push(formatCsvRows(page, separator));
    rowCount += page.length;
    onRowCount?.(rowCount);
    page = await listExportPage(database, filter, page.at(-1) ?? null, PAGE_SIZE);
  }

  const localDate = toLocalDate(clock.getCurrentTime());
  return { name: `bekal-${localDate}.csv`, mimeType: 'text/csv', text: textParts.join('') };
}
