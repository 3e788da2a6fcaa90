import type { Page } from '@playwright/test';
import { createI18n } from '../../src/i18n/createI18n';

/** Friday 8 January 2027, 09:41 in Jakarta. */
const INITIAL_TIME = Date.parse('2027-01-08T09:41:00+07:00');

/** Operates the preview as a user does: by role and label. */
export class AppDriver {
  /** Translates a key into the language of the Playwright project. */
  readonly t;
  /** The phone frame: the app and the simulated system UI, without the control panel. */
  readonly screen;

  constructor(
    readonly page: Page,
    language,
  ) {
    this.t = createI18n(language).t;
    this.screen = page.locator('#phone');
  }

  /** Starts a fresh install. `device` overrides the defaults in `dev/device.ts`. */
  async launch({ hasSampleData = false, initialTime = INITIAL_TIME, device = {} } = {}) {
    await this.page.addInitScript(
      state => {
        localStorage['preview:device'] ??= JSON.stringify(state);
      },
      { clockOffsetMs: initialTime - Date.now(), ...device },
    );
    await this.page.goto('/');
    await this.waitUntilStarted();
    if (hasSampleData) {
      await this.page.evaluate(async changes => {
        await window.previewControls.loadSampleData();
        window.previewControls.device.setState(changes);
      }, device);
      await this.restart();
    }
  }

  async restart() {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  waitUntilStarted() {
    return this.page.locator('#phone[data-started]').waitFor({ timeout: 120_000 });
  }

  changeDevice(changes) {
    return this.page.evaluate(value => window.previewControls.changeDevice(value), changes);
  }

  advanceClock(durationMs) {
    return this.page.evaluate(value => window.previewControls.advanceClock(value), durationMs);
  }

  getByRole(role, name) {
    return this.screen.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  /** Presses the tab bar's centre button, whose label an empty state may repeat. */
  pressPrimaryAction(tab) {
    return this.getByRole('button', this.t(`app.primaryActions.${tab}`))
      .last()
      .click();
  }

  selectTab(name) {
    return this.getByRole('tab', name).click();
  }

  selectOption(name) {
    return this.getByRole('radio', name).click();
  }

  enterText(label, text) {
    return this.getByRole('textbox', label).fill(text);
  }

  /** Presses one keypad key for each digit. */
  async pressDigits(digits) {
    for (const digit of digits) {
      await this.pressButton(digit);
    }
  }

  /** Confirms `text` (YYYY-MM-DD or HH:mm) in the open date or time picker. */
  async pickDateTime(text) {
    await this.screen.getByLabel(/^(date|time) picker$/).fill(text);
    await this.pressButton(this.t('common.done'));
  }
}
