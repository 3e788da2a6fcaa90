import type * as en from '../en';

export const wallet: typeof en.wallet = {
  totalBalance: 'Total saldo',
  hideAmounts: 'Sembunyikan nominal',
  showAmounts: 'Tampilkan nominal',
  search: 'Cari transaksi',
  net: 'Selisih',
  statistics: 'Statistik',
  budgets: 'Anggaran',
  wallets: 'Daftar dompet',
  manage: 'Kelola',
  archived: 'Diarsipkan',
  recent: 'Terbaru',
  emptyTitle: 'Belum ada transaksi',
  emptyMessage: 'Catat pengeluaran dan pemasukan supaya tahu ke mana uangmu pergi.',
};
