import fc from 'fast-check';
import filter from 'lodash-es/filter';
import groupBy from 'lodash-es/groupBy';
import mapValues from 'lodash-es/mapValues';
import sortBy from 'lodash-es/sortBy';
import { getFilterTotals, getPeriodTotals } from '../../src/database/repositories/history';
import { getHistoryPage } from '../../src/database/repositories/historyPages';
import { listWalletBalances } from '../../src/database/repositories/wallets';
import { DAY_MS } from '../../src/domain/localTime';
import { MAX_AMOUNT } from '../../src/domain/money';
import { getMonthRange } from '../../src/domain/periods';
import { getMonthReport } from '../../src/services/statistics';
import { TRANSACTION_TYPES } from '../../src/types/transaction';
import { createSeededAdapters, createWallet } from '../factories';
import { createLedgerModel, sumAmounts } from './ledgerModel';

const MONTH = '2027-01';
const PAGE_SIZE = 3;
const SEQUENCE_COUNT = 20;

const localTimes = fc
  .tuple(
    fc.constantFrom(-6, -5, -1, 0, 0, 0, 1, 1),
    fc.constantFrom(1, 2, 24, 25, 27, 28, 31),
    fc.oneof(fc.constantFrom(0, DAY_MS - 1), fc.nat(DAY_MS - 1)),
  )
  .map(([monthIndex, day, timeMs]) =>
    new Date(Date.UTC(2027, monthIndex, day) + timeMs).toISOString(),
  );

const operations = fc.record({
  name: fc.oneof(
    { weight: 3, arbitrary: fc.constant('add') },
    { weight: 2, arbitrary: fc.constantFrom('edit', 'delete', 'replaceCategory', 'setBudget') },
  ),
  index: fc.nat(),
  input: fc.record({
    type: fc.constantFrom(...TRANSACTION_TYPES),
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    feeAmount: fc.constantFrom(0, 250_050),
    localTime: localTimes,
    utcOffsetMinutes: fc.constantFrom(-300, 0, 420, 480),
    walletIndex: fc.nat(),
    targetIndex: fc.nat(),
  }),
});

/** Calls `assertTotals` after each random sequence of operations. */
function assertAfterOperations(assertTotals) {
  async function runSequence(sequence, monthStartDay) {
    const adapters = await createSeededAdapters();
    await createWallet(adapters, { name: 'Bank', openingBalance: 700_000 });
    await createWallet(adapters, { name: 'Credit', openingBalance: -30_000 });
    const model = await createLedgerModel(adapters);
    for (const operation of sequence) {
      await model.applyOperation(operation);
    }

    const getMonthStart = monthOffset =>
      new Date(Date.UTC(2027, monthOffset, monthStartDay)).toISOString();
    const listMonthRows = (monthOffset = 0) =>
      model
        .listRows()
        .filter(
          ({ localTime }) =>
            localTime >= getMonthStart(monthOffset) && localTime < getMonthStart(monthOffset + 1),
        );
    await assertTotals({
      database: adapters.database,
      range: getMonthRange(MONTH, monthStartDay),
      report: await getMonthReport(adapters, {
        month: MONTH,
        monthStartDay,
        today: Date.UTC(2027, 0, 28),
      }),
      model,
      listMonthRows,
    });
  }

  const sequences = fc.array(operations, { minLength: 20, maxLength: 50 });
  return fc.assert(fc.asyncProperty(sequences, fc.constantFrom(1, 25, 28), runSequence), {
    seed: 2027,
    numRuns: SEQUENCE_COUNT,
  });
}

const sumWhere = (rows, fields) => sumAmounts(filter(rows, fields));
const sumGroups = (rows, key) => mapValues(groupBy(rows, key), sumAmounts);
const sumByType = rows => ({
  income: sumWhere(rows, { type: 'income' }),
  expense: sumWhere(rows, { type: 'expense' }),
});
const sumNet = rows => sumByType(rows).income - sumByType(rows).expense;
const getDay = row => Date.parse(row.localTime.slice(0, 10));

async function readAllDayTotals(database, cursor = null) {
  const { dayTotals, nextCursor } = await getHistoryPage(database, {}, cursor, PAGE_SIZE);
  return { ...(nextCursor && (await readAllDayTotals(database, nextCursor))), ...dayTotals };
}

describe('after random adds, edits, deletes, transfers and category replacements', () => {
  test('the overview balances equal the in-memory sums', () =>
    assertAfterOperations(async ({ database, model }) => {
      const rows = model.listRows();
      const expectedBalances = model.wallets.map(
        ({ id, openingBalance }) =>
          openingBalance +
          sumNet(filter(rows, { walletId: id })) -
          sumWhere(rows, { type: 'transfer', walletId: id }) +
          sumWhere(rows, { toWalletId: id }),
      );

      const wallets = await listWalletBalances(database);

      expect(wallets.map(wallet => wallet.balance)).toEqual(expectedBalances);
    }));

  test('the overview month totals equal the in-memory sums', () =>
    assertAfterOperations(async ({ database, range, listMonthRows }) => {
      expect(await getPeriodTotals(database, range)).toEqual(sumByType(listMonthRows()));
    }));

  test('the history filter totals equal the in-memory sums', () =>
    assertAfterOperations(async ({ database, range, listMonthRows }) => {
      expect(await getFilterTotals(database, { range })).toEqual({
        ...sumByType(listMonthRows()),
        transfer: sumWhere(listMonthRows(), { type: 'transfer' }),
        transactionCount: listMonthRows().length,
      });
    }));

  test('the history day totals equal the in-memory sums', () =>
    assertAfterOperations(async ({ database, model }) => {
      const rows = model.listRows().filter(row => row.type !== 'transfer');

      expect(await readAllDayTotals(database)).toEqual(mapValues(groupBy(rows, getDay), sumNet));
    }));

  test.each(['expense', 'income'])('the %s doughnut equals the in-memory sums', type =>
    assertAfterOperations(({ report, listMonthRows }) => {
      expect(sumGroups(report.categoryTotals[type], 'id')).toEqual(
        sumGroups(filter(listMonthRows(), { type }), 'categoryId'),
      );
    }),
  );

  test('the six months equal the in-memory sums', () =>
    assertAfterOperations(({ report, listMonthRows }) => {
      expect(report.recentMonths).toMatchObject(
        [-5, -4, -3, -2, -1, 0].map(monthOffset => sumByType(listMonthRows(monthOffset))),
      );
    }));

  test('the calendar equals the in-memory sums', () =>
    assertAfterOperations(({ report, listMonthRows }) => {
      expect(sumGroups(report.dailyExpenses, 'day')).toEqual(
        sumGroups(filter(listMonthRows(), { type: 'expense' }), getDay),
      );
    }));

  test('the budgets equal the in-memory sums', () =>
    assertAfterOperations(({ report, model, listMonthRows }) => {
      const expectedBudgets = model.listOfKind('expense').map(({ id }) => ({
        id,
        spent: sumWhere(listMonthRows(), { categoryId: id }),
        limit: model.limits.get(id) ?? null,
      }));

      expect(sortBy(report.budgets, 'id')).toMatchObject(sortBy(expectedBudgets, 'id'));
    }));
});
