import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import {
  enterText,
  pressButton,
  renderApp,
  runAndFlush,
  suspendApp,
  toggleSwitch,
} from '../../../test/renderApp';
import { openTransactionEditor, pressDigits } from '../../../test/transactionEditor';
import { getSettings, updateSettings } from '../../database/repositories/settings';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await updateSettings(adapters.database, { lockEnabled: true });
});

async function launchWithResult(result) {
  adapters.authenticator.result = result;
  await renderApp(adapters);
}

/** Launches and unlocks. Later prompts are cancelled. */
async function launchUnlocked() {
  await launchWithResult('success');
  adapters.authenticator.result = 'cancelled';
}

/** Keeps the next prompt open, and returns the function that ends it. */
function holdPrompt() {
  let resolvePrompt;
  adapters.authenticator.result = new Promise(resolve => (resolvePrompt = resolve));
  return result => runAndFlush(() => resolvePrompt(result));
}

const isContentVisible = () => screen.queryByRole('tab', { name: 'Notes' }) !== null;

describe('at launch', () => {
  test.each([
    ['success', true],
    ['cancelled', false],
    ['failed', false],
  ])('a prompt result of %s leaves the content visible: %s', async (result, expected) => {
    await launchWithResult(result);

    expect(isContentVisible()).toBe(expected);
  });

  test('explains and lets the user in when the phone has no screen lock', async () => {
    await launchWithResult('noScreenLock');
    expect(screen.getByText(/no longer has a screen lock/)).toBeOnTheScreen();

    await pressButton('Continue');

    expect(isContentVisible()).toBe(true);
  });

  test('mounts no screen when the settings cannot be read', async () => {
    adapters.logger.logError = () => {};
    adapters.database.failStatements(sql => sql.includes('FROM settings'));

    await launchWithResult('success');

    expect(screen.getByText('Bekal can’t open your data')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  });

  test('stays locked when the persisted display state cannot be read', async () => {
    adapters.storage.getItem = () => Promise.reject(new Error('Read failed'));

    await launchWithResult('cancelled');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  test('hides the Recents preview', async () => {
    await launchWithResult('success');

    expect(adapters.authenticator.isRecentsPreviewHidden).toBe(true);
  });
});

describe('after the background', () => {
  test.each([
    [59_000, true],
    [61_000, false],
    [-1000, false],
  ])('%i ms on the clock leave the content visible: %s', async (durationMs, expected) => {
    await launchUnlocked();

    await suspendApp(adapters, durationMs);

    expect(isContentVisible()).toBe(expected);
  });

  test('hides an open sheet', async () => {
    await launchUnlocked();
    await pressButton('Settings');
    await pressButton(/^Currency/);
    await enterText('Currency symbol', '$');

    await suspendApp(adapters, 61_000);

    expect(
      screen.getByLabelText('Currency symbol', { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  test('keeps a half-filled form', async () => {
    await launchUnlocked();
    await openTransactionEditor();
    await pressDigits('25');

    await suspendApp(adapters, 61_000);
    adapters.authenticator.result = 'success';
    await pressButton('Unlock');

    expect(screen.getByRole('button', { name: 'Amount, Rp25' })).toBeOnTheScreen();
  });
});

describe('prompt', () => {
  test('is not repeated by the resume that follows its cancellation', async () => {
    await launchWithResult('cancelled');

    await suspendApp(adapters, 1000);

    expect(adapters.authenticator.promptCount).toBe(1);
  });

  test('is open only once at a time', async () => {
    holdPrompt();
    await renderApp(adapters);

    await pressButton('Unlock');

    expect(adapters.authenticator.promptCount).toBe(1);
  });

  test('unlocks after more than 60 s on the credential screen', async () => {
    const endPrompt = holdPrompt();
    await renderApp(adapters);

    await suspendApp(adapters, 61_000);
    await endPrompt('success');

    expect(isContentVisible()).toBe(true);
  });

  test('does not suspend the timeout when it is abandoned', async () => {
    await launchUnlocked();
    await pressButton('Settings');
    const endPrompt = holdPrompt();
    await toggleSwitch('App lock');

    await suspendApp(adapters, 61_000);
    await endPrompt('cancelled');

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });
});

test.each([
  { wasEnabled: false, result: 'success', expected: true },
  { wasEnabled: false, result: 'cancelled', expected: false },
  { wasEnabled: false, result: 'noScreenLock', expected: false },
  { wasEnabled: true, result: 'success', expected: false },
  { wasEnabled: true, result: 'cancelled', expected: true },
  { wasEnabled: true, result: 'failed', expected: true },
])(
  'the switch from $wasEnabled with prompt result $result stores $expected',
  async ({ wasEnabled, result, expected }) => {
    await updateSettings(adapters.database, { lockEnabled: wasEnabled });
    await launchUnlocked();
    await pressButton('Settings');
    adapters.authenticator.result = result;

    await toggleSwitch('App lock');

    expect((await getSettings(adapters.database)).lockEnabled).toBe(expected);
  },
);
