import { openSettingsRow } from '../support/backup';
import { chooseCsvFile } from '../support/chooseCsvFile';
import { test } from '../support/fixtures';

const SPREADSHEET_LINES = [
  'Keuangan keluarga;;;;;;',
  'No;Tanggal;Keterangan;Kategori;Dompet;Masuk;Keluar',
  '1;25/11/2026;Gaji November;Gaji;BCA;8.500.000;',
  '2;26/11/2026;Belanja bulanan;Kebutuhan rumah tangga bulanan;BCA;;1.240.500',
  '3;;Parkir;Motor;Cash;;5.000',
  '4;03/12/2026;Pasir kucing;Kucing;GoPay;;86.000',
  '5;08/12/2026;Servis motor;Motor;Cash;;gratis',
  '6;12/12/2026;Langganan musik;Langganan;BCA;;$4.99',
  ';Total;;;;8.500.000;1.331.500',
];

test('export without transactions', async ({ app, captureScreen }) => {
  await app.launch();
  await openSettingsRow(app, 'csv.export.title');
  await captureScreen('csv-export-empty');
});

test('export', async ({ app, captureScreen }) => {
  await app.launch({ hasSampleData: true });
  await app.selectTab(app.t('app.tabs.Wallet'));
  await app.pressButton(app.t('wallet.search'));
  await app.pressButton(app.t('history.export'));
  await captureScreen('csv-export');

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('history.filters.type'));
  await app.selectOption(app.t('common.transactionTypes.expense'));
  await app.pressButton(app.t('history.filters.walletId'));
  await app.selectOption('Cash');
  await app.pressButton(app.t('history.export'));
  await captureScreen('csv-export-filtered');
});

test('import', async ({ app, captureScreen }) => {
  await app.launch();
  await openSettingsRow(app, 'csv.import.title');
  await captureScreen('csv-import');

  await chooseCsvFile(app, app.t('csv.import.chooseFile'), ['{"tables":{}}']);
  await captureScreen('csv-import-refused');

  const chooseAnotherFile = (lines, name) =>
    chooseCsvFile(app, app.t('csv.import.chooseAnotherFile'), lines, name);
  await chooseAnotherFile(
    ['Date,Amount,Note', '01/02/2026,999999999998.50,Rumah'],
    'Mutasi rekening tabungan pendidikan anak 2026.csv',
  );
  await captureScreen('csv-import-date-question');
  await app.selectOption(new RegExp(app.t('csv.review.dateOrders.dayFirst')));
  await captureScreen('csv-import-type-question');
  await app.selectOption(app.t('common.transactionTypes.expense'));
  await captureScreen('csv-import-longest');

  await chooseAnotherFile(['Tanggal,Barang,Jumlah,Harga', '2026-12-01,Telur,2,30000']);
  await captureScreen('csv-import-column-question');

  await chooseAnotherFile(['Tanggal,Keluar', '25-Des,25rb']);
  await captureScreen('csv-import-year-question');

  await chooseAnotherFile(['Date,Debit,Currency', '2026-12-01,5,USD']);
  await captureScreen('csv-import-nothing-new');

  await chooseAnotherFile(SPREADSHEET_LINES);
  await captureScreen('csv-import-review');
  await app.pressButton(new RegExp(`^${app.t('csv.review.skipped')}`));
  await captureScreen('csv-import-skipped');
  await app.pressButton(app.t('common.close'));
  await app.getByRole('button', /^Keterangan/).scrollIntoViewIfNeeded();
  await captureScreen('csv-import-columns');
  await app.pressButton(/^Keterangan/);
  await captureScreen('csv-import-fields');
  await app.pressButton(app.t('common.close'));

  await app.pressButton(app.t('csv.import.countAction', { count: 3, countText: '3' }));
  await app.getByText(app.t('csv.import.doneMessage')).waitFor();
  await captureScreen('csv-import-done');
});
