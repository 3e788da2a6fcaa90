import { expect, test } from '../support/fixtures';
import { openScanner, scanCode } from '../support/scanner';
import { swipeLeft } from '../support/swipeLeft';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await openScanner(app);
});

test('hands a confirmed link to the system browser', async ({ app }) => {
  await scanCode(app, 'www.example.com/menu');

  await app.pressButton('Open link');
  await app.pressButton('Cancel');
  await app.pressButton('Open link');
  await app.pressButton('Open in browser');

  await expect(app.getByRole('region', 'System browser')).toContainText(
    'https://www.example.com/menu',
  );
});

test('deletes a scan from the history with a swipe', async ({ app }) => {
  await scanCode(app, 'Table 12');
  await app.pressButton('Close');
  await app.pressButton('Scan history');

  await swipeLeft(app.getByRole('button', 'Table 12, Text · Today'));

  await expect(app.getByText('No scans yet')).toBeVisible();
});
