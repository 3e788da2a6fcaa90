import { fireEvent, screen } from '@testing-library/react-native';
import { getBalances } from '../../../test/factories';
import {
  enterText,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

let adapters;

beforeEach(async () => {
  adapters = await renderApp();
  await selectTab('Tools');
  await pressButton(/^Discount & Tax/);
  await enterText('Price', '60000');
});

const getFinalPrice = () => screen.getByLabelText(/^Final price/);

async function saveFoodExpense() {
  await pressButton('Save as expense');
  await selectOption('Food & drink');
  await pressButton('Save expense');
}

describe('result', () => {
  test('shows a dash and no error for an empty price', async () => {
    await enterText('Price', '');

    expect(getFinalPrice()).toHaveAccessibleName('Final price, —');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    ['Price', '-5000', 'The amount can’t be negative'],
    ['Price', '1000000000000', 'The most you can enter is Rp999,999,999,999'],
    ['Discount', '101', 'Enter 0 to 100'],
    ['Tax', 'ten', 'Enter a number, such as 5.5'],
    ['Flat discount', '1.2.3', 'Enter a number, such as 25,000'],
  ])('shows a dash and an inline error when %s is %s', async (label, text, expectedMessage) => {
    await enterText(label, text);

    expect(getFinalPrice()).toHaveAccessibleName('Final price, —');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('shows the effective percentage of a capped discount', async () => {
    await enterText('Discount', '50');
    await enterText('Max. discount', '20000');

    expect(screen.getByLabelText('You save (33.33%), Rp20,000')).toBeOnTheScreen();
  });
});

test('a percent field stops selecting its text once it has the focus', () => {
  expect(screen.getByLabelText('Discount')).toHaveProp('selectTextOnFocus', true);

  fireEvent(screen.getByLabelText('Discount'), 'focus');

  expect(screen.getByLabelText('Discount')).toHaveProp('selectTextOnFocus', false);
});

describe('chips', () => {
  test('fill the discount and the tax', async () => {
    await selectOption('Discount 50%');
    await selectOption('Tax 11%');

    expect(getFinalPrice()).toHaveAccessibleName('Final price, Rp33,300');
  });

  test('fill the extra discount once that field has the focus', async () => {
    fireEvent(screen.getByLabelText('Extra discount'), 'focus');

    await selectOption('Extra discount 20%');

    expect(screen.getByLabelText('Extra discount')).toHaveDisplayValue('20');
  });

  test('clear the field on a second press', async () => {
    await selectOption('Discount 50%');
    await selectOption('Discount 50%');

    expect(getFinalPrice()).toHaveAccessibleName('Final price, Rp60,000');
  });
});

describe('Start over', () => {
  test('empties the fields', async () => {
    await pressButton('Start over');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('');
  });

  test('can be undone', async () => {
    await pressButton('Start over');
    await pressButton('Undo');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('60,000');
  });
});

describe('Save as expense', () => {
  test('records the final price', async () => {
    await selectOption('Discount 25%');

    await saveFoodExpense();

    expect(await getBalances(adapters)).toEqual({ Cash: -45_000 });
  });

  test('records each of two purchases at its own price', async () => {
    await saveFoodExpense();
    await enterText('Price', '15,000');

    await saveFoodExpense();

    expect(await getBalances(adapters)).toEqual({ Cash: -75_000 });
  });

  test('changes nothing when it is cancelled', async () => {
    await pressButton('Save as expense');
    await pressButton('Close');

    expect(await getBalances(adapters)).toEqual({ Cash: 0 });
    expect(getFinalPrice()).toHaveAccessibleName('Final price, Rp60,000');
  });

  test('asks for a missing price', async () => {
    await enterText('Price', '');

    await pressButton('Save as expense');

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  });

  test('refuses a final price of zero', async () => {
    await enterText('Discount', '100');

    await pressButton('Save as expense');

    expect(screen.getByText('It’s free, so there is no expense to save')).toBeOnTheScreen();
  });

  test('refuses a final price above the amount limit', async () => {
    await enterText('Price', '999999999999');
    await selectOption('Tax 10%');

    await pressButton('Save as expense');

    expect(screen.getByText('An expense can be at most Rp999,999,999,999')).toBeOnTheScreen();
  });
});
