import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../renderApp';
import { listShareLabels, renderSplitBill } from '../splitScreens';

test('check 7: 100,000 among three is 33,334, 33,333 and 33,333', async () => {
  await renderSplitBill();

  await enterText('Subtotal', '100000');
  await enterText('Service', '0');
  await enterText('Tax', '0');
  await enterText('Tip', '0');
  await pressButton('Add person');

  expect(listShareLabels()).toEqual(['Me, Rp33,334', 'Person 2, Rp33,333', 'Person 3, Rp33,333']);
  expect(screen.getByLabelText('Total, Rp100,000')).toBeOnTheScreen();
});
