import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { toMinorUnits } from '../src/domain/money';
import { saveBudget } from '../src/services/budgets';
import { createTransaction, getCategoryId } from './factories';
import { pressButton, renderApp, selectTab } from './renderApp';

/** Sets a limit in whole units. Null removes the budget. */
export async function setBudget(
  adapters,
  units,
  { month = '2027-01', category = 'Food & drink' } = {},
) {
  const categoryId = await getCategoryId(adapters, category);
  await saveBudget(adapters, { categoryId, month, limit: units && toMinorUnits(units) });
}

/** Inserts an expense in whole units. `time` is ISO text in the time zone of the test. */
export async function createExpense(
  adapters,
  units,
  { time = '2027-01-08T09:00', category = 'Food & drink' } = {},
) {
  return createTransaction(adapters, {
    amount: toMinorUnits(units),
    categoryId: await getCategoryId(adapters, category),
    occurredAt: Date.parse(time),
  });
}

/** Renders the app and opens "Statistics" or "Budgets" from the Wallet tab. */
export async function renderSection(adapters, sectionName) {
  await renderApp(adapters);
  await selectTab('Wallet');
  await pressButton(sectionName);
}

/** Returns the fill colour of the progress bar labelled `name`. */
export function getBarColor(name) {
  const fill = screen
    .getByRole('progressbar', { name })
    .findAll(node => node.type === 'View')
    .at(-1);
  return StyleSheet.flatten(fill.props.style).backgroundColor;
}
