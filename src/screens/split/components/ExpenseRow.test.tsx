import { screen } from '@testing-library/react-native';
import { createSeededAdapters, getBalances } from '../../../../test/factories';
import { enterText, pressButton, selectOption } from '../../../../test/renderApp';
import { createItem, createSplit, listSplits } from '../../../../test/splits';
import { renderSavedSplit, renderSplitBill } from '../../../../test/splitScreens';
import { listTransactionPage } from '../../../database/repositories/history';
import { toMinorUnits } from '../../../domain/money';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const querySaveRow = () => screen.queryByRole('button', { name: 'Save my share as expense' });

async function saveShareAsExpense() {
  await pressButton('Save my share as expense');
  await selectOption('Food & drink');
  await pressButton('Save expense');
}

describe('from a saved split', () => {
  let split;

  beforeEach(async () => {
    split = await createSplit(adapters);
    await renderSavedSplit(adapters);
  });

  test("records the user's share under the split's title", async () => {
    await saveShareAsExpense();

    expect(await listTransactionPage(adapters.database, {}, null, 10)).toMatchObject([
      { type: 'expense', amount: toMinorUnits(30_000), note: 'Lunch' },
    ]);
  });

  test('changes nothing when it is cancelled', async () => {
    await pressButton('Save my share as expense');
    await pressButton('Close');

    expect(await getBalances(adapters)).toEqual({ Cash: 0 });
    expect(await listSplits(adapters)).toEqual([split]);
  });

  test('opens the recorded expense the second time, and records no other', async () => {
    await saveShareAsExpense();

    await pressButton('My share is saved as an expense, Rp30,000');
    await pressButton('Save expense');

    expect(await getBalances(adapters)).toEqual({ Cash: -30_000 });
  });

  test('points out a recorded expense that an edit of the split has outdated', async () => {
    await saveShareAsExpense();

    await pressButton('Edit');
    await enterText('Tip', '3000');
    await pressButton('Save changes');

    expect(screen.getByText('Rp30,000 is saved, but the share is Rp31,000')).toBeOnTheScreen();
  });

  test('is offered again once the expense is deleted', async () => {
    await saveShareAsExpense();

    await pressButton(/^My share is saved/);
    await pressButton(/^Delete/);

    expect(querySaveRow()).toBeOnTheScreen();
  });
});

describe('from an unsaved split', () => {
  beforeEach(async () => {
    await renderSplitBill(adapters);
    await enterText('Subtotal', '100000');
  });

  test('saves the split with the expense, and shows it as recorded', async () => {
    await saveShareAsExpense();

    expect(await getBalances(adapters)).toEqual({ Cash: -50_000 });
    expect(await listSplits(adapters)).toHaveLength(1);
    expect(screen.getByText('My share is saved as an expense')).toBeOnTheScreen();
  });

  test('lets Back close the screen before the saved split is read again', async () => {
    adapters.database.failStatements(sql => sql === 'SELECT * FROM splits WHERE id = ?');
    await saveShareAsExpense();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });

  test('keeps the input and saves nothing when it is cancelled', async () => {
    await pressButton('Save my share as expense');
    await pressButton('Close');

    expect(screen.getByLabelText('Subtotal')).toHaveDisplayValue('100,000');
    expect(await listSplits(adapters)).toEqual([]);
  });

  test('records no expense when the split cannot be written', async () => {
    adapters.database.failStatements(sql => sql.startsWith('INSERT INTO splits'));

    await saveShareAsExpense();

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(await getBalances(adapters)).toEqual({ Cash: 0 });
  });
});

test('is not offered to a user who had nothing', async () => {
  await createSplit(adapters, { items: [createItem(10_000, [1])] });

  await renderSavedSplit(adapters);

  expect(querySaveRow()).not.toBeOnTheScreen();
});
