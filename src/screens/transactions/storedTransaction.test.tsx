import { createSeededAdapters, createTransaction, getBalances } from '../../../test/factories';
import { enterText, pressButton, renderApp, selectTab } from '../../../test/renderApp';
import { listTransactionPage } from '../../database/repositories/history';
import { toMinorUnits } from '../../domain/money';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await createTransaction(adapters, {
    amount: toMinorUnits(118.59),
    note: 'Kopi',
    occurredAt: Date.parse('2026-12-31T23:30'),
  });
});

async function renderStoredTransaction() {
  await renderApp(adapters);
  await selectTab('Wallet');
  await pressButton(/^Kopi/);
}

async function saveNote(text) {
  await enterText('Note', text);
  await pressButton('Save expense');
}

const listTransactions = () => listTransactionPage(adapters.database, {}, null, 10);

test('keeps the exact amount when the note is edited at 0 decimals', async () => {
  await renderStoredTransaction();

  await saveNote('Teh');

  expect(await listTransactions()).toMatchObject([{ note: 'Teh', amount: 11_859 }]);
});

test('saves on a second attempt after a failed write', async () => {
  await renderStoredTransaction();
  const stopFailing = adapters.database.failWrites();
  await saveNote('Teh');
  stopFailing();

  await pressButton('Save expense');

  expect(await listTransactions()).toMatchObject([{ note: 'Teh' }]);
});

test('duplicates as a new transaction at the current time', async () => {
  await renderStoredTransaction();

  await pressButton('Duplicate');
  await pressButton('Save expense');

  expect(await listTransactions()).toMatchObject([
    { note: 'Kopi', amount: 11_859, occurredAt: adapters.clock.getCurrentTime() },
    { note: 'Kopi', amount: 11_859, occurredAt: Date.parse('2026-12-31T23:30') },
  ]);
});

test('undoes a deletion', async () => {
  await renderStoredTransaction();
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await getBalances(adapters)).toEqual({ Cash: -118.59 });
});
