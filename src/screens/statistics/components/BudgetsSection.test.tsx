import { fireEvent, screen } from '@testing-library/react-native';
import { createExpense, getBarColor, renderSection, setBudget } from '../../../../test/budgets';
import { createSeededAdapters } from '../../../../test/factories';
import {
  enterText,
  flushFrames,
  pressButton,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';
import { addExpense, openTransactionEditor, pressDigits } from '../../../../test/transactionEditor';
import { lightColors } from '../../../theme/colors';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await setBudget(adapters, 50_000);
});

const getFoodRow = () => screen.getByRole('button', { name: /^Food & drink/ });

async function renderFoodSheet() {
  await renderSection(adapters, 'Budgets');
  await pressButton(/^Food & drink/);
}

async function saveLimit(text) {
  await enterText('Monthly limit', text);
  await pressButton('Save budget');
}

test.each([
  [39_999, 'barNormal'],
  [40_000, 'barWarning'],
  [50_000, 'barWarning'],
  [50_001, 'barOver'],
])('fills the bar for %i of 50,000 with %s', async (spentUnits, colorToken) => {
  await createExpense(adapters, spentUnits);

  await renderSection(adapters, 'Budgets');

  expect(getBarColor('Food & drink')).toBe(lightColors[colorToken]);
});

test('carries a limit into the next month', async () => {
  await createExpense(adapters, 60_000);
  await renderSection(adapters, 'Budgets');

  await pressButton('Next month');

  expect(getFoodRow()).toHaveAccessibleName('Food & drink, 0%, 0 of 50,000, 50,000 left');
});

test('has no budgets before the month of the first one', async () => {
  await renderSection(adapters, 'Budgets');

  await pressButton('Previous month');

  expect(screen.getByText('No budgets yet')).toBeOnTheScreen();
});

describe('summary', () => {
  test('divides what is left of the budgeted categories by the remaining days', async () => {
    await setBudget(adapters, 100_000, { category: 'Fun' });
    await createExpense(adapters, 30_000);
    await createExpense(adapters, 900_000, { category: 'Housing' });

    await renderSection(adapters, 'Budgets');

    expect(screen.getByText('Rp120,000')).toBeOnTheScreen();
    expect(screen.getByText('24 days left')).toBeOnTheScreen();
    expect(screen.getByText('Rp5,000 a day')).toBeOnTheScreen();
  });

  test('replaces the daily allowance with the overspend', async () => {
    await createExpense(adapters, 60_000);

    await renderSection(adapters, 'Budgets');

    expect(screen.getByText('Over budget by')).toBeOnTheScreen();
    expect(screen.getByText('Rp10,000')).toBeOnTheScreen();
    expect(screen.queryByText(/a day$/)).toBeNull();
  });

  test('has no daily allowance for a finished month', async () => {
    await setBudget(adapters, 70_000, { month: '2026-12' });
    await renderSection(adapters, 'Budgets');

    await pressButton('Previous month');

    expect(screen.getByText('Left unspent')).toBeOnTheScreen();
    expect(screen.queryByText(/a day$/)).toBeNull();
  });
});

describe('sheet', () => {
  test('changes a limit', async () => {
    await createExpense(adapters, 40_000);
    await renderFoodSheet();

    await saveLimit('20,000');

    expect(getFoodRow()).toHaveAccessibleName('Food & drink, 200%, 40,000 of 20,000, 20,000 over');
  });

  test('removes a budget', async () => {
    await renderFoodSheet();

    await pressButton('Remove budget');

    expect(getFoodRow()).toHaveAccessibleName('Food & drink, Rp0 spent');
  });

  test('undoes a removal', async () => {
    await renderFoodSheet();
    await pressButton('Remove budget');

    await pressButton('Undo');

    expect(getFoodRow()).toHaveAccessibleName(/0 of 50,000/);
  });

  test.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above 0'],
    ['1,000,000,000,000', 'The most you can enter is Rp999,999,999,999'],
  ])('refuses the limit "%s" and keeps the text', async (text, expectedMessage) => {
    await renderFoodSheet();

    await saveLimit(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue(text);
  });

  test('reports a failed write and keeps the text', async () => {
    await renderFoodSheet();
    adapters.database.failWrites();

    await saveLimit('20,000');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue('20,000');
  });
});

describe('confirmation of an expense', () => {
  test.each([
    ['39999', 'Expense saved'],
    ['40000', 'Expense saved. Food & drink is at 80% of its budget for January.'],
    ['50001', 'Expense saved. Food & drink is Rp1 over its budget for January.'],
  ])('for %s of 50,000 reads "%s"', async (digits, expectedMessage) => {
    await renderApp(adapters);

    await addExpense(digits);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the warning after a double tap on Save', async () => {
    await renderApp(adapters);
    await openTransactionEditor();
    await pressDigits('60000');
    await selectOption('Food & drink');
    const saveButton = screen.getByRole('button', { name: 'Save expense' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushFrames();

    expect(screen.getByRole('alert')).toHaveTextContent(/over its budget/);
  });
});

describe('opening the next budget', () => {
  beforeEach(renderFoodSheet);

  test('hides the confirmation of the previous one', async () => {
    await saveLimit('60000');
    expect(screen.getByText('Budget saved')).toBeOnTheScreen();

    await pressButton(/^Housing/);

    expect(screen.queryByText('Budget saved')).toBeNull();
  });

  test('keeps the undo toast of a removed one', async () => {
    await pressButton('Remove budget');

    await pressButton(/^Housing/);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('keeps the error of a failed removal', async () => {
    adapters.database.failWrites();
    await pressButton('Remove budget');
    await pressButton('Close');

    await pressButton(/^Housing/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });
});
