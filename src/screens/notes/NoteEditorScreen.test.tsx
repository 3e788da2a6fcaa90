import { screen } from '@testing-library/react-native';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { listNoteTitles, listStoredTitles, renderNoteEditor } from '../../../test/notes';
import { createReminder } from '../../../test/reminderFactories';
import {
  advanceClock,
  enterText,
  pressButton,
  pressPrimaryAction,
  renderApp,
  runAndFlush,
  suspendApp,
} from '../../../test/renderApp';
import { findNote, setNoteDeletedAt } from '../../database/repositories/notes';
import { HOUR_MS } from '../../domain/localTime';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

const getBodyField = () => screen.getByLabelText('Note');

async function selectMenuAction(name) {
  await pressButton('More options');
  await pressButton(name);
}

test('a note that is deleted while it opens leads to Recently deleted', async () => {
  const note = await createNote(adapters, { title: 'Trip' });
  await renderApp(adapters);
  await setNoteDeletedAt(adapters.database, note.id, adapters.clock.getCurrentTime());

  await pressButton('Trip');
  expect(screen.getByText('This note was deleted')).toBeOnTheScreen();
  await pressButton('Recently deleted');

  expect(screen.getByText('30 days left')).toBeOnTheScreen();
});

describe('a new note', () => {
  beforeEach(async () => {
    await renderApp(adapters);
    await pressPrimaryAction('Add note');
  });

  test('is discarded when it is left blank', async () => {
    await enterText('Note', ' ');
    await pressButton('Back');

    expect(await listStoredTitles(adapters)).toEqual([]);
  });

  test('is discarded when it is emptied after an autosave', async () => {
    await enterText('Note', 'Draft');
    await advanceClock(adapters, 800);
    await enterText('Note', '');
    await pressButton('Back');

    expect(await listStoredTitles(adapters)).toEqual([]);
  });

  test('is listed as soon as the user goes back', async () => {
    await enterText('Note', 'Call Budi');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Call Budi' })).toBeOnTheScreen();
  });

  test('is saved as soon as the app goes to the background', async () => {
    await enterText('Note', 'Call Budi');
    await suspendApp(adapters, 0);

    expect(await listNoteTitles(adapters)).toEqual(['Call Budi']);
  });

  test('is saved before the reminder editor opens with its title', async () => {
    await enterText('Note', 'Call Budi\nAbout the rent');
    await pressButton('Add reminder');

    expect(await listNoteTitles(adapters)).toEqual(['Call Budi']);
    expect(screen.getByDisplayValue('Call Budi')).toBeOnTheScreen();
  });

  test('keeps a pin that was set before any text', async () => {
    await pressButton('Pin note');
    await enterText('Note', 'Call Budi');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
  });
});

describe('an existing note', () => {
  const getStoredNote = () => findNote(adapters.database, 'trip');

  async function openSecondEditor() {
    await runAndFlush(() => adapters.clock.advanceTime(HOUR_MS));
    await runAndFlush(() => adapters.notifications.pressNotification());
  }

  beforeEach(async () => {
    await createNote(adapters, { id: 'trip', body: 'Night train' });
    await createReminder(adapters, { noteId: 'trip' });
    await renderNoteEditor(adapters, 'Night train');
  });

  test('shows "Saved" only after the autosave', async () => {
    await enterText('Note', 'Day train');
    expect(screen.queryByText('Saved')).toBeNull();

    await advanceClock(adapters, 800);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('is autosaved without reloading the list', async () => {
    const statements = [];
    adapters.database.interceptStatements(sql => statements.push(sql));

    await enterText('Note', 'Day train');
    await advanceClock(adapters, 800);

    expect(statements).toContainEqual(expect.stringContaining('INSERT INTO notes'));
    expect(statements).not.toContainEqual(expect.stringContaining('ORDER BY pinned'));
  });

  test('is deleted when left empty, and Undo restores the text that it was opened with', async () => {
    await enterText('Note', 'Nig');
    await advanceClock(adapters, 800);
    await enterText('Note', '');
    await pressButton('Back');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Night train' })).toBeOnTheScreen();
  });

  test('closes when it is deleted', async () => {
    await selectMenuAction('Delete note');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  test('is shared with its unsaved changes', async () => {
    await enterText('Title', 'Trip');
    await selectMenuAction('Share as text');

    expect(adapters.share.sharedTexts).toEqual(['Trip\n\nNight train']);
  });

  test('is unchanged by shared text, which is autosaved as another note', async () => {
    await advanceClock(adapters, 1000);

    await runAndFlush(() => adapters.links.emitUrl('bekal://note/new?text=Promo%20code'));
    await advanceClock(adapters, 800);

    expect(await listNoteTitles(adapters)).toEqual(['Promo code', 'Night train']);
  });

  test('keeps the edits of two editors that are open at once', async () => {
    await openSecondEditor();
    await enterText('Note', 'Day train');
    await pressButton('Back');

    await enterText('Title', 'Trip');
    await pressButton('Back');

    expect(await getStoredNote()).toMatchObject({ title: 'Trip', body: 'Day train' });
  });

  test('opens in a second editor with the text that the first could not save', async () => {
    adapters.database.failStatements(sql => sql.startsWith('INSERT INTO notes'));
    await enterText('Note', 'Day train');

    await openSecondEditor();

    const fields = screen.getAllByDisplayValue('Day train', { includeHiddenElements: true });
    expect(fields).toHaveLength(2);
  });

  test('closes both of its editors when one deletes it', async () => {
    await openSecondEditor();

    await selectMenuAction('Delete note');

    expect(screen.getByText('No notes yet')).toBeOnTheScreen();
  });

  describe('whose final save fails', () => {
    let stopFailing;

    beforeEach(async () => {
      stopFailing = adapters.database.failWrites();
      await enterText('Note', 'Day train');
      await pressButton('Back');
    });

    test('stays open with its text', async () => {
      await pressButton('Keep editing');

      expect(getBodyField()).toHaveDisplayValue('Day train');
    });

    test('is saved by Retry', async () => {
      await pressButton('Keep editing');
      stopFailing();

      await pressButton('Retry');

      expect(await getStoredNote()).toMatchObject({ body: 'Day train' });
    });

    test('keeps its saved text when the changes are discarded', async () => {
      stopFailing();

      await pressButton('Discard');

      expect(screen.getByRole('button', { name: 'Night train' })).toBeOnTheScreen();
    });
  });
});
