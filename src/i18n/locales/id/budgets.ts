import type * as en from '../en';

export const budgets: typeof en.budgets = {
  emptyTitle: 'Belum ada anggaran',
  emptyMessage:
    'Ketuk kategori untuk mengatur batas bulanannya. Batas itu berlanjut ke bulan berikutnya.',
  leftToSpend: 'Masih bisa dipakai',
  leftUnspent: 'Tidak terpakai',
  overBudget: 'Melebihi anggaran',
  daysLeft_one: '{{count}} hari lagi',
  daysLeft_other: '{{count}} hari lagi',
  allBudgets: 'Semua anggaran',
  spentOfLimit: '{{spent}} dari {{limit}}',
  amountLeft: 'sisa {{amount}}',
  amountOver: 'lebih {{amount}}',
  amountSpent: 'Terpakai {{amount}}',
  withoutBudget: 'Belum dianggarkan',
  set: 'Atur',
  sheetTitle: 'Anggaran {{category}}',
  limit: 'Batas bulanan',
  carryHint: 'Berlaku mulai {{month}} sampai perubahan berikutnya. Bulan sebelumnya tidak berubah.',
  save: 'Simpan anggaran',
  remove: 'Hapus anggaran',
  saved: 'Anggaran disimpan',
  removed: 'Anggaran dihapus',
  warningNotice: 'Anggaran {{category}} untuk {{month}} sudah terpakai {{percent}}%.',
  overNotice: '{{category}} melebihi anggaran {{month}} sebesar {{amount}}.',
};
