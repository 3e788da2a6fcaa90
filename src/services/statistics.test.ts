import { createExpense } from '../../test/budgets';
import { createSeededAdapters, createTransaction, createWallet } from '../../test/factories';
import { listPlanSteps } from '../../test/queryPlans';
import { updateRow } from '../database/sql';
import { toMinorUnits } from '../domain/money';
import { getMonthReport } from './statistics';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

afterEach(() => setTimeZone('Asia/Jakarta'));

const getReport = request =>
  getMonthReport(adapters, {
    month: '2027-01',
    monthStartDay: 1,
    today: Date.UTC(2027, 0, 8),
    ...request,
  });

test('ranks categories by their total', async () => {
  await createExpense(adapters, 30_000);
  await createExpense(adapters, 20_000, { category: 'Fun' });
  await createExpense(adapters, 20_000, { category: 'Fun' });

  const { categoryTotals } = await getReport();

  expect(categoryTotals.expense).toMatchObject([
    { name: 'Fun', amount: toMinorUnits(40_000) },
    { name: 'Food & drink', amount: toMinorUnits(30_000) },
  ]);
});

test('includes the first and last millisecond of the month and no neighbour', async () => {
  await createExpense(adapters, 1, { time: '2027-01-24T23:59:59.999' });
  await createExpense(adapters, 20, { time: '2027-01-25T00:00' });
  await createExpense(adapters, 300, { time: '2027-02-24T23:59:59.999' });
  await createExpense(adapters, 4000, { time: '2027-02-25T00:00' });

  const { dailyExpenses } = await getReport({ monthStartDay: 25 });

  expect(dailyExpenses).toEqual([
    { day: Date.UTC(2027, 0, 25), amount: toMinorUnits(20) },
    { day: Date.UTC(2027, 1, 24), amount: toMinorUnits(300) },
  ]);
});

test('ends the six months at the selected one and includes empty months', async () => {
  await createExpense(adapters, 1, { time: '2026-06-30T12:00' });
  await createExpense(adapters, 20, { time: '2026-07-01T12:00' });
  await createExpense(adapters, 300, { time: '2026-12-31T12:00' });
  await createExpense(adapters, 4000, { time: '2027-01-01T12:00' });

  const { recentMonths } = await getReport({ month: '2026-12' });

  expect(recentMonths.map(month => month.expense)).toEqual([20, 0, 0, 0, 0, 300].map(toMinorUnits));
});

test('excludes transfers', async () => {
  const bank = await createWallet(adapters);
  await createTransaction(adapters, { type: 'transfer', toWalletId: bank.id });

  const { recentMonths } = await getReport();

  expect(recentMonths.at(-1)).toMatchObject({ income: 0, expense: 0 });
});

test('includes archived wallets', async () => {
  const bank = await createWallet(adapters);
  await createTransaction(adapters, { walletId: bank.id, amount: 500 });
  await updateRow(adapters.database, 'wallets', bank.id, { archived: true });

  const { categoryTotals } = await getReport();

  expect(categoryTotals.expense).toMatchObject([{ amount: 500 }]);
});

test('counts a future-dated expense at once', async () => {
  await createExpense(adapters, 5, { time: '2027-01-20T12:00' });

  const { budgets } = await getReport();

  expect(budgets[0]).toMatchObject({ name: 'Food & drink', spent: toMinorUnits(5) });
});

test('keeps 31 Jan 23:30 in January after the phone moves to Makassar', async () => {
  await createExpense(adapters, 5, { time: '2027-01-31T23:30' });
  setTimeZone('Asia/Makassar');

  const { dailyExpenses } = await getReport();

  expect(dailyExpenses).toMatchObject([{ day: Date.UTC(2027, 0, 31) }]);
});

test('sums a 25-hour day as one day', async () => {
  setTimeZone('Europe/London');
  await createExpense(adapters, 5, { time: '2027-10-31T00:10' });
  await createExpense(adapters, 7, { time: '2027-10-31T23:50' });

  const { dailyExpenses } = await getReport({ month: '2027-10' });

  expect(dailyExpenses).toEqual([{ day: Date.UTC(2027, 9, 31), amount: toMinorUnits(12) }]);
});

test('reads transactions only through a range of the covering period index', async () => {
  const steps = await listPlanSteps(adapters.database, getReport);

  expect(steps.filter(step => step.includes('transactions'))).toEqual([
    'SEARCH transactions USING COVERING INDEX transactionsByPeriod (type=? AND localOccurredAt>? AND localOccurredAt<?)',
  ]);
});
