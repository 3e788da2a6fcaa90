import { screen } from '@testing-library/react-native';
import { createExpense, renderSection } from '../../../test/budgets';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { pressButton, runAndFlush, selectOption } from '../../../test/renderApp';
import { toMinorUnits } from '../../domain/money';
import { saveSettings } from '../../services/settings';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const renderStatistics = () => renderSection(adapters, 'Statistics');
const getButton = name => screen.getByRole('button', { name });
const getDoughnut = () => screen.getByRole('img');

/** Holds every read until the returned function is called. */
function blockReads({ database }) {
  const { execute } = database;
  let releaseReads;
  const released = new Promise(resolve => (releaseReads = resolve));
  database.execute = (...statement) => released.then(() => execute(...statement));
  return releaseReads;
}

test('shows the empty state on a fresh install', async () => {
  await renderStatistics();

  expect(screen.getByText('Nothing to chart yet')).toBeOnTheScreen();
});

describe('with transactions', () => {
  beforeEach(async () => {
    await createExpense(adapters, 100_000, { time: '2026-12-08T23:59' });
    await createExpense(adapters, 400_000, { time: '2026-12-09T00:00' });
    await createExpense(adapters, 60_000, { time: '2027-01-02T12:00' });
    await createExpense(adapters, 20_000, { category: 'Fun' });
  });

  test('summarises the doughnut as text', async () => {
    await renderStatistics();

    expect(getDoughnut()).toHaveAccessibleName(
      'Spent Rp80,000. The largest share is Food & drink, at 75%.',
    );
  });

  test('switches the ranking to income', async () => {
    await createTransaction(adapters, { type: 'income', amount: toMinorUnits(8_500_000) });
    await renderStatistics();

    await selectOption('Income');

    expect(getButton('Salary, Rp8,500,000, 100%')).toBeOnTheScreen();
  });

  test('lists even the smallest category when expanded', async () => {
    for (const category of ['Transport', 'Groceries', 'Bills', 'Health', 'Other']) {
      await createExpense(adapters, 1, { category });
    }
    await renderStatistics();

    await pressButton('Show all 7 categories');

    expect(getButton('Other, Rp1, <1%')).toBeOnTheScreen();
  });

  test('compares a running month with the same days of the previous one', async () => {
    await renderStatistics();

    expect(screen.getByLabelText('1–8 Dec, Rp100,000')).toBeOnTheScreen();
    expect(screen.getByText('20% less')).toBeOnTheScreen();
  });

  test('states no change for a month that has not started', async () => {
    await renderStatistics();

    await pressButton('Next month');

    expect(screen.getByLabelText('February, Rp0')).toBeOnTheScreen();
    expect(screen.queryByText('100% less')).toBeNull();
  });

  test('averages the spending over the elapsed days', async () => {
    await renderStatistics();

    expect(screen.getByText('Rp10,000 a day')).toBeOnTheScreen();
  });

  test('shows the net of the month whose bars are pressed', async () => {
    await renderStatistics();

    await selectOption('December 2026, income Rp0, expense Rp500,000');

    expect(screen.getByText('−Rp500,000')).toBeOnTheScreen();
  });

  test('opens the transactions of a category in the month', async () => {
    await renderStatistics();

    await pressButton('Food & drink, Rp60,000, 75%');

    expect(screen.getByLabelText('Expense, Rp60,000')).toBeOnTheScreen();
  });

  test('opens the transactions of a calendar day', async () => {
    await renderStatistics();
    await pressButton('Previous month');

    await pressButton('Tue, 8 Dec 2026, Rp100,000 spent');

    expect(screen.getByLabelText('Expense, Rp100,000')).toBeOnTheScreen();
  });

  test('keeps the month name with its figures while another month loads', async () => {
    await renderStatistics();
    blockReads(adapters);

    await pressButton('Previous month');

    expect(getButton('Month, January 2027')).toBeOnTheScreen();
    expect(getDoughnut()).toHaveAccessibleName(/^Spent Rp80,000/);
  });

  test('counts every arrow press made while a month loads', async () => {
    await renderStatistics();
    const releaseReads = blockReads(adapters);

    await pressButton('Next month');
    await pressButton('Next month');
    await runAndFlush(releaseReads);

    expect(getButton('Month, March 2027')).toBeOnTheScreen();
    expect(getDoughnut()).toHaveAccessibleName('No expenses this month');
  });

  test('loads a month on Retry after a failed read', async () => {
    await renderStatistics();
    const stopFailing = adapters.database.failStatements(() => true);
    await pressButton('Previous month');
    stopFailing();

    await pressButton('Retry');

    expect(getDoughnut()).toHaveAccessibleName(/^Spent Rp500,000/);
  });

  test('follows the month start day', async () => {
    await saveSettings(adapters, { monthStartDay: 9 });

    await renderStatistics();

    expect(getButton('Month, 9 Dec – 8 Jan 2027')).toBeOnTheScreen();
    expect(getDoughnut()).toHaveAccessibleName(/^Spent Rp480,000/);
  });
});
