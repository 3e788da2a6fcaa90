import type * as en from '../en';

export const history: typeof en.history = {
  title: 'Transaksi',
  search: 'Cari catatan, kategori, jumlah',
  export: 'Ekspor transaksi ini',
  entries: 'Transaksi',
  filters: { range: 'Periode', type: 'Jenis', walletId: 'Dompet', categoryId: 'Kategori' },
  removeFilter: 'Hapus filter: {{value}}',
  wholeYear: 'Sepanjang {{year}}',
  dateRange: 'Atau pilih tanggal sendiri',
  firstDay: 'Dari {{date}}',
  lastDay: 'Sampai {{date}}',
  applyDateRange: 'Tampilkan periode ini',
  noResultsTitle: 'Tidak ada yang cocok',
  noResultsMessage: 'Coba kata atau jumlah lain, atau hapus salah satu filter.',
  clearFilters: 'Lihat semua transaksi',
};
