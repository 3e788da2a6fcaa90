import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../../test/factories';
import { enterText, pressButton, selectTab } from '../../../../test/renderApp';
import { createItem, createSplit } from '../../../../test/splits';
import {
  enterItem,
  listShareLabels,
  renderSavedSplit,
  renderSplitBill,
  toggleCheckbox,
} from '../../../../test/splitScreens';

async function renderItemSheet() {
  await renderSplitBill();
  await selectTab('By item');
  await pressButton('Add item');
}

/** Opens the editor on a saved split; by default Soto for the user and Sate for Rizky. */
async function renderStoredItems(fields) {
  const adapters = await createSeededAdapters();
  const items = [createItem(20_000, [0], 'Soto'), createItem(40_000, [2], 'Sate')];
  await createSplit(adapters, { items, ...fields });
  await renderSavedSplit(adapters);
  await pressButton('Edit');
}

describe('entering items', () => {
  test('takes one item after another in the same sheet', async () => {
    await renderItemSheet();

    await enterItem('Soto', '20000', ['Me']);
    await enterItem('Sate', '40000', ['Person 2']);
    await enterItem('Es teh', '10000', ['Everyone']);
    await pressButton('Done');

    expect(listShareLabels()).toEqual(['Me, Rp25,000', 'Person 2, Rp45,000']);
  });

  test('keeps the item that is being typed on Done, and numbers it when it has no name', async () => {
    await renderItemSheet();

    await enterText('Price', '20000');
    await toggleCheckbox('Me');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Item 1, Rp20,000, Me' })).toBeOnTheScreen();
  });

  test('asks for a missing price', async () => {
    await renderItemSheet();

    await enterItem('Soto', '');

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Soto');
  });

  test('validates an item that follows another', async () => {
    await renderItemSheet();
    await enterItem('Soto', '20000');

    await pressButton('Next item');

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  });

  test('refuses items that add up to more than the amount limit', async () => {
    await renderItemSheet();

    await enterItem('Island', '999999999999', ['Me']);
    await enterItem('Es teh', '1', ['Me']);
    await pressButton('Done');

    expect(screen.getByText('The items can add up to Rp999,999,999,999 at most')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, —')).toBeOnTheScreen();
  });

  test('refuses item 201', async () => {
    await renderStoredItems({
      mode: 'equal',
      items: Array.from({ length: 200 }, () => createItem(1_000, [])),
    });

    await pressButton('Add item');

    expect(screen.getByText('A split holds at most 200 items')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Price')).not.toBeOnTheScreen();
  });
});

describe('assigning items', () => {
  test('toggles a person in the row when there are few people', async () => {
    await renderStoredItems();

    await toggleCheckbox('Sate: Dewi');

    expect(listShareLabels()).toEqual(['Me, Rp20,000', 'Dewi, Rp20,000', 'Rizky, Rp20,000']);
  });

  test('steps through the items in one sheet when there are 20 people', async () => {
    await renderStoredItems({ names: Array(20).fill('') });

    await pressButton(/^Soto/);
    await toggleCheckbox('Person 20');
    await pressButton('Next item');
    await toggleCheckbox('Everyone');
    await pressButton('Done');

    expect(screen.getByText('Rp20,000 · Me, Person 20')).toBeOnTheScreen();
    expect(screen.getByText('Rp40,000 · Everyone')).toBeOnTheScreen();
  });

  test('flags an item whose only person is removed', async () => {
    await renderStoredItems();

    await pressButton('Edit Rizky');
    await pressButton('Remove Rizky');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Sate, Rp40,000, Who had this?' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, —')).toBeOnTheScreen();
  });

  test('divides the sum of the items in equal mode', async () => {
    await renderStoredItems();

    await selectTab('Equal');

    expect(listShareLabels()).toEqual(['Me, Rp20,000', 'Dewi, Rp20,000', 'Rizky, Rp20,000']);
  });
});

describe('deleting an item', () => {
  beforeEach(async () => {
    await renderStoredItems();
    await pressButton(/^Soto/);
    await pressButton('Delete item');
  });

  test('lowers the total', () => {
    expect(screen.getByLabelText('Total, Rp40,000')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await pressButton('Undo');

    expect(screen.getByLabelText('Total, Rp60,000')).toBeOnTheScreen();
  });
});
