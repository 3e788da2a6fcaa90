import type { AppDriver } from './AppDriver';

export async function openScanner(app: AppDriver) {
  await app.selectTab(app.t('app.tabs.Tools'));
  await app.pressPrimaryAction('Tools');
}

/** Enters `value` in the simulated camera. */
export async function scanCode(app: AppDriver, value) {
  // A closing sheet traps the focus until it is unmounted.
  await app.screen.locator('[role="dialog"]').waitFor({ state: 'detached' });
  await app.enterText('Simulated code', value);
  await app.pressButton('Detect');
}
