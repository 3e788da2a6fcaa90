import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { createScreenCapturer } from './captureScreen';

export const test = baseTest.extend({
  /** Every test also fails on a console error or on a request that leaves the preview's origin. */
  app: async ({ page, locale, baseURL }, provideFixture) => {
    const errorMessages = [];
    const externalUrls = [];
    page.on('pageerror', error => errorMessages.push(error.stack));
    page.on('console', message => message.type() === 'error' && errorMessages.push(message.text()));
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
