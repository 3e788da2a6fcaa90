import type { Adapters } from '../../adapters/Adapters';
import type { TextFile } from '../../adapters/files';
import { formatCsvHeader, formatCsvRows } from '../../domain/csv/exportFormat';
import { toLocalTimestamp } from '../../domain/localTime';
import type { CsvSeparator } from '../../types/csv';
import type { TransactionFilter } from '../../types/transaction';
import { forEachTransactionPage } from './forEachTransactionPage';

/** Exports the transactions that match `filter`. `onRowCount` receives the number written so far. */
export async function createCsvFile(
  { database, clock }: Adapters,
  { filter, separator }: { filter: TransactionFilter; separator: CsvSeparator },
  onRowCount?: (rowCount: number) => void,
): Promise<TextFile> {
  const textParts = [formatCsvHeader(separator)];
  let rowCount = 0;
  await forEachTransactionPage(database, filter, page => {
    textParts.push(formatCsvRows(page, separator));
    rowCount += page.length;
    onRowCount?.(rowCount);
  });

  const localDate = new Date(toLocalTimestamp(clock.getCurrentTime())).toISOString().slice(0, 10);
  return { name: `bekal-${localDate}.csv`, mimeType: 'text/csv', text: textParts.join('') };
}
