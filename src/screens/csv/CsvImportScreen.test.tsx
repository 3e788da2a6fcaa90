import { screen } from '@testing-library/react-native';
import { joinLines } from '../../../test/csv';
import {
  createSeededAdapters,
  createTransaction,
  createWallet,
  getBalances,
} from '../../../test/factories';
import { pressButton, renderApp, selectOption, selectTab } from '../../../test/renderApp';

const STATEMENT = joinLines(
  'Date,Description,Debit,Credit',
  '2027-01-04,Honor,,900000',
  '2027-01-05,Kopi,25000,',
);

async function chooseFile() {
  await pressButton('Settings');
  await pressButton(/^Import transactions/);
  await pressButton('Choose a file');
}

async function openReview(content, adapters) {
  const renderedAdapters = await renderApp(adapters);
  renderedAdapters.files.setPickedFile('uang.csv', content);
  await chooseFile();
  return renderedAdapters;
}

test('shows the totals before it writes anything', async () => {
  const adapters = await openReview(STATEMENT);

  expect(await screen.findByText('Rp900,000')).toBeOnTheScreen();
  expect(screen.getByText('Rp25,000')).toBeOnTheScreen();
  expect(await getBalances(adapters)).toEqual({ Cash: 0 });
});

test('updates the wallet overview after an import', async () => {
  const { files } = await renderApp();
  files.setPickedFile('uang.csv', STATEMENT);
  await selectTab('Wallet');
  await chooseFile();

  await pressButton('Import 2 transactions');
  await screen.findByRole('heading', { name: '2 transactions imported' });
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Kopi/ })).toBeOnTheScreen();
});

test('imports into the selected wallet', async () => {
  const adapters = await createSeededAdapters();
  await createWallet(adapters, { name: 'Bank' });
  await openReview(STATEMENT, adapters);

  await pressButton(/^Add to wallet/);
  await selectOption('Bank');
  await pressButton('Import 2 transactions');

  expect(await getBalances(adapters)).toEqual({ Cash: 0, Bank: 875_000 });
});

test('lets the user map columns with unknown names', async () => {
  const adapters = await openReview(joinLines('Kapan,Berapa', '2027-01-05,25000'));

  await pressButton(/^Kapan/);
  await selectOption('Date');
  await pressButton(/^Berapa/);
  await selectOption('Money out');
  await pressButton('Import 1 transaction');

  expect(await getBalances(adapters)).toEqual({ Cash: -25_000 });
});

test('does not import until an ambiguous date order is answered', async () => {
  await openReview(joinLines('Date,Debit', '01/02/2027,5'));

  expect(screen.getByText('Which date is 01/02/2027?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('applies the answered date order', async () => {
  await openReview(joinLines('Date,Debit', '01/02/2027,5'));

  await selectOption('Month first, 2 January 2027');

  expect(await screen.findByText('Ready to import · 2 Jan')).toBeOnTheScreen();
});

test('applies the answered year to dates without one', async () => {
  await openReview(joinLines('Date,Debit', '25-Dec,5'));

  await selectOption('2026');

  expect(await screen.findByText('Ready to import · 25 Dec 2026')).toBeOnTheScreen();
});

test('asks which column is the amount when "Jumlah" may be a quantity', async () => {
  await openReview(joinLines('Tanggal,Jumlah,Harga', '2027-01-05,2,30000'));

  expect(screen.getByText('Which column holds the amount?')).toBeOnTheScreen();
});

test('asks whether a list of positive amounts is expenses', async () => {
  const adapters = await openReview(joinLines('Tanggal,Jumlah', '2027-01-05,25.000'));

  await selectOption('Expense');
  await pressButton('Import 1 transaction');

  expect(await getBalances(adapters)).toEqual({ Cash: -25_000 });
});

test('imports a file in another currency once that currency is selected', async () => {
  const adapters = await openReview(joinLines('Date,Debit,Currency', '2027-01-05,5,USD'));

  await pressButton(/^Currency to import/);
  await selectOption('USD');
  await pressButton('Import 1 transaction');

  expect(await getBalances(adapters)).toEqual({ Cash: -5 });
});

test('offers the date above to rows without one', async () => {
  await openReview(joinLines('Date,Note,Debit', '2027-01-05,Kopi,5', ',Roti,7'));

  await pressButton(/^Rows without a date/);
  await selectOption('Use the date above');

  expect(await screen.findByRole('button', { name: 'Import 2 transactions' })).toBeEnabled();
});

test('lists a skipped row with its line and cause', async () => {
  await openReview(`${STATEMENT}2027-01-06,Roti,gratis,\n`);

  await pressButton(/^Skipped rows/);

  expect(screen.getByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText('“gratis” is not an amount')).toBeOnTheScreen();
});

test('names the wallets and categories that it will create', async () => {
  await openReview(joinLines('Date,Debit,Wallet,Category', '2027-01-05,5,GoPay,Kucing'));

  expect(await screen.findByRole('button', { name: 'New wallets, GoPay, 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New categories, Kucing, 1' })).toBeOnTheScreen();
});

test('has nothing to import when every row is stored', async () => {
  const adapters = await createSeededAdapters();
  await createTransaction(adapters);

  await openReview(
    joinLines('Date,Debit,Category', '2027-01-08 09:41,25000,Food & drink'),
    adapters,
  );

  expect(await screen.findByText('Already in Bekal')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('says that hundredths will display rounded at 0 decimals', async () => {
  await openReview(joinLines('Date;Debit', '2027-01-05;118,59'));

  expect(await screen.findByText('Some amounts will look rounded')).toBeOnTheScreen();
});

test('explains why it refuses a backup file', async () => {
  await openReview('{"format":"bekal"}');

  expect(screen.getByText(/use “Restore from a backup”/)).toBeOnTheScreen();
});

test('stays on the first step when the picker is cancelled', async () => {
  await renderApp();

  await chooseFile();

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('keeps the answers of the review after a failed write', async () => {
  const { database } = await openReview(joinLines('Date,Amount', '2027-01-05,5'));
  await selectOption('Expense');
  database.failWrites();

  await pressButton('Import 1 transaction');

  expect(screen.getByText(/^Couldn’t import, so nothing was added/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 transaction' })).toBeEnabled();
});

test('ignores Back while it imports', async () => {
  const { database } = await openReview(STATEMENT);
  database.runTransaction = () => new Promise(() => {});
  await pressButton('Import 2 transactions');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Importing transactions' })).toBeOnTheScreen();
});
