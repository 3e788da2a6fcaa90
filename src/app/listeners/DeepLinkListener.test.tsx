import { screen } from '@testing-library/react-native';
import { createSeededAdapters, getBalances } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { pressButton, renderApp, runAndFlush, selectOption } from '../../../test/renderApp';
import { pressDigits } from '../../../test/transactionEditor';
import { updateSettings } from '../../database/repositories/settings';

const EXPENSE_LINK = 'bekal://expense/new';

const launchWithLink = initialUrl => renderApp(createFakeAdapters({ initialUrl }));
const queryButton = name => screen.queryByRole('button', { name });

test('saves an expense from a link at cold start', async () => {
  const adapters = await launchWithLink(EXPENSE_LINK);

  await pressDigits('500');
  await selectOption('Transport');
  await pressButton('Save expense');

  expect(await getBalances(adapters)).toEqual({ Cash: -500 });
});

test('returns to the tabs when the linked editor is closed', async () => {
  await launchWithLink(EXPENSE_LINK);

  await pressButton('Close');

  expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
});

test('keeps an open form under the editor of a repeated link', async () => {
  const { links } = await launchWithLink(EXPENSE_LINK);
  await pressDigits('5');

  await runAndFlush(() => links.emitUrl(EXPENSE_LINK));
  await pressButton('Close');

  expect(queryButton('Amount, Rp5')).toBeOnTheScreen();
});

test('hides an open sheet while the linked screen covers its owner', async () => {
  const { links } = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Language/);

  await runAndFlush(() => links.emitUrl(EXPENSE_LINK));

  expect(screen.queryByRole('radio', { name: 'English' })).toBeNull();
  expect(queryButton('Save expense')).toBeOnTheScreen();
});

test('ignores a malformed link', async () => {
  await launchWithLink('bekal://note/new?text=%');

  expect(screen.getByRole('tab', { name: 'Notes' })).toBeOnTheScreen();
});

test('opens a link only after the unlock', async () => {
  const adapters = await createSeededAdapters({ initialUrl: EXPENSE_LINK });
  await updateSettings(adapters.database, { lockEnabled: true });
  adapters.authenticator.result = 'cancelled';
  await renderApp(adapters);
  expect(screen.queryByText('Save expense', { includeHiddenElements: true })).toBeNull();

  adapters.authenticator.result = 'success';
  await pressButton('Unlock');

  expect(queryButton('Save expense')).toBeOnTheScreen();
});
