import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } },
];

/** Resolves once the DOM has not changed for 150 ms, which outlasts the gap between two animation frames. */
function waitUntilStable(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(resolve => {
      let timer;
      const restartTimer = () => {
        clearTimeout(timer);
        timer = setTimeout(() => resolve(observer.disconnect()), 150);
      };
      const observer = new MutationObserver(restartTimer);
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      requestAnimationFrame(() => requestAnimationFrame(restartTimer));
    });
  });
}

/** Returns a function that saves the current screen at both phone sizes and in both themes. */
export async function createScreenCapturer(page: Page, language) {
  const session = await page.context().newCDPSession(page);

  return async function captureScreen(name) {
    for (const { viewport, insets } of PHONES) {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await waitUntilStable(page);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}.${language}.${colorScheme}.${viewport.width}.png`,
          style: '#panel { display: none }',
        });
      }
    }
  };
}
