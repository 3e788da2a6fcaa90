import noop from 'lodash-es/noop';
import { DAY_MS } from '../../src/domain/localTime';
import { createTextContent } from '../../src/domain/notes';
import { buildReminder } from '../../src/domain/reminders';
import { buildTransaction } from '../../src/domain/transactions';
import { eraseAllData } from '../../src/services/backup/eraseAllData';
import { prepareDatabase } from '../../src/services/startup';
import { categoriesApi } from '../../src/state/api/categoriesApi';
import { notesApi } from '../../src/state/api/notesApi';
import { remindersApi } from '../../src/state/api/remindersApi';
import { scansApi } from '../../src/state/api/scansApi';
import { settingsApi } from '../../src/state/api/settingsApi';
import { statisticsApi } from '../../src/state/api/statisticsApi';
import { transactionsApi } from '../../src/state/api/transactionsApi';
import { walletsApi } from '../../src/state/api/walletsApi';
import { createStore } from '../../src/state/store';
import { createBackupText, createPopulatedAdapters, readAllRows, restoreContent } from '../backup';
import { importCsv, joinLines } from '../csv';
import { createWallet } from '../factories';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { SimulatedFault } from '../fakes/SimulatedFault';
import { INITIAL_TIME } from '../fakes/system';
import { buildSplitRecord } from '../splits';

let adapters;
let rows;

async function callMutation(endpoint, argument) {
  const { dispatch } = await createStore(adapters, noop);
  return dispatch(endpoint.initiate(argument)).unwrap();
}

function saveTransaction(fields, options) {
  const defaults = { type: 'expense', amount: 100, categoryId: rows.categories[0].id };
  const record = buildTransaction(
    { ...defaults, walletId: rows.wallets[0].id, ...fields },
    INITIAL_TIME,
  );
  const input = { record, feeAmount: 0, ...options };
  return callMutation(transactionsApi.endpoints.saveTransaction, input);
}

const saveExpenseFrom = source => saveTransaction({}, { source });

