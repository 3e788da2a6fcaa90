import { expect, test } from '../support/fixtures';

test('app lock', async ({ app, captureScreen }) => {
  await app.launch({ device: { screenLock: 'accepts' } });
  await app.pressButton(app.t('settings.title'));
  const lockSwitch = app.getByRole('switch', app.t('lock.title'));
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();

  await app.changeDevice({ screenLock: 'cancels' });
  await app.restart();
  await captureScreen('lock');

  await app.changeDevice({ screenLock: 'fails' });
  await app.pressButton(app.t('lock.unlock'));
  await captureScreen('lock-failed');

  await app.changeDevice({ screenLock: 'not set' });
  await app.pressButton(app.t('lock.unlock'));
  await captureScreen('lock-no-screen-lock');
});
