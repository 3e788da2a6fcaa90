import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { advanceClock, enterText, flushFrames, pressButton } from '../../../test/renderApp';
import { pressRow, renderWalletTab } from '../../../test/walletFlows';

const ROW_COUNT = 200;

// FlashList's Jest setup measures the list as 900 high and each of a page's 50 rows as 100.
const LIST_HEIGHT = 900;
const PAGE_HEIGHT = 5000;

let adapters;

async function scrollList(offset, contentHeight) {
  fireEvent.scroll(screen.getByLabelText('Transactions'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 400, height: contentHeight },
      layoutMeasurement: { width: 400, height: LIST_HEIGHT },
    },
  });
  await flushFrames();
  await advanceClock(adapters, 200);
}

/** Scrolls to the end of the loaded rows once for each further page. */
async function scrollPages(pageCount) {
  for (let pageIndex = 1; pageIndex <= pageCount; pageIndex += 1) {
    const contentHeight = pageIndex * PAGE_HEIGHT;
    await scrollList(contentHeight - LIST_HEIGHT, contentHeight);
  }
}

beforeEach(async () => {
  adapters = await createSeededAdapters();
  for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex += 1) {
    const occurredAt = adapters.clock.getCurrentTime() - rowIndex * 1000;
    await createTransaction(adapters, { note: `Row ${rowIndex}`, amount: 100, occurredAt });
  }
  await renderWalletTab(adapters);
  await pressButton('See all');
});

test('heads a day with the total of rows that are not loaded yet', () => {
  expect(screen.getByRole('heading', { name: 'Today, −Rp200' })).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await scrollPages(2);

  expect(screen.getByText('Row 95')).toBeOnTheScreen();
});

test('shows an edit at the same scroll position', async () => {
  await scrollPages(3);
  await pressRow('Row 145');
  await enterText('Note', 'Edited');

  await pressButton('Save expense');

  expect(screen.getByText('Edited')).toBeOnTheScreen();
});
