import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/swipeLeft';

async function captureNote(app, text) {
  await app.enterText('Quick note', text);
  await app.page.keyboard.press('Enter');
  await expect(app.getByRole('button', text)).toBeVisible();
}

test.beforeEach(({ app }) => app.launch());

test('an autosaved note survives a reload', async ({ app }) => {
  await app.pressPrimaryAction('Notes');
  await app.enterText('Note', 'buy eggs');
  await expect(app.getByText('Saved')).toBeVisible();

  await app.restart();

  await expect(app.getByRole('button', 'buy eggs')).toBeVisible();
});

test('a swiped note returns with Undo', async ({ app }) => {
  await captureNote(app, 'Call Budi');
  await swipeLeft(app.getByRole('button', 'Call Budi'));
  await expect(app.getByText('No notes yet')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', 'Call Budi')).toBeInViewport({ ratio: 1 });
});

test('a note that is dragged a short distance slides back', async ({ app }) => {
  await captureNote(app, 'Call Budi');
  const card = app.getByRole('button', 'Call Budi');
  const initialBounds = await card.boundingBox();

  await swipeLeft(card, 40);

  await expect.poll(() => card.boundingBox()).toEqual(initialBounds);
});

test('a swiped note expands again when its deletion fails', async ({ app }) => {
  await captureNote(app, 'Call Budi');
  const card = app.getByRole('button', 'Call Budi');
  const initialBounds = await card.boundingBox();
  await app.changeDevice({ storage: 'writes fail' });

  await swipeLeft(card);

  await expect(app.screen.getByRole('alert')).toContainText('Couldn’t save');
  await expect.poll(() => card.boundingBox()).toEqual(initialBounds);
});

test('a press on an error toast reaches the field below it', async ({ app }) => {
  await app.changeDevice({ storage: 'writes fail' });
  await app.pressPrimaryAction('Notes');
  await app.enterText('Title', 'Trip');
  const toast = app.screen.getByRole('alert');
  await expect(toast).toBeInViewport({ ratio: 1 });

  await toast.click({ force: true });

  await expect(app.getByRole('textbox', 'Note')).toBeFocused();
});

test('the list loads its second page on scroll', async ({ app, page }) => {
  await page.evaluate(() =>
    window.previewControls.adapters.database.execute(
      `WITH RECURSIVE series (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM series LIMIT 45)
       INSERT INTO notes (id, title, body, isChecklist, items, pinned, createdAt, updatedAt, searchText)
       SELECT value, 'Note ' || value, '', 0, '[]', 0, value, value, '' FROM series`,
    ),
  );
  await app.restart();
  await app.getByRole('button', 'Note 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getByRole('button', 'Note 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
