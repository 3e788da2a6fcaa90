import { screen } from '@testing-library/react-native';
import { createSeededAdapters } from '../../../test/factories';
import { createDeletedNote, listStoredTitles } from '../../../test/notes';
import { renderApp } from '../../../test/renderApp';
import { DAY_MS } from '../../domain/localTime';

let adapters;

beforeEach(async () => {
  adapters = await createSeededAdapters();
});

test('purges notes deleted more than 30 days ago', async () => {
  await createDeletedNote(adapters, 'Last day', 30 * DAY_MS);
  await createDeletedNote(adapters, 'Expired', 30 * DAY_MS + 1);

  await renderApp(adapters);

  expect(await listStoredTitles(adapters)).toEqual(['Last day']);
});

test('clears cached exports', async () => {
  await adapters.files.shareFile({ name: 'export.csv', mimeType: 'text/csv', text: 'date' });

  await renderApp(adapters);

  expect(adapters.files.cachedFiles).toEqual([]);
});

test('logs a failed purge without a toast', async () => {
  const logError = jest.spyOn(adapters.logger, 'logError');
  adapters.database.failStatements(sql => sql.startsWith('DELETE FROM notes'));

  await renderApp(adapters);

  expect(logError).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
