import { screen } from '@testing-library/react-native';
import { createSeededAdapters, createWallet, getBalances } from '../../../test/factories';
import { buildQris } from '../../../test/qris';
import { advanceClock, pressButton, renderApp, selectOption } from '../../../test/renderApp';
import { listScanValues, openScanner, scanCode } from '../../../test/scanner';
import { pressDigits } from '../../../test/transactionEditor';

const PARKING_QRIS = buildQris({ 51: undefined, 54: '5000', 59: 'Parkir Braga' });

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  adapters.clock.advanceTime(1);
  await createWallet(adapters, { name: 'Bank' });
  await renderApp(adapters);
  await openScanner();
});

async function openExpenseEditor(qris) {
  await scanCode(adapters, qris);
  await pressButton('Save as expense');
}

async function saveExpense(categoryName, walletName) {
  await selectOption(categoryName);
  await pressButton(/^Wallet, /);
  await selectOption(new RegExp(`^${walletName}`));
  await pressButton('Save expense');
}

test('says that Bekal records and does not pay', async () => {
  await scanCode(adapters, buildQris());

  expect(screen.getByText(/Bekal only records it/)).toBeOnTheScreen();
});

test('saves an expense with the merchant and the amount', async () => {
  await openExpenseEditor(buildQris());

  await saveExpense('Food & drink', 'Cash');

  expect(await adapters.database.execute('SELECT type, amount, note FROM transactions')).toEqual([
    { type: 'expense', amount: 2_700_000, note: 'Warung Bu Sari' },
  ]);
});

test('takes a typed amount for a code without one', async () => {
  await openExpenseEditor(buildQris({ 54: undefined }));

  await pressDigits('8000');
  await saveExpense('Food & drink', 'Cash');

  expect(await getBalances(adapters)).toEqual({ Cash: -8_000, Bank: 0 });
});

test('saves an expense from the history', async () => {
  await scanCode(adapters, buildQris());
  await pressButton('Close');
  await pressButton('Scan history');

  await pressButton('Warung Bu Sari, QRIS · Today, Rp27,000');
  await pressButton('Save as expense');
  await saveExpense('Food & drink', 'Bank');

  expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -27_000 });
});

test('records and remembers nothing when cancelled', async () => {
  await openExpenseEditor(buildQris());
  await selectOption('Food & drink');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 0 });
  expect(await adapters.database.execute('SELECT id FROM merchants')).toEqual([]);
});

test('prefills the category and wallet last used for that merchant', async () => {
  await openExpenseEditor(buildQris());
  await saveExpense('Food & drink', 'Bank');
  await openExpenseEditor(PARKING_QRIS);
  await saveExpense('Transport', 'Cash');

  await openExpenseEditor(buildQris({ 54: '30000' }));

  expect(screen.getByRole('radio', { name: 'Food & drink' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Wallet, Bank' })).toBeOnTheScreen();
});

test('records a repeated purchase with one tap on Save', async () => {
  await openExpenseEditor(buildQris());
  await saveExpense('Food & drink', 'Bank');
  await advanceClock(adapters, 2000);

  await openExpenseEditor(buildQris());
  await pressButton('Save expense');

  expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -54_000 });
});

test('ignores the code that is still in view on return from the editor', async () => {
  await openExpenseEditor(buildQris());
  await advanceClock(adapters, 10_000);
  await saveExpense('Food & drink', 'Cash');

  await scanCode(adapters, buildQris());

  expect(await listScanValues(adapters)).toHaveLength(1);
});
