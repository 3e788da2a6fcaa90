import { EXPORT_HEADER, importCsv, joinLines, toCsvLines } from '../../../test/csv';
import { createSeededAdapters, createTransaction, getBalances } from '../../../test/factories';
import { listTransactionPage } from '../../database/repositories/history';
import { saveSettings } from '../settings';
import { INSERT_BATCH_SIZE } from './applyImportPlan';

const COFFEE_LINE = '2027-01-05,12:30,expense,25000,Cash,,Food & drink,Kopi';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

afterEach(() => setTimeZone('Asia/Jakarta'));

const importLines = (...lines) => importCsv(adapters, joinLines(EXPORT_HEADER, ...lines));
const listStored = () => listTransactionPage(adapters.database, {}, null, 10);

describe('wallets and categories', () => {
  test('matches stored names in any case', async () => {
    await importLines('2027-01-05,12:30,expense,25000,CASH,,food & DRINK,Kopi');

    expect(toCsvLines(await listStored())).toEqual([COFFEE_LINE]);
  });

  test('creates one wallet for several spellings of a new name', async () => {
    await importLines('2027-01-05,,income,5,Café,,,', '2027-01-06,,income,7,CAFE\u0301,,,');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Café: 12 });
  });

  test('creates an expense category although an income category has its name', async () => {
    const plan = await importLines('2027-01-05,,expense,5,Cash,,Gift,');

    expect(plan.newCategories).toEqual([{ kind: 'expense', name: 'Gift' }]);
  });

  test('creates the category Other again for a row without a category', async () => {
    await adapters.database.execute("DELETE FROM categories WHERE name = 'Other'");

    await importLines('2027-01-05,,expense,5,Cash,,,');

    expect(await listStored()).toMatchObject([{ categoryName: 'Other' }]);
  });
});

describe('duplicates', () => {
  test('adds both of two identical rows', async () => {
    await importLines(COFFEE_LINE, COFFEE_LINE);

    expect(await listStored()).toHaveLength(2);
  });

  test('adds only the occurrences that are not stored yet', async () => {
    await importLines(COFFEE_LINE, COFFEE_LINE);

    const plan = await importLines(COFFEE_LINE, COFFEE_LINE, COFFEE_LINE);

    expect(plan.duplicateCount).toBe(2);
    expect(await listStored()).toHaveLength(3);
  });

  test('ignores the seconds of a stored transaction', async () => {
    const occurredAt = Date.parse('2027-01-05T12:30:59+07:00');
    await createTransaction(adapters, { occurredAt, note: 'Kopi' });

    expect((await importLines(COFFEE_LINE)).duplicateCount).toBe(1);
  });

  test.each([
    ['12:30', '12:31'],
    ['expense', 'income'],
    ['25000', '25000.01'],
    ['Cash', 'Bank'],
    ['Food & drink', 'Fun'],
    ['Kopi', 'Teh'],
  ])('adds a row in which %s is %s', async (storedText, changedText) => {
    await importLines(COFFEE_LINE);

    await importLines(COFFEE_LINE.replace(storedText, changedText));

    expect(await listStored()).toHaveLength(2);
  });

  test('recognises a row that was exported in the other language', async () => {
    await importLines(COFFEE_LINE);
    await saveSettings(adapters, { language: 'id' });

    expect((await importLines(COFFEE_LINE)).duplicateCount).toBe(1);
  });
});

test('keeps a local time that daylight saving skips', async () => {
  setTimeZone('Europe/London');
  const line = '2027-03-28,01:30,expense,5,Cash,,Fun,';

  await importLines(line);

  expect(toCsvLines(await listStored())).toEqual([line]);
});

test('stores nothing when a later batch fails', async () => {
  adapters.database.interceptStatements((_sql, parameters) => {
    if (String(parameters).includes('last')) {
      throw new Error('SQLITE_FULL');
    }
  });
  const lines = [...Array(INSERT_BATCH_SIZE).fill(COFFEE_LINE), '2027-01-05,,income,5,Bank,,,last'];

  await expect(importLines(...lines)).rejects.toThrow('SQLITE_FULL');

  expect(await getBalances(adapters)).toEqual({ Cash: 0 });
});
