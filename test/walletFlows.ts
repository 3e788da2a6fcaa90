import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, selectTab } from './renderApp';

export async function renderWalletTab(adapters) {
  await renderApp(adapters);
  await selectTab('Wallet');
}

/** Presses the row or card whose label begins with `title`. */
export const pressRow = title => pressButton(new RegExp(`^${title}, `));

/** Fills and saves the open wallet editor. */
export async function submitWallet(name, openingBalance = '') {
  await enterText('Name', name);
  await enterText('Opening balance', openingBalance);
  await pressButton('Save wallet');
}

/** Returns the labels of the transaction rows on the screen, from the top. */
export function listTransactionLabels() {
  return screen.queryAllByRole('button', { name: / · / }).map(row => row.props.accessibilityLabel);
}
