import { createSeededAdapters, createTransaction, getCategoryId } from '../../test/factories';
import { createBillReminder } from '../../test/reminderFactories';
import { listCategories } from '../database/repositories/categories';
import { getCategoryUsage } from '../database/repositories/categoryUsage';
import { upsertMerchant } from '../database/repositories/merchants';
import { insertRows } from '../database/sql';
import { deleteCategory, saveCategory } from './categories';
import { saveSettings } from './settings';

let adapters;
let database;
let food;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  database = adapters.database;
  [food] = await listCategories(database);
});

describe('deleteCategory', () => {
  beforeEach(async () => {
    const categoryId = food.id;
    await createTransaction(adapters, { categoryId });
    await createBillReminder(adapters, { bill: { categoryId } });
    await upsertMerchant(database, { id: 'warung', categoryId, walletId: null });
    await insertRows(database, 'budgets', [
      { id: 'budget', categoryId, month: '2027-01', limitAmount: 100 },
    ]);
  });

  test('moves transactions, bills and merchants to the replacement, but not budgets', async () => {
    const replacementId = await getCategoryId(adapters, 'Groceries');

    await deleteCategory(adapters, { category: food, replacementId });

    expect(await getCategoryUsage(database, replacementId)).toEqual({
      transactionCount: 1,
      otherReferenceCount: 2,
      budgetCount: 0,
    });
  });

  test('rejects a replacement of the other kind', async () => {
    const replacementId = await getCategoryId(adapters, 'Salary', 'income');

    await expect(deleteCategory(adapters, { category: food, replacementId })).rejects.toThrow(
      /Invalid replacement category/,
    );
  });

  test('moves nothing when the deletion fails', async () => {
    const replacementId = await getCategoryId(adapters, 'Groceries');
    database.failStatements(sql => sql.startsWith('DELETE'));

    await expect(deleteCategory(adapters, { category: food, replacementId })).rejects.toThrow(
      /SQLITE_IOERR/,
    );

    expect(await getCategoryUsage(database, food.id)).toEqual({
      transactionCount: 1,
      otherReferenceCount: 2,
      budgetCount: 1,
    });
  });
});

describe('a change of language', () => {
  test('translates a starter category that was only recoloured', async () => {
    await saveCategory(adapters, { ...food, color: '#3B82F6' });

    await saveSettings(adapters, { language: 'id' });

    expect(await getCategoryId(adapters, 'Makan & minum')).toBe(food.id);
  });

  test('keeps a starter name whose translation is taken', async () => {
    await saveCategory(adapters, { ...food, id: 'custom', name: 'Makan & minum' });

    await saveSettings(adapters, { language: 'id' });

    expect(await getCategoryId(adapters, 'Food & drink')).toBe(food.id);
  });
});
