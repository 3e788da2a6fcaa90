import { fireEvent, screen } from '@testing-library/react-native';
import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getBalances,
  getCategoryId,
} from '../../../test/factories';
import {
  enterText,
  flushFrames,
  pickDateTime,
  pressButton,
  restartApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';
import {
  openTransactionEditor,
  renderTransactionEditor,
  saveFoodExpense,
} from '../../../test/transactionEditor';
import { listTransactionPage } from '../../database/repositories/history';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const listTransactions = () => listTransactionPage(adapters.database, {}, null, 10);
const getButton = name => screen.getByRole('button', { name });

describe('category', () => {
  test('requires a category of the selected type', async () => {
    await renderTransactionEditor(adapters, '5');

    await selectOption('Food & drink');
    await selectTab('Income');
    await pressButton('Save income');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a category');
  });

  test('lists the most used category first', async () => {
    await createTransaction(adapters, { categoryId: await getCategoryId(adapters, 'Education') });

    await renderTransactionEditor(adapters);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Education');
  });

  test('creates and selects a category without leaving the editor', async () => {
    await renderTransactionEditor(adapters, '5');

    await pressButton('More');
    await pressButton('New category');
    await enterText('Name', 'Pets');
    await pressButton('Save category');
    await pressButton('Save expense');

    expect(await listTransactions()).toMatchObject([{ categoryName: 'Pets', amount: 500 }]);
  });
});

describe('transfer', () => {
  test('charges the fee to the origin wallet', async () => {
    await createWallet(adapters, { name: 'Bank' });
    await renderTransactionEditor(adapters, '100000');

    await selectTab('Transfer');
    await enterText('Transfer fee', '1000');
    await pressButton('Save transfer');

    expect(await getBalances(adapters)).toEqual({ Cash: -101_000, Bank: 100_000 });
  });

  test('swaps the wallets when the destination is selected as the origin', async () => {
    await createWallet(adapters, { name: 'Bank' });
    await renderTransactionEditor(adapters);
    await selectTab('Transfer');

    await pressButton('From, Cash');
    await selectOption('Bank');

    expect(getButton('To, Cash')).toBeOnTheScreen();
  });

  test('offers to create a wallet when there is only one', async () => {
    await renderTransactionEditor(adapters);

    await selectTab('Transfer');

    expect(getButton('Add another wallet')).toBeOnTheScreen();
  });
});

test('opens with the last used wallet after a restart', async () => {
  await createWallet(adapters, { name: 'Bank' });
  await renderTransactionEditor(adapters, '5');
  await pressButton('Wallet, Cash');
  await selectOption('Bank');
  await saveFoodExpense();

  await restartApp(adapters);
  await openTransactionEditor();

  expect(getButton('Wallet, Bank')).toBeOnTheScreen();
});

test('keeps the last used wallet after a transfer from another one', async () => {
  await createWallet(adapters, { name: 'Bank' });
  await renderTransactionEditor(adapters, '5');
  await selectTab('Transfer');
  await pressButton('From, Cash');
  await selectOption('Bank');
  await pressButton('Save transfer');

  await openTransactionEditor();

  expect(getButton('Wallet, Cash')).toBeOnTheScreen();
});

test('saves the picked date as local time', async () => {
  await renderTransactionEditor(adapters, '5');

  await pressButton('Date, Today');
  await pickDateTime(new Date(2027, 1, 1, 6, 30));
  await saveFoodExpense();

  expect(await listTransactions()).toMatchObject([
    { localOccurredAt: Date.UTC(2027, 1, 1, 6, 30) },
  ]);
});

test('refuses a note over 200 characters', async () => {
  await renderTransactionEditor(adapters, '5');

  await enterText('Note', 'a'.repeat(201));
  await saveFoodExpense();

  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 200 characters');
});

test('writes one row for a double tap on Save', async () => {
  await renderTransactionEditor(adapters, '5');
  await selectOption('Food & drink');
  const saveButton = getButton('Save expense');

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushFrames();

  expect(await listTransactions()).toHaveLength(1);
});

test('reports a failed write and keeps the input', async () => {
  await renderTransactionEditor(adapters, '5');
  adapters.database.failWrites();

  await saveFoodExpense();

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(getButton('Amount, Rp5')).toBeOnTheScreen();
});

test('asks before closing a changed form', async () => {
  await renderTransactionEditor(adapters, '5');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(getButton('Amount, Rp5')).toBeOnTheScreen();
});

test('closes without asking after a save', async () => {
  await renderTransactionEditor(adapters, '5');

  await saveFoodExpense();

  expect(screen.getByRole('tab', { name: 'Wallet', selected: true })).toBeOnTheScreen();
});
