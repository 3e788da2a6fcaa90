import { screen } from '@testing-library/react-native';
import { lightColors } from '../../src/theme/colors';
import { getBarColor, renderSection } from '../budgets';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { enterText, pressButton } from '../renderApp';
import { addExpense } from '../transactionEditor';

test('check 5: expenses of 40,000 and 20,000 against a budget of 50,000 show 120% in red', async () => {
  await renderSection(createFakeAdapters(), 'Budgets');
  await pressButton(/^Food & drink/);
  await enterText('Monthly limit', '50000');
  await pressButton('Save budget');
  await pressButton('Back');

  await addExpense('40000');
  await addExpense('20000');
  await pressButton('Budgets');

  expect(screen.getByText('120%')).toHaveStyle({ color: lightColors.danger });
  expect(getBarColor('Food & drink')).toBe(lightColors.barOver);
});
