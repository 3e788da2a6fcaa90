import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../factories';
import { pressButton } from '../renderApp';
import { addExpense, pressDigits } from '../transactionEditor';
import { pressRow, renderWalletTab, submitWallet } from '../walletFlows';

async function recordExpenseAndTransfer() {
  await renderWalletTab(await createSeededAdapters());
  await pressButton('Manage');
  await pressRow('Cash');
  await pressButton('Edit wallet');
  await submitWallet('Cash', '100000');
  await pressButton('Back');

  await addExpense('25000');

  await pressButton('Transfer');
  await pressButton('Add another wallet');
  await submitWallet('Bank');
  await pressDigits('10000');
  await pressButton('Save transfer');
}

test('check 3: balances follow an expense and a transfer, and the month counts only the expense', async () => {
  await recordExpenseAndTransfer();

  expect(screen.getByRole('button', { name: 'Cash, Rp65,000' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bank, Rp10,000' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Expense, Rp25,000' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Income, Rp0' })).toBeOnTheScreen();
});

test('check 4: the balance follows an edit of the expense and then its deletion', async () => {
  await recordExpenseAndTransfer();

  await pressRow('Food & drink');
  await pressDigits('30000');
  await pressButton('Save expense');
  expect(screen.getByRole('button', { name: 'Cash, Rp60,000' })).toBeOnTheScreen();

  await pressRow('Food & drink');
  await pressButton('Delete');
  expect(screen.getByRole('button', { name: 'Cash, Rp90,000' })).toBeOnTheScreen();
});
