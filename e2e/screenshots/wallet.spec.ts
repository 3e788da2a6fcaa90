import { test } from '../support/fixtures';
import { addWallet, launchWalletTab, pressRow } from '../support/walletFlows';

const LONGEST_NAME = 'Tabungan pendidikan anak kedua';

test('wallet overview', async ({ app, captureScreen }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await captureScreen('wallet-overview');

  await app.pressButton(app.t('wallet.hideAmounts'));
  await app.screen
    .getByRole('button', { name: /^Bank → / })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen('wallet-hidden');

  await pressRow(app, app.t('wallet.net'));
  await captureScreen('history-hidden');

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('wallet.statistics'));
  await captureScreen('statistics-hidden');
});

test('empty wallet overview', async ({ app, captureScreen }) => {
  await launchWalletTab(app);
  await captureScreen('wallet-empty');
});

test('wallet management', async ({ app, captureScreen }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await app.pressButton(app.t('wallet.manage'));
  await pressRow(app, 'E-wallet');
  await captureScreen('wallets-menu');

  await pressRow(app, app.t('wallet.archive'));
  await captureScreen('wallets-list');

  await pressRow(app, 'Cash');
  await pressRow(app, app.t('wallet.correction.title'));
  await app.enterText(app.t('wallet.correction.actualBalance'), '640000');
  await captureScreen('wallets-correction');

  await app.pressButton(app.t('wallet.correction.save'));
  await pressRow(app, 'Bank');
  await app.pressButton(app.t('wallet.edit'));
  await captureScreen('wallet-editor');
});

test('wallet editor errors', async ({ app, captureScreen }) => {
  await launchWalletTab(app);
  await app.pressButton(app.t('wallet.manage'));
  await addWallet(app, '', '-1000000000000');
  await captureScreen('wallet-editor-errors');
});

test('longest wallet name and amounts', async ({ app, captureScreen }) => {
  await launchWalletTab(app);
  await app.pressPrimaryAction('Wallet');
  await app.pressDigits('999999999999');
  await app.screen.getByRole('radio').first().click();
  await app.pressButton(app.t('transactions.save.expense'));
  await app.pressButton(app.t('wallet.manage'));
  await addWallet(app, LONGEST_NAME, '-999999999999');
  await captureScreen('wallets-longest');

  await app.restart();
  await captureScreen('wallet-longest');

  await app.pressButton(app.t('common.seeAll'));
  await captureScreen('history-longest');
});
