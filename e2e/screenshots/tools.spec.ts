import { test } from '../support/fixtures';

for (const [name, hasSampleData] of [
  ['tools-empty', false],
  ['tools-recent', true],
]) {
  test(name, async ({ app, captureScreen }) => {
    await app.launch({ hasSampleData });
    await app.selectTab(app.t('app.tabs.Tools'));
    await captureScreen(name);
  });
}
