import { test } from '../support/fixtures';
import { launchWalletTab, pressRow } from '../support/walletFlows';

test('history', async ({ app, captureScreen }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await pressRow(app, app.t('wallet.net'));
  await captureScreen('history');

  await app.enterText(app.t('history.search'), 'durian');
  await app.getByText(app.t('history.noResultsTitle')).waitFor();
  await captureScreen('history-no-results');
});

test('history filters', async ({ app, captureScreen }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await app.pressButton(app.t('common.seeAll'));
  const sheetNames = { range: 'period', type: 'type', walletId: 'wallet', categoryId: 'category' };
  for (const [field, sheetName] of Object.entries(sheetNames)) {
    await app.pressButton(app.t(`history.filters.${field}`));
    await captureScreen(`history-filter-${sheetName}`);
    await app.pressButton(app.t('common.close'));
  }
});

test('empty history', async ({ app, captureScreen }) => {
  await launchWalletTab(app);
  await app.pressButton(app.t('wallet.search'));
  await captureScreen('history-empty');
});
