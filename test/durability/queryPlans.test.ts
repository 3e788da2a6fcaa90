import { countSettlements } from '../../src/database/repositories/bills';
import { listCategoriesByUsage } from '../../src/database/repositories/categoryUsage';
import { listTransactionsInMinutes } from '../../src/database/repositories/csvTransactions';
import { getDayTotals, getPeriodTotals } from '../../src/database/repositories/history';
import { listDeletedNotePage, listNotePage } from '../../src/database/repositories/notes';
import { listBillReminders, listPastReminders } from '../../src/database/repositories/reminders';
import { listSplitPage } from '../../src/database/repositories/splits';
import { findTransferFee } from '../../src/database/repositories/transactions';
import { listWalletBalances } from '../../src/database/repositories/wallets';
import { createSeededAdapters } from '../factories';
import { listPlanSteps } from '../queryPlans';

const FILTER = { searchQuery: 'kopi', type: 'expense', walletId: 'a', categoryId: 'a' };

let database;

beforeEach(async () => {
  ({ database } = await createSeededAdapters());
});

async function listTransactionSteps(read) {
  const steps = await listPlanSteps(database, read);
  return steps.filter(step => /^(SCAN|SEARCH) (t|transactions)\b/.test(step));
}

test('derives balances from covering indexes', async () => {
  const steps = await listTransactionSteps(() => listWalletBalances(database));

  expect(steps).toEqual([
    'SEARCH transactions USING COVERING INDEX transactionsByWallet (walletId=? AND type=?)',
    'SEARCH transactions USING COVERING INDEX transactionsByDestination (toWalletId=?)',
    'SEARCH transactions USING COVERING INDEX transactionsByWallet (walletId=?)',
  ]);
});

test.each([
  ['notes', 'notesByOrder', () => listNotePage(database, '', null, 30)],
  ['deleted notes', 'notesByDeletion', () => listDeletedNotePage(database, null, 30)],
  ['past reminders', 'remindersByTime', () => listPastReminders(database, 0, null)],
  ['splits', 'splitsByTime', () => listSplitPage(database, { createdAt: 0, id: 'a' }, 30)],
])('reads a page of %s in the order of %s, without sorting', async (_name, indexName, read) => {
  const steps = await listPlanSteps(database, read);

  expect(steps[0]).toContain(`USING INDEX ${indexName}`);
  expect(steps.join()).not.toContain('TEMP B-TREE');
});

test.each([
  ['day totals', 'transactionsByTime', () => getDayTotals(database, FILTER, { start: 0, end: 1 })],
  ['month totals', 'transactionsByPeriod', () => getPeriodTotals(database, { start: 0, end: 1 })],
  ['category usage', 'transactionsByPeriod', () => listCategoriesByUsage(database, 0)],
  ['bill payments', 'transactionsByBill', () => listBillReminders(database)],
  ['settled bills', 'transactionsByBill', () => countSettlements(database)],
  ['possible duplicates', 'transactionsByTime', () => listTransactionsInMinutes(database, [0])],
  ['the fee of a transfer', 'transactionsByTransfer', () => findTransferFee(database, 'a')],
])('finds %s by a search of %s', async (_name, indexName, read) => {
  const steps = await listTransactionSteps(read);

  expect(steps).toEqual([expect.stringMatching(`^SEARCH .* INDEX ${indexName} `)]);
});
