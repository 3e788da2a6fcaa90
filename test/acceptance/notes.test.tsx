import { screen } from '@testing-library/react-native';
import { advanceClock, enterText, pressPrimaryAction, renderApp, restartApp } from '../renderApp';

test('check 2: a note is listed after the app is killed and reopened', async () => {
  const adapters = await renderApp();
  await pressPrimaryAction('Add note');
  await enterText('Note', 'buy eggs');
  await advanceClock(adapters, 800);

  // A killed process cannot write while it unmounts.
  adapters.database.failStatements(sql => sql.startsWith('INSERT INTO notes'));
  await restartApp(adapters);

  expect(screen.getByRole('button', { name: 'buy eggs' })).toBeOnTheScreen();
});
