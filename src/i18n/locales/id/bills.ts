import type * as en from '../en';

export const bills: typeof en.bills = {
  title: 'Tagihan',
  sectionTitle: 'Tagihan jatuh tempo',
  hint: 'Muncul di Dompet {{days}} hari sebelum jatuh tempo. Baru dicatat setelah kamu menandainya lunas.',
  none: 'Tidak ada',
  chooseLater: 'Pilih saat bayar',
  attach: 'Lampirkan tagihan',
  remove: 'Hapus tagihan',
  markPaid: 'Tandai lunas',
  skip: 'Lewati',
  skipped: 'Tagihan dilewati',
  settled: 'Sudah beres',
  alreadySettled: 'Tagihan ini sudah lunas atau dilewati.',
  overdue: 'Terlambat',
  moreDue: '+{{total}} lagi',
  showAll: 'Semua ({{total}})',
  readError: 'Tagihanmu gagal dimuat',
  showFewer: 'Ringkas',
};
