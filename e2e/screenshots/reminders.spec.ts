import { expect, test } from '../support/fixtures';

const HOUR_MS = 3_600_000;
const LONG_TITLE =
  'Bayar iuran keamanan dan kebersihan lingkungan ke bendahara RT sebelum pindahan';

const startsWith = text => new RegExp(`^${text}`);

async function openReminders(app, launchOptions) {
  await app.launch(launchOptions);
  await app.selectTab(app.t('app.tabs.Reminders'));
}

async function openStatusPage(app) {
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(startsWith(app.t('reminders.status.title')));
}

test('reminder list', async ({ app, captureScreen }) => {
  await openReminders(app, { hasSampleData: true });
  await captureScreen('reminders');
  await app.pressButton(app.t('reminders.past', { total: 4 }));
  await app.getByRole('switch', /Book train|Pesan tiket/).scrollIntoViewIfNeeded();
  await captureScreen('reminders-past');
  await app.advanceClock(6 * HOUR_MS);
  await captureScreen('reminders-notification');
});

test('first reminder', async ({ app, captureScreen }) => {
  await openReminders(app);
  await captureScreen('reminders-empty');
  await app.pressPrimaryAction('Reminders');
  await captureScreen('reminder-editor-new');
  await app.pressButton(startsWith(`${app.t('reminders.note.title')},`));
  await captureScreen('reminder-note-picker-empty');
  await app.pressButton(app.t('common.close'));

  await app.enterText(app.t('reminders.editor.titleLabel'), 'Servis motor');
  await app.pressButton(startsWith(app.t('common.time')));
  await app.pickDateTime('08:00');
  await app.pressButton(app.t('reminders.editor.save'));
  await captureScreen('reminder-editor-past-time');

  await app.pressButton(app.t('reminders.editor.quickTimes.inOneHour'));
  await app.pressButton(app.t('reminders.editor.save'));
  await app.pressButton('Don’t allow');
  await expect(app.getByRole('switch', 'Servis motor')).toBeVisible();
  await captureScreen('reminders-denied');
  await app.advanceClock(2 * HOUR_MS);
  await captureScreen('reminders-only-past');
});

test('reminder editor', async ({ app, captureScreen }) => {
  await openReminders(app, { hasSampleData: true });
  await app.pressButton(/^(Go to the market|Belanja ke pasar)/);
  await app.pressButton(startsWith(`${app.t('reminders.note.title')},`));
  await captureScreen('reminder-note-picker');
  await app.enterText(app.t('reminders.note.search'), 'zzz');
  await captureScreen('reminder-note-picker-no-results');
  await app.pressButton(app.t('common.close'));

  await app.pressButton(startsWith(app.t('common.date')));
  await app.pickDateTime('2027-01-31');
  await app.selectOption(app.t('reminders.repeats.monthly'));
  await app.pressButton(startsWith(`${app.t('bills.title')},`));
  await app.enterText(app.t('common.amount'), '1500000');
  await app.pressButton(startsWith(`${app.t('common.wallet')},`));
  await captureScreen('reminder-bill-wallet');
  await app.selectOption('Bank');
  await captureScreen('reminder-bill-sheet');
  await app.pressButton(app.t('bills.attach'));
  await captureScreen('reminder-editor');
});

test('due bills with the longest title and amount', async ({ app, captureScreen }) => {
  await openReminders(app, { hasSampleData: true, device: { exactAlarms: 'denied' } });
  await app.pressButton(/^(Log today|Catat pengeluaran)/);
  await app.enterText(app.t('reminders.editor.titleLabel'), LONG_TITLE);
  await app.pressButton(startsWith(`${app.t('bills.title')},`));
  await app.enterText(app.t('common.amount'), '999999999999');
  await app.pressButton(app.t('bills.attach'));
  await captureScreen('reminder-editor-longest');
  await app.pressButton(app.t('reminders.editor.save'));
  await expect(app.getByRole('switch', LONG_TITLE)).toBeVisible();
  await captureScreen('reminders-longest');

  await app.changeDevice({ notifications: 'denied' });
  await app.advanceClock(24 * HOUR_MS);
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app
    .getByRole('heading', app.t('bills.sectionTitle'))
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen('reminders-due-bills');
});

test('notification status', async ({ app, captureScreen }) => {
  await app.launch({ device: { notifications: 'granted' } });
  await openStatusPage(app);
  await captureScreen('reminders-status');
  await app.changeDevice({
    notifications: 'channel blocked',
    exactAlarms: 'denied',
    battery: 'restricted',
  });
  await captureScreen('reminders-status-restricted');
});

test('missing reminder and read errors', async ({ app, captureScreen }) => {
  await openReminders(app, { hasSampleData: true });
  await expect(app.getByRole('switch', /STNK/)).toBeVisible();
  await app.page.evaluate(() =>
    window.previewControls.adapters.database.execute(
      "DELETE FROM reminders WHERE title LIKE '%STNK'",
    ),
  );
  await app.pressButton(/STNK/);
  await captureScreen('reminder-missing');

  await app.restart();
  await app.selectTab(app.t('app.tabs.Reminders'));
  await expect(app.getByRole('switch', /^(Dentist|Janji)/)).toBeVisible();
  await app.page.evaluate(() => {
    const { database, logger } = window.previewControls.adapters;
    const { execute } = database;
    logger.logError = () => {};
    database.execute = (sql, parameters) =>
      sql.includes('FROM reminders')
        ? Promise.reject(new Error('SQLITE_IOERR'))
        : execute(sql, parameters);
  });
  await app.pressButton(/^(Dentist|Janji)/);
  await captureScreen('reminder-read-error');
  await app.pressButton(app.t('common.close'));
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.getByText(app.t('bills.readError')).scrollIntoViewIfNeeded();
  await captureScreen('reminders-due-bills-error');
});
