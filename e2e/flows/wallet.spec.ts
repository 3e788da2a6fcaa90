import { expect, test } from '../support/fixtures';
import { addWallet, launchWalletTab, pressRow } from '../support/walletFlows';

test('balances follow every change and survive a reload', async ({ app }) => {
  await launchWalletTab(app);
  await app.pressButton('Manage');
  await pressRow(app, 'Cash');
  await app.pressButton('Edit wallet');
  await app.enterText('Opening balance', '100000');
  await app.pressButton('Save wallet');
  await addWallet(app, 'Bank', '');
  await app.pressButton('Back');

  await app.pressPrimaryAction('Wallet');
  await app.pressDigits('25000');
  await app.selectOption('Food & drink');
  await app.pressButton('Save expense');
  await app.pressButton('Transfer');
  await app.pressDigits('10000');
  await app.pressButton('Save transfer');
  await expect(app.getByRole('button', 'Bank, Rp10,000')).toBeVisible();
  await app.restart();
  await expect(app.getByRole('button', 'Cash, Rp65,000')).toBeVisible();
  await expect(app.getByRole('button', 'Expense, Rp25,000')).toBeVisible();

  await pressRow(app, 'Food & drink');
  await app.pressDigits('30000');
  await app.pressButton('Save expense');
  await expect(app.getByRole('button', 'Cash, Rp60,000')).toBeVisible();

  await pressRow(app, 'Food & drink');
  await app.pressButton('Delete');
  await expect(app.getByRole('button', 'Expense, Rp0')).toBeVisible();
  await app.restart();
  await expect(app.getByRole('button', 'Cash, Rp90,000')).toBeVisible();
});
