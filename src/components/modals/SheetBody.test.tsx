import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pressButton, renderApp } from '../../../test/renderApp';

const KEYBOARD_STATE = { isVisible: true, height: 300 };

// Like the real hook and unlike the library's mock, this keeps the selector of the first render.
function useVisibleKeyboardState(selector) {
  const [firstSelector] = useState(() => selector);
  return firstSelector(KEYBOARD_STATE);
}

beforeEach(async () => {
  useKeyboardState.mockImplementation(useVisibleKeyboardState);
  await renderApp();
  await pressButton('Settings');
});

test('keeps a form sheet above the keyboard', async () => {
  await pressButton(/^Currency/);

  expect(screen.getByTestId('sheetBody')).toHaveStyle({ paddingBottom: 300 });
});

test('does not lift an option sheet for a keyboard that is closing', async () => {
  await pressButton(/^Language/);

  expect(screen.getByTestId('sheetBody')).toHaveStyle({ paddingBottom: 0 });
});
