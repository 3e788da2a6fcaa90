import { pressButton, pressPrimaryAction, renderApp, selectOption, selectTab } from './renderApp';

/** Presses one keypad key for each digit. */
export async function pressDigits(digits) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

export async function openTransactionEditor() {
  await selectTab('Wallet');
  await pressPrimaryAction('Add transaction');
}

export async function renderTransactionEditor(adapters, digits = '') {
  await renderApp(adapters);
  await openTransactionEditor();
  await pressDigits(digits);
}

export async function saveFoodExpense() {
  await selectOption('Food & drink');
  await pressButton('Save expense');
}

/** Records an expense from the tab bar, as a user does. */
export async function addExpense(digits, categoryName = 'Food & drink') {
  await openTransactionEditor();
  await pressDigits(digits);
  await selectOption(categoryName);
  await pressButton('Save expense');
}
