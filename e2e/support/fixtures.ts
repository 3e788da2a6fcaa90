import { test as baseTest, expect, type ConsoleMessage } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { createScreenCapturer } from './captureScreen';

/** gluestack requests the native animation driver, which react-native-web lacks. */
const EXPECTED_WARNING = 'Animated: `useNativeDriver` is not supported';

function isUnexpectedMessage(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) && !message.text().startsWith(EXPECTED_WARNING)
  );
}

export const test = baseTest.extend({
  /** Every test also fails on a console error or warning, or on a request that leaves the preview's origin. */
  app: async ({ page, locale, baseURL }, provideFixture) => {
    const errorMessages = [];
    const externalUrls = [];
    page.on('pageerror', error => errorMessages.push(error.stack));
    page.on(
      'console',
      message => isUnexpectedMessage(message) && errorMessages.push(message.text()),
    );
    page.context().on('request', request => {
      if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(baseURL)) {
        externalUrls.push(request.url());
      }
    });

    await provideFixture(new AppDriver(page, locale));

    expect(errorMessages).toEqual([]);
    expect(externalUrls).toEqual([]);
  },

  captureScreen: async ({ page, locale }, provideFixture) => {
    await provideFixture(await createScreenCapturer(page, locale));
  },
});

export { expect };
