import { fireEvent, screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { flushFrames, pressButton } from '../../../test/renderApp';
import { createSplit, listSplits } from '../../../test/splits';
import { renderSplitBill, renderSplitHistory } from '../../../test/splitScreens';
import { splitsApi } from '../../state/api/splitsApi';
import { createStore } from '../../state/store';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

async function deleteRow(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushFrames();
}

test('lists the newest split first, with its total and the amount outstanding', async () => {
  await createSplit(adapters, { title: '', createdAt: new Date(2027, 0, 4).getTime() });
  await createSplit(adapters, { title: 'Lunch' });

  await renderSplitHistory(adapters);

  const rows = screen.getAllByRole('button', { name: /people/ });
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Lunch, 3 people · Today, Rp90,000, Rp60,000 unpaid',
    'Shared bill, 3 people · 4 Jan, Rp90,000, Rp60,000 unpaid',
  ]);
});

test('pages through splits of the same instant without a gap or a repeat', async () => {
  jest.useFakeTimers();
  const splits = await Promise.all(Array.from({ length: 35 }, () => createSplit(adapters)));
  const store = await createStore(adapters, jest.fn());
  const { initiate } = splitsApi.endpoints.listSplits;

  await store.dispatch(initiate());
  const { data } = await store.dispatch(initiate(undefined, { direction: 'forward' }));

  expect(data.pages.map(page => page.length)).toEqual([30, 5]);
  expect(data.pages.flat()).toEqual(expect.arrayContaining(splits));
});

test('deletes a split at once', async () => {
  await createSplit(adapters);
  await renderSplitHistory(adapters);

  await deleteRow(/^Lunch/);

  expect(await listSplits(adapters)).toEqual([]);
});

test('restores a deleted split unchanged on Undo', async () => {
  const split = await createSplit(adapters);
  await renderSplitHistory(adapters);
  await deleteRow(/^Lunch/);

  await pressButton('Undo');

  expect(await listSplits(adapters)).toEqual([split]);
});

test('recovers from a failed read on Retry', async () => {
  await createSplit(adapters);
  await renderSplitBill(adapters);
  const restoreReads = adapters.database.failStatements(sql => sql.includes('FROM splits'));
  await pressButton('Split history');
  restoreReads();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
});
