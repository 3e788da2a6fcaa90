import Papa from 'papaparse';
import { EXPORT_HEADER, importCsv, joinLines, planCsv, toCsvLines } from '../../../test/csv';
import { createSeededAdapters, getBalances } from '../../../test/factories';

const LAYOUTS = [
  {
    name: 'a type column',
    text: joinLines(
      EXPORT_HEADER,
      '2026-11-28,08:15,income,6500000,BCA,,Salary,',
      '2026-12-03,19:40,expense,42000,Cash,,Fun,"Bioskop, 2 tiket"',
      '2026-11-29,10:00,transfer,300000,BCA,Cash,,Tarik',
    ),
    expectedBalances: { BCA: 6_200_000, Cash: 258_000 },
  },
  {
    name: 'signed amounts and two rows for a transfer',
    text: joinLines(
      'No,Amount,Category,Account,Currency,Date,Note',
      '1,6500000,Salary,BCA,IDR,28/11/2026,',
      '2,-42000,Fun,Cash,IDR,03/12/2026,Bioskop',
      '3,300000,Incoming Transfer,Cash,IDR,29/11/2026,Tarik',
      '4,-300000,Outgoing Transfer,BCA,IDR,29/11/2026,Tarik',
    ),
    expectedBalances: { BCA: 6_200_000, Cash: 258_000 },
  },
  {
    name: 'a transfer amount column',
    text: joinLines(
      'Date,Title,Account,Amount,Type,Transfer Amount,To Account,Due Date',
      '2026-11-28T08:15:00,Honor,BCA,"6,500,000.00",INCOME,,,',
      '2026-12-03T19:40:00.250,Bioskop,Cash,"42,000.00",EXPENSE,,,',
      '2026-11-29T10:00:00,Tarik,BCA,0.00,TRANSFER,"300,000.00",Cash,',
    ),
    expectedBalances: { BCA: 6_200_000, Cash: 258_000 },
  },
  {
    name: 'debit and credit columns',
    text: joinLines(
      'Post Date,Branch,Description,Debit,Credit,',
      '28/11/26 08.15.00,0421,HONOR,.00,"6,500,000.00",',
      '03/12/26 19.40.00,0421,BIOSKOP,"42,000.00",.00,',
    ),
    expectedBalances: { Cash: 6_458_000 },
  },
  {
    name: 'Indonesian names and hand-typed values',
    text: joinLines(
      'Tgl,Uraian,Uang Masuk,Uang Keluar',
      '28 Nov 2026,Honor,Rp6.500.000,-',
      '3 Desember 2026,Bioskop,,"Rp 42.000,-"',
      'Jumlah,,6.500.000,"42.000,00"',
    ),
    expectedBalances: { Cash: 6_458_000 },
  },
  {
    name: 'DB and CR after the amounts',
    text: joinLines(
      'Tanggal Transaksi,Keterangan,Jumlah,Saldo',
      '28/11/2026,HONOR,"6,500,000.00 CR","6,500,000.00"',
      '03/12/2026,BIOSKOP,"42,000.00 DB","6,458,000.00"',
    ),
    expectedBalances: { Cash: 6_458_000 },
  },
];

const parseRows = text => Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
const mapRows = (text, transform) => Papa.unparse(parseRows(text).map(transform));

const RESAVINGS = Object.entries({
  semicolons: text => Papa.unparse(parseRows(text), { delimiter: ';' }),
  tabs: text => Papa.unparse(parseRows(text), { delimiter: '\t' }),
  'every cell quoted': text => Papa.unparse(parseRows(text), { quotes: true }),
  'a space after each comma': text => text.replace(/("[^"]*")|,/g, (_, quoted) => quoted ?? ', '),
  'CR line ends': text => text.replaceAll('\n', '\r'),
  'mixed line ends': text => text.replace('\n', '\r\n'),
  'UTF-16': text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'upper-case column names': text => text.replace(/.*/, header => header.toUpperCase()),
  'title rows': text => `sep=,\nKeuangan, 2026\nTanggal,01/01/2027,Total,5\n\n${text}`,
  'blank rows': text => text.replaceAll('\n', '\n,,\n\n'),
  'reversed columns': text => mapRows(text, cells => cells.reverse()),
  'a comma after each data row': text => text.replaceAll('\n', ',\n').replace(',\n', '\n'),
});

describe.each(LAYOUTS)('a file with $name', ({ text, expectedBalances }) => {
  test('gives the expected balances', async () => {
    const adapters = await createSeededAdapters();

    await importCsv(adapters, text);

    expect(await getBalances(adapters)).toEqual(expectedBalances);
  });

  test('spans 28 November to 3 December', async () => {
    const { range } = await planCsv(await createSeededAdapters(), text);

    expect(range).toEqual({ start: Date.parse('2026-11-28'), end: Date.parse('2026-12-04') });
  });

  test('adds nothing when it is imported again', async () => {
    const adapters = await createSeededAdapters();
    await importCsv(adapters, text);

    expect((await planCsv(adapters, text)).transactions).toEqual([]);
  });

  test.each(RESAVINGS)('gives the same rows when saved with %s', async (_name, resave) => {
    const adapters = await createSeededAdapters();
    const originalPlan = await planCsv(adapters, text);

    const plan = await planCsv(adapters, resave(text));

    expect(toCsvLines(plan.transactions)).toEqual(toCsvLines(originalPlan.transactions));
  });
});
