import { screen } from '@testing-library/react-native';
import { createSeededAdapters, createWallet, getBalances } from '../../test/factories';
import { createFakeAdapters } from '../../test/fakes/createFakeAdapters';
import { pressButton, renderApp } from '../../test/renderApp';
import { openTransactionEditor } from '../../test/transactionEditor';

test('opens the stored data when Retry follows a failed open', async () => {
  const adapters = await createSeededAdapters();
  await createWallet(adapters, { name: 'Bank' });
  const stopFailing = adapters.database.failStatements(() => true);
  await renderApp(adapters);

  stopFailing();
  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
  expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 0 });
});

test('refuses a database from a newer release after reading only its version', async () => {
  const adapters = createFakeAdapters();
  await adapters.database.execute('PRAGMA user_version = 99');
  adapters.logger.logError = () => {};
  const statements = [];
  adapters.database.interceptStatements(sql => statements.push(sql));

  await renderApp(adapters);

  expect(screen.getByText('Update Bekal to continue')).toBeOnTheScreen();
  expect(statements).toEqual(['PRAGMA user_version']);
});

test('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const adapters = createFakeAdapters();
  adapters.DateTimePicker = () => {
    throw new Error('Render failed');
  };
  await renderApp(adapters);
  await openTransactionEditor();
  await pressButton('Date, Today');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
});
