import { test } from '../support/fixtures';

test('database failure', async ({ app, captureScreen }) => {
  await app.launch({ device: { storage: 'will not open' } });
  await captureScreen('startup-failure');
});

test('database from a newer release', async ({ app, page, captureScreen }) => {
  await app.launch();
  await page.evaluate(() =>
    window.previewControls.adapters.database.execute('PRAGMA user_version = 99'),
  );
  await page.addInitScript(() => {
    console.error = () => {};
  });
  await app.restart();
  await captureScreen('startup-newer-database');
});

test('render error', async ({ app, page, captureScreen }) => {
  await app.launch();
  await page.evaluate(() => {
    console.error = () => {};
    window.previewControls.adapters.DateTimePicker = () => {
      throw new Error('Simulated render error');
    };
  });
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.pressPrimaryAction('Wallet');
  await app.pressButton(new RegExp(`^${app.t('common.date')}`));
  await captureScreen('render-failure');
});
