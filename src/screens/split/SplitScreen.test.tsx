import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { enterText, flushFrames, pressButton, selectTab } from '../../../test/renderApp';
import { createItem, createSplit, listSplits } from '../../../test/splits';
import { listShareLabels, renderSavedSplit, renderSplitBill } from '../../../test/splitScreens';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function renderBill() {
  await renderSplitBill(adapters);
  await enterText('Subtotal', '100000');
}

describe('calculation', () => {
  test('includes the delivery fee and the voucher', async () => {
    await renderBill();

    await pressButton('Delivery fee or voucher');
    await enterText('Delivery fee', '15000');
    await enterText('Voucher', '20000');

    expect(listShareLabels()).toEqual(['Me, Rp47,500', 'Person 2, Rp47,500']);
  });

  test('shows the amount per person with the total', async () => {
    await renderBill();

    await pressButton('Add person');

    expect(screen.getByLabelText('Per person, Rp33,333')).toBeOnTheScreen();
  });

  test('expands a share to its breakdown', async () => {
    await renderBill();
    await enterText('Service', '5,5');

    await pressButton('Me, Rp52,750');

    expect(screen.getByLabelText('Subtotal, Rp50,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Service 5.5%, Rp2,750')).toBeOnTheScreen();
  });

  test.each([
    ['Subtotal', 'abc', 'Enter a number, such as 25,000'],
    ['Tax', '101', 'Enter 0 to 100'],
    ['Tip', '-500', 'The amount can’t be negative'],
  ])('shows a dash and an inline error when %s is %s', async (label, text, expectedMessage) => {
    await renderBill();

    await enterText(label, text);

    expect(screen.getByLabelText('Total, —')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('people', () => {
  test('can be named', async () => {
    await renderBill();

    await pressButton('Names');
    await enterText('Person 2', ' Dewi ');
    await pressButton('Done');

    expect(listShareLabels()).toEqual(['Me, Rp50,000', 'Dewi, Rp50,000']);
  });

  test('keep their numbers when another is removed', async () => {
    await renderBill();
    await pressButton('Add person');

    await pressButton('Names');
    await pressButton('Remove Person 2');
    await pressButton('Done');

    expect(listShareLabels()).toEqual(['Me, Rp50,000', 'Person 3, Rp50,000']);
  });

  test('can be added and named in one visit to the sheet', async () => {
    await renderBill();

    await pressButton('Names');
    await pressButton('Add person');
    await enterText('Person 3', 'Rizky');
    await pressButton('Done');

    expect(listShareLabels()).toContain('Rizky, Rp33,333');
  });

  test('are at least two', async () => {
    await renderBill();

    expect(screen.getByRole('button', { name: 'Remove last person' })).toBeDisabled();
  });

  test('are at most 20 in an equal split', async () => {
    await createSplit(adapters, { names: Array(20).fill('') });
    await renderSavedSplit(adapters);

    await pressButton('Edit');

    expect(screen.getByRole('button', { name: 'Add person' })).toBeDisabled();
  });

  test('are at most 20 in a split by item', async () => {
    await createSplit(adapters, { names: Array(20).fill(''), items: [createItem(10_000, [0])] });
    await renderSavedSplit(adapters);
    await pressButton('Edit');

    await pressButton('Add person');

    expect(screen.getByText('A split holds at most 20 people')).toBeOnTheScreen();
    expect(listShareLabels()).toHaveLength(20);
  });
});

describe('Share', () => {
  test('hands the shares to the share sheet', async () => {
    await renderBill();

    await pressButton('Share');

    expect(adapters.share.sharedTexts).toEqual([expect.stringContaining('• Person 2: Rp50,000')]);
  });

  test('asks for a missing subtotal', async () => {
    await renderSplitBill(adapters);

    await pressButton('Share');

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
    expect(adapters.share.sharedTexts).toEqual([]);
  });
});

describe('Save', () => {
  test('opens the saved split under its title', async () => {
    await renderBill();

    await pressButton('Save');
    await enterText('Title', 'Friday lunch');
    await pressButton('Save split');

    expect(screen.getByRole('heading', { name: 'Friday lunch' })).toBeOnTheScreen();
    expect(listShareLabels()).toEqual(['Me, Paid, Rp50,000', 'Person 2, Not paid yet, Rp50,000']);
  });

  test('writes one split on a double tap', async () => {
    await renderBill();
    await pressButton('Save');
    const button = screen.getByRole('button', { name: 'Save split' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushFrames();

    expect(await listSplits(adapters)).toHaveLength(1);
  });

  test('keeps the input when the write fails', async () => {
    await renderBill();
    adapters.database.failWrites();

    await pressButton('Save');
    await pressButton('Save split');
    await pressButton('Close');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Subtotal')).toHaveDisplayValue('100,000');
  });
});

describe('leaving', () => {
  test('asks before an unsaved split is lost', async () => {
    await renderBill();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Subtotal')).toHaveDisplayValue('100,000');
  });

  test('does not ask when only the mode was changed', async () => {
    await renderSplitBill(adapters);
    await selectTab('By item');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
  });

  test('keeps an unsaved split during a visit to the history', async () => {
    await renderBill();

    await pressButton('Split history');
    await pressButton('Back');

    expect(screen.getByLabelText('Subtotal')).toHaveDisplayValue('100,000');
  });
});
