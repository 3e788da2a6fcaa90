/**
 * One month, from payday on 25 January to 24 February. The expected figures come from this ledger.
 *
 *                                                        Bank       Cash   Category
 *   Opening balance                                   250,000          0
 *   25 Jan  Salary                                 +8,500,000
 *   25 Jan  Cash withdrawal                          -500,000   +500,000
 *   31 Jan  Rent                                   -1,500,000              Housing
 *    6 Feb  Rice 74,500 and eggs 29,000, no coffee              -103,500   Groceries
 *   10 Feb  QRIS lunch                                -27,000              Food & drink
 *   20 Feb  A third of 300,000 * 1.05 * 1.10                    -115,500   Food & drink
 *   Closing balance                                 6,723,000    281,000
 */
import { buildQris } from '../../test/qris';
import { expect, test } from '../support/fixtures';
import { openScanner, scanCode } from '../support/scanner';
import { addWallet, launchWalletTab, pressRow } from '../support/walletFlows';

const DAY_MS = 86_400_000;
const PAYDAY = Date.parse('2027-01-25T12:00+07:00');
const BUDGET_LIMITS = { Housing: '1500000', Groceries: '450000', 'Food & drink': '125000' };
const ITEM_PRICES = { Rice: '74500', Eggs: '29000', Coffee: '42000' };

/** A closing sheet stays mounted until its exit animation ends. */
function waitUntilSheetsClose(app) {
  return expect(app.screen.locator('[role="dialog"]')).toHaveCount(0);
}

async function selectWallet(app, name) {
  await pressRow(app, 'Wallet');
  await app.selectOption(name);
}

async function saveExpense(app, categoryName, walletName) {
  await app.selectOption(categoryName);
  await selectWallet(app, walletName);
  await app.pressButton('Save expense');
}

async function setUpWallet(app) {
  await app.pressButton('Settings');
  await pressRow(app, 'Month starts on');
  await app.selectOption('Day 25');
  await app.pressButton('Back');

  await app.pressButton('Manage');
  await addWallet(app, 'Bank', '250000');
  await app.pressButton('Back');

  await app.pressButton('Budgets');
  for (const [categoryName, limit] of Object.entries(BUDGET_LIMITS)) {
    await app.pressButton(new RegExp(`^${categoryName}`));
    await app.enterText('Monthly limit', limit);
    await app.pressButton('Save budget');
    await waitUntilSheetsClose(app);
  }
  await app.pressButton('Back');
}

async function addRentBill(app) {
  await app.selectTab('Reminders');
  await app.pressPrimaryAction('Reminders');
  await app.enterText('Remind me to', 'Rent');
  await pressRow(app, 'Date');
  await app.pickDateTime('2027-01-31');
  await pressRow(app, 'Time');
  await app.pickDateTime('09:00');
  await app.selectOption('Monthly');
  await pressRow(app, 'Bill');
  await app.enterText('Amount', '1500000');
  await pressRow(app, 'Category');
  await app.selectOption('Housing');
  await selectWallet(app, 'Bank');
  await app.pressButton('Attach bill');
  await app.pressButton('Save reminder');
  await app.pressButton('Allow');
}

async function recordPayday(app) {
  await app.selectTab('Wallet');
  await app.pressPrimaryAction('Wallet');
  await app.selectTab('Income');
  await app.pressDigits('8500000');
  await app.selectOption('Salary');
  await selectWallet(app, 'Bank');
  await app.pressButton('Save income');

  // A transfer starts from the wallet that was used last.
  await app.pressButton('Transfer');
  await app.pressDigits('500000');
  await app.pressButton('Save transfer');
  await expect(app.getByRole('button', 'Cash, Rp500,000')).toBeVisible();
}

async function payRentFromNotification(app) {
  await app.pressButton('Mark as paid');
  await app.pressButton('Save expense');
  await expect(app.getByRole('button', 'Bank, Rp6,750,000')).toBeVisible();
}

async function recordShoppingList(app) {
  await app.selectTab('Notes');
  await app.pressButton('New checklist');
  const lastItem = app.getByRole('textbox', 'List item').last();
  for (const [name, price] of Object.entries(ITEM_PRICES)) {
    await lastItem.fill(name);
    await app.pressButton(`Add a price for ${name}`);
    await app.enterText('Price', price);
    await app.pressButton('Save');
    await waitUntilSheetsClose(app);
    await app.pressButton('Add item');
  }
  await app.getByRole('checkbox', 'Rice').click();
  await app.getByRole('checkbox', 'Eggs').click();
  await app.pressButton('Save as expense');
  await saveExpense(app, 'Groceries', 'Cash');
  await app.pressButton('Back');
}

async function recordQrisLunch(app) {
  await openScanner(app);
  await scanCode(app, buildQris({ 54: '27000' }));
  await app.pressButton('Save as expense');
  await saveExpense(app, 'Food & drink', 'Bank');
  await app.pressButton('Close scanner');
}

async function recordSplitDinner(app) {
  await app.pressButton(/^Split Bill/);
  await app.enterText('Subtotal', '300000');
  await app.enterText('Service', '5');
  await app.enterText('Tax', '10');
  await app.pressButton('Add person');
  await app.pressButton('Save my share as expense');
  await saveExpense(app, 'Food & drink', 'Cash');
  await expect(app.getByText('My share is saved as an expense')).toBeVisible();
}

async function expectButtons(app, labels) {
  for (const label of labels) {
    await expect(app.getByRole('button', label)).toBeVisible();
  }
}

test('a month of bills, lists, scans and splits ends on the figures of its ledger', async ({
  app,
}) => {
  await launchWalletTab(app, { initialTime: PAYDAY });
  await setUpWallet(app);
  await addRentBill(app);

  await recordPayday(app);
  await app.advanceClock(6 * DAY_MS);
  await payRentFromNotification(app);
  await app.advanceClock(6 * DAY_MS);
  await recordShoppingList(app);
  await app.advanceClock(4 * DAY_MS);
  await recordQrisLunch(app);
  await app.advanceClock(10 * DAY_MS);
  await recordSplitDinner(app);
  await app.advanceClock(4 * DAY_MS);
  await app.restart();

  await app.selectTab('Wallet');
  await expect(app.getByText('Rp7,004,000')).toBeVisible();
  await expectButtons(app, [
    'Bank, Rp6,723,000',
    'Cash, Rp281,000',
    'Income, Rp8,500,000',
    'Expense, Rp1,746,000',
    'Net, +Rp6,754,000',
    'Rent, Sun, 28 Feb, Rp1,500,000',
  ]);
  await app.pressButton('Budgets');
  await expectButtons(app, [
    'Housing, 100%, 1,500,000 of 1,500,000, 0 left',
    'Groceries, 23%, 103,500 of 450,000, 346,500 left',
    'Food & drink, 114%, 142,500 of 125,000, 17,500 over',
  ]);
});
