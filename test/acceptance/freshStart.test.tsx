import { screen } from '@testing-library/react-native';
import { renderApp, selectTab } from '../renderApp';

test.each([
  ['Notes', 'No notes yet'],
  ['Wallet', 'No transactions yet'],
  ['Tools', 'Nothing recent yet'],
  ['Reminders', 'No reminders'],
])('check 1: on a fresh install the %s tab shows "%s"', async (tabName, expectedTitle) => {
  await renderApp();

  await selectTab(tabName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('check 1: on a fresh install the wallet "Cash" has a balance of 0', async () => {
  await renderApp();

  await selectTab('Wallet');

  expect(screen.getByRole('button', { name: 'Cash, Rp0' })).toBeOnTheScreen();
});
