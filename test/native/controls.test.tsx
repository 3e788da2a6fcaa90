import { screen } from '@testing-library/react-native';
import { lightColors } from '../../src/theme/colors';
import { pressButton, pressPrimaryAction, renderApp } from '../renderApp';

async function renderLockSwitch() {
  await renderApp();
  await pressButton('Settings');
  return screen.getByRole('switch', { name: 'App lock' });
}

test('labels a switch with the prop that the native view reads', async () => {
  expect(await renderLockSwitch()).toHaveProp('accessibilityLabel', 'App lock');
});

test('centres a switch in its row on iOS', async () => {
  expect(await renderLockSwitch()).toHaveStyle({ alignSelf: 'center' });
});

test('gives the caret the theme colour on iOS', async () => {
  await renderApp();

  await pressPrimaryAction('Add note');

  expect(screen.getByLabelText('Title')).toHaveProp('selectionColor', lightColors.primary);
});
