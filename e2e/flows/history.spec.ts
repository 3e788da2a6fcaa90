import { expect, test } from '../support/fixtures';
import { launchWalletTab } from '../support/walletFlows';

/** Jumps to one end of the loaded rows until `dayName` is in view. The lower end loads the next page. */
async function scrollToDay(app, dayName, direction) {
  const list = app.screen.getByLabel('Transactions', { exact: true });
  const heading = app.getByRole('heading', new RegExp(`^${dayName}`));
  await expect(async () => {
    await list.evaluate((element, sign) => {
      element.scrollTop += sign * element.scrollHeight;
    }, direction);
    await expect(heading).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 90_000 });
}

test('scrolls to the oldest day and back to today', async ({ app }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await app.pressButton('See all');

  await scrollToDay(app, 'Wed, 1 Jul 2026', 1);
  await scrollToDay(app, 'Today', -1);

  await expect(app.getByRole('heading', /^Yesterday/)).toBeInViewport();
});

test('a search from a scrolled list keeps the focus and starts at the top', async ({ app }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await app.pressButton('See all');
  await scrollToDay(app, 'Wed, 1 Jul 2026', 1);
  const searchField = app.screen.getByLabel('Search notes, categories, amounts');

  await searchField.pressSequentially('food');

  await expect(app.getByText('Entries')).toBeInViewport();
  await expect(searchField).toBeFocused();
});
