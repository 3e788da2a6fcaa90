import type * as en from '../en';

export const tools: typeof en.tools = {
  tiles: {
    Discount: { title: 'Diskon & Pajak', description: 'Harga akhir setelah promo' },
    Split: { title: 'Patungan', description: 'Bagi rata, atau sesuai pesanan' },
    Converter: { title: 'Konversi Satuan', description: 'Panjang, berat, suhu, volume' },
    Scanner: { title: 'Pemindai', description: 'Kode QR dan barcode' },
  },
  recent: 'Terbaru',
  emptyTitle: 'Belum ada aktivitas',
  emptyMessage: 'Patungan dan pindaianmu muncul di sini.',
  splitBill: 'Mulai patungan',
};
