import { isMonthName } from './dates';

/** Folds case, spacing and punctuation, so that "To_Wallet" and "to wallet:" are equal. */
export function toKeyword(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Splits a comma-separated list of names into keywords. */
export function splitKeywords(names: string): string[] {
  return names.split(',').map(toKeyword);
}

const TYPE_NAMES = {
  income: 'income, in, credit, cr, c, deposit, pemasukan, pendapatan, masuk, uang masuk, kredit, k',
  expense:
    'expense, expenses, exp, out, debit, db, dr, d, withdrawal, pengeluaran, keluar, uang keluar, debet',
  transfer: 'transfer, transfers, pindah saldo, pindah dana',
  incomingTransfer: 'incoming transfer, transfer in, transfer masuk',
  outgoingTransfer: 'outgoing transfer, transfer out, transfer keluar',
};

export type TypeLabel = keyof typeof TYPE_NAMES;

const TYPE_LABELS = new Map(
  Object.entries(TYPE_NAMES).flatMap(([label, names]) =>
    splitKeywords(names).map(keyword => [keyword, label as TypeLabel] as const),
  ),
);

export function findTypeLabel(text: string): TypeLabel | undefined {
  return TYPE_LABELS.get(toKeyword(text));
}

/** Reads a type cell that is only a sign. An apostrophe before it is a spreadsheet's escape. */
export function findSignLabel(text: string): 'income' | 'expense' | undefined {
  if (/^['(]?\+\)?$/.test(text)) {
    return 'income';
  }
  return /^['(]?[-−–]\)?$/.test(text) ? 'expense' : undefined;
}

/** Signs are types only in a column without words for them: beside "Masuk", a dash is a blank. */
export function hasDirectionWord(cells: string[]): boolean {
  return cells.some(cell => findTypeLabel(cell) !== undefined && !isTransferLabel(cell));
}

export function isTransferLabel(text: string): boolean {
  const label = findTypeLabel(text);
  return label === 'transfer' || label === 'incomingTransfer' || label === 'outgoingTransfer';
}

export function isSummaryLabel(text: string): boolean {
  return /^((sub|grand) ?)?totals?\b|^(jumlah|saldo|sisa|selisih)\b|\bbalance$/i.test(text);
}

const SUMMARY_WORDS = splitKeywords(`total, totals, subtotal, sub, grand, balance, opening, closing,
  beginning, ending, previous, income, expense, expenses, jumlah, saldo, sisa, awal, akhir, bulan,
  minggu, hari, harian, ini, lalu, kemarin, sebelumnya, pemasukan, pengeluaran`);

/** True for "Total Desember" and "Saldo bulan lalu", but not for a top-up's "Saldo GoPay". */
export function isExactSummaryLabel(text: string): boolean {
  return (
    isSummaryLabel(text) &&
    (text.toLowerCase().match(/[a-z]+/g) ?? []).every(
      word => SUMMARY_WORDS.includes(word) || isMonthName(word),
    )
  );
}
