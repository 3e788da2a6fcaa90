import { STARTER_CATEGORIES } from '../../src/domain/starterCategories';
import { test } from '../support/fixtures';
import { launchWalletTab } from '../support/walletFlows';

test('categories', async ({ app, captureScreen, locale }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await app.pressButton(app.t('categories.title'));
  await captureScreen('categories');

  await app.pressButton(STARTER_CATEGORIES.food[locale]);
  await captureScreen('category-edit');

  await app.pressButton(app.t('categories.delete'));
  await captureScreen('category-replacement');

  await app.selectOption(STARTER_CATEGORIES.groceries[locale]);
  await captureScreen('category-delete');
});

test('duplicate category name', async ({ app, captureScreen, locale }) => {
  await launchWalletTab(app);
  await app.pressButton(app.t('categories.title'));
  await app.pressButton(app.t('categories.new'));
  await app.enterText(app.t('common.name'), STARTER_CATEGORIES.transport[locale]);
  await app.pressButton(app.t('categories.save'));
  await captureScreen('category-duplicate');
});
