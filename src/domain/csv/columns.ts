import {
  CSV_FIELDS,
  type ColumnMapping,
  type CsvField,
  type CsvRecord,
  type CsvTable,
} from '../../types/csv';
import { splitKeywords, toKeyword } from './keywords';

const SAMPLE_RECORD_COUNT = 200;

const NOTE_NAMES = `note, title, judul, keterangan, description, deskripsi, uraian, uraian transaksi,
  catatan, notes, memo, ket, rincian, details, remark, remarks, comment, payee, item, transaksi,
  keperluan, kegiatan, nama barang, barang, nama, name`;

/** These can also name a quantity, a unit price or a running total. */
export const AMBIGUOUS_AMOUNT_NAMES =
  'total, total harga, subtotal, jumlah, nilai, biaya, cost, harga, harga satuan, price';

/** The English and Indonesian column names of each field, the best match first. */
const COLUMN_NAMES: Record<CsvField, string> = {
  date: `date, tanggal, tgl, transaction date, tanggal transaksi, tgl transaksi, date time,
    hari tanggal, tanggal waktu, post date, posting date, value date, timestamp, waktu, time`,
  time: 'time, jam, waktu, pukul',
  type: `type, tipe, jenis, transaction type, tipe transaksi, jenis transaksi, income expense,
    pemasukan pengeluaran, masuk keluar, debit credit, debit kredit, db cr, d k`,
  amount: `amount, nominal, transaction amount, jumlah uang, mutasi, ${AMBIGUOUS_AMOUNT_NAMES}`,
  income: `income, credit, credit amount, money in, deposit, inflow, pemasukan, pendapatan,
    penerimaan, masuk, uang masuk, kas masuk, jumlah pemasukan, kredit`,
  expense: `expense, expenses, debit, debit amount, money out, withdrawal, outflow, pengeluaran,
    keluar, uang keluar, kas keluar, jumlah pengeluaran, debet`,
  transferAmount: 'transfer amount, jumlah transfer, nominal transfer',
  currency: 'currency, currency code, mata uang',
  wallet: `wallet, account, dompet, akun, rekening, from wallet, from account, dari dompet,
    dompet asal, account name, sumber dana`,
  toWallet: 'to wallet, to account, destination wallet, ke dompet, dompet tujuan, akun tujuan',
  category: 'category, kategori, category name, pos, jenis pengeluaran',
  note: NOTE_NAMES,
  extraNote: NOTE_NAMES,
};

interface CsvColumn {
  index: number;
  name: string;
  exampleText: string;
}

/** Returns a cell's text, or '' when the field is unmapped or the record has no such cell. */
export function getCell({ cells }: CsvRecord, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}

export function listCells({ records }: CsvTable, columnIndex: number | undefined): string[] {
  return records.map(record => getCell(record, columnIndex));
}

/** Drops a unit, as in "Jumlah (Rp)". */
function toColumnKeyword(columnName: string): string {
  return toKeyword(columnName.replace(/[([].*| rp\.?$/i, ''));
}

/** Lists the columns that have one of the comma-separated `names`. */
export function listColumnIndexes({ columnNames }: CsvTable, names: string): number[] {
  const keywords = splitKeywords(names);
  return columnNames.flatMap((name, index) =>
    keywords.includes(toColumnKeyword(name)) ? [index] : [],
  );
}

/** Maps fields to columns by name. A column gets at most one field. */
export function matchColumnNames(columnNames: string[]): ColumnMapping {
  const unmatchedKeywords = columnNames.map(toColumnKeyword);
  const mapping: ColumnMapping = {};
  for (const field of CSV_FIELDS) {
    const columnIndex = splitKeywords(COLUMN_NAMES[field])
      .map(keyword => unmatchedKeywords.indexOf(keyword))
      .find(index => index !== -1);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
      unmatchedKeywords[columnIndex] = '';
    }
  }
  return mapping;
}

/** Returns the first records, which stand for the whole table when its columns are described. */
export function getSampleRecords({ records }: CsvTable): CsvRecord[] {
  return records.slice(0, SAMPLE_RECORD_COUNT);
}

export function listSampleCells(table: CsvTable, columnIndex: number | undefined): string[] {
  return getSampleRecords(table)
    .map(record => getCell(record, columnIndex))
    .filter(Boolean);
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  const amountIndex = mapping.amount ?? mapping.income ?? mapping.expense;
  return mapping.date !== undefined && amountIndex !== undefined;
}

/** Counts the header's cells, plus one when every row, unlike the header, ends with a delimiter. */
export function countColumns({ columnNames, records }: CsvTable): number {
  const hasTrailingDelimiter =
    records.length > 1 && records.every(record => record.cells[columnNames.length] === '');
  return columnNames.length + Number(hasTrailingDelimiter);
}

/** Lists the columns that have a name or a value. */
export function listColumns(table: CsvTable): CsvColumn[] {
  return table.columnNames
    .map((name, index) => ({ index, name, exampleText: listSampleCells(table, index)[0] ?? '' }))
    .filter(column => column.name !== '' || column.exampleText !== '');
}

export function findMappedField(mapping: ColumnMapping, columnIndex: number): CsvField | undefined {
  return CSV_FIELDS.find(field => mapping[field] === columnIndex);
}

/** Gives a column the field `field`, or none. The column that had `field` becomes unmapped. */
export function remapColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}
