import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getCategoryId,
} from '../../../test/factories';
import { listPlanSteps } from '../../../test/queryPlans';
import { toMinorUnits } from '../../domain/money';
import { getFilterTotals, getPeriodTotals, listTransactionPage } from './history';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function listNotes(filter) {
  const rows = await listTransactionPage(adapters.database, filter, null, 10);
  return rows.map(row => row.note).sort();
}

describe('search', () => {
  beforeEach(async () => {
    const categoryId = await getCategoryId(adapters, 'Housing');
    await createTransaction(adapters, { note: 'CAFÉ latte', amount: toMinorUnits(25_000) });
    await createTransaction(adapters, { note: 'Promo 50%', amount: toMinorUnits(118.59) });
    await createTransaction(adapters, {
      note: 'Room 500',
      amount: toMinorUnits(250_000),
      categoryId,
    });
  });

  test.each([
    ['cafe', ['CAFÉ latte']],
    ['latte caf', ['CAFÉ latte']],
    ['hous', ['Room 500']],
    ['food latte', ['CAFÉ latte']],
    ['housing latte', []],
    ['50%', ['Promo 50%']],
    ["' OR 1=1 --", []],
    ['25000', ['CAFÉ latte']],
    ['25.000', ['CAFÉ latte']],
    ['Rp 25.000,-', ['CAFÉ latte']],
    ['−Rp25,000', ['CAFÉ latte']],
    ['latte 25,000', ['CAFÉ latte']],
    ['118,59', ['Promo 50%']],
    ['118,58', []],
    ['119', ['Promo 50%']],
    ['118', []],
  ])('"%s" finds %j', async (searchQuery, expectedNotes) => {
    expect(await listNotes({ searchQuery })).toEqual(expectedNotes);
  });
});

test('a wallet filter includes transfers in both directions', async () => {
  const bank = await createWallet(adapters);
  const { walletId: cashId } = await createTransaction(adapters, { note: 'Cash only' });
  await createTransaction(adapters, { note: 'In', type: 'transfer', toWalletId: bank.id });
  await createTransaction(adapters, {
    note: 'Out',
    type: 'transfer',
    walletId: bank.id,
    toWalletId: cashId,
  });

  expect(await listNotes({ walletId: bank.id })).toEqual(['In', 'Out']);
});

test('filter totals keep transfers apart from income and expense', async () => {
  const bank = await createWallet(adapters);
  await createTransaction(adapters, { type: 'income', amount: 100 });
  await createTransaction(adapters, { type: 'expense', amount: 20 });
  await createTransaction(adapters, { type: 'transfer', amount: 3, toWalletId: bank.id });

  expect(await getFilterTotals(adapters.database, {})).toEqual({
    income: 100,
    expense: 20,
    transfer: 3,
    transactionCount: 3,
  });
});

test('1 Feb 06:30 in Jakarta is in February', async () => {
  await createTransaction(adapters, {
    amount: 100,
    occurredAt: Date.parse('2027-02-01T06:30:00+07:00'),
  });
  const february = { start: Date.UTC(2027, 1, 1), end: Date.UTC(2027, 2, 1) };

  expect(await getPeriodTotals(adapters.database, february)).toEqual({ income: 0, expense: 100 });
});

describe.each([
  ['no filter', {}],
  ['a search', { searchQuery: 'kopi 25000' }],
  ['a period', { range: { start: 0, end: 1 } }],
  ['a type', { type: 'expense' }],
  ['a wallet', { walletId: 'wallet' }],
  ['a category', { categoryId: 'category' }],
])('the query plan for %s', (_description, filter) => {
  async function explainQuery(runQuery) {
    const steps = await listPlanSteps(adapters.database, () => runQuery(adapters.database));
    return steps.join('\n');
  }

  test('seeks to the cursor and needs no sort', async () => {
    const cursor = { localOccurredAt: 1, id: 'id' };

    const plan = await explainQuery(database => listTransactionPage(database, filter, cursor, 50));

    expect(plan).toContain('(localOccurredAt,id)<(?,?)');
    expect(plan).not.toContain('TEMP B-TREE');
  });

  test('computes the totals from the index alone', async () => {
    const plan = await explainQuery(database => getFilterTotals(database, filter));

    expect(plan).toContain('COVERING INDEX transactionsByTime');
  });
});
