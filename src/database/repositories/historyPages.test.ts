import { createSeededAdapters, createTransaction, createWallet } from '../../../test/factories';
import { getHistoryPage } from './historyPages';
import { deleteTransaction } from './transactions';

const PAGE_SIZE = 2;
const JANUARY_7 = Date.UTC(2027, 0, 7);
const JANUARY_8 = Date.UTC(2027, 0, 8);

let adapters;

// Rows b, c and d have the same time, so only the id orders them.
beforeEach(async () => {
  adapters = await createSeededAdapters();
  const midnight = new Date(2027, 0, 8).getTime();
  await createTransaction(adapters, { id: 'e', amount: 1 });
  await createTransaction(adapters, { id: 'd', amount: 20, occurredAt: midnight });
  await createTransaction(adapters, { id: 'c', amount: 300, occurredAt: midnight });
  await createTransaction(adapters, {
    id: 'b',
    amount: 4_000,
    occurredAt: midnight,
    type: 'income',
  });
  await createTransaction(adapters, { id: 'a', amount: 50_000, occurredAt: midnight - 1 });
});

const getPage = (cursor, filter = {}) =>
  getHistoryPage(adapters.database, filter, cursor, PAGE_SIZE);

async function listPages(cursor = null) {
  const page = await getPage(cursor);
  return page.nextCursor ? [page, ...(await listPages(page.nextCursor))] : [page];
}

const joinIds = page => page.transactions.map(row => row.id).join('');

test('paging lists each row once', async () => {
  const pages = await listPages();

  expect(pages.map(joinIds)).toEqual(['ed', 'cb', 'a']);
});

test('a cursor stays valid after its row is deleted', async () => {
  const { nextCursor } = await getPage(null);
  await deleteTransaction(adapters.database, 'd');

  expect(joinIds(await getPage(nextCursor))).toBe('cb');
});

test('a day total includes the rows on other pages', async () => {
  const pages = await listPages();

  expect(pages.map(page => page.dayTotals)).toEqual([
    { [JANUARY_8]: 3_679 },
    { [JANUARY_8]: 3_679 },
    { [JANUARY_7]: -50_000 },
  ]);
});

test('a day total follows the filter', async () => {
  const { dayTotals } = await getPage(null, { type: 'expense' });

  expect(dayTotals).toEqual({ [JANUARY_8]: -321 });
});

test('a day with only transfers has no total', async () => {
  const bank = await createWallet(adapters);
  await createTransaction(adapters, { type: 'transfer', toWalletId: bank.id });

  const { dayTotals } = await getPage(null, { walletId: bank.id });

  expect(dayTotals).toEqual({});
});
