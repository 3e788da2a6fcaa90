import { screen } from '@testing-library/react-native';
import { confirmErase, openSettingsRow } from '../../../test/backup';
import { createSeededAdapters, getBalances } from '../../../test/factories';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { listNoteTitles } from '../../../test/notes';
import { buildQris } from '../../../test/qris';
import {
  enterText,
  pressButton,
  renderApp,
  runAndFlush,
  selectOption,
} from '../../../test/renderApp';
import { listScanValues, scanCode } from '../../../test/scanner';
import { pressDigits } from '../../../test/transactionEditor';
import { updateSettings } from '../../database/repositories/settings';

const EXPENSE_LINK = 'bekal://expense/new';
const NOTE_LINK = 'bekal://note/new';
const SCAN_LINK = 'bekal://scan';

const buildShareLink = text => `${NOTE_LINK}?text=${encodeURIComponent(text)}`;
const launchWithLink = initialUrl => renderApp(createFakeAdapters({ initialUrl }));
const openLink = ({ links }, url) => runAndFlush(() => links.emitUrl(url));
const queryButton = name => screen.queryByRole('button', { name });
const queryNotesTab = () => screen.queryByRole('tab', { name: 'Notes' });

describe('Add expense', () => {
  test('saves an expense from a cold start', async () => {
    const adapters = await launchWithLink(EXPENSE_LINK);

    await pressDigits('500');
    await selectOption('Transport');
    await pressButton('Save expense');

    expect(await getBalances(adapters)).toEqual({ Cash: -500 });
  });

  test('returns to the tabs when it is cancelled', async () => {
    await launchWithLink(EXPENSE_LINK);

    await pressButton('Close');

    expect(queryNotesTab()).toBeOnTheScreen();
  });

  test('keeps the open form when it is repeated', async () => {
    const adapters = await launchWithLink(EXPENSE_LINK);
    await pressDigits('5');

    await openLink(adapters, EXPENSE_LINK);
    await pressButton('Close');

    expect(queryButton('Amount, Rp5')).toBeOnTheScreen();
  });
});

describe('New note', () => {
  test('saves a note from a cold start', async () => {
    await launchWithLink(NOTE_LINK);

    await enterText('Note', 'Call Budi');
    await pressButton('Back');

    expect(queryButton(/^Call Budi/)).toBeOnTheScreen();
  });

  test('stores nothing when it is left empty', async () => {
    const { database } = await launchWithLink(NOTE_LINK);

    await pressButton('Back');

    expect(await database.execute('SELECT id FROM notes')).toEqual([]);
  });

  test('starts a second note when it is repeated', async () => {
    const adapters = await launchWithLink(NOTE_LINK);
    await enterText('Note', 'Call Budi');

    await openLink(adapters, NOTE_LINK);
    await enterText('Note', 'Call Dewi');
    await pressButton('Back');
    await pressButton('Back');

    expect((await listNoteTitles(adapters)).sort()).toEqual(['Call Budi', 'Call Dewi']);
  });
});

describe('shared text', () => {
  test('is saved exactly as it was shared', async () => {
    const body = 'Kopi ☕ 50% + roti\nhttps://example.com/menu?a=1&b=2#top';
    const { database } = await launchWithLink(buildShareLink(body));

    await pressButton('Back');

    expect(await database.execute('SELECT body FROM notes')).toEqual([{ body }]);
  });

  test('leaves no note when it is deleted in the editor', async () => {
    await launchWithLink(buildShareLink('Wrong message'));

    await pressButton('More options');
    await pressButton('Delete note');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  test('becomes a second note when another is still open', async () => {
    const adapters = await launchWithLink(buildShareLink('First recipe'));

    await openLink(adapters, buildShareLink('Second recipe'));
    await pressButton('Back');
    await pressButton('Back');

    expect((await listNoteTitles(adapters)).sort()).toEqual(['First recipe', 'Second recipe']);
  });

  test('that launched the app does not return after an erase', async () => {
    await launchWithLink(buildShareLink('Private message'));
    await pressButton('Back');

    await openSettingsRow('Erase all data');
    await confirmErase();

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });
});

describe('Scan', () => {
  test('saves a QRIS expense from a cold start', async () => {
    const adapters = await launchWithLink(SCAN_LINK);

    await scanCode(adapters, buildQris());
    await pressButton('Save as expense');
    await selectOption('Food & drink');
    await pressButton('Save expense');

    expect(await getBalances(adapters)).toEqual({ Cash: -27_000 });
  });

  test('returns to the tabs with no scan when it is cancelled', async () => {
    const adapters = await launchWithLink(SCAN_LINK);

    await pressButton('Close scanner');

    expect(queryNotesTab()).toBeOnTheScreen();
    expect(await listScanValues(adapters)).toEqual([]);
  });

  test('reuses the open scanner when it is repeated', async () => {
    const adapters = await launchWithLink(SCAN_LINK);

    await openLink(adapters, SCAN_LINK);
    await pressButton('Close scanner');

    expect(queryNotesTab()).toBeOnTheScreen();
  });
});

test('hides an open sheet while the linked screen covers its owner', async () => {
  const adapters = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Language/);

  await openLink(adapters, EXPENSE_LINK);

  expect(screen.queryByRole('radio', { name: 'English' })).toBeNull();
  expect(queryButton('Save expense')).toBeOnTheScreen();
});

test('ignores a malformed link', async () => {
  await launchWithLink('bekal://note/new?text=%');

  expect(queryNotesTab()).toBeOnTheScreen();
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
