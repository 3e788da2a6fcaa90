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
