import { findCategoryIdByName } from '../src/database/repositories/categories';
import { upsertNote } from '../src/database/repositories/notes';
import { insertTransactions } from '../src/database/repositories/transactions';
import {
  listWalletBalances,
  listWallets,
  upsertWallet,
} from '../src/database/repositories/wallets';
import { toMinorUnits, toUnits } from '../src/domain/money';
import { PALETTE } from '../src/domain/palette';
import { buildTransaction } from '../src/domain/transactions';
import { prepareDatabase } from '../src/services/startup';
import { createId } from '../src/utils/createId';
import { createFakeAdapters } from './fakes/createFakeAdapters';

/** Returns fake adapters whose database is in the state of a fresh install. */
export async function createSeededAdapters(options) {
  const adapters = createFakeAdapters(options);
  await prepareDatabase(adapters);
  return adapters;
}

export async function getWalletId({ database }, name) {
  const wallets = await listWallets(database);
  return wallets.find(wallet => wallet.name === name).id;
}

export function getCategoryId({ database }, name, kind = 'expense') {
  return findCategoryIdByName(database, kind, name);
}

/** Returns balances in whole units, by wallet name. */
export async function getBalances({ database }) {
  const wallets = await listWalletBalances(database);
  return Object.fromEntries(
    wallets.map(wallet => [wallet.name, toUnits(wallet.balance).toNumber()]),
  );
}

export async function createWallet({ database, clock }, fields) {
  const wallet = {
    id: createId(),
    name: 'Bank',
    type: 'bank',
    openingBalance: 0,
    color: PALETTE.blue,
    ...fields,
  };
  await upsertWallet(database, wallet, clock.getCurrentTime());
  return wallet;
}

/** Inserts a transaction; by default an expense of 25,000, now, in the first wallet and category. */
export async function createTransaction({ database, clock }, fields = {}) {
  const type = fields.type ?? 'expense';
  const [wallet] = await listWallets(database);
  const [category] = await database.execute(
    'SELECT id FROM categories WHERE kind = ? ORDER BY sortOrder',
    [type],
  );
  const defaults = {
    type,
    amount: toMinorUnits(25_000),
    walletId: wallet.id,
    categoryId: category?.id ?? null,
  };
  const transaction = buildTransaction({ ...defaults, ...fields }, clock.getCurrentTime());
  await insertTransactions(database, [transaction]);
  return transaction;
}

export async function createNote({ database, clock }, fields) {
  const note = { id: createId(), title: '', body: '', isChecklist: false, items: [], ...fields };
  await upsertNote(database, note.id, note, clock.getCurrentTime());
  return note;
}
