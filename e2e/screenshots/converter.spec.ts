import { test } from '../support/fixtures';

test('converter', async ({ app, captureScreen }) => {
  await app.launch();
  await app.selectTab(app.t('app.tabs.Tools'));
  await app.pressButton(new RegExp(`^${app.t('tools.tiles.Converter.title')}`));
  await captureScreen('converter-initial');

  await app.selectTab(app.t('converter.categories.weight'));
  await app.pressDigits('2');
  await app.pressButton(app.t('converter.keys.half'));
  await captureScreen('converter-weight');

  await app.selectTab(app.t('converter.categories.temperature'));
  await app.pressButton(app.t('converter.keys.sign'));
  await app.pressDigits('300');
  await captureScreen('converter-error');

  await app.selectTab(app.t('converter.categories.volume'));
  await app.pressButton(new RegExp(`^${app.t('converter.from.unit')}`));
  await captureScreen('converter-units');

  await app.selectOption(/\(15 ml\)/);
  await app.pressDigits('999999999999');
  await captureScreen('converter-longest');
});
