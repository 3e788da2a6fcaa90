import { screen } from '@testing-library/react-native';
import times from 'lodash-es/times';
import { createBackupText, readAllRows, restoreContent } from '../backup';
import { importCsv, joinLines } from '../csv';
import { createNote, createSeededAdapters, createTransaction } from '../factories';
import {
  advanceClock,
  enterText,
  pressButton,
  pressPrimaryAction,
  renderApp,
  selectOption,
} from '../renderApp';
import { openTransactionEditor, pressDigits } from '../transactionEditor';

const LONG_TEXT = 'telur '.repeat(5000).trim();

let adapters;

/** Stops the database file from growing: SQLite raises a limit below the file's size to that size. */
const fillDisk = () => adapters.database.execute('PRAGMA max_page_count = 1');
const freeDisk = () => adapters.database.execute('PRAGMA max_page_count = 1000000');

/** Uses up the free space inside the pages that hold transactions. */
async function fillTransactionPages() {
  const insertions = await Promise.allSettled(times(100, () => createTransaction(adapters)));
  expect(insertions.at(-1).reason.message).toContain('SQLITE_FULL');
}

beforeEach(async () => {
  adapters = await createSeededAdapters();
  adapters.logger.logError = jest.fn();
  await fillDisk();
});

describe('saving an expense on a full disk', () => {
  let rowsBefore;

  beforeEach(async () => {
    await fillTransactionPages();
    rowsBefore = await readAllRows(adapters);
    await renderApp(adapters);
    await openTransactionEditor();
    await pressDigits('48000');
    await selectOption('Food & drink');
    await enterText('Note', 'Nasi padang');
    await pressButton('Save expense');
  });

  test('changes no row and logs the cause', async () => {
    expect(await readAllRows(adapters)).toEqual(rowsBefore);
    expect(adapters.logger.logError.mock.lastCall[0].message).toContain('SQLITE_FULL');
  });

  test('shows the error and keeps the input', () => {
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount, Rp48,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Nasi padang');
  });

  test('succeeds once there is space again', async () => {
    await freeDisk();

    await pressButton('Save expense');

    const { transactions } = await readAllRows(adapters);
    expect(transactions.at(-1)).toMatchObject({ amount: 4_800_000, note: 'Nasi padang' });
  });
});

test('a note that does not fit stays in the editor, marked as not saved', async () => {
  await renderApp(adapters);
  await pressPrimaryAction('Add note');

  await enterText('Note', LONG_TEXT);
  await advanceClock(adapters, 1000);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_TEXT);
});

test('an import that does not fit changes no row', async () => {
  const lines = times(1000, index => `2027-01-05,expense,${index + 1},New wallet`);
  const rowsBefore = await readAllRows(adapters);

  const result = importCsv(adapters, joinLines('date,type,amount,wallet', ...lines));

  await expect(result).rejects.toThrow('SQLITE_FULL');
  expect(await readAllRows(adapters)).toEqual(rowsBefore);
});

test('a restore that does not fit changes no row', async () => {
  const source = await createSeededAdapters();
  await createNote(source, { body: LONG_TEXT });
  const rowsBefore = await readAllRows(adapters);

  const result = restoreContent(adapters, await createBackupText(source));

  await expect(result).rejects.toThrow('SQLITE_FULL');
  expect(await readAllRows(adapters)).toEqual(rowsBefore);
});