const WRITES = {
  'saving a transfer with a fee': () =>
    saveTransaction(
      { type: 'transfer', categoryId: null, toWalletId: rows.wallets[1].id },
      { feeAmount: 100 },
    ),
  'saving an expense from a checklist': () =>
    saveExpenseFrom({ kind: 'checklist', noteId: rows.notes[0].id, itemIds: ['eggs'] }),
  'saving an expense from a bill': () =>
    saveExpenseFrom({ kind: 'bill', reminderId: rows.reminders[1].id, dueDate: '2027-01-08' }),
  'saving an expense from a QRIS code': () =>
    saveExpenseFrom({ kind: 'merchant', merchantKey: 'ID3040' }),
  'saving an expense from a split': () =>
    saveExpenseFrom({ kind: 'split', split: buildSplitRecord() }),
  'restoring a transfer with its fee': () => {
    const [record, fee] = rows.transactions.map(row => ({ ...row, note: 'Restored' }));
    return callMutation(transactionsApi.endpoints.restoreTransaction, { record, fee });
  },
  'saving a wallet': () =>
    callMutation(walletsApi.endpoints.saveWallet, { ...rows.wallets[0], name: 'Purse' }),
  'archiving a wallet': () => callMutation(walletsApi.endpoints.archiveWallet, 'unused'),
  'deleting a wallet': () => callMutation(walletsApi.endpoints.deleteWallet, 'unused'),
  'restoring a wallet with its links': () =>
    callMutation(walletsApi.endpoints.restoreWallet, {
      row: { ...rows.wallets[0], id: 'new', name: 'Purse', nameKey: 'purse' },
      reminderIds: [rows.reminders[1].id],
      merchantIds: [rows.merchants[0].id],
    }),
  'correcting a balance': () =>
    callMutation(walletsApi.endpoints.correctBalance, {
      walletId: 'unused',
      actualBalance: 100,
      note: '',
    }),
  'saving a category': () =>
    callMutation(categoriesApi.endpoints.saveCategory, {
      ...rows.categories[0],
      id: 'new',
      name: 'Pets',
    }),
  'deleting a category that is in use': () =>
    callMutation(categoriesApi.endpoints.deleteCategory, {
      category: rows.categories[0],
      replacementId: rows.categories[1].id,
    }),
  'replacing a budget': () =>
    callMutation(statisticsApi.endpoints.saveBudget, { ...rows.budgets[0], limit: 100 }),
  'autosaving a note': () =>
    callMutation(notesApi.endpoints.saveNoteChanges, {
      id: rows.notes[0].id,
      pinned: true,
      content: createTextContent('Milk'),
      knownExpensedItemIds: [],
    }),
  'deleting an emptied note': () =>
    callMutation(notesApi.endpoints.revertAndDeleteNote, {
      ...rows.notes[0],
      ...createTextContent('Milk'),
    }),
  'moving a bill with its skipped dates': () =>
    callMutation(remindersApi.endpoints.saveReminder, {
      id: rows.reminders[1].id,
      title: 'Rent',
      fireAt: INITIAL_TIME + 2 * DAY_MS,
      repeat: 'monthly',
      noteId: null,
      bill: { amount: 100, categoryId: null, walletId: null },
    }),
  'restoring a reminder with its skipped dates': () =>
    callMutation(remindersApi.endpoints.restoreReminder, {
      reminder: buildReminder({ id: 'new', title: 'Water', fireAt: INITIAL_TIME + DAY_MS }),
      skips: [{ reminderId: 'new', dueDate: '2027-01-09' }],
    }),
  'saving a scan': () => callMutation(scansApi.endpoints.saveScan, { ...rows.scans[0], id: 'new' }),
  'changing the language': () =>
    callMutation(settingsApi.endpoints.saveSettings, { language: 'id' }),
  'importing a CSV file': () =>
    importCsv(
      adapters,
      joinLines('date,type,amount,wallet,category', '2027-01-05,expense,100,Purse,Pets'),
    ),
  'restoring a backup': async () =>
    restoreContent(adapters, await createBackupText(await createPopulatedAdapters())),
  'erasing all data': () => eraseAllData(adapters, noop),
};

/**
 * Runs `write` with a failure at its first statement, then at its second, and so on up to its
 * COMMIT. Returns the failed statement, the promise's status and the rows after each run.
 */
async function failEachStatement(write) {
  const outcomes = [];
  let failedSql;
  do {
    let remainingCount = outcomes.length;
    failedSql = undefined;
    const stopFailing = adapters.database.interceptStatements(sql => {
      if (remainingCount-- === 0) {
        failedSql = sql;
        throw new SimulatedFault(`SQLITE_IOERR: sql=${sql}`);
      }
    });
    const [{ status }] = await Promise.allSettled([write()]);
    stopFailing();
    outcomes.push({ failedSql, status, rows: await readAllRows(adapters) });
  } while (failedSql !== undefined && failedSql !== 'COMMIT');
  return outcomes;
}

function expectEveryRunRolledBack(outcomes, expectedRows) {
  expect(outcomes.at(-1).failedSql).toBe('COMMIT');
  for (const outcome of outcomes) {
    expect(outcome).toEqual({ ...outcome, status: 'rejected', rows: expectedRows });
  }
}

test.each(Object.keys(WRITES))('a failure at any statement of %s changes no row', async name => {
  adapters = await createPopulatedAdapters();
  await createWallet(adapters, { id: 'unused', name: 'Unused' });
  rows = await readAllRows(adapters);

  const outcomes = await failEachStatement(WRITES[name]);

  expectEveryRunRolledBack(outcomes, rows);
});

test('a failure at any statement of the first launch leaves no table', async () => {
  adapters = createFakeAdapters();

  const outcomes = await failEachStatement(() => prepareDatabase(adapters));

  expectEveryRunRolledBack(outcomes, {});
});
