import { joinLines, readCsv } from '../../../test/csv';
import { detectMapping } from './detectMapping';

const detectFromLines = async (...lines) => detectMapping(await readCsv(joinLines(...lines)));

test('ignores case, punctuation and units in column names', async () => {
  const mapping = await detectFromLines('No.,TGL.,Jumlah (Rp),To-Wallet', '1,2027-01-25,5,');

  expect(mapping).toEqual({ date: 1, amount: 2, toWallet: 3 });
});

test('reads a type column without income or expense labels as the category', async () => {
  const mapping = await detectFromLines('Tanggal,Jenis,Nominal', '2027-01-25,Makan,5');

  expect(mapping).toEqual({ date: 0, category: 1, amount: 2 });
});

test.each([
  ['oldest first', ['2027-01-25,100,,100', '2027-01-26,,30,70']],
  ['newest first', ['2027-01-26,,30,70', '2027-01-25,100,,100']],
])('reads debit as money in when it raises the balance, %s', async (_order, rows) => {
  const mapping = await detectFromLines('Tanggal,Debet,Kredit,Saldo', ...rows);

  expect(mapping).toEqual({ date: 0, income: 1, expense: 2 });
});

test('reads debit as money out when it lowers the balance', async () => {
  const mapping = await detectFromLines(
    'Date,Debit,Credit,Balance',
    '2027-01-25,,100,100',
    '2027-01-26,30,,70',
  );

  expect(mapping).toEqual({ date: 0, expense: 1, income: 2 });
});

test.each(['Status', 'Kategori', ''])('finds the types in a column named %p', async name => {
  const mapping = await detectFromLines(
    `Tanggal,${name},Jumlah`,
    '2027-01-25,CR,9',
    '2027-01-26,DB,5',
  );

  expect(mapping).toEqual({ date: 0, type: 1, amount: 2 });
});

test('swaps "Jenis" and "Kategori" when each holds the values of the other', async () => {
  const mapping = await detectFromLines(
    'Tanggal,Kategori,Jenis,Jumlah',
    '2027-01-25,Pemasukan,Gaji,9',
    '2027-01-26,Pengeluaran,Makan,5',
  );

  expect(mapping).toEqual({ date: 0, type: 1, category: 2, amount: 3 });
});

test('does not take a payment method for the type', async () => {
  const mapping = await detectFromLines(
    'Tanggal,Cara bayar,Jumlah',
    '2027-01-25,Kredit,9',
    '2027-01-26,Debit,5',
  );

  expect(mapping).toEqual({ date: 0, amount: 2 });
});

test('reads a money out column of text as the note', async () => {
  const mapping = await detectFromLines('Tanggal,Pengeluaran,Jumlah', '2027-01-25,Kopi,5');

  expect(mapping).toEqual({ date: 0, note: 1, amount: 2 });
});

test.each(['Tanggal,Jumlah,Harga,Total', 'Tanggal,Qty,Harga,Jumlah'])(
  'takes the line total of %s for the amount',
  async header => {
    const mapping = await detectFromLines(header, '2027-01-25,1,50,50', '2027-01-26,2,30,60');

    expect(mapping.amount).toBe(3);
  },
);

test.each([
  ['a running total', ['Tanggal,Jumlah,Total', '2027-01-25,50,50', '2027-01-26,30,80']],
  ['a price', ['Tanggal,Jumlah,Harga', '2027-01-25,2,30000']],
  ['money in and out', ['Tanggal,Masuk,Keluar,Jumlah', '2027-01-25,50,,50']],
])('leaves the amount unmapped when "Jumlah" is beside %s', async (_description, lines) => {
  expect((await detectFromLines(...lines)).amount).toBeUndefined();
});
