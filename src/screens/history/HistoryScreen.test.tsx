import { screen } from '@testing-library/react-native';
import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getCategoryId,
} from '../../../test/factories';
import {
  advanceClock,
  enterText,
  pickDateTime,
  pressButton,
  selectOption,
} from '../../../test/renderApp';
import { listTransactionLabels, pressRow, renderWalletTab } from '../../../test/walletFlows';
import { toMinorUnits } from '../../domain/money';
import { saveSettings } from '../../services/settings';

let adapters;

function createEntry(note, units, localDateTime, fields) {
  const occurredAt = Date.parse(localDateTime);
  return createTransaction(adapters, { note, amount: toMinorUnits(units), occurredAt, ...fields });
}

beforeEach(async () => {
  adapters = await createSeededAdapters();
  const bank = await createWallet(adapters);
  const categoryId = await getCategoryId(adapters, 'Housing');
  await createEntry('Porridge', 15_000, '2027-01-08T08:00');
  await createEntry('Logo', 750_000, '2027-01-08T07:00', { type: 'income' });
  await createEntry('', 200_000, '2027-01-07T20:00', { type: 'transfer', toWalletId: bank.id });
  await createEntry('Rent', 1_500_000, '2026-12-31T23:59', { categoryId, walletId: bank.id });
});

async function renderHistory() {
  await renderWalletTab(adapters);
  await pressButton('See all');
}

async function enterSearch(text) {
  await enterText('Search notes, categories, amounts', text);
  await advanceClock(adapters, 150);
}

const listTitles = () => listTransactionLabels().map(label => label.split(', ')[0]);

test('groups the rows by day, with income minus expense as the total', async () => {
  await renderHistory();

  for (const name of ['Today, +Rp735,000', 'Yesterday', 'Thu, 31 Dec 2026, −Rp1,500,000']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('shows an edit in the day total and in the filter totals', async () => {
  await renderHistory();

  await pressRow('Porridge');
  await pressButton('Backspace');
  await pressButton('Save expense');

  expect(screen.getByLabelText('Today, +Rp748,500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Expense, Rp1,501,500')).toBeOnTheScreen();
});

test('recovers from a failed read through Retry', async () => {
  const stopFailing = adapters.database.failStatements(sql => sql.includes('dayIndex'));
  await renderHistory();
  stopFailing();

  await pressButton('Retry');

  expect(listTitles()).toHaveLength(4);
});

describe('search', () => {
  test('narrows the rows and the totals', async () => {
    await renderHistory();

    await enterSearch('rent');

    expect(listTitles()).toEqual(['Rent']);
    expect(screen.getByLabelText('Expense, Rp1,500,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Entries, 1')).toBeOnTheScreen();
  });

  test('offers to show everything when nothing matches', async () => {
    await renderHistory();
    await pressButton('Type');
    await selectOption('Income');
    await enterSearch('rent');

    await pressButton('Show all transactions');

    expect(listTitles()).toEqual(['Porridge', 'Logo', 'Cash → Bank', 'Rent']);
  });
});

describe('filters', () => {
  test.each([
    ['Type', 'Expense', ['Porridge', 'Rent']],
    ['Wallet', 'Bank', ['Cash → Bank', 'Rent']],
    ['Category', 'Salary, Income', ['Logo']],
  ])('%s "%s" lists %j', async (filterName, optionName, expectedTitles) => {
    await renderHistory();

    await pressButton(filterName);
    await selectOption(optionName);

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('totals the transfers when nothing else matches', async () => {
    await renderHistory();

    await pressButton('Type');
    await selectOption('Transfer');

    expect(screen.getByLabelText('Transfer, Rp200,000')).toBeOnTheScreen();
  });

  test('removing one filter keeps the others', async () => {
    await renderWalletTab(adapters);
    await pressRow('Expense');

    await pressButton('Remove filter: January');

    expect(listTitles()).toEqual(['Porridge', 'Rent']);
  });
});

describe('period', () => {
  async function renderPeriodSheet() {
    await renderHistory();
    await pressButton('Period');
  }

  test('selects a month of another year', async () => {
    await renderPeriodSheet();

    await pressButton('Previous year');
    await selectOption('December 2026');

    expect(listTitles()).toEqual(['Rent']);
  });

  test('selects a year', async () => {
    await renderPeriodSheet();

    await pressButton('All of 2027');

    expect(listTitles()).toEqual(['Porridge', 'Logo', 'Cash → Bank']);
  });

  test('begins a month on the month start day', async () => {
    await saveSettings(adapters, { monthStartDay: 8 });
    await renderPeriodSheet();

    await selectOption(/^8 Jan – 7 Feb/);

    expect(listTitles()).toEqual(['Porridge', 'Logo']);
  });

  test('selects any range, including the whole of its last day', async () => {
    await renderPeriodSheet();

    await pressButton('From 2 Jan');
    await pickDateTime(new Date(2026, 11, 31, 12));
    await pressButton('To 8 Jan');
    await pickDateTime(new Date(2027, 0, 7, 12));
    await pressButton('Show these dates');

    expect(listTitles()).toEqual(['Cash → Bank', 'Rent']);
  });

  test('moves the first day back to a last day that precedes it', async () => {
    await renderPeriodSheet();

    await pressButton('To 8 Jan');
    await pickDateTime(new Date(2026, 11, 31, 12));

    expect(screen.getByRole('button', { name: 'From 31 Dec 2026' })).toBeOnTheScreen();
  });
});
