import { detectMapping } from '../src/domain/csv/detectMapping';
import { detectConventions } from '../src/domain/csv/conventions';
import { formatCsvRows } from '../src/domain/csv/exportFormat';
import { applyImportPlan } from '../src/services/csv/applyImportPlan';
import { planImport } from '../src/services/csv/planImport';
import { readCsvFile } from '../src/services/csv/readCsvFile';
import { createFakeFiles } from './fakes/files';

export const EXPORT_HEADER = 'date,time,type,amount,wallet,to_wallet,category,note';

export const joinLines = (...lines) => lines.map(line => `${line}\n`).join('');

/** Reads `content`, which is text or bytes, as a picked file. */
export function readCsv(content) {
  return readCsvFile(createFakeFiles().setPickedFile('transactions.csv', content));
}

/** Builds the request that the review starts with, changed by `optionChanges`. */
export async function createImportRequest(content, optionChanges) {
  const table = await readCsv(content);
  const options = {
    mapping: detectMapping(table),
    defaultWalletName: 'Cash',
    currencyCode: 'IDR',
    isDateFilledDown: false,
    ...optionChanges,
  };
  return { table, options, conventions: detectConventions(table, options) };
}

export async function planCsv({ database }, content, optionChanges) {
  return planImport(database, await createImportRequest(content, optionChanges));
}

/** Imports `content` and returns the plan that was applied. */
export async function importCsv(adapters, content, optionChanges) {
  const plan = await planCsv(adapters, content, optionChanges);
  await applyImportPlan(adapters, plan);
  return plan;
}

/** Formats each transaction as its line in an export, for compact expectations. */
export function toCsvLines(transactions) {
  return transactions.map(transaction => formatCsvRows([transaction], 'comma').trimEnd());
}
