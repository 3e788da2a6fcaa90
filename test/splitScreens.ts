import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressElement, renderApp, selectTab } from './renderApp';

export async function openSplitBill() {
  await selectTab('Tools');
  await pressButton(/^Split Bill/);
}

export async function renderSplitBill(adapters) {
  await renderApp(adapters);
  await openSplitBill();
}

export async function renderSplitHistory(adapters) {
  await renderSplitBill(adapters);
  await pressButton('Split history');
}

/** Opens the split that `createSplit` inserts by default. */
export async function renderSavedSplit(adapters) {
  await renderSplitHistory(adapters);
  await pressButton(/^Lunch/);
}

export const toggleCheckbox = name => pressElement('checkbox', name);

/** Fills the open item sheet and moves on to the next item. */
export async function enterItem(name, price, personLabels = []) {
  await enterText('Item name', name);
  await enterText('Price', price);
  for (const personLabel of personLabels) {
    await toggleCheckbox(personLabel);
  }
  await pressButton('Next item');
}

/** Returns the label of each share that has an amount, such as "Me, Rp30,000". */
export function listShareLabels() {
  return screen
    .getAllByRole('button')
    .filter(button => button.props.accessibilityState?.expanded !== undefined)
    .map(button => button.props.accessibilityLabel);
}
