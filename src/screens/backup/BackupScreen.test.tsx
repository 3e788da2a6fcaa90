import { screen } from '@testing-library/react-native';
import { createPopulatedAdapters, openSettingsRow } from '../../../test/backup';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { SimulatedFault } from '../../../test/fakes/SimulatedFault';
import { pressButton, renderApp, restartApp, selectTab, suspendApp } from '../../../test/renderApp';
import { DAY_MS, HOUR_MS } from '../../domain/localTime';

async function openBackup() {
  const adapters = await renderApp(await createPopulatedAdapters());
  await openSettingsRow('Back up, No backup yet');
  return adapters;
}

test('says that the file is not encrypted', async () => {
  await openBackup();

  expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
});

test('shares the file, without claiming that it arrived', async () => {
  const adapters = await openBackup();

  await pressButton('Share');

  expect(adapters.files.sharedFiles).toHaveLength(1);
  expect(screen.getByText('Backup shared. Check that it arrived.')).toBeOnTheScreen();
});

test.each([
  ['Last backup today', 14 * HOUR_MS],
  ['Last backup yesterday', 15 * HOUR_MS],
  ['Last backup 3 days ago', 3 * DAY_MS],
])('counts calendar days in "%s"', async (expectedLabel, durationMs) => {
  const adapters = await openBackup();

  await pressButton('Save');
  await pressButton('Back');
  await suspendApp(adapters, durationMs);

  expect(screen.getByRole('button', { name: `Back up, ${expectedLabel}` })).toBeOnTheScreen();
});

test('reports a failed save and records no backup', async () => {
  const adapters = await openBackup();
  adapters.files.saveFile = () => Promise.reject(new SimulatedFault('ENOSPC'));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t make the backup/);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('ignores Back while the backup runs', async () => {
  const adapters = await openBackup();
  adapters.files.saveFile = () => new Promise(() => {});

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByText('Making your backup')).toBeOnTheScreen();
});

describe('prompt', () => {
  async function openWalletAfter(dayCount, transactionFields) {
    const adapters = await createSeededAdapters();
    await createTransaction(adapters, transactionFields);
    await renderApp(adapters);
    await selectTab('Wallet');
    await suspendApp(adapters, dayCount * DAY_MS);
    return adapters;
  }

  test('appears 30 days after the first record', async () => {
    await openWalletAfter(30);

    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  });

  test('also appears on the Notes tab', async () => {
    await openWalletAfter(30);

    await selectTab('Notes');

    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  });

  test('does not appear for a new user who entered an old transaction', async () => {
    await openWalletAfter(29, { occurredAt: Date.UTC(2025, 0, 1) });

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const adapters = await openWalletAfter(30);

    await pressButton('Dismiss');
    await restartApp(adapters);
    await selectTab('Wallet');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('disappears after the backup that it offers', async () => {
    await openWalletAfter(30);

    await pressButton('Back up now');
    await pressButton('Save');
    await pressButton('Back');
    await selectTab('Wallet');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
