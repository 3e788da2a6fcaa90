import { screen } from '@testing-library/react-native';
import { confirmErase, openSettingsRow } from '../../../../test/backup';
import { createTransaction } from '../../../../test/factories';
import {
  advanceClock,
  pressButton,
  renderApp,
  restartApp,
  selectTab,
} from '../../../../test/renderApp';
import { updateSettings } from '../../../database/repositories/settings';

const IDLE_DELAY_MS = 1000;

let adapters;

const queryHiddenText = text => screen.queryByText(text, { includeHiddenElements: true });

async function runIdlePeriods(periodCount) {
  for (let periodIndex = 0; periodIndex < periodCount; periodIndex += 1) {
    await advanceClock(adapters, IDLE_DELAY_MS);
  }
}

beforeEach(async () => {
  adapters = await renderApp();
});

test('a launch mounts only the selected tab', () => {
  expect(queryHiddenText('Total balance')).toBeNull();
});

test('an idle period mounts one more tab', async () => {
  await runIdlePeriods(1);

  expect(queryHiddenText('Total balance')).not.toBeNull();
  expect(queryHiddenText('No reminders')).toBeNull();
});

test('the selected tab stays selected', async () => {
  await runIdlePeriods(3);

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Notes');
});

test('a preloaded tab is hidden from screen readers', async () => {
  await runIdlePeriods(3);

  expect(queryHiddenText('No reminders')).not.toBeVisible();
});

test('opening a preloaded tab runs no SQL', async () => {
  await runIdlePeriods(3);
  const statements = [];
  adapters.database.interceptStatements(sql => statements.push(sql));

  await selectTab('Wallet');

  expect(statements).toEqual([]);
});

test('no tab mounts while another screen covers the tabs', async () => {
  await pressButton('Settings');

  await runIdlePeriods(3);

  expect(queryHiddenText('Total balance')).toBeNull();
});

test('a tab that is preloaded behind the lock stays hidden', async () => {
  await updateSettings(adapters.database, { lockEnabled: true });
  adapters.authenticator.result = 'cancelled';
  await restartApp(adapters);

  await runIdlePeriods(1);

  expect(queryHiddenText('Total balance')).not.toBeVisible();
});

test('erasing all data also clears a preloaded tab', async () => {
  await createTransaction(adapters, { note: 'Bakso' });
  await runIdlePeriods(1);
  expect(queryHiddenText('Bakso')).not.toBeNull();
  await openSettingsRow('Erase all data');

  await confirmErase();
  await selectTab('Wallet');

  expect(queryHiddenText('Bakso')).toBeNull();
});
