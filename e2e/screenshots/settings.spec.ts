import { test } from '../support/fixtures';

test('general settings', async ({ app, captureScreen }) => {
  await app.launch();
  await app.pressButton(app.t('settings.title'));
  await captureScreen('settings');

  for (const row of ['language', 'currency', 'monthStart', 'appearance']) {
    await app.pressButton(new RegExp(`^${app.t(`settings.${row}`)}`));
    await captureScreen(`settings-${row}`);
    await app.pressButton(app.t('common.close'));
  }
});

test('failed write', async ({ app, captureScreen }) => {
  await app.launch();
  await app.changeDevice({ storage: 'writes fail' });
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(new RegExp(`^${app.t('settings.currency')}`));
  await app.pressButton(app.t('common.save'));
  await captureScreen('settings-write-error');
});
