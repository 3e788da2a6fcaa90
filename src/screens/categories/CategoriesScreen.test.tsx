import { screen } from '@testing-library/react-native';
import { createSeededAdapters, createTransaction, getCategoryId } from '../../../test/factories';
import { enterText, pressButton, selectOption, selectTab } from '../../../test/renderApp';
import { listTransactionLabels, pressRow, renderWalletTab } from '../../../test/walletFlows';
import { deleteCategoryRow, listCategories } from '../../database/repositories/categories';
import { insertRows } from '../../database/sql';
import { PALETTE } from '../../domain/palette';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function renderCategories(tabName = 'Expense') {
  await renderWalletTab(adapters);
  await pressButton('Categories');
  await selectTab(tabName);
}

async function saveName(name) {
  await enterText('Name', name);
  await pressButton('Save category');
}

async function requestDeletion(name) {
  await pressButton(name);
  await pressButton('Delete category');
}

describe('names', () => {
  test('adds a category of the selected kind, with its colour and icon', async () => {
    await renderCategories('Income');

    await pressButton('New category');
    await selectOption('Pink');
    await selectOption('Shop');
    await saveName('Stall');

    expect((await listCategories(adapters.database)).at(-1)).toMatchObject({
      name: 'Stall',
      kind: 'income',
      color: PALETTE.pink,
      icon: 'storefront',
    });
  });

  test('refuses a name that the kind already has, ignoring case', async () => {
    await renderCategories();

    await pressButton('New category');
    await saveName('TRANSPORT');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You already have a category with this name',
    );
  });

  test('accepts a name that only the other kind has', async () => {
    await renderCategories();

    await pressButton('New category');
    await saveName('Gift');

    expect(screen.getByRole('button', { name: 'Gift' })).toBeOnTheScreen();
  });

  test('starter names follow the language until they are renamed', async () => {
    await renderCategories();
    await pressButton('Transport');
    await saveName('Commute');
    await pressButton('Back');

    await pressButton('Settings');
    await pressRow('Language');
    await selectOption('Bahasa Indonesia');
    await pressButton('Kembali');
    await pressButton('Kategori');

    expect(screen.getByRole('button', { name: 'Makan & minum' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Commute' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('removes an unused category at once', async () => {
    await renderCategories();

    await requestDeletion('Fun');

    expect(screen.getByRole('alert')).toHaveTextContent('Category deleted');
    expect(screen.queryByRole('button', { name: 'Fun' })).toBeNull();
  });

  test('withdraws the undo once a new category has taken the name', async () => {
    await renderCategories();
    await requestDeletion('Fun');

    await pressButton('New category');
    await saveName('Fun');

    expect(screen.getByRole('alert')).toHaveTextContent('Category saved');
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('replaces the undo of a deleted transaction that needs the category', async () => {
    await createTransaction(adapters, { note: 'Lunch' });
    await renderWalletTab(adapters);
    await pressRow('Lunch');
    await pressButton('Delete');
    await pressButton('Categories');
    await requestDeletion('Food & drink');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Food & drink' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('undo restores the category at its index', async () => {
    const expectedCategories = await listCategories(adapters.database);
    await renderCategories();
    await requestDeletion('Fun');

    await pressButton('Undo');

    expect(await listCategories(adapters.database)).toEqual(expectedCategories);
  });

  test('offers the other categories of the same kind as replacements', async () => {
    await createTransaction(adapters, { type: 'income' });
    await renderCategories('Income');

    await requestDeletion('Salary');

    expect(screen.getAllByRole('radio').map(option => option.props.accessibilityLabel)).toEqual([
      'Side job',
      'Gift',
      'Investment',
      'Other',
    ]);
  });

  test('moves the transactions to the replacement', async () => {
    await createTransaction(adapters);
    await renderCategories();

    await requestDeletion('Food & drink');
    await selectOption('Groceries');
    await pressButton('Delete');
    await pressButton('Back');

    expect(listTransactionLabels()).toEqual(['Groceries, Cash · 09:41, −Rp25,000']);
  });

  test('says that the budgets are removed', async () => {
    const categoryId = await getCategoryId(adapters, 'Fun');
    await insertRows(adapters.database, 'budgets', [
      { id: 'budget', categoryId, month: '2027-01', limitAmount: 100 },
    ]);
    await renderCategories();

    await requestDeletion('Fun');

    expect(screen.getByText('Its budgets are removed. This can’t be undone.')).toBeOnTheScreen();
  });

  test('keeps the last category of a kind', async () => {
    for (const name of ['Side job', 'Gift', 'Investment', 'Other']) {
      await deleteCategoryRow(adapters.database, await getCategoryId(adapters, name, 'income'));
    }
    await renderCategories('Income');

    await pressButton('Salary');

    expect(screen.getByText(/your only income category/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete category' })).toBeNull();
  });
});
