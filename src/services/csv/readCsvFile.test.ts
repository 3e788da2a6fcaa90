import { joinLines, readCsv } from '../../../test/csv';
import { MAX_CSV_BYTE_COUNT, MAX_CSV_ROW_COUNT } from '../../domain/csv/limits';
import { readCsvFile } from './readCsvFile';

test.each([
  ['an .xlsx file', Buffer.from('504b030414000600', 'hex'), 'workbook'],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
  ['an image', Buffer.from('89504e470d0a1a0a0000000d', 'hex'), 'notCsv'],
  ['a PDF', '%PDF-1.7\n', 'notCsv'],
  ['a backup', '{"format":"bekal","tables":{}}', 'json'],
  ['Windows-1252 text', Buffer.from('date,amount,note\n2027-01-25,5,Café\n', 'latin1'), 'encoding'],
  ['an empty file', '', 'empty'],
  ['a file of delimiters', '\uFEFF;;;\r\n', 'empty'],
  ['a file without column names', '2027-01-25,5,Kopi\n2027-01-26,6,Teh\n', 'noHeader'],
  ['a file with only column names', 'date,amount\n,\n', 'noRows'],
  ['101 columns', `date,amount${',x'.repeat(99)}\n2027-01-25,5\n`, 'tooManyColumns'],
  ['one row above the limit', `date,amount\n${'x\n'.repeat(MAX_CSV_ROW_COUNT + 1)}`, 'tooManyRows'],
])('refuses %s', async (_description, content, refusalCause) => {
  expect(await readCsv(content)).toEqual({ refusalCause });
});

test('refuses a file above the size limit without reading it', async () => {
  const readBytes = jest.fn();

  const result = await readCsvFile({ name: 'a.csv', byteCount: MAX_CSV_BYTE_COUNT + 1, readBytes });

  expect(result).toEqual({ refusalCause: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([1, 10_000])('names the line of an unclosed quote above %i rows', async rowCount => {
  const content =
    joinLines('date,amount,note', '2027-01-25,5,Teh', '2027-01-25,5,"Kopi') +
    '2027-01-26,6,Roti\n'.repeat(rowCount);

  expect(await readCsv(content)).toEqual({ refusalCause: 'unclosedQuote', lineNumber: 3 });
});

test('counts title rows, blank lines and line breaks in cells in line numbers', async () => {
  const { records } = await readCsv(
    joinLines('My money', 'date,amount,note', '2027-01-25,5,"a', 'b"', '', '2027-01-26,6,c'),
  );

  expect(records.map(record => record.lineNumber)).toEqual([3, 6]);
});

test('takes the widest line for the header when it knows no column name', async () => {
  const { columnNames } = await readCsv(joinLines('Buku', 'Kapan;Berapa;Apa', '25/01/2027;5;Teh'));

  expect(columnNames).toEqual(['Kapan', 'Berapa', 'Apa']);
});

test('joins a header of two lines', async () => {
  const table = await readCsv(
    joinLines('Tanggal;Mutasi;;Saldo', ';Masuk;Keluar;', '25/01/2027;5;;5'),
  );

  expect(table).toMatchObject({
    columnNames: ['Tanggal', 'Masuk', 'Keluar', 'Saldo'],
    records: [{ lineNumber: 3 }],
  });
});

test('keeps the spaces around a value only inside quotes', async () => {
  const { records } = await readCsv('date,amount,note\r\n 2027-01-25 , 5," a "\r\n');

  expect(records[0].cells).toEqual(['2027-01-25', '5', ' a ']);
});

test.each([
  ['plain', index => `n${index}`, note => note],
  ['quoted multi-line', index => `a\r\n${index}`, note => `"${note}"`],
])('reads %s cells across chunk boundaries', async (_description, createNote, formatCell) => {
  const notes = Array.from({ length: 10_000 }, (_, index) => createNote(index));
  const rowsText = notes.map(note => `2027-01-25,5,${formatCell(note)}\r\n`).join('');

  const { records } = await readCsv(`date,amount,note\r\n${rowsText}`);

  expect(records.map(record => record.cells[2])).toEqual(notes);
});
