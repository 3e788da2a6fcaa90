import { screen } from '@testing-library/react-native';
import { setBudget } from '../../../test/budgets';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { pressButton, restartApp } from '../../../test/renderApp';
import { renderWalletTab } from '../../../test/walletFlows';

const AMOUNT_PATTERN = /Rp\d|\d,000/;

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await createTransaction(adapters);
  await setBudget(adapters, 60_000);
  await renderWalletTab(adapters);
  await pressButton('Hide amounts');
});

function listVisibleAmounts() {
  return [...screen.queryAllByText(AMOUNT_PATTERN), ...screen.queryAllByLabelText(AMOUNT_PATTERN)];
}

test('masks text and accessibility labels on the overview', () => {
  expect(screen.getByLabelText('Total balance, Rp••••••')).toBeOnTheScreen();
  expect(listVisibleAmounts()).toHaveLength(0);
});

test('stays hidden after a restart', async () => {
  await restartApp(adapters);

  expect(screen.getByLabelText('Total balance, Rp••••••')).toBeOnTheScreen();
});

test('shows the amounts again', async () => {
  await pressButton('Show amounts');

  expect(screen.getByLabelText('Total balance, −Rp25,000')).toBeOnTheScreen();
});

describe.each(['Manage', 'See all', 'Statistics', 'Budgets'])(
  'the screen opened by %s',
  buttonLabel => {
    beforeEach(() => pressButton(buttonLabel));

    test('masks its amounts', () => {
      expect(screen.queryAllByText('Rp••••••')).not.toHaveLength(0);
      expect(listVisibleAmounts()).toHaveLength(0);
    });

    test('offers to show them', async () => {
      await pressButton('Show amounts');

      expect(screen.queryAllByText(/••••••/)).toHaveLength(0);
    });
  },
);
