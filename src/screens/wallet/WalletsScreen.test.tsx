import { screen } from '@testing-library/react-native';
import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getBalances,
} from '../../../test/factories';
import { enterText, pressButton, toggleSwitch } from '../../../test/renderApp';
import { listTransactionLabels, pressRow, renderWalletTab } from '../../../test/walletFlows';
import { listWallets } from '../../database/repositories/wallets';
import { toMinorUnits } from '../../domain/money';
import { archiveWallet } from '../../services/wallets';

let adapters;
let bank;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  bank = await createWallet(adapters, { openingBalance: toMinorUnits(100_000) });
});

async function renderWalletMenu(walletName) {
  await renderWalletTab(adapters);
  await pressButton('Manage');
  await pressRow(walletName);
}

describe('archiving and deleting', () => {
  test('archiving moves a wallet to the card "Archived"', async () => {
    await renderWalletMenu('Bank');

    await pressRow('Archive');
    await pressButton('Back');

    expect(screen.getByLabelText('Archived, Rp100,000')).toBeOnTheScreen();
  });

  test('restoring gives an archived wallet its card back', async () => {
    await archiveWallet(adapters, bank.id);
    await renderWalletMenu('Bank');

    await pressRow('Restore');
    await pressButton('Back');

    expect(screen.getByLabelText('Bank, Rp100,000')).toBeOnTheScreen();
  });

  test('deletes a wallet without transactions', async () => {
    await renderWalletMenu('Bank');

    await pressButton('Delete');

    expect(screen.getByLabelText('Total balance, Rp0')).toBeOnTheScreen();
    expect(screen.queryByText('Bank')).toBeNull();
  });

  test('undoes a deletion', async () => {
    await renderWalletMenu('Bank');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByLabelText('Bank, Bank account, Rp100,000')).toBeOnTheScreen();
  });

  test('offers only archiving once a wallet has an incoming transfer', async () => {
    await createTransaction(adapters, { type: 'transfer', toWalletId: bank.id });

    await renderWalletMenu('Bank');

    expect(screen.getByText(/can be archived but not deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test.each(['Archive', 'Delete'])('refuses "%s" for the last active wallet', async action => {
    await archiveWallet(adapters, bank.id);
    await renderWalletMenu('Cash');

    await pressButton(new RegExp(`^${action}`));

    expect(screen.getByRole('alert')).toHaveTextContent(/your only active wallet/);
    expect((await listWallets(adapters.database))[0]).toMatchObject({
      name: 'Cash',
      archived: false,
    });
  });
});

describe('Correct balance', () => {
  async function renderCorrection() {
    await renderWalletMenu('Bank');
    await pressRow('Correct balance');
  }

  test('previews the entry that it will add', async () => {
    await renderCorrection();

    await enterText('Real balance', '80000');

    expect(screen.getByText('Adds an expense of Rp20,000')).toBeOnTheScreen();
  });

  test.each([
    ['130000', '+Rp30,000'],
    ['80000', '−Rp20,000'],
    ['0', '−Rp100,000'],
  ])('records a real balance of %s as %s', async (balance, expectedAmount) => {
    await renderCorrection();

    await enterText('Real balance', balance);
    await pressButton('Save balance');
    await pressButton('Back');

    expect(listTransactionLabels()).toEqual([
      `Balance correction, Other · Bank · 09:41, ${expectedAmount}`,
    ]);
  });

  test('takes a negative balance', async () => {
    await renderCorrection();

    await enterText('Real balance', '5000');
    await toggleSwitch('Below zero');
    await pressButton('Save balance');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: -5_000 });
  });

  test('records nothing for an unedited balance that displays rounded', async () => {
    await createTransaction(adapters, { walletId: bank.id, amount: toMinorUnits(0.41) });
    await renderCorrection();

    await pressButton('Save balance');

    expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 99_999.59 });
  });

  test('refuses a difference above the largest amount', async () => {
    await renderCorrection();

    await enterText('Real balance', '-999999999999');
    await pressButton('Save balance');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The difference can be at most Rp999,999,999,999',
    );
  });
});
