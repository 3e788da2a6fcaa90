import { screen } from '@testing-library/react-native';
import { createSeededAdapters, createTransaction, createWallet } from '../../../test/factories';
import { advanceClock, pressButton, suspendApp } from '../../../test/renderApp';
import { listTransactionLabels, pressRow, renderWalletTab } from '../../../test/walletFlows';
import { DAY_MS, MINUTE_MS } from '../../domain/localTime';
import { toMinorUnits } from '../../domain/money';
import { saveSettings } from '../../services/settings';
import { archiveWallet } from '../../services/wallets';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function createArchivedWallet(units) {
  const wallet = await createWallet(adapters, { openingBalance: toMinorUnits(units) });
  await archiveWallet(adapters, wallet.id);
}

function createExpense(units, date) {
  return createTransaction(adapters, { amount: toMinorUnits(units), occurredAt: date.getTime() });
}

describe('balances', () => {
  test('starts with an empty wallet "Cash" and no transactions', async () => {
    await renderWalletTab(adapters);

    expect(screen.getByLabelText('Cash, Rp0')).toBeOnTheScreen();
    expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
  });

  test('shows an overdrawn wallet with its sign', async () => {
    await createTransaction(adapters);

    await renderWalletTab(adapters);

    expect(screen.getByLabelText('Cash, −Rp25,000')).toBeOnTheScreen();
  });

  test('counts archived wallets in the total and on one card', async () => {
    await createArchivedWallet(70_000);

    await renderWalletTab(adapters);

    expect(screen.getByLabelText('Total balance, Rp70,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Archived, Rp70,000')).toBeOnTheScreen();
    expect(screen.queryByText('Bank')).toBeNull();
  });

  test('has no card for archived wallets that are empty', async () => {
    await createArchivedWallet(0);

    await renderWalletTab(adapters);

    expect(screen.queryByText('Archived')).toBeNull();
  });

  test('recovers from a failed read through Retry', async () => {
    const stopFailing = adapters.database.failStatements(sql => sql.includes('AS balance'));
    await renderWalletTab(adapters);
    stopFailing();

    await pressButton('Retry');

    expect(screen.getByLabelText('Total balance, Rp0')).toBeOnTheScreen();
  });
});

describe('this month', () => {
  test('does not count an opening balance as income', async () => {
    await createWallet(adapters, { openingBalance: toMinorUnits(500_000) });
    await createTransaction(adapters, { type: 'income', amount: toMinorUnits(80_000) });
    await createTransaction(adapters);

    await renderWalletTab(adapters);

    expect(screen.getByLabelText('Income, Rp80,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net, +Rp55,000')).toBeOnTheScreen();
  });

  test('begins on the month start day', async () => {
    await saveSettings(adapters, { monthStartDay: 25 });
    await createExpense(1_000, new Date(2026, 11, 24, 23, 59));
    await createExpense(2_000, new Date(2026, 11, 25, 0, 0));

    await renderWalletTab(adapters);

    expect(screen.getByRole('heading', { name: '25 Dec 2026 – 24 Jan' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Expense, Rp2,000')).toBeOnTheScreen();
  });

  test.each([
    ['open', advanceClock],
    ['suspended', suspendApp],
  ])('rolls over while the app is %s', async (_state, passTime) => {
    adapters = await createSeededAdapters({ initialTime: new Date(2027, 0, 31, 23, 59).getTime() });
    await createTransaction(adapters);
    await renderWalletTab(adapters);

    await passTime(adapters, MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'February' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Expense, Rp0')).toBeOnTheScreen();
  });
});

describe('links to the history', () => {
  test('a wallet card opens the transactions of that wallet', async () => {
    const bank = await createWallet(adapters);
    await createTransaction(adapters, { note: 'Rent', walletId: bank.id });
    await createTransaction(adapters, { note: 'Lunch' });
    await renderWalletTab(adapters);

    await pressRow('Bank');

    expect(listTransactionLabels()).toEqual(['Rent, Food & drink · Bank · 09:41, −Rp25,000']);
  });

  test('a month total opens the transactions that make it up', async () => {
    await createExpense(1_000, new Date(2026, 11, 31, 12, 0));
    await createExpense(2_000, new Date(2027, 0, 2, 12, 0));
    await createTransaction(adapters, { type: 'income' });
    await renderWalletTab(adapters);

    await pressRow('Expense');

    expect(listTransactionLabels()).toEqual(['Food & drink, Cash · 12:00, −Rp2,000']);
  });
});

test('counts a future-dated transaction at once, and marks it', async () => {
  await createTransaction(adapters, { occurredAt: adapters.clock.getCurrentTime() + DAY_MS });

  await renderWalletTab(adapters);

  expect(screen.getByLabelText('Cash, −Rp25,000')).toBeOnTheScreen();
  expect(listTransactionLabels()).toEqual(['Food & drink, Upcoming · Cash · Tomorrow, −Rp25,000']);
});

test.each([
  ['open', advanceClock],
  ['suspended', suspendApp],
])(
  'removes the Upcoming mark when its time passes while the app is %s',
  async (_state, advanceTime) => {
    await createTransaction(adapters, { occurredAt: adapters.clock.getCurrentTime() + MINUTE_MS });
    await renderWalletTab(adapters);

    await advanceTime(adapters, MINUTE_MS);

    expect(listTransactionLabels()).toEqual(['Food & drink, Cash · 09:42, −Rp25,000']);
  },
);
