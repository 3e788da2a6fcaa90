import noop from 'lodash-es/noop';
import { insertBillSkip } from '../src/database/repositories/bills';
import { insertBudgetChange } from '../src/database/repositories/budgets';
import { upsertMerchant } from '../src/database/repositories/merchants';
import { setNoteDeletedAt } from '../src/database/repositories/notes';
import { insertScan } from '../src/database/repositories/scans';
import { updateSettings } from '../src/database/repositories/settings';
import { upsertSplit } from '../src/database/repositories/splits';
import { MAX_AMOUNT } from '../src/domain/money';
import { exportBackup } from '../src/services/backup/exportBackup';
import { readBackup } from '../src/services/backup/readBackup';
import { restoreBackup } from '../src/services/backup/restoreBackup';
import { createNote, createSeededAdapters, createTransaction, createWallet } from './factories';
import { createBillReminder, createReminder } from './reminderFactories';
import { enterText, pressButton } from './renderApp';

const SPLIT = {
  id: 'split',
  title: 'Dinner',
  mode: 'item',
  subtotal: 10_000,
  items: [{ id: 'sate', name: 'Sate', amount: 10_000, personIds: ['me', 'budi'] }],
  people: [
    { id: 'me', name: '', ordinal: 1 },
    { id: 'budi', name: 'Budi', ordinal: 2 },
  ],
  shares: [
    { personId: 'me', name: '', amount: 5_861, paidAmount: 0 },
    { personId: 'budi', name: 'Budi', amount: 5_860, paidAmount: 5_860 },
  ],
  servicePct: 5.5,
  taxPct: 11.1,
  tip: 0,
  deliveryFee: 0,
  voucherAmount: 0,
  decimals: 2,
  expenseId: null,
  createdAt: Date.UTC(2027, 0, 7),
};

/** Returns adapters with changed settings, a row in every table and two scheduled reminders. */
export async function createPopulatedAdapters() {
  const adapters = await createSeededAdapters();
  const { database, clock } = adapters;
  const now = clock.getCurrentTime();
  await updateSettings(database, { currencySymbol: '€', decimals: 2, monthStartDay: 25 });

  const item = { id: 'eggs', text: 'Eggs', done: true, price: 2_800_000, expenseId: null };
  const note = await createNote(adapters, { title: 'Groceries', isChecklist: true, items: [item] });
  await setNoteDeletedAt(database, (await createNote(adapters, { body: 'Old idea' })).id, now);

  const wallet = await createWallet(adapters, { openingBalance: -MAX_AMOUNT });
  const transfer = await createTransaction(adapters, { type: 'transfer', toWalletId: wallet.id });
  await createTransaction(adapters, { amount: 100_000, feeForTransferId: transfer.id });
  const { categoryId } = await createTransaction(adapters, { note: 'Kopi ☕, "enak"\n\\' });
  await upsertMerchant(database, { id: 'ID1020', categoryId, walletId: wallet.id });
  await insertBudgetChange(database, { categoryId, month: '2027-01', limit: 50_000_000 });

  await createReminder(adapters, { noteId: note.id });
  const rent = await createBillReminder(adapters, {
    bill: { categoryId, carriedDates: ['2026-12-08'] },
  });
  await insertBillSkip(database, { reminderId: rent.id, dueDate: '2026-12-08' });

  await upsertSplit(database, SPLIT);
  await insertScan(database, {
    id: 'scan',
    format: 'UPC_A',
    value: '050000463916',
    scannedAt: now,
  });
  return adapters;
}

/** Returns the rows of every table that exists in the database, by table name. */
export async function readAllRows({ database }) {
  const rowsByTable = {};
  for (const { name } of await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    rowsByTable[name] = await database.execute(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  return rowsByTable;
}

export async function createBackupText(adapters) {
  await exportBackup(adapters, 'save', noop);
  return adapters.files.savedFiles.at(-1).text;
}

/** Reads and restores `content` through the services. Returns the refusal, or null. */
export async function restoreContent(adapters, content) {
  const file = adapters.files.setPickedFile('backup.json', content);
  const { backup, refusal } = await readBackup(adapters.database, file, noop);
  return refusal ?? restoreBackup(adapters, backup, noop);
}

export async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** Starts on a tab, and ends on the preview or the refusal. */
export async function pickBackupFile(adapters, content, byteCount) {
  adapters.files.setPickedFile('backup.json', content, byteCount);
  await openSettingsRow('Restore from a backup');
  await pressButton('Choose a file');
}

export async function confirmRestore() {
  await pressButton('Restore this backup');
  await pressButton('Replace and restore');
}

export async function confirmErase(confirmation = 'ERASE') {
  await enterText('Type ERASE to confirm', confirmation);
  await pressButton('Erase everything');
}
