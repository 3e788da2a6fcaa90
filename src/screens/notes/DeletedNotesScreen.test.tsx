import { screen } from '@testing-library/react-native';
import { createNote, createSeededAdapters } from '../../../test/factories';
import { createDeletedNote, listStoredTitles } from '../../../test/notes';
import { pressButton, renderApp } from '../../../test/renderApp';
import { DAY_MS } from '../../domain/localTime';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
  await createNote(adapters, { title: 'Active' });
  await createDeletedNote(adapters, 'Gifts');
  await createDeletedNote(adapters, 'Trip', 29 * DAY_MS);
  await renderApp(adapters);
  await pressButton('Recently deleted');
});

test('shows the days until a note is purged', () => {
  expect(screen.getByRole('button', { name: 'Trip' })).toHaveTextContent(/1 day left/);
});

test('restores a note to the list', async () => {
  await pressButton('Trip');
  await pressButton('Restore');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Trip' })).toBeOnTheScreen();
});

test.each([
  ['Delete for good', ['Active', 'Gifts']],
  ['Cancel', ['Active', 'Gifts', 'Trip']],
])('answering the purge dialog with %j leaves %j', async (answer, expectedTitles) => {
  await pressButton('Trip');
  await pressButton('Delete for good');

  await pressButton(answer);

  expect(await listStoredTitles(adapters)).toEqual(expectedTitles);
});

test('Delete all purges only deleted notes', async () => {
  await pressButton('Delete all');
  await pressButton('Delete for good');

  expect(await listStoredTitles(adapters)).toEqual(['Active']);
});
