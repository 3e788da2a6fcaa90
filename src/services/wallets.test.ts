import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getBalances,
  getCategoryId,
} from '../../test/factories';
import { createBillReminder } from '../../test/reminderFactories';
import { deleteCategoryRow } from '../database/repositories/categories';
import { listTransactionPage } from '../database/repositories/history';
import { upsertMerchant } from '../database/repositories/merchants';
import { listWallets, restoreWalletRow } from '../database/repositories/wallets';
import { toMinorUnits } from '../domain/money';
import { correctBalance, deleteWallet, saveWallet } from './wallets';

let adapters;
let database;
let bank;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  database = adapters.database;
  bank = await createWallet(adapters);
});

test('names are unique ignoring case beyond ASCII', async () => {
  await createWallet(adapters, { name: 'Épargne' });

  expect(await saveWallet(adapters, { ...bank, name: 'éPARGNE' })).toBe('duplicateName');
});

describe('deleteWallet', () => {
  async function deleteAndRestoreBank() {
    await restoreWalletRow(database, await deleteWallet(adapters, bank.id));
  }

  test('rejects a wallet with an incoming transfer', async () => {
    await createTransaction(adapters, { type: 'transfer', toWalletId: bank.id });

    await expect(deleteWallet(adapters, bank.id)).rejects.toThrow(/FOREIGN KEY/);
  });

  test('undo restores the order of wallets that were created together', async () => {
    await createWallet(adapters, { name: 'Savings' });
    const expectedWallets = await listWallets(database);

    await deleteAndRestoreBank();

    expect(await listWallets(database)).toEqual(expectedWallets);
  });

  test('undo links its bills again', async () => {
    await createBillReminder(adapters, { bill: { walletId: bank.id } });

    await deleteAndRestoreBank();

    expect(await database.execute('SELECT billWalletId FROM reminders')).toEqual([
      { billWalletId: bank.id },
    ]);
  });

  test('undo links its remembered merchants again', async () => {
    const categoryId = await getCategoryId(adapters, 'Groceries');
    await upsertMerchant(database, { id: 'warung', categoryId, walletId: bank.id });

    await deleteAndRestoreBank();

    expect(await database.execute('SELECT walletId FROM merchants')).toEqual([
      { walletId: bank.id },
    ]);
  });
});

describe('correctBalance', () => {
  const correctBank = units =>
    correctBalance(adapters, { walletId: bank.id, actualBalance: toMinorUnits(units), note: '' });

  test('applies two concurrent calls once', async () => {
    await Promise.all([correctBank(5_000), correctBank(5_000)]);

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 5_000 });
  });

  test('creates the category Other again after its deletion', async () => {
    await deleteCategoryRow(database, await getCategoryId(adapters, 'Other', 'income'));

    await correctBank(5_000);

    expect(await listTransactionPage(database, {}, null, 10)).toMatchObject([
      { type: 'income', categoryName: 'Other' },
    ]);
  });
});
