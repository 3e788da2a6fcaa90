import { screen } from '@testing-library/react-native';
import { EXPORT_HEADER } from '../../../test/csv';
import { createSeededAdapters, createTransaction } from '../../../test/factories';
import { SimulatedFault } from '../../../test/fakes/SimulatedFault';
import { pressButton, renderApp, selectOption, selectTab } from '../../../test/renderApp';

async function renderWithTransactions(...transactions) {
  const adapters = await createSeededAdapters();
  for (const fields of transactions) {
    await createTransaction(adapters, fields);
  }
  return renderApp(adapters);
}

async function openExport() {
  await pressButton('Settings');
  await pressButton(/^Export transactions/);
}

test('shares every transaction as a dated CSV file', async () => {
  const { files } = await renderWithTransactions({ note: 'Kopi' });
  await openExport();

  await pressButton('Export and share');

  expect(files.sharedFiles).toEqual([
    {
      name: 'bekal-2027-01-08.csv',
      mimeType: 'text/csv',
      text: `\uFEFF${EXPORT_HEADER}\r\n2027-01-08,09:41,expense,25000,Cash,,Food & drink,Kopi\r\n`,
    },
  ]);
});

test('uses semicolons when they are selected', async () => {
  const { files } = await renderWithTransactions({ amount: 11_859 });
  await openExport();

  await selectOption(/^Semicolons/);
  await pressButton('Export and share');

  expect(files.sharedFiles[0].text).toContain(';expense;118,59;Cash;');
});

test('exports only the rows of the history filter', async () => {
  const { files } = await renderWithTransactions({ type: 'income' }, { type: 'expense' });
  await selectTab('Wallet');
  await pressButton('Search transactions');
  await pressButton('Type');
  await selectOption('Income');

  await pressButton('Export these transactions');
  await pressButton('Export and share');

  expect(screen.getByRole('heading', { name: '1 transaction' })).toBeOnTheScreen();
  expect(files.sharedFiles[0].text.match(/income|expense/g)).toEqual(['income']);
});

test('shows an empty state without transactions', async () => {
  await renderWithTransactions();

  await openExport();

  expect(screen.getByRole('heading', { name: 'Nothing to export' })).toBeOnTheScreen();
});

test('reports a file that cannot be written', async () => {
  const { files } = await renderWithTransactions({});
  files.shareFile = () => Promise.reject(new SimulatedFault('ENOSPC'));
  await openExport();

  await pressButton('Export and share');

  expect(screen.getByText(/^Couldn’t export/)).toBeOnTheScreen();
});
