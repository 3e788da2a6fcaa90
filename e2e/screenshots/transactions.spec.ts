import { test } from '../support/fixtures';

async function openEditor(app, options) {
  await app.launch(options);
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.pressPrimaryAction('Wallet');
}

test('transaction editor', async ({ app, captureScreen }) => {
  await openEditor(app, { hasSampleData: true });
  await app.pressDigits('25000');
  await app.pressButton(app.t('transactions.add'));
  await app.pressDigits('7000');
  await app.screen.getByRole('radio').first().click();
  await captureScreen('transaction-expense');

  await app.selectTab(app.t('common.transactionTypes.transfer'));
  await app.enterText(app.t('transactions.fee'), '2500');
  await captureScreen('transaction-transfer');

  await app.pressButton(app.t('common.close'));
  await captureScreen('transaction-discard');
});

test('transaction editor errors', async ({ app, captureScreen }) => {
  await openEditor(app);
  await app.pressDigits('1000000000000');
  await app.pressButton(app.t('transactions.save.expense'));
  await captureScreen('transaction-errors');

  await app.pressButton(app.t('common.backspace'));
  await app.selectTab(app.t('common.transactionTypes.transfer'));
  await captureScreen('transaction-one-wallet');
});

test('stored transaction', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app
    .getByRole('button', /^Bubur ayam/)
    .first()
    .click();
  await captureScreen('transaction-stored');
});

test('category sheets', async ({ app, captureScreen }) => {
  await openEditor(app);
  await app.pressButton(app.t('transactions.moreCategories'));
  await captureScreen('transaction-categories');

  await app.pressButton(app.t('categories.new'));
  await app.enterText(app.t('common.name'), 'Kucing');
  await app.selectOption(app.t('categories.icons.paw'));
  await captureScreen('category-new');
});
