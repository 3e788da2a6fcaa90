import { expect, test } from '../support/fixtures';
import { launchWalletTab } from '../support/walletFlows';

/** Scrolls until the heading of `lastDay` is rendered, and returns the day headings on the way. */
function collectDayHeadings(list, options) {
  return list.evaluate(async (element, { direction, lastDay }) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const labels = new Set();
    while (![...labels].some(label => label.startsWith(lastDay))) {
      // Scrolling slows down while the rows at the centre are not rendered yet.
      const centerElement = document.elementFromPoint(x + width / 2, y + height / 2);
      const isRendered = centerElement.closest('[role=button], [role=heading]') !== null;
      element.scrollTop += direction * (isRendered ? height / 2 : 1);
      element.querySelectorAll('[role=heading]').forEach(heading => labels.add(heading.ariaLabel));
      await new Promise(requestAnimationFrame);
    }
    return [...labels].sort();
  }, options);
}

test('scrolls to the oldest day and back without skipping one', async ({ app }) => {
  await launchWalletTab(app, { hasSampleData: true });
  await app.pressButton('See all');
  const list = app.screen.getByLabel('Transactions', { exact: true });

  const daysDownwards = await collectDayHeadings(list, { direction: 1, lastDay: 'Wed, 1 Jul' });
  const daysUpwards = await collectDayHeadings(list, { direction: -1, lastDay: 'Today' });

  // The sample data has a transaction on each day from 1 July to 8 January.
  expect(daysDownwards).toHaveLength(192);
  expect(daysUpwards).toEqual(daysDownwards);
});
