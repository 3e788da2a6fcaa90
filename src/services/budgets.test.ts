import { setBudget } from '../../test/budgets';
import { createSeededAdapters, getCategoryId } from '../../test/factories';
import { listCategoryBudgets } from '../database/repositories/budgets';
import { toUnits } from '../domain/money';
import { saveBudget } from './budgets';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await setBudget(adapters, 500_000, { month: '2027-01' });
});

async function getFoodLimit(month) {
  const budgets = await listCategoryBudgets(adapters.database, month, 1);
  const { limit } = budgets.find(budget => budget.name === 'Food & drink');
  return limit && toUnits(limit).toNumber();
}

test.each([
  ['2026-12', null],
  ['2027-01', 500_000],
  ['2027-02', 500_000],
  ['2027-03', 700_000],
  ['2027-04', 700_000],
])('applies a limit until a later one replaces it: %s has %s', async (month, expectedUnits) => {
  await setBudget(adapters, 700_000, { month: '2027-03' });

  expect(await getFoodLimit(month)).toBe(expectedUnits);
});

test.each([
  ['2027-02', 500_000],
  ['2027-03', null],
  ['2028-01', null],
])('removes a budget from its month on: %s has %s', async (month, expectedUnits) => {
  await setBudget(adapters, null, { month: '2027-03' });

  expect(await getFoodLimit(month)).toBe(expectedUnits);
});

test('replaces the limit that was set in the same month', async () => {
  await setBudget(adapters, 600_000, { month: '2027-01' });

  expect(await getFoodLimit('2027-01')).toBe(600_000);
});

test('follows earlier months again after a removal is undone', async () => {
  await setBudget(adapters, null, { month: '2027-03' });
  await setBudget(adapters, 500_000, { month: '2027-03' });

  await setBudget(adapters, 600_000, { month: '2027-01' });

  expect(await getFoodLimit('2027-03')).toBe(600_000);
});

test('keeps the limit when its replacement fails to write', async () => {
  adapters.database.failStatements(sql => sql.startsWith('INSERT'));

  await expect(setBudget(adapters, 600_000)).rejects.toThrow('SQLITE_IOERR');

  expect(await getFoodLimit('2027-01')).toBe(500_000);
});

test('refuses a budget for an income category', async () => {
  const categoryId = await getCategoryId(adapters, 'Salary', 'income');

  await expect(saveBudget(adapters, { categoryId, month: '2027-01', limit: 100 })).rejects.toThrow(
    'A budget requires an expense category',
  );
});
