import type { ScreenRegistry } from '../../types/navigation';
import type { TransactionFilter } from '../../types/transaction';
import { CsvExportScreen } from './CsvExportScreen';
import { CsvImportScreen } from './CsvImportScreen';

export interface CsvParamList {
  CsvExport: { filter?: TransactionFilter } | undefined;
  CsvImport: undefined;
}

export const csvScreens: ScreenRegistry<CsvParamList> = {
  CsvExport: () => CsvExportScreen,
  CsvImport: () => CsvImportScreen,
};
