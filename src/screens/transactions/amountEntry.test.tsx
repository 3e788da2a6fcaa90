import { screen } from '@testing-library/react-native';
import { createSeededAdapters, createTransaction, getBalances } from '../../../test/factories';
import { pressButton } from '../../../test/renderApp';
import {
  pressDigits,
  renderTransactionEditor,
  saveFoodExpense,
} from '../../../test/transactionEditor';
import { pressRow, renderWalletTab } from '../../../test/walletFlows';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const getButton = name => screen.getByRole('button', { name });

describe('a new amount', () => {
  test('saves the result of a calculation', async () => {
    await renderTransactionEditor(adapters, '25');

    await pressButton('000');
    await pressButton('Plus');
    await pressDigits('7000');
    await saveFoodExpense();

    expect(await getBalances(adapters)).toEqual({ Cash: -32_000 });
  });

  test('reads a pasted amount', async () => {
    adapters.clipboard.writeText('Rp 25.000,-');
    await renderTransactionEditor(adapters);

    await pressButton('Paste amount');

    expect(getButton('Amount, Rp25,000')).toBeOnTheScreen();
  });

  test('refuses pasted text that is not an amount, and keeps the input', async () => {
    adapters.clipboard.writeText('1.2.3');
    await renderTransactionEditor(adapters, '5');

    await pressButton('Paste amount');

    expect(screen.getByRole('alert')).toHaveTextContent(/Copy an amount first/);
    expect(getButton('Amount, Rp5')).toBeOnTheScreen();
  });

  test('clears the error of a refused paste on the next valid one', async () => {
    adapters.clipboard.writeText('1.2.3');
    await renderTransactionEditor(adapters);
    await pressButton('Paste amount');
    adapters.clipboard.writeText('25.000');

    await pressButton('Paste amount');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('refuses an amount above the maximum, and keeps the input', async () => {
    await renderTransactionEditor(adapters, '1000000000000');

    await saveFoodExpense();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The most you can enter is Rp999,999,999,999',
    );
    expect(getButton('Amount, Rp1,000,000,000,000')).toBeOnTheScreen();
  });

  test('requires an amount', async () => {
    await renderTransactionEditor(adapters);

    await saveFoodExpense();

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount');
  });
});

describe('a stored amount of 25,000', () => {
  beforeEach(async () => {
    await createTransaction(adapters, { note: 'Lunch' });
    await renderWalletTab(adapters);
    await pressRow('Lunch');
  });

  test('is replaced by a number that is typed first', async () => {
    await pressDigits('30000');

    expect(getButton('Amount, Rp30,000')).toBeOnTheScreen();
  });

  test('is replaced only once by a number that begins with its digits', async () => {
    await pressDigits('250000');

    expect(getButton('Amount, Rp250,000')).toBeOnTheScreen();
  });

  test.each([
    ['Plus', 'Amount, Rp25,005'],
    ['Backspace', 'Amount, Rp25,005'],
    ['000', 'Amount, Rp250,000,005'],
  ])('is extended by a digit after %s', async (keyLabel, expectedLabel) => {
    await pressButton(keyLabel);

    await pressDigits('5');

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });
});
