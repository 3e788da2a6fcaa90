import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../../test/factories';
import { enterText, flushFrames, pressButton } from '../../../../test/renderApp';
import { createItem, createSplit, listSplits } from '../../../../test/splits';
import { listShareLabels, renderSavedSplit, toggleCheckbox } from '../../../../test/splitScreens';
import { toMinorUnits } from '../../../domain/money';

let adapters;

async function renderSplit(fields) {
  adapters = await createSeededAdapters();
  const split = await createSplit(adapters, fields);
  await renderSavedSplit(adapters);
  return split;
}

const getHistoryRow = () => screen.getByRole('button', { name: /^Lunch/ });

describe('paid ticks', () => {
  test('lower the amount outstanding in the history', async () => {
    await renderSplit();

    await toggleCheckbox('Paid: Dewi');
    await pressButton('Back');

    expect(getHistoryRow()).toHaveAccessibleName(/Rp30,000 unpaid$/);
  });

  test('can be removed', async () => {
    await renderSplit();

    await toggleCheckbox('Paid: Me');

    expect(screen.getByText('Rp90,000 unpaid')).toBeOnTheScreen();
  });

  test('both persist when two are pressed in quick succession', async () => {
    await renderSplit();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Paid: Dewi' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Paid: Rizky' }));
    await flushFrames();

    expect(screen.getByText('All paid')).toBeOnTheScreen();
  });

  test('stay unchanged when the write fails', async () => {
    await renderSplit();
    adapters.database.failWrites();

    await toggleCheckbox('Paid: Dewi');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Paid: Dewi' })).not.toBeChecked();
  });

  test('appear in the shared text', async () => {
    await renderSplit();
    await toggleCheckbox('Paid: Dewi');

    await pressButton('Share');

    expect(adapters.share.sharedTexts).toEqual([expect.stringContaining('Dewi: Rp30,000 (paid)')]);
  });
});

describe('editing', () => {
  test('stores the same record when nothing is changed', async () => {
    const split = await renderSplit({ servicePct: 5.5, voucherAmount: toMinorUnits(1_000) });

    await pressButton('Edit');
    await pressButton('Save changes');

    expect(await listSplits(adapters)).toEqual([split]);
  });

  test.each([
    ['120,000', 'Dewi, Rp10,000 unpaid, Rp40,000'],
    ['60,000', 'Dewi, Paid Rp10,000 too much, Rp20,000'],
  ])('shows the difference from a payment at a subtotal of %s', async (subtotal, expectedLabel) => {
    await renderSplit();
    await toggleCheckbox('Paid: Dewi');

    await pressButton('Edit');
    await enterText('Subtotal', subtotal);
    await pressButton('Save changes');

    expect(listShareLabels()).toContain(expectedLabel);
  });

  test('changes the title', async () => {
    await renderSplit();

    await pressButton('More options');
    await pressButton('Change title');
    await enterText('Title', 'Dinner');
    await pressButton('Save split');

    expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
  });
});

describe('a split saved at 2 decimals while the app shows 0', () => {
  beforeEach(() => renderSplit({ decimals: 2, items: [createItem('100.10', [0, 1, 2], 'Pizza')] }));

  test('shows its shares as saved', () => {
    expect(listShareLabels()).toEqual([
      'Me, Paid, Rp33.37',
      'Dewi, Not paid yet, Rp33.37',
      'Rizky, Not paid yet, Rp33.36',
    ]);
  });

  test('keeps its hundredths when an item is edited', async () => {
    await pressButton('Edit');

    await pressButton(/^Pizza/);
    await enterText('Item name', 'Large pizza');
    await pressButton('Done');

    expect(screen.getByLabelText('Total, Rp100.10')).toBeOnTheScreen();
  });
});

test('deleting returns to the history', async () => {
  await renderSplit();

  await pressButton('More options');
  await pressButton('Delete split');

  expect(screen.getByText('No saved splits')).toBeOnTheScreen();
});
