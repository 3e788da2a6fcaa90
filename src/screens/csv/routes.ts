import type { ScreenRegistry } from '../../types/navigation';
import type { TransactionFilter } from '../../types/transaction';

export interface CsvParamList {
  CsvExport: { filter?: TransactionFilter } | undefined;
  CsvImport: undefined;
}

export const csvScreens: ScreenRegistry<CsvParamList> = {};
