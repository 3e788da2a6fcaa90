import { test } from '../support/fixtures';

test('discount and tax', async ({ app, captureScreen }) => {
  const enterField = (name, text) => app.enterText(app.t(`discount.fields.${name}`), text);
  await app.launch();
  await app.selectTab(app.t('app.tabs.Tools'));
  await app.pressButton(new RegExp(`^${app.t('discount.title')}`));
  await captureScreen('discount-empty');

  await enterField('price', '200000');
  await enterField('tax', '11');
  await enterField('discount', '50');
  await enterField('extraDiscount', '20');
  await captureScreen('discount-filled');

  await enterField('price', '999999999999');
  await enterField('maxDiscount', '999999999999');
  await captureScreen('discount-largest');

  await enterField('maxDiscount', '');
  await enterField('price', '');
  await enterField('discount', '101');
  await app.pressButton(app.t('common.saveAsExpense'));
  await captureScreen('discount-errors');
});
