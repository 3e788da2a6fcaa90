import { screen } from '@testing-library/react-native';
import { createSeededAdapters, getBalances } from '../../../../test/factories';
import { createChecklist, renderNoteEditor, toggleCheckbox } from '../../../../test/notes';
import {
  enterText,
  pressButton,
  restartApp,
  selectOption,
  selectTab,
} from '../../../../test/renderApp';
import { toMinorUnits } from '../../../domain/money';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const queryButton = name => screen.queryByRole('button', { name });

async function saveAsExpense() {
  await pressButton('Save as expense');
  await selectOption('Food & drink');
  await pressButton('Save expense');
}

describe('a checklist without prices', () => {
  test('has no price controls and no footer', async () => {
    await createChecklist(adapters, ['Eggs']);
    await renderNoteEditor(adapters, 'Groceries');

    expect(queryButton(/price|expense/i)).toBeNull();
  });
});

describe('a priced checklist', () => {
  beforeEach(async () => {
    await createChecklist(adapters, [
      { text: 'Rice', price: toMinorUnits(74_500), done: true },
      { text: 'Eggs', price: toMinorUnits(29_000) },
      'Soap',
    ]);
    await renderNoteEditor(adapters, 'Groceries');
  });

  test('adds a new price to the total', async () => {
    await pressButton('Add a price for Soap');
    await enterText('Price', '6500');
    await pressButton('Save');

    expect(screen.getByText('Ticked, of Rp110,000')).toBeOnTheScreen();
  });

  test('takes a removed price out of the total', async () => {
    await pressButton('Price of Eggs: Rp29,000');
    await pressButton('Remove price');

    expect(screen.getByText('Ticked, of Rp74,500')).toBeOnTheScreen();
  });

  test('refuses a price over the amount limit', async () => {
    await pressButton('Add a price for Soap');
    await enterText('Price', '1000000000000');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/The most you can enter/);
  });

  test('saves the ticked total as an expense named after the note', async () => {
    await saveAsExpense();

    expect(await adapters.database.execute('SELECT amount, note FROM transactions')).toEqual([
      { amount: toMinorUnits(74_500), note: 'Groceries' },
    ]);
  });

  test('is unchanged when the expense is cancelled', async () => {
    await pressButton('Save as expense');
    await pressButton('Close');

    expect(await getBalances(adapters)).toEqual({ Cash: 0 });
    expect(queryButton('Save as expense')).toBeEnabled();
  });

  test('has nothing more to save after the expense', async () => {
    await saveAsExpense();

    expect(queryButton('Save as expense')).toBeDisabled();
  });

  test('counts only newly ticked items in a second expense', async () => {
    await saveAsExpense();

    await toggleCheckbox('Eggs');
    await saveAsExpense();

    expect(await getBalances(adapters)).toEqual({ Cash: -103_500 });
  });

  test('counts an item again once it has been unticked', async () => {
    await saveAsExpense();

    await pressButton('Untick all');
    await toggleCheckbox('Rice');
    await saveAsExpense();

    expect(await getBalances(adapters)).toEqual({ Cash: -149_000 });
  });

  describe('whose expense is deleted', () => {
    async function reopenChecklist() {
      await selectTab('Notes');
      await pressButton('Groceries');
    }

    beforeEach(async () => {
      await saveAsExpense();
      await pressButton('Back');
      await selectTab('Wallet');
      await pressButton(/Groceries.*Rp74,500/);
      await pressButton('Delete');
    });

    test('counts the items again', async () => {
      await reopenChecklist();
      await saveAsExpense();

      expect(await getBalances(adapters)).toEqual({ Cash: -74_500 });
    });

    test('does not count the items again after Undo', async () => {
      await pressButton('Undo');
      await reopenChecklist();

      expect(queryButton('Save as expense')).toBeDisabled();
    });
  });

  test('keeps its prices through text and a restart', async () => {
    await toggleCheckbox('Checklist');
    await pressButton('Back');
    await restartApp(adapters);

    await pressButton('Groceries');
    await toggleCheckbox('Checklist');

    expect(screen.getByText('Ticked, of Rp103,500')).toBeOnTheScreen();
  });

  test('is shared with its ticks and prices', async () => {
    await pressButton('More options');
    await pressButton('Share as text');

    expect(adapters.share.sharedTexts).toEqual([
      'Groceries\n\n[x] Rice – Rp74,500\n[ ] Eggs – Rp29,000\n[ ] Soap',
    ]);
  });
});
