import { screen } from '@testing-library/react-native';
import { enterText, pressButton, renderApp, selectTab } from '../renderApp';

test('check 6: 200,000 at 50% + 20% off with 11% tax costs 88,800', async () => {
  await renderApp();
  await selectTab('Tools');
  await pressButton(/^Discount & Tax/);

  await enterText('Price', '200000');
  await enterText('Discount', '50');
  await enterText('Extra discount', '20');
  await enterText('Tax', '11');

  expect(screen.getByLabelText('After discount, Rp80,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax, Rp8,800')).toBeOnTheScreen();
  expect(screen.getByLabelText('Final price, Rp88,800')).toBeOnTheScreen();
});
