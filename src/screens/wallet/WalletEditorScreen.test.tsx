import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters, createWallet, getBalances } from '../../../test/factories';
import {
  enterText,
  flushFrames,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../test/renderApp';
import { pressRow, renderWalletTab, submitWallet } from '../../../test/walletFlows';
import { listWallets } from '../../database/repositories/wallets';
import { toMinorUnits } from '../../domain/money';
import { PALETTE } from '../../domain/palette';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

describe('a new wallet', () => {
  beforeEach(async () => {
    await renderWalletTab(adapters);
    await pressButton('Manage');
    await pressButton('New wallet');
  });

  test('takes a name, a type, a colour and an opening balance', async () => {
    await selectOption('E-wallet');
    await selectOption('Teal');
    await submitWallet(' GoPay ', '150000');

    expect(screen.getByLabelText('GoPay, E-wallet, Rp150,000')).toBeOnTheScreen();
    expect((await listWallets(adapters.database))[1]).toMatchObject({
      name: 'GoPay',
      color: PALETTE.teal,
    });
  });

  test('takes a negative opening balance without a minus key', async () => {
    await toggleSwitch('Below zero');
    await submitWallet('Credit card', '50000');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, 'Credit card': -50_000 });
  });

  test('reads the sign of a pasted opening balance', async () => {
    await submitWallet('Credit card', '-Rp 50.000');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, 'Credit card': -50_000 });
  });

  test.each([
    [' ', '', 'Enter a name'],
    ['x'.repeat(31), '', 'Use at most 30 characters'],
    ['cASH', '', 'You already have a wallet with this name'],
    ['Bank', '1000000000000', 'The most you can enter is Rp999,999,999,999'],
    ['Bank', '1.2.3', 'Enter a number, such as 25,000'],
  ])(
    'refuses the name "%s" with the opening balance "%s"',
    async (name, balance, expectedError) => {
      await submitWallet(name, balance);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(await getBalances(adapters)).toEqual({ Cash: 0 });
    },
  );

  test('is written once for a double tap on Save', async () => {
    await enterText('Name', 'Bank');
    const saveButton = screen.getByRole('button', { name: 'Save wallet' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushFrames();

    expect(screen.getByRole('alert')).toHaveTextContent('Wallet saved');
    expect(screen.getAllByLabelText('Bank, Bank account, Rp0')).toHaveLength(1);
  });

  test('keeps its input after a failed write', async () => {
    adapters.database.failWrites();

    await submitWallet('Bank', '5000');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Opening balance')).toHaveDisplayValue('5,000');
  });

  test('asks before its changes are discarded', async () => {
    await enterText('Opening balance', '5000');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored wallet', () => {
  beforeEach(async () => {
    await createWallet(adapters, { name: 'Bca', openingBalance: toMinorUnits(-118.59) });
    await renderWalletTab(adapters);
    await pressButton('Manage');
    await pressRow('Bca');
    await pressButton('Edit wallet');
  });

  test('keeps its exact opening balance when it is renamed at 0 decimals', async () => {
    await enterText('Name', 'Payroll');
    await pressButton('Save wallet');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Payroll: -118.59 });
  });

  test('may change the case of its own name', async () => {
    await enterText('Name', 'BCA');
    await pressButton('Save wallet');

    expect(screen.getByLabelText('BCA, Bank account, −Rp119')).toBeOnTheScreen();
  });
});
