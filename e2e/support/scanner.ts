import type { AppDriver } from './AppDriver';

export async function openScanner(app: AppDriver) {
  await app.selectTab(app.t('app.tabs.Tools'));
  await app.pressPrimaryAction('Tools');
}

/** Enters `value` in the simulated camera. */
export async function scanCode(app: AppDriver, value) {
  await app.enterText('Simulated code', value);
  await app.pressButton('Detect');
}
