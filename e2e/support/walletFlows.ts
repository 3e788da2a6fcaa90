export async function launchWalletTab(app, options) {
  await app.launch(options);
  await app.selectTab(app.t('app.tabs.Wallet'));
}

/** Presses the first row or card whose label begins with `title`. */
export function pressRow(app, title) {
  return app.screen
    .getByRole('button', { name: new RegExp(`^${title}, `) })
    .first()
    .click();
}

/** Adds a wallet from the wallets list. */
export async function addWallet(app, name, openingBalance) {
  await app.pressButton(app.t('wallet.new'));
  await app.enterText(app.t('common.name'), name);
  await app.enterText(app.t('wallet.openingBalance'), openingBalance);
  await app.pressButton(app.t('wallet.save'));
}
