import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, selectTab } from '../renderApp';
import { pressDigits } from '../transactionEditor';

test('check 8: 100 °C converts to 212 °F', async () => {
  await renderApp();
  await selectTab('Tools');
  await pressButton(/^Unit Converter/);
  await selectTab('Temperature');

  await pressDigits('100');

  expect(screen.getByLabelText('Value, 100 °C')).toHaveTextContent('100');
  expect(screen.getByLabelText('Result, 212 °F')).toHaveTextContent('212');
});
