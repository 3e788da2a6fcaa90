import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { advanceClock, enterText, flushFrames, pressButton } from '../../../test/renderApp';
import { pressRow, renderWalletTab } from '../../../test/walletFlows';
import { MAX_HISTORY_PAGE_COUNT } from '../../state/api/historyApi';

const ROW_COUNT = 600;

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
    const contentHeight = Math.min(pageIndex, MAX_HISTORY_PAGE_COUNT) * PAGE_HEIGHT;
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
  expect(screen.getByRole('heading', { name: 'Today, −Rp600' })).toBeOnTheScreen();
});

test('keeps the visible rows when a new page replaces one of the same length', async () => {
  await scrollPages(MAX_HISTORY_PAGE_COUNT);

  expect(screen.getByText('Row 295')).toBeOnTheScreen();
  expect(screen.queryByText('Row 345')).toBeNull();
});

test('keeps the visible rows when a dropped page is loaded again above them', async () => {
  await scrollPages(MAX_HISTORY_PAGE_COUNT + 1);

  await scrollList(LIST_HEIGHT, MAX_HISTORY_PAGE_COUNT * PAGE_HEIGHT);

  expect(screen.getByText('Row 110')).toBeOnTheScreen();
  expect(screen.queryByText('Row 60')).toBeNull();
});

test('an edit after loading twelve pages reads only six of them again', async () => {
  await scrollPages(11);
  await pressRow('Row 545');
  await enterText('Note', 'Edited');
  const statements = [];
  adapters.database.interceptStatements(sql => statements.push(sql));

  await pressButton('Save expense');

  expect(screen.getByText('Edited')).toBeOnTheScreen();
  expect(statements.filter(sql => sql.includes('dayIndex'))).toHaveLength(6);
});
