import { screen } from '@testing-library/react-native';
import {
  createSeededAdapters,
  createWallet,
  getBalances,
  getWalletId,
} from '../../../test/factories';
import { enterText, pressButton } from '../../../test/renderApp';
import { pressDigits } from '../../../test/transactionEditor';
import {
  listTransactionLabels,
  pressRow,
  renderWalletTab,
  submitWallet,
} from '../../../test/walletFlows';
import { toMinorUnits } from '../../domain/money';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

test('a transfer with one wallet continues into a new wallet, with its amount kept', async () => {
  await renderWalletTab(adapters);
  await pressButton('Transfer');
  await pressDigits('500');

  await pressButton('Add another wallet');
  await submitWallet('Savings');
  await pressButton('Save transfer');

  expect(await getBalances(adapters)).toEqual({ Cash: -500, Savings: 500 });
});

describe('a transfer of 100,000 with a fee of 1,000 out of 500,000', () => {
  beforeEach(async () => {
    const id = await getWalletId(adapters, 'Cash');
    await createWallet(adapters, { id, name: 'Cash', openingBalance: toMinorUnits(500_000) });
    await createWallet(adapters, { name: 'Bank' });
    await renderWalletTab(adapters);
    await pressButton('Transfer');
    await pressDigits('100000');
    await enterText('Transfer fee', '1000');
    await pressButton('Save transfer');
  });

  test('leaves 399,000 and 100,000, and an expense of 1,000', async () => {
    expect(await getBalances(adapters)).toEqual({ Cash: 399_000, Bank: 100_000 });
    expect(screen.getByLabelText('Expense, Rp1,000')).toBeOnTheScreen();
  });

  test('is what the row of the fee opens for editing', async () => {
    await pressRow('Fees');

    await enterText('Transfer fee', '2500');
    await pressButton('Save transfer');

    expect(await getBalances(adapters)).toEqual({ Cash: 397_500, Bank: 100_000 });
  });

  test('loses its fee when the field is cleared', async () => {
    await pressRow('Cash → Bank');

    await enterText('Transfer fee', '');
    await pressButton('Save transfer');

    expect(listTransactionLabels()).toEqual(['Cash → Bank, Transfer · 09:41, Rp100,000']);
  });

  test('is deleted with its fee', async () => {
    await pressRow('Cash → Bank');

    await pressButton('Delete');

    expect(await getBalances(adapters)).toEqual({ Cash: 500_000, Bank: 0 });
  });

  test('is restored with its fee', async () => {
    await pressRow('Cash → Bank');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await getBalances(adapters)).toEqual({ Cash: 399_000, Bank: 100_000 });
  });
});
