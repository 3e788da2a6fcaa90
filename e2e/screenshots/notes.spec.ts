import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/swipeLeft';

const GROCERIES = /^(Weekly groceries|Belanja mingguan)$/;
const TRIP = /^(Yogyakarta trip|Liburan ke Jogja)$/;
const LICENCE = /^(Renew driving licence|Perpanjang SIM)$/;

test('notes list', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await captureScreen('notes-list');

  await app.enterText(app.t('notes.search'), 'durian');
  await captureScreen('notes-no-results');

  await app.pressButton(app.t('notes.showAll'));
  await swipeLeft(app.getByRole('button', TRIP));
  await expect(app.getByText(app.t('notes.deleted'))).toBeVisible();
  await captureScreen('notes-undo');
});

test('notes empty states', async ({ app, captureScreen }) => {
  await app.launch();
  await captureScreen('notes-empty');

  await app.pressButton(app.t('notes.trash.title'));
  await captureScreen('notes-deleted-empty');

  await app.pressButton(app.t('common.back'));
  await app.pressPrimaryAction('Notes');
  await captureScreen('note-new');

  await app.pressButton(app.t('common.back'));
  await app.enterText(app.t('notes.quickCapture'), 'Bayar listrik');
  await captureScreen('notes-quick-capture');
});

test('note editor', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.pressButton(TRIP);
  await captureScreen('note-text');

  await app.pressButton(app.t('common.moreOptions'));
  await captureScreen('note-menu');

  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('common.back'));
  await app.pressButton(LICENCE);
  await app.getByRole('textbox', app.t('notes.item')).first().click();
  await captureScreen('note-checklist');

  await app.pressButton(new RegExp(`^${app.t('notes.removeItem', { name: '' })}`));
  await expect(app.getByText(app.t('notes.itemRemoved'))).toBeVisible();
  await captureScreen('note-item-removed');
});

test('priced checklist', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.pressButton(GROCERIES);
  await captureScreen('note-priced-checklist');

  await app.pressButton(app.t('common.saveAsExpense'));
  await app.screen.getByRole('radio').first().click();
  await app.pressButton(app.t('transactions.save.expense'));
  await captureScreen('note-expensed');

  await app.pressButton(/Rp29.000$/);
  await captureScreen('note-price');

  await app.enterText(app.t('notes.price'), '999999999999');
  await app.pressButton(app.t('common.save'));
  await app.getByRole('checkbox', /1 kg$/).click();
  await app.enterText(app.t('notes.title'), 'Belanja bulanan untuk arisan keluarga besar');
  await app
    .getByRole('textbox', app.t('notes.item'))
    .first()
    .fill('Minyak goreng kemasan isi ulang 2 liter, yang sedang promo');
  await captureScreen('note-longest');
});

test('note errors', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressPrimaryAction('Notes');
  await app.enterText(app.t('notes.title'), 'Rapat');
  await app.enterText(app.t('notes.title'), 'Rapat RT '.repeat(24));
  await captureScreen('note-too-long');

  await app.changeDevice({ storage: 'writes fail' });
  await app.enterText(app.t('notes.title'), 'Rapat RT');
  await expect(app.getByText(app.t('notes.saveFailed'))).toBeVisible();
  await captureScreen('note-save-failed');

  await app.pressButton(app.t('common.back'));
  await captureScreen('note-discard');
});

test('oversized text', async ({ app, captureScreen }) => {
  await app.launch();
  await app.enterText(app.t('notes.quickCapture'), 'Rapat RT '.repeat(12_000));
  await app.pressButton(app.t('notes.newChecklist'));
  await captureScreen('note-oversized');
});

test('note deleted while it opens', async ({ app, page, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await expect(app.getByRole('button', TRIP)).toBeVisible();
  await page.evaluate(() =>
    window.previewControls.adapters.database.execute('UPDATE notes SET deletedAt = updatedAt'),
  );
  await app.pressButton(TRIP);
  await captureScreen('note-missing');
});

test('recently deleted', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.pressButton(app.t('notes.trash.title'));
  await captureScreen('notes-deleted');

  await app.pressButton(/B2/);
  await captureScreen('notes-deleted-menu');

  await app.pressButton(app.t('notes.trash.purge'));
  await captureScreen('notes-purge');

  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('notes.trash.purgeAll'));
  await captureScreen('notes-purge-all');
});
